import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { getInitialView, sanitizeView } from '../services/views/viewModel';
import { useViewStore } from '../store/viewStore';
import { ignoreError } from '../utils/errors';

/** The collection's current view, which its list, statistics and exports share. */
export const useView = (collection) => {
  const changes = useViewStore((state) => state.changesByCollectionId[collection.id]);
  const updateStoredView = useViewStore((state) => state.updateView);
  const view = useMemo(
    () => sanitizeView({ ...getInitialView(collection), ...changes }, collection.fields),
    [collection, changes],
  );
  const updateView = useCallback(
    (newChanges) => updateStoredView(collection.id, newChanges),
    [updateStoredView, collection.id],
  );
  return { view, updateView };
};

/** Stores the sort and layout once `isListCurrent`, so that the write is not queued ahead of the list's queries. */
export const usePersistedSortAndLayout = (collectionId, { sort, layout }, isListCurrent) => {
  const { views } = useServices();
  const persisted = useRef({ sort, layout });

  useEffect(() => {
    if (!isListCurrent || isEqual(persisted.current, { sort, layout })) return;
    persisted.current = { sort, layout };
    views.saveSortAndLayout(collectionId, { sort, layout }).catch(ignoreError);
  }, [views, collectionId, sort, layout, isListCurrent]);
};
