import { useLocalization } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { toLabelKey } from '../services/structureSchemas';
import { getSavedViews } from '../services/views/viewModel';
import { useFeedback } from './useFeedback';
import { useInvalidation } from './useInvalidation';

export const useSavedViews = (collection) => {
  const { views } = useServices();
  const { t } = useLocalization();
  const { askConfirmation, runAction } = useFeedback();
  const { invalidateCatalogue } = useInvalidation();
  const savedViews = getSavedViews(collection);

  /** Resolves to true when the view was saved. */
  const saveView = async (name, view) => {
    const isNameTaken = savedViews.some((savedView) => toLabelKey(savedView.name) === toLabelKey(name));
    if (
      isNameTaken &&
      !(await askConfirmation({ title: t('views.replaceTitle', { name }), confirmLabel: t('views.replace') }))
    )
      return false;
    return runAction(t('errors.saveFailed'), async () => {
      await views.saveNamedView(collection.id, name, view);
      await invalidateCatalogue();
      return true;
    });
  };

  const deleteView = async (name) => {
    const isConfirmed = await askConfirmation({
      title: t('common.deleteNamed', { name }),
      message: t('views.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed)
      await runAction(t('errors.deleteFailed'), () =>
        views.deleteNamedView(collection.id, name).then(invalidateCatalogue),
      );
  };

  return { savedViews, saveView, deleteView };
};
