import Big from 'big.js';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import {
  countFilledValues,
  createViewScope,
  selectBinContents,
  selectMiddleValues,
  selectNumberTotals,
  selectYearCounts,
  UNLIMITED_SCOPE,
} from '../db/statistics';
import { selectValueGroups } from '../db/valueGroups';
import { countMatchingItems } from '../db/viewQuery';
import { getFieldType } from '../fieldTypes';
import { findFilter, isViewFiltered } from './views/viewModel';

const BIN_COUNT = 10;
const TOP_VALUE_COUNT = 10;
const MAX_SWATCH_COUNT = 48;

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
  const totals = await selectNumberTotals(db, field, scope);
  if (!totals.filledCount) return { filledCount: 0, buckets: [] };
  const [lower, upper = lower] = await selectMiddleValues(db, field, scope, totals.filledCount);
  const bins = buildBins(totals.min, totals.max);
  const contents = await selectBinContents(db, field, scope, bins);
  return {
    ...totals,
    mean: new Big(totals.sum).div(totals.filledCount).toNumber(),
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
  const groups = await selectValueGroups(db, field, { condition: scope, limit: values.length });
  return values.map((value) => ({ value, count: groups.find((group) => group.value === value)?.count ?? 0 }));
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
  // A bucket's filter replaces the field's active one, so it must stay within the active range.
  const activeRange = findFilter(view.filters, field) ?? {};
  const buckets = (await selectYearCounts(db, field, scope)).map(({ year, count }) => {
    const yearRange = getFieldType(field).getYearRange(year);
    const min = activeRange.min && activeRange.min > yearRange.min ? activeRange.min : yearRange.min;
    const max = activeRange.max && activeRange.max < yearRange.max ? activeRange.max : yearRange.max;
    return { value: year, count, filter: buildFilter(field, 'range', { min, max }) };
  });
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
