import { useLocalization } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { toInputs } from '../services/itemFormModel';
import { useFeedback } from './useFeedback';
import { useInvalidation } from './useInvalidation';

/** Changes to one or many items, with their confirmations and messages. Each resolves to true when it was applied. */
export const useItemActions = (collection) => {
  const { items, bulkEdit } = useServices();
  const localization = useLocalization();
  const { t } = localization;
  const { askConfirmation, runAction, runJob, showSnackbar } = useFeedback();
  const { invalidateItems } = useInvalidation();

  const runEditJob = async (task) => {
    const result = await runJob(t('jobs.saving'), task);
    await invalidateItems(collection.id);
    return result;
  };

  const runUndoableEdit = (task, onUndone) =>
    runAction(t('errors.saveFailed'), async () => {
      const edit = await runEditJob(task);
      const handleUndo = () =>
        runAction(t('errors.saveFailed'), () => runEditJob((job) => bulkEdit.undoEdit(edit, job)).then(onUndone));
      showSnackbar(t('bulk.changed', { count: edit.previousValues.size }), {
        label: t('bulk.undo'),
        onPress: handleUndo,
      });
      return true;
    });

  return {
    setFieldValue: (field, itemIds, value) =>
      runUndoableEdit((job) => bulkEdit.setFieldValue(field, itemIds, value, job)),

    renameChoice: (field, oldValue, newValue, onUndone) =>
      runUndoableEdit((job) => bulkEdit.renameChoice(collection, field, oldValue, newValue, job), onUndone),

    /** Resolves to the inputs for a duplicate of `item`, or undefined after a failure. */
    copyItemInputs: (item) =>
      runAction(t('errors.title'), async () =>
        toInputs(await items.copyItemValues(collection, item), collection.fields, localization),
      ),

    deleteItems: async (itemIds, confirmationTitle) => {
      const message = t('item.deleteMessage', { count: itemIds.length });
      if (!(await askConfirmation({ title: confirmationTitle, message, confirmLabel: t('common.delete') })))
        return false;
      return runAction(t('errors.deleteFailed'), async () => {
        await runJob(t('jobs.deleting'), (job) => items.deleteItems(collection, itemIds, job));
        invalidateItems(collection.id);
        return true;
      });
    },
  };
};
