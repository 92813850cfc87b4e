import { buildMatchQuery } from './viewQuery';

// `scope` is an SQL condition over item_values that limits a statistic to the items of a view.

export const UNLIMITED_SCOPE = 'true';

/** Evaluates the view once into a temporary table. Returns `{ scope, itemCount }`. */
export const createViewScope = async (db, collection, view) => {
  const { sql, params } = buildMatchQuery(collection, view);
  await db.executeScript(
    'CREATE TEMP TABLE IF NOT EXISTS scope_items (id INTEGER PRIMARY KEY); DELETE FROM scope_items',
  );
  const { changes } = await db.runStatement(`INSERT INTO scope_items ${sql}`, params);
  // The unary plus keeps the planner on the (field_id, key) index.
  return { scope: '+item_id IN scope_items', itemCount: changes };
};

const buildSource = (scope) => `item_values WHERE field_id = ? AND ${scope}`;

export const countFilledValues = async (db, field, scope) => {
  const { count } = await db.selectRow(`SELECT count(*) AS count FROM ${buildSource(scope)}`, [field.id]);
  return count;
};

/** Returns `{ min, max }`, both null without values. As separate subqueries, each reads one end of the index. */
export const selectKeyRange = (db, field, scope) =>
  db.selectRow(
    `SELECT (SELECT min(key) FROM ${buildSource(scope)}) AS min, (SELECT max(key) FROM ${buildSource(scope)}) AS max`,
    [field.id, field.id],
  );

/** The middle value of `filledCount` values, or the middle two. */
export const selectMiddleValues = async (db, field, scope, filledCount) => {
  const rows = await db.selectRows(`SELECT key FROM ${buildSource(scope)} ORDER BY key LIMIT ? OFFSET ?`, [
    field.id,
    2 - (filledCount % 2),
    Math.floor((filledCount - 1) / 2),
  ]);
  return rows.map(({ key }) => key);
};

/** Returns `{ count, sum, min, max }` for each of `bins`. A bin includes its `start`; only the last includes its `end`. */
export const selectBinContents = (db, field, scope, bins) => {
  const selects = bins.map((bin, index) => {
    const endOperator = index === bins.length - 1 ? '<=' : '<';
    // total() sums with error compensation and, unlike sum(), cannot overflow.
    return `SELECT count(*) AS count, total(key) AS sum, min(key) AS min, max(key) AS max
      FROM ${buildSource(scope)} AND key >= ? AND key ${endOperator} ?`;
  });
  return db.selectRows(
    selects.join(' UNION ALL '),
    bins.flatMap(({ start, end }) => [field.id, start, end]),
  );
};

/** The number of values in each of `ranges`, which are inclusive `{ min, max }`. Twice as fast as GROUP BY. */
export const selectRangeCounts = (db, field, scope, ranges) =>
  db.selectColumn(
    `SELECT (SELECT count(*) FROM ${buildSource(scope)} AND key BETWEEN entry.value ->> 'min' AND entry.value ->> 'max')
     AS value FROM json_each(?) AS entry`,
    [field.id, JSON.stringify(ranges)],
  );
