import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { createDraftAutosave } from '../services/draftAutosave';
import { findEditedFields, pickInputs } from '../services/itemFormModel';

/** Keeps the stored draft in step with the Item Form. */
export const useDraftAutosave = ({ form, collection, itemUuid, storedInputs, isPrefilled }) => {
  const { drafts } = useServices();
  const { getValues, subscribe } = form;
  const { uuid, fields } = collection;

  const autosave = useMemo(() => {
    const getInputs = () => pickInputs(getValues(), findEditedFields(getValues(), storedInputs, fields));
    return createDraftAutosave(drafts, () => ({ collection: { uuid, fields }, itemUuid, inputs: getInputs() }));
  }, [drafts, getValues, uuid, fields, itemUuid, storedInputs]);

  useEffect(() => {
    if (isPrefilled) autosave.scheduleWrite();
    const handleFormUpdate = ({ type }) => type === 'change' && autosave.scheduleWrite();
    const unsubscribeFromForm = subscribe({ formState: { values: true }, callback: handleFormUpdate });
    const appStateSubscription = AppState.addEventListener('change', autosave.flushWrite);
    return () => {
      unsubscribeFromForm();
      appStateSubscription.remove();
      autosave.flushWrite();
    };
  }, [autosave, subscribe, isPrefilled]);

  return autosave;
};
