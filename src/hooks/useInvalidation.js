import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { CATALOGUE_KEY, getItemsKey, OVERVIEW_KEY } from './queryKeys';

/** What to call after a write. Each function resolves when the data that the next screen shows is current. */
export const useInvalidation = () => {
  const queryClient = useQueryClient();

  return useMemo(() => {
    const invalidateCatalogue = async () => {
      await queryClient.invalidateQueries({ queryKey: CATALOGUE_KEY });
      queryClient.invalidateQueries({ queryKey: OVERVIEW_KEY });
    };
    const invalidateItems = async (collectionId) => {
      await queryClient.invalidateQueries({ queryKey: getItemsKey(collectionId) });
      invalidateCatalogue();
    };
    return { invalidateCatalogue, invalidateItems };
  }, [queryClient]);
};
