import { useState } from 'react';
import { useLocalization } from '../../context/PreferencesContext';
import ActionButton from '../ActionButton/ActionButton';
import BottomSheet from '../BottomSheet/BottomSheet';
import SheetPortal from '../BottomSheet/SheetPortal';

const PickerSheetContent = ({ title, initialValue, onPick, onClose, children }) => {
  const { t } = useLocalization();
  const [value, setValue] = useState(initialValue);

  const handleDone = () => {
    onPick(value);
    onClose();
  };

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<ActionButton label={t('common.done')} onPress={handleDone} />}
    >
      {children(value, setValue)}
    </BottomSheet>
  );
};

/** A sheet that edits a value through `children(value, setValue)`, and reports it to `onPick` only on Done. */
const PickerSheet = (props) => (
  <SheetPortal>
    <PickerSheetContent {...props} />
  </SheetPortal>
);

export default PickerSheet;
