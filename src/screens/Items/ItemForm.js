import Notice from '../../components/Notice/Notice';
import BackAction from '../../components/ScreenFrame/BackAction';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import ScrollContent from '../../components/ScrollContent/ScrollContent';
import { useLocalization } from '../../context/PreferencesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFocusChain } from '../../hooks/useFocusChain';
import { useItemForm } from '../../hooks/useItemForm';
import ItemFormField from './ItemFormField';
import ItemFormFooter from './ItemFormFooter';

/** `savedCount` is the number of items that "Save and add next" saved before this form. */
const ItemForm = ({ collection, item, initialInputs, savedCount, pinnedUuids, onTogglePin, onFinish, onAddNext }) => {
  const { t } = useLocalization();
  const isFollowUp = savedCount > 0;
  const isPrefilled = !isFollowUp && Boolean(initialInputs);
  const { control, hasChanges, writeDraft, submitForm } = useItemForm({ collection, item, initialInputs, isPrefilled });
  const focusChain = useFocusChain();
  const savedMessage = isFollowUp && t('form.savedSoFar', { count: savedCount });
  useAnnouncement(savedMessage);

  const footer = (
    <ItemFormFooter
      control={control}
      fields={collection.fields}
      isNewItem={!item}
      isUntouchedFollowUp={isFollowUp && !hasChanges}
      onSave={() => submitForm(onFinish)}
      onSaveAndAddNext={() => submitForm(onAddNext)}
      onClose={onFinish}
    />
  );

  return (
    <ScreenFrame
      title={item ? t('form.editTitle') : t('form.newTitle')}
      leading={<BackAction variant="close" />}
      footer={footer}
    >
      <ScrollContent>
        {isFollowUp && (
          <Notice icon="checkmark-circle" color="success">
            {savedMessage}
          </Notice>
        )}
        {isFollowUp && !pinnedUuids.length && <Notice>{t('form.pinHint')}</Notice>}
        {collection.fields.map((field, index) => (
          <ItemFormField
            key={field.id}
            collection={collection}
            itemId={item?.id}
            field={field}
            index={index}
            autoFocus={index === 0 && !item && !isPrefilled}
            control={control}
            focusChain={focusChain}
            writeDraft={writeDraft}
            isPinned={pinnedUuids.includes(field.uuid)}
            onTogglePin={onTogglePin}
          />
        ))}
      </ScrollContent>
    </ScreenFrame>
  );
};

export default ItemForm;
