import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { getListFields } from '../fieldTypes/fieldRoles';
import { buildQueryKey } from './queryKeys';

const PAGE_SIZE = 24;
// A page outlives its rows briefly: long enough for a prefetch to be used, short enough to keep memory flat.
const PAGE_CACHE_TIME_MS = 2000;

const buildPageQuery = (services, collection, itemIds, pageIndex) => {
  const pageIds = itemIds.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
  return {
    queryKey: buildQueryKey(collection, 'page', pageIds.join()),
    queryFn: ({ signal }) => services.items.getItems(pageIds, getListFields(collection.fields).rowFields, signal),
    gcTime: PAGE_CACHE_TIME_MS,
  };
};

/** `data` is `{ itemIds, criteria }`: the ordered ids of a view, and the search, filters and sort that produced them. */
export const useItemIds = (collection, { search, filters, sort }) => {
  const services = useServices();
  const queryClient = useQueryClient();
  const criteria = { search: search.trim(), filters, sort };

  return useQuery({
    queryKey: buildQueryKey(collection, 'ids', criteria),
    queryFn: async ({ signal }) => {
      const itemIds = await services.search.findItemIds(collection, criteria, { signal });
      // The first rows arrive with the ids, so the list is painted once.
      if (!signal.aborted) await queryClient.prefetchQuery(buildPageQuery(services, collection, itemIds, 0));
      return { itemIds, criteria };
    },
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });
};

/** The list values of `itemIds[index]`, or undefined while its page loads. A failed read reaches the error boundary. */
export const useListItem = (collection, itemIds, index) => {
  const services = useServices();
  const queryClient = useQueryClient();
  const pageIndex = Math.floor(index / PAGE_SIZE);
  const { data: page } = useQuery({
    ...buildPageQuery(services, collection, itemIds, pageIndex),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });

  const isMiddleOfPage = index % PAGE_SIZE === PAGE_SIZE / 2;
  useEffect(() => {
    if (!isMiddleOfPage) return;
    for (const neighbourIndex of [pageIndex + 1, Math.max(pageIndex - 1, 0)]) {
      queryClient.prefetchQuery(buildPageQuery(services, collection, itemIds, neighbourIndex));
    }
  }, [queryClient, services, collection, itemIds, pageIndex, isMiddleOfPage]);

  return page?.find(({ id }) => id === itemIds[index]);
};

/** `data` is the item with all its values, or null when it no longer exists. Disabled without an `itemId`. */
export const useItem = (collection, itemId) => {
  const { items } = useServices();
  return useQuery({
    queryKey: buildQueryKey(collection, 'item', itemId),
    queryFn: async ({ signal }) => (await items.getItems([itemId], collection.fields, signal))[0] ?? null,
    enabled: Boolean(itemId),
    placeholderData: keepPreviousData,
  });
};
