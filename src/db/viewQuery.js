import { getFieldType } from '../fieldTypes';
import { findFieldByUuid } from '../fieldTypes/fieldRoles';
import { refreshRanks } from './ranks';
import { toDocumentKey, toDocumentWords } from './searchDocument';
import { IN_JSON_ARRAY } from './sql';

const joinConditions = (conditions) => ({
  sql: conditions.map(({ sql }) => sql).join(' AND ') || 'true',
  params: conditions.flatMap(({ params }) => params),
});

const buildWordsCondition = (expression, text) => {
  const words = toDocumentWords(text);
  if (!words.length) return joinConditions([]);
  const { sql, params } = joinConditions(words.map((word) => ({ sql: `${expression} GLOB ?`, params: [`*${word}*`] })));
  return { sql: `EXISTS (SELECT 1 FROM item_search WHERE item_id = items.id AND ${sql})`, params };
};

const buildKeyCondition = (field, keyConditions) => {
  const { sql, params } = joinConditions(keyConditions);
  return {
    sql: `items.id IN (SELECT item_id FROM item_values WHERE field_id = ? AND ${sql})`,
    params: [field.id, ...params],
  };
};

const FILTER_BUILDERS = {
  filled: (field) => buildKeyCondition(field, []),
  empty: (field) => {
    const { sql, params } = buildKeyCondition(field, []);
    return { sql: `NOT ${sql}`, params };
  },
  values: (field, { values }) => {
    const keys = values.map((value) => getFieldType(field).toKey(value));
    return buildKeyCondition(field, [{ sql: `key ${IN_JSON_ARRAY}`, params: [JSON.stringify(keys)] }]);
  },
  range: (field, { min = null, max = null }) => {
    const bounds = [
      { sql: 'key >= ?', params: [min] },
      { sql: 'key <= ?', params: [max] },
    ];
    return buildKeyCondition(
      field,
      bounds.filter(({ params }) => params[0] !== null),
    );
  },
  contains: (field, { text }) => buildWordsCondition(`document ->> '${toDocumentKey(field)}'`, text),
};

/** Builds the query for the ids, as column `value`, of the items that match the view's search and filters. */
export const buildMatchQuery = (collection, { search, filters }) => {
  const { sql, params } = joinConditions([
    { sql: 'collection_id = ?', params: [collection.id] },
    ...filters.map((filter) =>
      FILTER_BUILDERS[filter.kind](findFieldByUuid(collection.fields, filter.fieldUuid), filter),
    ),
    buildWordsCondition('document', search),
  ]);
  return { sql: `SELECT items.id AS value FROM items WHERE ${sql}`, params };
};

export const countMatchingItems = async (db, collection, view) => {
  const { sql, params } = buildMatchQuery(collection, view);
  const { count } = await db.selectRow(`SELECT count(*) AS count FROM (${sql})`, params);
  return count;
};

const SORT_SOURCES = {
  key: { table: 'item_values', order: 'key' },
  collation: { table: 'value_ranks', order: 'rank' },
  presence: { table: 'item_values', order: '+item_id' },
};

/**
 * Orders `matchingIds` (sorted by id) as in `sortedIds`, followed by those that have no value to sort by.
 * Two index scans merged here take a tenth of the time of an outer join.
 */
const applyOrder = (matchingIds, sortedIds) => {
  const minId = Math.min(matchingIds[0], matchingIds.at(-1));
  const maxId = Math.max(matchingIds[0], matchingIds.at(-1));
  const isRemaining = new Uint8Array(maxId - minId + 1);
  for (const id of matchingIds) isRemaining[id - minId] = 1;
  const filledIds = sortedIds.filter((id) => isRemaining[id - minId]);
  for (const id of filledIds) isRemaining[id - minId] = 0;
  return filledIds.concat(matchingIds.filter((id) => isRemaining[id - minId]));
};

/** The ordered ids of a view. Call outside a transaction, since a text sort may first update ranks. */
export const selectViewItemIds = async (db, collection, view, localization, job) => {
  const direction = view.sort.direction === 'asc' ? 'ASC' : 'DESC';
  const { sql, params } = buildMatchQuery(collection, view);
  const matchingIds = await db.selectColumn(`${sql} ORDER BY items.id ${direction}`, params);
  const sortField = findFieldByUuid(collection.fields, view.sort.fieldUuid);
  if (!sortField || matchingIds.length < 2) return matchingIds;

  const { sortKind } = getFieldType(sortField);
  if (sortKind === 'collation') await refreshRanks(db, sortField, localization, job);
  const { table, order } = SORT_SOURCES[sortKind];
  const sortedIds = await db.selectColumn(
    `SELECT item_id AS value FROM ${table} WHERE field_id = ? ORDER BY ${order} ${direction}, item_id ${direction}`,
    [sortField.id],
  );
  return applyOrder(matchingIds, sortedIds);
};
