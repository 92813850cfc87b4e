import { processInBatches } from '../utils/job';
import { sortIncrementally } from '../utils/sortIncrementally';
import { runInTransaction } from './connection';
import { IN_JSON_ARRAY } from './sql';

// SQLite has no locale-aware collation here, so each text value stores a rank that orders it within its field.
// Values that collate as equal share a rank. Every assigned rank is greater than PENDING_RANK.

const PENDING_RANK = 0;

// A binary search costs about as much as rebuilding this many ranks.
const REBUILD_RATIO = 500;
const RANK_BATCH_SIZE = 5000;
const MIN_RANK_GAP = 1e-6;
// Long notes are compared by their start, which bounds the memory of a rebuild.
const SORT_TEXT = 'substr(text, 1, 500)';
const FIELD_RANKS = 'value_ranks WHERE field_id = ?1';

/** Marks values as not yet ranked. Writes nothing for a field that was never sorted by. */
export const markRanksPending = (db, itemIdsByField) =>
  db.runStatement(
    `INSERT OR REPLACE INTO value_ranks (item_id, field_id, rank)
     SELECT item.value, fields.id, ${PENDING_RANK}
     FROM json_each(?) AS entry CROSS JOIN fields ON fields.id = entry.key CROSS JOIN json_each(entry.value) AS item
     WHERE rank_locale IS NOT NULL`,
    [JSON.stringify(itemIdsByField)],
  );

/** `entries` are `{ itemId, rank }`. */
const writeRanks = (db, field, entries) =>
  db.runStatement(
    'INSERT INTO value_ranks (field_id, item_id, rank) SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)',
    [field.id, JSON.stringify(entries.map(({ itemId, rank }) => [itemId, rank]))],
  );

const selectSortEntries = async (db, field, itemIds) => {
  const { json } = await db.selectRow(
    `SELECT json_group_array(json_object('itemId', item_id, 'text', ${SORT_TEXT})) AS json
     FROM item_values WHERE item_id ${IN_JSON_ARRAY} AND field_id = ?`,
    [JSON.stringify(itemIds), field.id],
  );
  return JSON.parse(json);
};

const rebuildRanks = async (db, field, { locale, compareText }, job) => {
  const itemIds = await db.selectColumn('SELECT id AS value FROM items WHERE collection_id = ? ORDER BY id', [
    field.collectionId,
  ]);
  const entries = [];
  const readBatch = async (batch) => entries.push(...(await selectSortEntries(db, field, batch)));
  await processInBatches(itemIds, job.createPhase(0, 0.2), readBatch, RANK_BATCH_SIZE);

  const sorted = await sortIncrementally(entries, (a, b) => compareText(a.text, b.text), job.createPhase(0.2, 0.5));
  let previous = null;
  await processInBatches(sorted, job.createPhase(0.5, 0.55), (batch) => {
    for (const entry of batch) {
      const isTie = previous !== null && compareText(previous.text, entry.text) === 0;
      entry.rank = isTie ? previous.rank : (previous?.rank ?? PENDING_RANK) + 1;
      previous = entry;
    }
  });

  await db.runStatement(`DELETE FROM ${FIELD_RANKS}`, [field.id]);
  const writeBatch = (batch) => writeRanks(db, field, batch);
  await processInBatches(entries, job.createPhase(0.55, 1), writeBatch, RANK_BATCH_SIZE);
  await db.runStatement('UPDATE fields SET rank_locale = ? WHERE id = ?', [locale, field.id]);
};

const selectMaxRank = async (db, field) =>
  (await db.selectRow(`SELECT max(rank) AS rank FROM ${FIELD_RANKS}`, [field.id])).rank;

/** Returns a ranked value strictly between the ranks `low` and `high`, near their midpoint, or null. */
const selectPivot = (db, field, low, high) =>
  db.selectRow(
    `SELECT rank, (SELECT ${SORT_TEXT} FROM item_values WHERE item_id = pivot.item_id AND field_id = ?1) AS text FROM (
       SELECT * FROM (SELECT rank, item_id FROM ${FIELD_RANKS} AND rank >= ?3 AND rank < ?4 ORDER BY rank LIMIT 1)
       UNION ALL
       SELECT * FROM (SELECT rank, item_id FROM ${FIELD_RANKS} AND rank > ?2 AND rank < ?3 ORDER BY rank DESC LIMIT 1)
       LIMIT 1
     ) AS pivot`,
    [field.id, low, (low + high) / 2, high],
  );

/** Finds the rank of `text` by binary search. Returns null when its neighbours leave no gap. */
const findRank = async (db, field, text, compareText) => {
  let low = PENDING_RANK;
  let high = (await selectMaxRank(db, field)) + 2;
  for (let pivot = await selectPivot(db, field, low, high); pivot; pivot = await selectPivot(db, field, low, high)) {
    const order = compareText(text, pivot.text);
    if (order === 0) return pivot.rank;
    if (order < 0) high = pivot.rank;
    else low = pivot.rank;
  }
  return high - low > MIN_RANK_GAP ? (low + high) / 2 : null;
};

/** Returns false when a rebuild is cheaper or necessary. */
const insertPendingRanks = async (db, field, pendingIds, { compareText }) => {
  if (pendingIds.length > 2 + (await selectMaxRank(db, field)) / REBUILD_RATIO) return false;
  for (const { itemId, text } of await selectSortEntries(db, field, pendingIds)) {
    const rank = await findRank(db, field, text, compareText);
    if (rank === null) return false;
    await db.runStatement('UPDATE value_ranks SET rank = ? WHERE item_id = ? AND field_id = ?', [
      rank,
      itemId,
      field.id,
    ]);
  }
  return true;
};

/** Brings the ranks of `field` up to date for `localization.locale`. Call outside a transaction. */
export const refreshRanks = async (db, field, localization, job) => {
  const { rankLocale, pendingJson } = await db.selectRow(
    `SELECT rank_locale AS rankLocale,
       (SELECT json_group_array(item_id) FROM ${FIELD_RANKS} AND rank = ${PENDING_RANK}) AS pendingJson
     FROM fields WHERE id = ?1`,
    [field.id],
  );
  const pendingIds = JSON.parse(pendingJson);
  const isSameLocale = rankLocale === localization.locale;
  if (isSameLocale && !pendingIds.length) return;
  await runInTransaction(db, async () => {
    const isUpToDate = isSameLocale && (await insertPendingRanks(db, field, pendingIds, localization));
    if (!isUpToDate) await rebuildRanks(db, field, localization, job);
  });
};
