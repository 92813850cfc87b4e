import { IN_JSON_ARRAY } from './sql';

// These are ordinary tables, dropped after the restore or by the next sweep. TEMP tables would be held in memory.

export const dropStagingTables = (db) =>
  db.executeScript(
    'DROP TABLE IF EXISTS staged_items; DROP TABLE IF EXISTS staged_values; DROP TABLE IF EXISTS staged_photos',
  );

export const createStagingTables = (db) =>
  db.executeScript(`
    CREATE TABLE staged_items (
      id INTEGER PRIMARY KEY, uuid TEXT, collection_uuid TEXT, number INTEGER, created_at TEXT, updated_at TEXT
    );
    CREATE INDEX staged_items_by_uuid ON staged_items (uuid);
    CREATE INDEX staged_items_by_collection ON staged_items (collection_uuid);
    CREATE TABLE staged_values (item_uuid TEXT, entries TEXT);
    CREATE INDEX staged_values_by_item ON staged_values (item_uuid);
    CREATE TABLE staged_photos (name TEXT, staged_name TEXT);
  `);

export const insertStagedItems = (db, items) =>
  db.runStatement(
    `INSERT INTO staged_items (uuid, collection_uuid, number, created_at, updated_at)
     SELECT value ->> 'uuid', value ->> 'collectionUuid', value ->> 'number', value ->> 'createdAt', value ->> 'updatedAt'
     FROM json_each(?)`,
    [JSON.stringify(items)],
  );

/** Stages `values` as one row for each item, with `entries` a JSON array of `[fieldUuid, value]`. */
export const insertStagedValues = (db, values) => {
  const entriesByItem = new Map();
  for (const { itemUuid, fieldUuid, value } of values) {
    if (!entriesByItem.has(itemUuid)) entriesByItem.set(itemUuid, []);
    entriesByItem.get(itemUuid).push([fieldUuid, value]);
  }
  // The -> operator copies JSON text, so numbers keep every digit.
  return db.runStatement('INSERT INTO staged_values SELECT value ->> 0, value -> 1 FROM json_each(?)', [
    JSON.stringify([...entriesByItem]),
  ]);
};

export const insertStagedPhotos = (db, photos) =>
  db.runStatement("INSERT INTO staged_photos SELECT value ->> 'name', value ->> 'stagedName' FROM json_each(?)", [
    JSON.stringify(photos),
  ]);

export const selectStagedPhotos = (db) => db.selectRows('SELECT name, staged_name AS stagedName FROM staged_photos');

/** Each member is truthy when the staged rows have that defect. */
export const selectStagingDefects = (db, collectionUuids) =>
  db.selectRow(
    `SELECT
       EXISTS (SELECT 1 FROM staged_items GROUP BY uuid HAVING count(*) > 1) AS hasDuplicateItem,
       EXISTS (SELECT 1 FROM staged_photos GROUP BY name HAVING count(*) > 1) AS hasDuplicatePhoto,
       EXISTS (SELECT 1 FROM staged_items WHERE collection_uuid NOT ${IN_JSON_ARRAY}) AS hasOrphanItem,
       EXISTS (SELECT 1 FROM staged_values WHERE NOT EXISTS (SELECT 1 FROM staged_items WHERE uuid = item_uuid)) AS hasOrphanValue`,
    [JSON.stringify(collectionUuids)],
  );

/** In the order to insert them: by number, or by creation time in a backup without numbers. */
export const selectStagedItemIds = (db, collectionUuid) =>
  db.selectColumn(
    'SELECT id AS value FROM staged_items WHERE collection_uuid = ? ORDER BY number NULLS LAST, julianday(created_at), id',
    [collectionUuid],
  );

/** The staged items in the order of `stagedIds`, each with all of its `entries`. */
export const selectStagedItems = async (db, stagedIds) => {
  const rows = await db.selectRows(
    `SELECT uuid, number, created_at AS createdAt, updated_at AS updatedAt,
       (SELECT group_concat(entries) FROM staged_values WHERE item_uuid = uuid) AS entryLists
     FROM json_each(?) AS entry CROSS JOIN staged_items ON staged_items.id = entry.value`,
    [JSON.stringify(stagedIds)],
  );
  return rows.map(({ entryLists, ...item }) => ({ ...item, entries: JSON.parse(`[${entryLists ?? ''}]`).flat() }));
};

/** Compares the stored items of the given collections with the staged ones. */
export const selectItemOverlap = (db, collectionIds) =>
  db.selectRow(
    `SELECT count(staged.id) AS sharedItemCount,
       count(*) - count(staged.id) AS absentItemCount,
       count(*) FILTER (WHERE julianday(items.updated_at) > julianday(staged.updated_at)) AS newerItemCount
     FROM items LEFT JOIN staged_items AS staged ON staged.uuid = items.uuid
     WHERE items.collection_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(collectionIds)],
  );
