import { toTitleKeyPrefix } from '../fieldTypes/textTypes';
import { IN_JSON_ARRAY, MAX_CODE_POINT, VALUE_CONTENT } from './sql';
import { toValue } from './values';

/**
 * Groups a field's values by key, most frequent first. Returns `{ value, count }`, where `value` is spelled as in the
 * group's oldest item. `condition` is further SQL over item_values, with `params`.
 */
export const selectValueGroups = async (db, field, { limit, condition = 'true', params = [] }) => {
  const rows = await db.selectRows(
    `SELECT count, (
       SELECT ${VALUE_CONTENT} FROM item_values INDEXED BY values_by_key
       WHERE field_id = ? AND key = value_group.key ORDER BY item_id LIMIT 1
     ) AS content FROM (
       SELECT key, count(*) AS count FROM item_values
       WHERE field_id = ? AND ${condition} GROUP BY key ORDER BY count DESC, key LIMIT ?
     ) AS value_group ORDER BY count DESC, key`,
    [field.id, field.id, ...params, limit],
  );
  return rows.map(({ count, content }) => ({ value: toValue(content, field), count }));
};

/** The groups whose key starts with `keyPrefix`. */
export const selectValueGroupsByPrefix = (db, field, keyPrefix, limit) => {
  if (!keyPrefix) return selectValueGroups(db, field, { limit });
  // Keys are decomposed, so the second range keeps the prefix "o" from matching "ö".
  return selectValueGroups(db, field, {
    limit,
    condition: 'key BETWEEN ? AND ? AND key NOT BETWEEN ? AND ?',
    params: [keyPrefix, keyPrefix + MAX_CODE_POINT, `${keyPrefix}\u0300`, `${keyPrefix}\u036f${MAX_CODE_POINT}`],
  });
};

/** Maps each of `keys` that is in use outside `excludedItemIds` to its oldest spelling. */
export const selectSpellings = async (db, field, keys, excludedItemIds) => {
  const rows = await db.selectRows(
    `SELECT entry.value AS key, (
       SELECT text FROM item_values INDEXED BY values_by_key
       WHERE field_id = ? AND item_values.key = entry.value AND item_id NOT ${IN_JSON_ARRAY} ORDER BY item_id LIMIT 1
     ) AS spelling FROM json_each(?) AS entry`,
    [field.id, JSON.stringify(excludedItemIds), JSON.stringify(keys)],
  );
  return new Map(rows.filter(({ spelling }) => spelling !== null).map(({ key, spelling }) => [key, spelling]));
};

/** Items whose text equals `title` apart from case, accents and punctuation. */
export const selectItemIdsByTitle = (db, field, title) => {
  const keyPrefix = toTitleKeyPrefix(title);
  return db.selectColumn('SELECT item_id AS value FROM item_values WHERE field_id = ? AND key BETWEEN ? AND ?', [
    field.id,
    keyPrefix,
    keyPrefix + MAX_CODE_POINT,
  ]);
};
