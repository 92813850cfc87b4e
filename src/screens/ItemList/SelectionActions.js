import { useState } from 'react';
import SheetPortal from '../../components/BottomSheet/SheetPortal';
import ButtonRow from '../../components/ButtonRow/ButtonRow';
import { useLocalization } from '../../context/PreferencesContext';
import { useItemActions } from '../../hooks/useItemActions';
import BulkEditSheet from './BulkEditSheet';

const SelectionActions = ({ collection, itemIds, onDone }) => {
  const { t } = useLocalization();
  const { setFieldValue, deleteItems } = useItemActions(collection);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = itemIds.length;

  const handleDelete = async () => (await deleteItems(itemIds, t('bulk.deleteTitle', { count }))) && onDone();
  const handleApply = async (field, value) => (await setFieldValue(field, itemIds, value)) && onDone();

  return (
    <>
      <ButtonRow
        buttons={[
          {
            variant: 'dangerText',
            icon: 'trash-outline',
            label: t('common.delete'),
            disabled: !count,
            onPress: handleDelete,
          },
          { icon: 'create-outline', label: t('bulk.editField'), disabled: !count, onPress: () => setIsSheetOpen(true) },
        ]}
      />
      {isSheetOpen && (
        <SheetPortal>
          <BulkEditSheet
            fields={collection.fields}
            count={count}
            onApply={handleApply}
            onClose={() => setIsSheetOpen(false)}
          />
        </SheetPortal>
      )}
    </>
  );
};

export default SelectionActions;
