import { applyDefaultOptions } from '../fieldTypes';
import { IN_JSON_ARRAY } from './sql';

const toField = (row) => {
  const storedOptions = JSON.parse(row.options);
  return {
    ...row,
    required: Boolean(row.required),
    showInList: Boolean(row.showInList),
    storedOptions,
    options: applyDefaultOptions(row.type, storedOptions),
  };
};

const selectFieldsWhere = async (db, condition, params) => {
  const rows = await db.selectRows(
    `SELECT id, uuid, collection_id AS collectionId, label, type, required, show_in_list AS showInList, position, options
     FROM fields WHERE ${condition} ORDER BY collection_id, position, id`,
    params,
  );
  return rows.map(toField);
};

/** The fields of every collection, each collection's in display order. */
export const selectFields = (db) => selectFieldsWhere(db, 'true', []);

export const selectCollectionFields = (db, collectionId) => selectFieldsWhere(db, 'collection_id = ?', [collectionId]);

/** Inserts `fields`, or updates those whose uuid exists. */
export const upsertFields = (db, collectionId, fields) =>
  db.runStatement(
    `INSERT INTO fields (uuid, collection_id, label, type, required, show_in_list, position, options)
     SELECT value ->> 'uuid', ?, value ->> 'label', value ->> 'type', value ->> 'required', value ->> 'showInList',
       value ->> 'position', value -> 'options'
     FROM json_each(?) WHERE true
     ON CONFLICT (uuid) DO UPDATE SET label = excluded.label, type = excluded.type, required = excluded.required,
       show_in_list = excluded.show_in_list, position = excluded.position, options = excluded.options`,
    [collectionId, JSON.stringify(fields)],
  );

export const deleteFields = (db, fieldIds) =>
  db.runStatement(`DELETE FROM fields WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(fieldIds)]);

/** Returns `{ uuid, valueCount, maxKey }` for each field of the collection. */
export const selectFieldUsage = (db, collectionId) =>
  db.selectRows(
    `SELECT uuid,
       (SELECT count(*) FROM item_values WHERE field_id = fields.id) AS valueCount,
       (SELECT max(key) FROM item_values WHERE field_id = fields.id) AS maxKey
     FROM fields WHERE collection_id = ?`,
    [collectionId],
  );
