import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useLocalization } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { buildItemSchema, findEditedFields, parseFormValues, toFormValues, toInputs } from '../services/itemFormModel';
import { useDraftAutosave } from './useDraftAutosave';
import { useExclusiveHandler } from './useExclusiveHandler';
import { useFeedback } from './useFeedback';
import { useInvalidation } from './useInvalidation';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * The state of one Item Form. `item` is undefined for a new item. `initialInputs` override the stored ones, and count
 * as unsaved changes when `isPrefilled`.
 */
export const useItemForm = ({ collection, item, initialInputs, isPrefilled }) => {
  const { items } = useServices();
  const localization = useLocalization();
  const { runAction } = useFeedback();
  const { invalidateItems } = useInvalidation();
  const { fields } = collection;

  const [storedInputs] = useState(() => toInputs(item?.values ?? {}, fields, localization));
  const resolver = useMemo(() => yupResolver(buildItemSchema(fields, localization)), [fields, localization]);
  const form = useForm({ resolver, defaultValues: toFormValues({ ...storedInputs, ...initialInputs }, fields) });
  const hasChanges = form.formState.isDirty || isPrefilled;

  const autosave = useDraftAutosave({ form, collection, itemUuid: item?.uuid, storedInputs, isPrefilled });
  const disableGuard = useUnsavedChangesGuard(hasChanges, autosave.discardDraft);

  const saveItem = async (formValues) => {
    const values = parseFormValues(formValues, findEditedFields(formValues, storedInputs, fields), localization);
    await autosave.stopAfter(() => items.saveItem(collection, { itemId: item?.id, values }));
    disableGuard();
    await invalidateItems(collection.id);
  };

  /** Validates and saves, then calls `onSaved(formValues)`. */
  const submitForm = useExclusiveHandler((onSaved) => {
    const handleValid = (formValues) =>
      runAction(localization.t('errors.saveFailed'), () => saveItem(formValues).then(() => onSaved(formValues)));
    return form.handleSubmit(handleValid)();
  });

  return { control: form.control, hasChanges, writeDraft: autosave.writeImmediately, submitForm };
};
