import { SETTINGS } from '../constants/storage';
import { recordChanges } from '../db/changes';
import { deleteItems, selectItems } from '../db/items';
import { deleteSetting } from '../db/settings';
import { writeValues } from '../db/values';
import { getPhotoNames, isPhotoField } from '../fieldTypes/fieldRoles';
import { normalizeValue } from '../fieldTypes/values';
import { UserError } from '../utils/errors';
import { createJob } from '../utils/job';
import { appendItems, markItemsUpdated, requireValidValue, createSpellingUnifier } from './itemWriter';

/** Validates the item as it would be stored, and returns the writes for the values that differ. */
const buildWrites = (itemId, fields, storedValues, newValues) => {
  const values = { ...storedValues, ...newValues };
  const writes = fields.map((field) => ({ itemId, field, value: normalizeValue(values[field.id]) }));
  for (const { field, value } of writes) requireValidValue(value, field);
  return writes.filter(({ field, value }) => value !== (storedValues[field.id] ?? null));
};

export const createItemService = ({ device, database, photos }) => {
  const loadOrCreateItem = async (db, collection, itemId) => {
    if (!itemId) {
      const [id] = await appendItems(db, collection.id, [device.createUuid()]);
      return { id, values: {} };
    }
    const [item] = await selectItems(db, [itemId], collection.fields);
    if (!item) throw new UserError('item.missing');
    return item;
  };

  return {
    /** The items that exist among `itemIds`, in that order, each with the `values` of `fields` by field id. */
    getItems: (itemIds, fields, signal) => database.runExclusive((db) => selectItems(db, itemIds, fields), signal),

    /**
     * Creates an item, or updates the item `itemId`, and returns its id.
     * `values` is keyed by field id: null clears a value, and an absent key leaves it as stored.
     */
    saveItem: async (collection, { itemId, values }) => {
      const { id, replacedPhotoNames } = await database.runTransaction(async (db) => {
        const item = await loadOrCreateItem(db, collection, itemId);
        const writes = buildWrites(item.id, collection.fields, item.values, values);
        await createSpellingUnifier(db, [item.id])(writes);
        await writeValues(db, writes);
        if (itemId && writes.length) await markItemsUpdated(db, [itemId]);
        // In the same transaction, or a crash would offer the saved item again as a draft.
        await deleteSetting(db, SETTINGS.DRAFT);
        return {
          id: item.id,
          replacedPhotoNames: getPhotoNames(
            item.values,
            writes.map(({ field }) => field),
          ),
        };
      });
      await photos.deletePhotos(replacedPhotoNames);
      return id;
    },

    deleteItems: async (collection, itemIds, job = createJob()) => {
      const photoNames = await database.runTransaction(async (db) => {
        await recordChanges(db, 'item', itemIds, new Date().toISOString());
        return deleteItems(db, collection, itemIds, job);
      });
      await photos.deletePhotos(photoNames);
    },

    /** The values for a duplicate of `item`, with a new copy of each photo. */
    copyItemValues: async (collection, item) => {
      const values = { ...item.values };
      for (const field of collection.fields.filter(isPhotoField)) {
        if (values[field.id]) values[field.id] = await photos.copyPhoto(values[field.id]);
      }
      return values;
    },
  };
};
