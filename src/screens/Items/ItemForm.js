import { useFormState } from 'react-hook-form';
import ButtonRow from '../../components/ButtonRow/ButtonRow';
import ErrorNotice from '../../components/ErrorNotice/ErrorNotice';
import Notice from '../../components/Notice/Notice';
import BackAction from '../../components/ScreenFrame/BackAction';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import ScrollContent from '../../components/ScrollContent/ScrollContent';
import { useLocalization } from '../../context/PreferencesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFocusChain } from '../../hooks/useFocusChain';
import { useItemForm } from '../../hooks/useItemForm';
import { getInputName } from '../../services/itemFormModel';
import ItemFormField from './ItemFormField';

/** Names the invalid fields next to Save, since they may be scrolled out of sight. */
const ErrorSummary = ({ control, fields }) => {
  const { t } = useLocalization();
  const { errors } = useFormState({ control });
  const labels = fields.filter((field) => errors[getInputName(field)]).map(({ label }) => label);
  return labels.length > 0 && <ErrorNotice message={t('form.checkFields', { labels: labels.join(', ') })} />;
};

/** `savedCount` is the number of items that "Save and add next" saved before this form. */
const ItemForm = ({ collection, item, initialInputs, savedCount, pinnedUuids, onTogglePin, onFinish, onAddNext }) => {
  const { t } = useLocalization();
  const isFollowUp = savedCount > 0;
  const isPrefilled = !isFollowUp && Boolean(initialInputs);
  const { control, hasChanges, writeDraft, submitForm } = useItemForm({ collection, item, initialInputs, isPrefilled });
  const focusChain = useFocusChain();
  const savedMessage = isFollowUp && t('form.savedSoFar', { count: savedCount });
  useAnnouncement(savedMessage);

  // An untouched follow-up form is not an item: a double tap adds nothing, and Save ends the series.
  const isUntouchedFollowUp = isFollowUp && !hasChanges;
  const handleSave = () => (isUntouchedFollowUp ? onFinish() : submitForm(onFinish));
  const handleSaveAndAddNext = () => !isUntouchedFollowUp && submitForm(onAddNext);

  const footer = (
    <>
      <ErrorSummary control={control} fields={collection.fields} />
      <ButtonRow
        buttons={[
          !item && { variant: 'outlined', label: t('form.saveAndAddNext'), onPress: handleSaveAndAddNext },
          { label: t('common.save'), onPress: handleSave },
        ]}
      />
    </>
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
