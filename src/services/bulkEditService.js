import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { SETTINGS } from '../constants/storage';
import { selectCollection } from '../db/catalogue';
import { selectCollectionFields } from '../db/fields';
import { selectItems } from '../db/items';
import { writeSetting } from '../db/settings';
import { writeValues } from '../db/values';
import { buildMatchQuery } from '../db/viewQuery';
import { findFieldByUuid, isPhotoField } from '../fieldTypes/fieldRoles';
import { normalizeValue } from '../fieldTypes/values';
import { UserError } from '../utils/errors';
import { createJob, processInBatches } from '../utils/job';
import { markItemsUpdated, requireValidValue, createSpellingUnifier } from './itemWriter';
import { getSavedViews, renameFilterValue } from './views/viewModel';

/** Sets `field` to `getNewValue(itemId, storedValue)`. Returns the previous value of each item that changed, by item id. */
const updateFieldValues = async (db, field, itemIds, getNewValue, job) => {
  const previousValues = new Map();
  await processInBatches(sortBy(itemIds), job, async (batch) => {
    const writes = [];
    for (const item of await selectItems(db, batch, [field])) {
      const storedValue = item.values[field.id] ?? null;
      const value = getNewValue(item.id, storedValue);
      if (value === storedValue) continue;
      writes.push({ itemId: item.id, field, value });
      previousValues.set(item.id, storedValue);
    }
    await writeValues(db, writes);
    await markItemsUpdated(
      db,
      writes.map(({ itemId }) => itemId),
    );
  });
  return previousValues;
};

/** Replaces each saved view by `updateView(savedView)`. Returns the previous form of those that changed. */
const updateSavedViews = async (db, collectionId, updateView) => {
  const savedViews = getSavedViews(await selectCollection(db, collectionId));
  const updatedViews = savedViews.map(updateView);
  await writeSetting(db, SETTINGS.SAVED_VIEWS, updatedViews, collectionId);
  return savedViews.filter((savedView, index) => !isEqual(savedView, updatedViews[index]));
};

/** Values read under an earlier type or star count may not be valid under the present one. */
const requireUnchangedField = async (db, field) => {
  const stored = findFieldByUuid(await selectCollectionFields(db, field.collectionId), field.uuid);
  if (stored?.type !== field.type || !isEqual(stored.options, field.options))
    throw new UserError('bulk.undoUnavailable');
};

export const createBulkEditService = ({ database }) => ({
  /** Sets one field on all `itemIds`, or clears it when `newValue` is null. Returns the argument for undoEdit. */
  setFieldValue: (field, itemIds, newValue, job = createJob()) =>
    database.runTransaction(async (db) => {
      if (isPhotoField(field))
        throw new Error(`field ${field.uuid} holds photos; one file cannot belong to several values`);
      const write = { field, value: normalizeValue(newValue) };
      requireValidValue(write.value, field);
      await createSpellingUnifier(db, itemIds)([write]);
      return { ...write, previousValues: await updateFieldValues(db, field, itemIds, () => write.value, job) };
    }),

  /** Restores the previous values, except where an item was edited again or deleted since. */
  undoEdit: ({ field, value, previousValues, previousViews = [] }, job = createJob()) =>
    database.runTransaction(async (db) => {
      await requireUnchangedField(db, field);
      await updateSavedViews(
        db,
        field.collectionId,
        (savedView) => previousViews.find(({ name }) => name === savedView.name) ?? savedView,
      );
      const getPreviousValue = (itemId, storedValue) =>
        storedValue === value ? previousValues.get(itemId) : storedValue;
      return updateFieldValues(db, field, [...previousValues.keys()], getPreviousValue, job);
    }),

  /** Respells a smart choice in items and saved views. Items that already have `newValue`, in any case, get that spelling too. */
  renameChoice: (collection, field, oldValue, newValue, job = createJob()) =>
    database.runTransaction(async (db) => {
      const value = normalizeValue(newValue);
      requireValidValue(value, { ...field, required: true });
      const filter = { fieldUuid: field.uuid, kind: 'values', values: [oldValue, value] };
      const { sql, params } = buildMatchQuery(collection, { search: '', filters: [filter] });
      const previousValues = await updateFieldValues(db, field, await db.selectColumn(sql, params), () => value, job);
      const previousViews = await updateSavedViews(db, collection.id, (savedView) => ({
        ...savedView,
        filters: renameFilterValue(savedView.filters, field, oldValue, value),
      }));
      return { field, value, previousValues, previousViews };
    }),
});
