import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { ROUTES } from '../constants/routes';
import { useLocalization } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { CATALOGUE_KEY } from './queryKeys';
import { useFeedback } from './useFeedback';
import { useInvalidation } from './useInvalidation';

export const useCollections = () => {
  const { collections } = useServices();
  return useQuery({ queryKey: CATALOGUE_KEY, queryFn: collections.listCollections });
};

export const useReorderCollections = () => {
  const { collections } = useServices();
  const { t } = useLocalization();
  const { runAction } = useFeedback();
  const { invalidateCatalogue } = useInvalidation();
  const queryClient = useQueryClient();

  return (reordered) => {
    // The dropped card stays where it is while the order is written.
    queryClient.setQueryData(CATALOGUE_KEY, reordered);
    return runAction(t('errors.saveFailed'), () =>
      collections.reorderCollections(reordered.map(({ id }) => id)).finally(invalidateCatalogue),
    );
  };
};

/** Returns a function that confirms, deletes `collection` and returns to Home. */
export const useDeleteCollection = (collection, onDeleted) => {
  const navigation = useNavigation();
  const { collections } = useServices();
  const { t } = useLocalization();
  const { askConfirmation, runAction, runJob } = useFeedback();
  const { invalidateCatalogue } = useInvalidation();

  return async () => {
    const isConfirmed = await askConfirmation({
      title: t('common.deleteNamed', { name: collection.name }),
      message: t('collectionEditor.deleteMessage', { count: collection.itemCount }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await runAction(t('errors.deleteFailed'), async () => {
      await runJob(t('jobs.deleting'), (job) => collections.deleteCollection(collection.id, job));
      onDeleted?.();
      navigation.popTo(ROUTES.COLLECTION_LIST);
      await invalidateCatalogue();
    });
  };
};
