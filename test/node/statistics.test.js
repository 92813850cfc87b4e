import * as fc from 'fast-check';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import sum from 'lodash/sum';
import { DEFAULT_VIEW, setFilter } from '../../src/services/views/viewModel';
import { checkProperty, getCatalogueArbitrary, repetitiveText } from '../support/arbitraries';
import { readRows, startWithCollection } from '../support/testServices';

const summarizeColumn = async (type, values) => {
  const { services, collection } = await startWithCollection(
    [type],
    values.map((value) => [value]),
  );
  return (await services.statistics.getStatistics(collection, DEFAULT_VIEW)).summaries[0];
};

const getCounts = ({ buckets }) => buckets.map(({ count }) => count);

test('empty ratings do not count in the average', async () => {
  expect(await summarizeColumn('rating', [5, 3, null])).toMatchObject({ filledCount: 2, mean: 4 });
});

test('a value on a bin edge falls in the upper bin, and the maximum in the last', async () => {
  expect(getCounts(await summarizeColumn('number', [0, 0.3, 1]))).toEqual([1, 0, 0, 1, 0, 0, 0, 0, 0, 1]);
});

test('equal values make one bar', async () => {
  expect(getCounts(await summarizeColumn('number', [7, 7]))).toEqual([2]);
});

test('the filled bucket keeps the field’s active filter', async () => {
  const { services, collection, fields } = await startWithCollection(['multiline'], [['scratched'], ['fine']]);
  const filters = [{ fieldUuid: fields[0].uuid, kind: 'contains', text: 'scratch' }];
  const { summaries } = await services.statistics.getStatistics(collection, { search: '', filters });
  expect(summaries[0].buckets[0]).toEqual({ count: 1, filter: filters[0] });
});

const expectClose = (actual, expected, scale) => expect(Math.abs(actual - expected)).toBeLessThanOrEqual(scale * 1e-15);
const countEqual = (values, expected) => values.filter((value) => value === expected).length;

const checkNumbers = (summary, values) => {
  const factor = 10 ** summary.field.options.decimals;
  const units = values.map((value) => Math.round(value * factor)).sort((a, b) => a - b);
  const [min, max] = [units[0], units.at(-1)];
  const scale = sum(values.map(Math.abs));
  const binIndexes = units.map((unit) =>
    min === max ? 0 : Math.min(9, Number((BigInt(unit - min) * 10n) / BigInt(max - min))),
  );
  expect([summary.min, summary.max]).toEqual([min / factor, max / factor]);
  expectClose(summary.sum, sum(units) / factor, scale);
  expectClose(summary.mean, sum(units) / factor / units.length, scale);
  expectClose(summary.median, (units[(units.length - 1) >> 1] + units[units.length >> 1]) / 2 / factor, scale);
  expect(getCounts(summary)).toEqual(range(min === max ? 1 : 10).map((index) => countEqual(binIndexes, index)));
};

const checkRatings = (summary, values) => {
  expect(summary.mean).toBe(sum(values) / values.length);
  expect(getCounts(summary)).toEqual(
    range(1, summary.field.options.maxStars + 1).map((stars) => countEqual(values, stars)),
  );
};

const checkTopValues = (summary, values) => {
  const counts = countBy(values, (value) => value.toLowerCase());
  expect(getCounts(summary)).toEqual(
    Object.values(counts)
      .sort((a, b) => b - a)
      .slice(0, 10),
  );
  expect(getCounts(summary)).toEqual(summary.buckets.map(({ value }) => counts[value.toLowerCase()]));
};

const checkYears = (summary, values) =>
  expect(summary.buckets.map(({ value, count }) => [String(value), count])).toEqual(
    Object.entries(countBy(values, (value) => String(value).slice(0, 4))),
  );

const checkBooleans = (summary, values, emptyCount) =>
  expect(getCounts(summary)).toEqual([countEqual(values, true), countEqual(values, false), emptyCount]);

const checkPresence = (summary, values, emptyCount) => expect(getCounts(summary)).toEqual([values.length, emptyCount]);

const CHECKS = {
  number: checkNumbers,
  rating: checkRatings,
  boolean: checkBooleans,
  text: checkTopValues,
  smartChoice: checkTopValues,
  color: checkTopValues,
  date: checkYears,
  month: checkYears,
  year: checkYears,
  image: checkPresence,
  url: checkPresence,
  email: checkPresence,
  multiline: checkPresence,
};

const scenario = fc.tuple(getCatalogueArbitrary(repetitiveText), fc.constantFrom('', 'ol', 'denver'));

test('every statistic agrees with a plain calculation', () =>
  checkProperty(scenario, 40, async ([catalogue, search]) => {
    const { services, collection } = await startWithCollection(catalogue.fields, catalogue.rows);
    const rows = await readRows(services, collection, { search });
    const { itemCount, summaries } = await services.statistics.getStatistics(collection, { ...DEFAULT_VIEW, search });

    expect(itemCount).toBe(rows.length);
    summaries.forEach((summary, column) => {
      const values = rows.map((row) => row[column]).filter((value) => value !== null);
      expect(summary.filledCount).toBe(values.length);
      if (values.length) CHECKS[summary.field.type](summary, values, rows.length - values.length);
    });
  }));

test('the filter of every bucket lists as many items as the bucket counts', () =>
  checkProperty(scenario, 12, async ([catalogue, search]) => {
    const { services, collection, fields } = await startWithCollection(catalogue.fields, catalogue.rows);
    const filters = [{ fieldUuid: fields.find(({ type }) => type === 'date').uuid, kind: 'range', min: '2019-06-15' }];
    const { summaries } = await services.statistics.getStatistics(collection, { search, filters });

    for (const { count, filter } of summaries.flatMap(({ buckets }) => buckets).filter((bucket) => bucket.count > 0)) {
      expect(await services.search.countItems(collection, { search, filters: setFilter(filters, filter) })).toBe(count);
    }
  }));
