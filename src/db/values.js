import isEmpty from 'lodash/isEmpty';
import { getFieldType } from '../fieldTypes';
import { markRanksPending } from './ranks';
import { toDocumentKey, toDocumentText } from './searchDocument';
import { IN_JSON_ARRAY, VALUE_CONTENT } from './sql';

/** Converts VALUE_CONTENT to the field's value. SQLite stores booleans as integers. */
export const toValue = (content, field) => (getFieldType(field).column === 'bool' ? Boolean(content) : content);

/** Each of `rows` is `[itemId, fieldId, value, key]`. */
const upsertValueRows = (db, column, rows) =>
  db.runStatement(
    `INSERT OR REPLACE INTO item_values (item_id, field_id, ${column}, key)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );

const deleteValueRows = async (db, primaryKeys) => {
  for (const table of ['item_values', 'value_ranks']) {
    await db.runStatement(
      `DELETE FROM ${table} WHERE (item_id, field_id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
      [JSON.stringify(primaryKeys)],
    );
  }
};

const patchSearchDocuments = (db, patchesByItemId) =>
  db.runStatement(
    `INSERT INTO item_search (item_id, document) SELECT key, value FROM json_each(?) WHERE true
     ON CONFLICT (item_id) DO UPDATE SET document = json_patch(document, excluded.document)`,
    [JSON.stringify(patchesByItemId)],
  );

/** Converts `writes` to the parameters of the statements, in one pass. */
const buildParameters = (writes) => {
  const rowsByColumn = {};
  const clearedKeys = [];
  const collatedIdsByField = {};
  const patchesByItemId = {};
  for (const { itemId, field, value } of writes) {
    const { column, toKey, sortKind, isSearchable } = getFieldType(field);
    if (isSearchable) (patchesByItemId[itemId] ??= {})[toDocumentKey(field)] = toDocumentText(value ?? '');
    if (value === null) {
      clearedKeys.push([itemId, field.id]);
    } else {
      (rowsByColumn[column] ??= []).push([itemId, field.id, value, toKey(value)]);
      if (sortKind === 'collation') (collatedIdsByField[field.id] ??= []).push(itemId);
    }
  }
  return { rowsByColumn, clearedKeys, collatedIdsByField, patchesByItemId };
};

/**
 * The only writer of values and of their derived key, rank and search document.
 * Each of `writes` is `{ itemId, field, value }`; a null value deletes the row.
 */
export const writeValues = async (db, writes) => {
  const { rowsByColumn, clearedKeys, collatedIdsByField, patchesByItemId } = buildParameters(writes);
  for (const [column, rows] of Object.entries(rowsByColumn)) await upsertValueRows(db, column, rows);
  if (!isEmpty(collatedIdsByField)) await markRanksPending(db, collatedIdsByField);
  if (!isEmpty(clearedKeys)) await deleteValueRows(db, clearedKeys);
  if (!isEmpty(patchesByItemId)) await patchSearchDocuments(db, patchesByItemId);
};

/** Returns `{ itemId, field, value }` for each stored value of `fields` in the given items. */
export const selectValues = async (db, itemIds, fields) => {
  const fieldsById = new Map(fields.map((field) => [field.id, field]));
  // The unary plus keeps the planner on the primary key.
  const rows = await db.selectRows(
    `SELECT item_id AS itemId, field_id AS fieldId, ${VALUE_CONTENT} AS content FROM item_values
     WHERE item_id ${IN_JSON_ARRAY} AND +field_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(itemIds), JSON.stringify([...fieldsById.keys()])],
  );
  return rows.map(({ itemId, fieldId, content }) => {
    const field = fieldsById.get(fieldId);
    return { itemId, field, value: toValue(content, field) };
  });
};

export const selectFilledItemIds = (db, field) =>
  db.selectColumn('SELECT item_id AS value FROM item_values WHERE field_id = ? ORDER BY +item_id', [field.id]);
