import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { buildQueryKey, getItemsKey, OVERVIEW_KEY } from './queryKeys';

// These queries follow typing, so each keeps its previous result on screen until the next one arrives.
const useSearchQuery = (queryKey, runQuery) => {
  const { search } = useServices();
  return useQuery({ queryKey, queryFn: ({ signal }) => runQuery(search, signal), placeholderData: keepPreviousData });
};

export const useGlobalSearch = (collections, text) =>
  useSearchQuery(
    [...OVERVIEW_KEY, 'search', text.trim(), collections.map((collection) => buildQueryKey(collection))],
    (search, signal) => search.searchAllCollections(collections, text, signal),
  );

export const useSuggestions = (field, prefix) =>
  useSearchQuery([...getItemsKey(field.collectionId), 'suggestions', field.id, prefix], (search, signal) =>
    search.suggestValues(field, prefix, signal),
  );

export const useValueCounts = (field, prefix, limit) =>
  useSearchQuery([...getItemsKey(field.collectionId), 'valueCounts', field.id, prefix], (search, signal) =>
    search.listValueCounts(field, prefix, limit, signal),
  );

export const useMatchCount = (collection, { search: text, filters }) =>
  useSearchQuery(buildQueryKey(collection, 'count', text, filters), (search, signal) =>
    search.countItems(collection, { search: text, filters }, signal),
  );

export const useYearFilterSuggestions = (collection, view) =>
  useSearchQuery(buildQueryKey(collection, 'yearFilters', view.search, view.filters), (search, signal) =>
    search.suggestYearFilters(collection, view, signal),
  );

// Not under the collection's key: saving the item would run it again, and flag the item as its own duplicate.
export const useSimilarItems = (collection, title, itemId) =>
  useSearchQuery(['similarItems', collection.id, title, itemId], (search, signal) =>
    search.findSimilarItems(collection, title, itemId, signal),
  );
