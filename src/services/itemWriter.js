import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import { SETTINGS } from '../constants/storage';
import { recordChanges } from '../db/changes';
import { insertItems, updateItemTimestamps } from '../db/items';
import { incrementCounter } from '../db/settings';
import { selectSpellings } from '../db/valueGroups';
import { getFieldType } from '../fieldTypes';
import { validateValue } from '../fieldTypes/values';
import { UserError } from '../utils/errors';

// Steps that saving, bulk edit and import share. They run inside the caller's transaction.

export const requireValidValue = (value, field) => {
  const errorKey = validateValue(value, field);
  if (errorKey) throw new UserError(errorKey);
};

/** Inserts one empty item for each of `uuids`, with the collection's next numbers. Returns their ids. */
export const appendItems = async (db, collectionId, uuids) => {
  const now = new Date().toISOString();
  const lastNumber = await incrementCounter(db, SETTINGS.ITEM_COUNTER, uuids.length, collectionId);
  const items = uuids.map((uuid, index) => ({ uuid, number: lastNumber + index + 1, createdAt: now, updatedAt: now }));
  const itemIds = await insertItems(db, collectionId, items);
  await recordChanges(db, 'item', itemIds, now);
  return itemIds;
};

export const markItemsUpdated = async (db, itemIds) => {
  const now = new Date().toISOString();
  await updateItemTimestamps(db, itemIds, now);
  await recordChanges(db, 'item', itemIds, now);
};

/**
 * Returns `unifySpellings(writes)`, which sets each smart choice in `writes` to the spelling that items outside
 * `excludedItemIds`, or earlier writes, have.
 */
export const createSpellingUnifier = (db, excludedItemIds = []) => {
  const getKnownSpellings = memoize(() => new Map());

  return async (writes) => {
    const choiceWrites = writes.filter(({ field, value }) => value !== null && getFieldType(field).isChoice);
    for (const fieldWrites of Object.values(groupBy(choiceWrites, ({ field }) => field.id))) {
      const { field } = fieldWrites[0];
      const spellings = getKnownSpellings(field.id);
      const keys = fieldWrites.map(({ value }) => getFieldType(field).toKey(value));
      const stored = await selectSpellings(db, field, uniq(keys.filter((key) => !spellings.has(key))), excludedItemIds);
      fieldWrites.forEach((write, index) => {
        const key = keys[index];
        if (!spellings.has(key)) spellings.set(key, stored.get(key) ?? write.value);
        write.value = spellings.get(key);
      });
    }
  };
};
