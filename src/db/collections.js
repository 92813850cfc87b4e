import { IN_JSON_ARRAY } from './sql';

export const selectCollections = (db) =>
  db.selectRows(`
    SELECT id, uuid, name, description, color, icon, sort_order AS sortOrder,
      created_at AS createdAt, updated_at AS updatedAt,
      (SELECT count(*) FROM items WHERE collection_id = collections.id) AS itemCount
    FROM collections ORDER BY sort_order, id`);

/** Returns the new id. Without a `sortOrder`, the collection goes last. */
export const insertCollection = async (
  db,
  { uuid, name, description, color, icon, sortOrder, createdAt, updatedAt },
) => {
  const { lastInsertRowId } = await db.runStatement(
    `INSERT INTO collections (uuid, name, description, color, icon, sort_order, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, coalesce(?, (SELECT max(sort_order) + 1 FROM collections), 0), ?, ?)`,
    [uuid, name, description || null, color, icon ?? null, sortOrder ?? null, createdAt, updatedAt],
  );
  return lastInsertRowId;
};

export const updateCollection = (db, { id, name, description, color, icon, updatedAt }) =>
  db.runStatement(
    'UPDATE collections SET name = ?, description = ?, color = ?, icon = ?, updated_at = ? WHERE id = ?',
    [name, description || null, color, icon ?? null, updatedAt, id],
  );

export const updateCollectionOrder = (db, collectionIds) =>
  db.runStatement(
    'UPDATE collections SET sort_order = entry.key FROM json_each(?) AS entry WHERE collections.id = entry.value',
    [JSON.stringify(collectionIds)],
  );

export const deleteCollections = (db, collectionIds) =>
  db.runStatement(`DELETE FROM collections WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(collectionIds)]);
