import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import ButtonRow from '../../components/ButtonRow/ButtonRow';
import ErrorNotice from '../../components/ErrorNotice/ErrorNotice';
import { useLocalization } from '../../context/PreferencesContext';
import { getInputName } from '../../services/itemFormModel';

const DOUBLE_TAP_INTERVAL_MS = 700;

/** `isUntouchedFollowUp` is true for the form that "Save and add next" opened, until something is entered in it. */
const ItemFormFooter = ({ control, fields, isNewItem, isUntouchedFollowUp, onSave, onSaveAndAddNext, onClose }) => {
  const { t } = useLocalization();
  const { errors } = useFormState({ control });
  const [mountTime] = useState(Date.now);
  // Named next to Save, since the fields themselves may be scrolled out of sight.
  const invalidLabels = fields.filter((field) => errors[getInputName(field)]).map(({ label }) => label);

  const handleSaveAndAddNext = () => {
    const isSecondTap = isUntouchedFollowUp && Date.now() - mountTime < DOUBLE_TAP_INTERVAL_MS;
    return !isSecondTap && onSaveAndAddNext();
  };

  return (
    <>
      {invalidLabels.length > 0 && (
        <ErrorNotice message={t('form.checkFields', { labels: invalidLabels.join(', ') })} />
      )}
      <ButtonRow
        buttons={[
          isNewItem && { variant: 'outlined', label: t('form.saveAndAddNext'), onPress: handleSaveAndAddNext },
          isUntouchedFollowUp
            ? { label: t('common.done'), onPress: onClose }
            : { label: t('common.save'), onPress: onSave },
        ]}
      />
    </>
  );
};

export default ItemFormFooter;
