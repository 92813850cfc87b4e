/** Returns the app-wide setting `key`, or null. */
export const selectSetting = async (db, key) => {
  const row = await db.selectRow('SELECT value FROM settings WHERE collection_id IS NULL AND key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
};

/** Returns `{ collectionId, key, value }` for every setting that belongs to a collection. */
export const selectCollectionSettings = async (db) => {
  const rows = await db.selectRows(
    'SELECT collection_id AS collectionId, key, value FROM settings WHERE collection_id IS NOT NULL',
  );
  return rows.map((row) => ({ ...row, value: JSON.parse(row.value) }));
};

export const writeSetting = (db, key, value, collectionId = null) =>
  db.runStatement('INSERT OR REPLACE INTO settings (collection_id, key, value) VALUES (?, ?, ?)', [
    collectionId,
    key,
    JSON.stringify(value),
  ]);

export const deleteSetting = (db, key) =>
  db.runStatement('DELETE FROM settings WHERE collection_id IS NULL AND key = ?', [key]);

/** Adds `amount` to the collection's counter `key`, and returns the previous count. */
export const incrementCounter = async (db, key, amount, collectionId) => {
  const row = await db.selectRow('SELECT value FROM settings WHERE collection_id = ? AND key = ?', [collectionId, key]);
  const previousCount = Number(row?.value ?? 0);
  await writeSetting(db, key, previousCount + amount, collectionId);
  return previousCount;
};
