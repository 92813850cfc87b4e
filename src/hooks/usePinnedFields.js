import xor from 'lodash/xor';
import { useCallback, useState } from 'react';
import { SETTINGS } from '../constants/storage';
import { useServices } from '../context/ServicesContext';
import { ignoreError } from '../utils/errors';
import { useInvalidation } from './useInvalidation';

/** The fields whose values "Save and add next" carries over. The choice is remembered for the collection. */
export const usePinnedFields = (collection) => {
  const { drafts } = useServices();
  const { invalidateCatalogue } = useInvalidation();
  const [pinnedUuids, setPinnedUuids] = useState(collection.settings[SETTINGS.PINNED_FIELDS] ?? []);

  const togglePin = useCallback(
    (field) => {
      const uuids = xor(pinnedUuids, [field.uuid]);
      setPinnedUuids(uuids);
      drafts.savePinnedFields(collection.id, uuids).then(invalidateCatalogue).catch(ignoreError);
    },
    [drafts, invalidateCatalogue, collection.id, pinnedUuids],
  );

  return { pinnedUuids, togglePin };
};
