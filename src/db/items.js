import range from 'lodash/range';
import { isPhotoField } from '../fieldTypes/fieldRoles';
import { processInBatches } from '../utils/job';
import { IN_JSON_ARRAY } from './sql';
import { selectValues } from './values';

/** Inserts `items` and returns their ids. Callers insert in ascending `number`, so that id order is number order. */
export const insertItems = async (db, collectionId, items) => {
  const rows = items.map(({ uuid, number, createdAt, updatedAt }) => [uuid, number, createdAt, updatedAt]);
  const { lastInsertRowId } = await db.runStatement(
    `INSERT INTO items (collection_id, uuid, number, created_at, updated_at)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [collectionId, JSON.stringify(rows)],
  );
  return range(lastInsertRowId - items.length + 1, lastInsertRowId + 1);
};

export const updateItemTimestamps = (db, itemIds, updatedAt) =>
  db.runStatement(`UPDATE items SET updated_at = ? WHERE id ${IN_JSON_ARRAY}`, [updatedAt, JSON.stringify(itemIds)]);

/** The collection's item ids, oldest first. */
export const selectItemIds = (db, collectionId) =>
  db.selectColumn('SELECT id AS value FROM items WHERE collection_id = ? ORDER BY id', [collectionId]);

/** The items that exist among `itemIds`, in that order, without their values. */
export const selectItemRecords = (db, itemIds) =>
  db.selectRows(
    `SELECT items.id, uuid, number, created_at AS createdAt, updated_at AS updatedAt
     FROM json_each(?) AS entry CROSS JOIN items ON items.id = entry.value`,
    [JSON.stringify(itemIds)],
  );

/** Like selectItemRecords, with `values` of `fields` keyed by field id. An empty value has no key. */
export const selectItems = async (db, itemIds, fields) => {
  if (!itemIds.length) return [];
  const records = await selectItemRecords(db, itemIds);
  const itemsById = new Map(records.map((record) => [record.id, { ...record, values: {} }]));
  for (const { itemId, field, value } of await selectValues(db, itemIds, fields)) {
    itemsById.get(itemId).values[field.id] = value;
  }
  return [...itemsById.values()];
};

export const selectItemIdByUuid = async (db, uuid) =>
  (await db.selectRow('SELECT id FROM items WHERE uuid = ?', [uuid]))?.id;

/** Deletes items with their values. Returns the photo names that they held, to delete after the commit. */
export const deleteItems = async (db, collection, itemIds, job) => {
  const photoFields = collection.fields.filter(isPhotoField);
  const photoNames = [];
  await processInBatches(itemIds, job, async (batch) => {
    for (const { value } of await selectValues(db, batch, photoFields)) photoNames.push(value);
    await db.runStatement(`DELETE FROM items WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(batch)]);
  });
  return photoNames;
};
