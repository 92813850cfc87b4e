/** Marks rows of `entity` ("item" or "collection") as changed. A repeated change keeps its first timestamp. */
export const recordChanges = (db, entity, ids, timestamp) =>
  db.runStatement(
    `INSERT OR REPLACE INTO changes (entity, entity_id, first_changed_at)
     SELECT ?1, value, coalesce((SELECT first_changed_at FROM changes WHERE entity = ?1 AND entity_id = value), ?2)
     FROM json_each(?3)`,
    [entity, timestamp, JSON.stringify(ids)],
  );

export const selectBackupStatus = (db) =>
  db.selectRow(`
    SELECT last_backup_at AS lastBackupAt,
      (SELECT count(*) FROM changes WHERE entity = 'item') AS changedItemCount,
      (SELECT min(first_changed_at) FROM changes) AS oldestChangeAt
    FROM app_meta`);

export const selectLatestRevision = async (db) => {
  const { revision } = await db.selectRow('SELECT coalesce(max(revision), 0) AS revision FROM changes');
  return revision;
};

/** Changes made after `revision` are not in the backup, so they stay. */
export const recordBackup = async (db, { revision, exportedAt }) => {
  await db.runStatement('DELETE FROM changes WHERE revision <= ?', [revision]);
  await db.runStatement('UPDATE app_meta SET last_backup_at = ?', [exportedAt]);
};

export const deleteAllChanges = (db) => db.runStatement('DELETE FROM changes');

export const deleteCollectionChanges = (db, collectionId) =>
  db.runStatement(
    `DELETE FROM changes WHERE (entity = 'collection' AND entity_id = ?1)
       OR (entity = 'item' AND entity_id IN (SELECT id FROM items WHERE collection_id = ?1))`,
    [collectionId],
  );
