import Big from 'big.js';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import {
  countFilledValues,
  createViewScope,
  selectBinContents,
  selectMiddleValues,
  selectKeyRange,
  selectRangeCounts,
  UNLIMITED_SCOPE,
} from '../db/statistics';
import { selectValueGroups } from '../db/valueGroups';
import { countMatchingItems } from '../db/viewQuery';
import { getFieldType } from '../fieldTypes';
import { findFilter, isViewFiltered } from './views/viewModel';

const BIN_COUNT = 10;
const TOP_VALUE_COUNT = 10;
const MAX_SWATCH_COUNT = 48;
const EMPTY_SUMMARY = { filledCount: 0, buckets: [] };

// Each summariser returns `filledCount` and `buckets`. A bucket has a `count`, and the `filter` that lists its items.

const buildFilter = (field, kind, operands) => ({ fieldUuid: field.uuid, kind, ...operands });

const buildEmptyBucket = (field, count) => ({ count, filter: buildFilter(field, 'empty') });

const buildValueBucket = (field, { value, count }) => ({
  value,
  count,
  filter: buildFilter(field, 'values', { values: [value] }),
});

/** Edges are computed in decimal, so that 0.3 falls in the bin that starts at 0.3. */
const buildBins = (min, max) => {
  const binCount = min === max ? 1 : BIN_COUNT;
  const getEdge = (index) =>
    index === binCount ? max : new Big(max).minus(min).times(index).div(binCount).plus(min).toNumber();
  return range(binCount).map((index) => ({ start: getEdge(index), end: getEdge(index + 1) }));
};

const summarizeDistribution = async (db, field, { scope }) => {
  const keyRange = await selectKeyRange(db, field, scope);
  if (keyRange.min === null) return EMPTY_SUMMARY;
  const bins = buildBins(keyRange.min, keyRange.max);
  const contents = await selectBinContents(db, field, scope, bins);
  const filledCount = sumBy(contents, 'count');
  const sum = contents.reduce((total, bin) => total.plus(bin.sum), new Big(0));
  const [lower, upper = lower] = await selectMiddleValues(db, field, scope, filledCount);
  return {
    ...keyRange,
    filledCount,
    sum: sum.toNumber(),
    mean: sum.div(filledCount).toNumber(),
    median: new Big(lower).plus(upper).div(2).toNumber(),
    buckets: contents.map(({ count, min, max }, index) => ({
      ...bins[index],
      count,
      filter: buildFilter(field, 'range', { min, max }),
    })),
  };
};

/** Returns `{ value, count }` for each of `values`, including those that no item has. */
const countEachValue = async (db, field, scope, values) => {
  const counts = await selectRangeCounts(
    db,
    field,
    scope,
    values.map((value) => ({ min: value, max: value })),
  );
  return values.map((value, index) => ({ value, count: counts[index] }));
};

const summarizeRating = async (db, field, { scope }) => {
  const groups = await countEachValue(db, field, scope, range(1, field.options.maxStars + 1));
  const filledCount = sumBy(groups, 'count');
  return {
    filledCount,
    mean: filledCount ? sumBy(groups, ({ value, count }) => value * count) / filledCount : null,
    buckets: groups.map(({ value, count }) => ({
      value,
      count,
      filter: buildFilter(field, 'range', { min: value, max: value }),
    })),
  };
};

const summarizeSplit = async (db, field, { scope, itemCount }) => {
  const groups = await countEachValue(db, field, scope, [true, false]);
  const filledCount = sumBy(groups, 'count');
  return {
    filledCount,
    buckets: [
      ...groups.map((group) => buildValueBucket(field, group)),
      buildEmptyBucket(field, itemCount - filledCount),
    ],
  };
};

const summarizeTopValues = async (db, field, scope, limit) => {
  const groups = await selectValueGroups(db, field, { condition: scope, limit });
  const filledCount = groups.length < limit ? sumBy(groups, 'count') : await countFilledValues(db, field, scope);
  return { filledCount, buckets: groups.map((group) => buildValueBucket(field, group)) };
};

const summarizeYears = async (db, field, { scope, view }) => {
  const keyRange = await selectKeyRange(db, field, scope);
  if (keyRange.min === null) return EMPTY_SUMMARY;
  const years = range(Number.parseInt(keyRange.min, 10), Number.parseInt(keyRange.max, 10) + 1);
  // A bucket's filter replaces the field's active one, so it must stay within the active range.
  const activeRange = findFilter(view.filters, field) ?? {};
  const yearRanges = years.map(getFieldType(field).getYearRange).map(({ min, max }) => ({
    min: activeRange.min && activeRange.min > min ? activeRange.min : min,
    max: activeRange.max && activeRange.max < max ? activeRange.max : max,
  }));
  const buckets = (await selectRangeCounts(db, field, scope, yearRanges))
    .map((count, index) => ({ value: years[index], count, filter: buildFilter(field, 'range', yearRanges[index]) }))
    .filter(({ count }) => count > 0);
  return { filledCount: sumBy(buckets, 'count'), buckets };
};

const summarizePresence = async (db, field, { scope, itemCount, view }) => {
  const filledCount = await countFilledValues(db, field, scope);
  return {
    filledCount,
    buckets: [
      { count: filledCount, filter: findFilter(view.filters, field) ?? buildFilter(field, 'filled') },
      buildEmptyBucket(field, itemCount - filledCount),
    ],
  };
};

const SUMMARIZERS = {
  distribution: summarizeDistribution,
  rating: summarizeRating,
  split: summarizeSplit,
  frequency: (db, field, { scope }) => summarizeTopValues(db, field, scope, TOP_VALUE_COUNT),
  swatches: (db, field, { scope }) => summarizeTopValues(db, field, scope, MAX_SWATCH_COUNT),
  years: summarizeYears,
  presence: summarizePresence,
};

export const createStatisticsService = ({ database }) => ({
  /** Returns `{ itemCount, summaries }` for the items of `view`, with one summary for each field. */
  getStatistics: (collection, view, signal) =>
    database.runExclusive(async (db) => {
      const { scope, itemCount } = isViewFiltered(view)
        ? await createViewScope(db, collection, view)
        : { scope: UNLIMITED_SCOPE, itemCount: await countMatchingItems(db, collection, view) };
      const summaries = [];
      for (const field of collection.fields) {
        const summarizeField = SUMMARIZERS[getFieldType(field).summaryKind];
        summaries.push({ field, ...(await summarizeField(db, field, { scope, itemCount, view })) });
      }
      return { itemCount, summaries };
    }, signal),
});
