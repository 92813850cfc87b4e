import { DEFAULT_VIEW } from '../../src/services/views/viewModel';
import { createJob } from '../../src/utils/job';
import { sortIncrementally } from '../../src/utils/sortIncrementally';
import { addCollection, readFirstColumn, restartServices, startWithCollection } from '../support/testServices';

const startWithColumn = (type, values, options) =>
  startWithCollection(
    [type],
    values.map((value) => [value]),
    options,
  );
const readSorted = (services, collection, direction = 'asc') =>
  readFirstColumn(services, collection, { sort: { fieldUuid: collection.fields[0].uuid, direction } });

describe('search', () => {
  const TITLES = ['Björk', 'Монета', 'Straße', 'Łódź', 'O’Brien', '50% off', 'a_b', '12" single', 'What?', '東京'];

  test.each([
    ['bjork', 'Björk'],
    ['монета', 'Монета'],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ["o'brien", 'O’Brien'],
    ['%', '50% off'],
    ['_', 'a_b'],
    ['"', '12" single'],
    ['?', 'What?'],
    ['京', '東京'],
  ])('for %s finds only %s', async (search, expected) => {
    const { services, collection } = await startWithColumn('text', TITLES);
    expect(await readFirstColumn(services, collection, { search })).toEqual([expected]);
  });

  test('needs every word, in any searchable field', async () => {
    const { services, collection } = await startWithCollection(
      ['text', 'smartChoice'],
      [
        ['The Hobbit', 'Tolkien'],
        ['Roverandom', 'Tolkien'],
      ],
    );
    expect(await readFirstColumn(services, collection, { search: 'tolkien hobbit' })).toEqual(['The Hobbit']);
  });

  test('drops a query whose signal is aborted', async () => {
    const { services, collection } = await startWithColumn('text', ['A']);
    await expect(
      services.search.findItemIds(collection, DEFAULT_VIEW, { signal: AbortSignal.abort() }),
    ).rejects.toThrow('aborted');
  });

  test('offers a filter for each field with items in a searched year', async () => {
    const { services, collection } = await startWithCollection(
      ['year', 'date', 'month'],
      [[1921, '1921-05-01', '1999-01']],
    );
    const suggestions = await services.search.suggestYearFilters(collection, { search: '1921', filters: [] });
    expect(suggestions.map(({ filter }) => [filter.min, filter.max])).toEqual([
      [1921, 1921],
      ['1921-01-01', '1921-12-31'],
    ]);
  });

  test('across collections offers a year beside the other words', async () => {
    const { services, collection } = await startWithCollection(
      ['text', 'year'],
      [
        ['Morgan', 1921],
        ['Peace', 1921],
      ],
    );
    const [{ yearOffers }] = await services.search.searchAllCollections([collection], 'morgan 1921');
    expect(yearOffers).toMatchObject([{ count: 1, criteria: { search: 'morgan' } }]);
  });

  test('across collections names the value that matched', async () => {
    const { services, collection } = await startWithCollection(
      ['text', { type: 'multiline', label: 'Notes' }],
      [['Dime', 'Bought at a fair in Denver last year']],
    );
    const other = await addCollection(services, ['text'], [['Fern']], 'Plants');
    const results = await services.search.searchAllCollections([collection, other.collection], 'denver');
    expect(results).toMatchObject([
      { count: 1, hits: [{ match: { field: { label: 'Notes' }, excerpt: '…in Denver last year' } }] },
    ]);
  });
});

describe('sort', () => {
  test.each([
    ['text', ['A-10', 'a-2'], 'asc', ['a-2', 'A-10']],
    ['number', [100, null, 9.5, 20], 'asc', [9.5, 20, 100, null]],
    ['number', [100, null, 9.5, 20], 'desc', [100, 20, 9.5, null]],
    ['color', ['#808080', '#0000FF', '#FF0000'], 'asc', ['#FF0000', '#0000FF', '#808080']],
    ['image', [null, 'front'], 'asc', ['front', null]],
  ])('orders %s values %j %s', async (type, values, direction, expected) => {
    const { services, collection } = await startWithColumn(type, values);
    expect(await readSorted(services, collection, direction)).toEqual(expected);
  });

  test('follows a change of locale', async () => {
    const { services, collection } = await startWithColumn('text', ['Zoë', 'Åsa', 'Ben'], { locale: 'sv-SE' });
    expect(await readSorted(services, collection)).toEqual(['Ben', 'Zoë', 'Åsa']);
    expect(await readSorted(await restartServices(services, { locale: 'de-DE' }), collection)).toEqual([
      'Åsa',
      'Ben',
      'Zoë',
    ]);
  });

  test('stays right when many titles are inserted into the same gap', async () => {
    const { services, collection, fields } = await startWithColumn('text', ['A', 'Z']);
    const titles = Array.from({ length: 60 }, (unused, index) => `M ${index}`);
    for (const title of titles) {
      await readSorted(services, collection);
      await services.items.saveItem(collection, { values: { [fields[0].id]: title } });
    }
    expect(await readSorted(services, collection)).toEqual(['A', ...titles, 'Z']);
  });

  test('merges the runs of a long list', async () => {
    const numbers = Array.from({ length: 4500 }, (unused, index) => (index * 7919) % 4500);
    expect(await sortIncrementally(numbers, (a, b) => a - b, createJob())).toEqual([...numbers.keys()]);
  });
});
