import { addPhoto, listPhotoContents, readFirstColumn, readRows, startWithCollection } from '../support/testServices';

describe('saving', () => {
  test('stores 0 and No as values, and blank text as absent', async () => {
    const { services, collection } = await startWithCollection(['number', 'boolean', 'text'], [[0, false, '  ']]);
    expect(await readRows(services, collection)).toEqual([[0, false, null]]);
  });

  test('adds no item when a required value is missing', async () => {
    const { services, collection } = await startWithCollection([{ type: 'text', required: true }]);
    await expect(services.items.saveItem(collection, { values: {} })).rejects.toThrow('validation.required');
    expect(await readRows(services, collection)).toEqual([]);
  });

  test('leaves the values that an edit does not name', async () => {
    const { services, collection, fields, itemIds } = await startWithCollection(['text', 'number'], [['Dime', 1.2345]]);
    await services.items.saveItem(collection, { itemId: itemIds[0], values: { [fields[0].id]: 'Cent' } });
    expect(await readRows(services, collection)).toEqual([['Cent', 1.2345]]);
  });

  test('never reuses an item number', async () => {
    const { services, collection, itemIds } = await startWithCollection(['text'], [['A'], ['B']]);
    await services.items.deleteItems(collection, [itemIds[1]]);
    const itemId = await services.items.saveItem(collection, { values: {} });
    expect((await services.items.getItems([itemId], []))[0].number).toBe(3);
  });

  test('commits concurrent saves one after another', async () => {
    const { services, collection, fields } = await startWithCollection(['text']);
    await Promise.all(
      ['A', 'B', 'C'].map((title) => services.items.saveItem(collection, { values: { [fields[0].id]: title } })),
    );
    expect(await readFirstColumn(services, collection)).toEqual(['A', 'B', 'C']);
  });
});

describe('smart choices', () => {
  const suggestFrom = async (values, prefix) => {
    const { services, fields } = await startWithCollection(
      ['smartChoice'],
      values.map((value) => [value]),
    );
    return (await services.search.suggestValues(fields[0], prefix)).map(({ value }) => value);
  };

  test('reuse the spelling of other items', async () => {
    const { services, collection } = await startWithCollection(['smartChoice'], [['Denver'], ['denver']]);
    expect(await readFirstColumn(services, collection)).toEqual(['Denver', 'Denver']);
  });

  test('can be respelled in the only item that has them', async () => {
    const { services, collection, fields, itemIds } = await startWithCollection(['smartChoice'], [['denver']]);
    await services.items.saveItem(collection, { itemId: itemIds[0], values: { [fields[0].id]: 'Denver' } });
    expect(await readFirstColumn(services, collection)).toEqual(['Denver']);
  });

  test('are suggested by frequency, then alphabetically', async () => {
    expect(await suggestFrom(['Paris', 'Wien', 'Ägina', 'Wien', 'Athen'], '')).toEqual([
      'Wien',
      'Ägina',
      'Athen',
      'Paris',
    ]);
  });

  test('are suggested eight at most', async () => {
    expect(await suggestFrom([...'abcdefghij'], '')).toEqual([...'abcdefgh']);
  });

  test.each([
    ['öst', ['Österreich']],
    ['o', ['Oslo']],
  ])('match the prefix %s by case but not by accent', async (prefix, expected) => {
    expect(await suggestFrom(['Österreich', 'Oslo'], prefix)).toEqual(expected);
  });
});

describe('photos', () => {
  test('a replaced photo is deleted', async () => {
    const { services, collection, fields, itemIds } = await startWithCollection(['image'], [['old']]);
    await services.items.saveItem(collection, {
      itemId: itemIds[0],
      values: { [fields[0].id]: await addPhoto(services, 'new') },
    });
    expect(listPhotoContents(services)).toEqual(['new']);
  });

  test('a duplicate has its own file', async () => {
    const { services, collection, fields, itemIds } = await startWithCollection(['image'], [['front']]);
    const [original] = await services.items.getItems(itemIds, fields);
    await services.items.saveItem(collection, { values: await services.items.copyItemValues(collection, original) });
    await services.items.deleteItems(collection, itemIds);
    expect(await readRows(services, collection)).toEqual([['front']]);
  });
});

describe('similar items', () => {
  test.each([
    ['dune', 1],
    ['DÜNE!', 1],
    ['Dune Messiah', 1],
    ['Dun', 0],
    ['...', 0],
  ])('finds for "%s" %d', async (title, expectedCount) => {
    const { services, collection } = await startWithCollection(['text'], [['Dune'], ['Dune Messiah'], ['?']]);
    expect(await services.search.findSimilarItems(collection, title)).toHaveLength(expectedCount);
  });

  test('excludes the item being edited', async () => {
    const { services, collection, itemIds } = await startWithCollection(['text'], [['Dune']]);
    expect(await services.search.findSimilarItems(collection, 'Dune', itemIds[0])).toEqual([]);
  });
});
