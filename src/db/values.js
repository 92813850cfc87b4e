import groupBy from 'lodash/groupBy';
import { getFieldType } from '../fieldTypes';
import { markRanksPending } from './ranks';
import { toDocumentKey, toDocumentText } from './searchDocument';
import { IN_JSON_ARRAY, VALUE_CONTENT } from './sql';

/** Converts VALUE_CONTENT to the field's value. SQLite stores booleans as integers. */
export const toValue = (content, field) => (getFieldType(field).column === 'bool' ? Boolean(content) : content);

const upsertValueRows = async (db, writes) => {
  for (const [column, columnWrites] of Object.entries(groupBy(writes, ({ field }) => getFieldType(field).column))) {
    const rows = columnWrites.map(({ itemId, field, value }) => [
      itemId,
      field.id,
      value,
      getFieldType(field).toKey(value),
    ]);
    await db.runStatement(
      `INSERT OR REPLACE INTO item_values (item_id, field_id, ${column}, key)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
      [JSON.stringify(rows)],
    );
  }
};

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

const toPrimaryKey = ({ itemId, field }) => [itemId, field.id];

const buildSearchPatches = (writes) => {
  const patchesByItemId = {};
  for (const { itemId, field, value } of writes) {
    patchesByItemId[itemId] ??= {};
    patchesByItemId[itemId][toDocumentKey(field)] = toDocumentText(value ?? '');
  }
  return patchesByItemId;
};

/**
 * The only writer of values and of their derived key, rank and search document.
 * Each of `writes` is `{ itemId, field, value }`; a null value deletes the row.
 */
export const writeValues = async (db, writes) => {
  const filled = writes.filter(({ value }) => value !== null);
  const cleared = writes.filter(({ value }) => value === null);
  const searchable = writes.filter(({ field }) => getFieldType(field).isSearchable);
  const collated = filled.filter(({ field }) => getFieldType(field).sortKind === 'collation');
  if (filled.length) await upsertValueRows(db, filled);
  if (collated.length) await markRanksPending(db, collated);
  if (cleared.length) await deleteValueRows(db, cleared.map(toPrimaryKey));
  if (searchable.length) await patchSearchDocuments(db, buildSearchPatches(searchable));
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
