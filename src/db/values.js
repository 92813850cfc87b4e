import { getFieldType } from '../fieldTypes';
import { PENDING_RANK } from './ranks';
import { toDocumentKey, toDocumentText } from './searchDocument';
import { IN_JSON_ARRAY, VALUE_CONTENT } from './sql';

/** Converts VALUE_CONTENT to the field's value. SQLite stores booleans as integers. */
export const toValue = (content, field) => (getFieldType(field).column === 'bool' ? Boolean(content) : content);

const upsertValueRows = (db, rows) =>
  db.runStatement(
    `INSERT OR REPLACE INTO item_values (item_id, field_id, text, num, bool, key, rank)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );

const deleteValueRows = (db, primaryKeys) =>
  db.runStatement(
    'DELETE FROM item_values WHERE (item_id, field_id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))',
    [JSON.stringify(primaryKeys)],
  );

const patchSearchDocuments = (db, patchesByItemId) =>
  db.runStatement(
    `INSERT INTO item_search (item_id, document) SELECT key, value FROM json_each(?) WHERE true
     ON CONFLICT (item_id) DO UPDATE SET document = json_patch(document, excluded.document)`,
    [JSON.stringify(patchesByItemId)],
  );

const toValueRow = ({ itemId, field, value }) => {
  const { column, sortKind, toKey } = getFieldType(field);
  return [
    itemId,
    field.id,
    column === 'text' ? value : null,
    column === 'num' ? value : null,
    column === 'bool' ? value : null,
    toKey(value),
    sortKind === 'collation' ? PENDING_RANK : null,
  ];
};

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
  if (filled.length) await upsertValueRows(db, filled.map(toValueRow));
  if (cleared.length)
    await deleteValueRows(
      db,
      cleared.map(({ itemId, field }) => [itemId, field.id]),
    );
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
