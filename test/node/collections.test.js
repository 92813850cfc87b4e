import { getLocalizationFor, LANGUAGE_NAMES } from '../../src/locales';
import { collectionSchema } from '../../src/services/structureSchemas';
import { listBuiltInTemplates } from '../../src/services/templateService';
import {
  addCollection,
  listPhotoContents,
  readRows,
  reloadCollection,
  restartServices,
  startTestServices,
  startWithCollection,
} from '../support/testServices';

const listNames = async (services) => (await services.collections.listCollections()).map(({ name }) => name);
const saveFields = (services, collection, fields) => services.collections.saveCollection({ ...collection, fields });

describe('order', () => {
  const startReordered = async () => {
    const services = await startTestServices();
    const ids = [];
    for (const name of ['A', 'B', 'C']) ids.push((await addCollection(services, [], [], name)).collection.id);
    await services.collections.reorderCollections([ids[2], ids[0], ids[1]]);
    return services;
  };

  test('survives a restart', async () => {
    expect(await listNames(await restartServices(await startReordered()))).toEqual(['C', 'A', 'B']);
  });

  test('puts a new collection last', async () => {
    const services = await startReordered();
    await addCollection(services, [], [], 'D');
    expect(await listNames(services)).toEqual(['C', 'A', 'B', 'D']);
  });
});

test.each([
  ['a blank name', ' ', [], 'validation.required'],
  ['a name of 61 characters', 'x'.repeat(61), [], 'validation.nameTooLong'],
  ['a label of 41 characters', 'A', [{ type: 'text', label: 'x'.repeat(41) }], 'validation.labelTooLong'],
  [
    'labels that differ in case and spaces',
    'A',
    [
      { type: 'text', label: 'Größe' },
      { type: 'year', label: ' größe ' },
    ],
    'validation.labelTaken',
  ],
  ['four list fields', 'A', Array(4).fill({ type: 'year', showInList: true }), 'validation.tooManyListFields'],
  ['201 fields', 'A', Array(201).fill('text'), 'validation.tooManyFields'],
])('rejects %s', async (description, name, fields, expectedKey) => {
  await expect(addCollection(await startTestServices(), fields, [], name)).rejects.toThrow(expectedKey);
});

describe('editing the structure', () => {
  test('locks the type of a field that has values', async () => {
    const { services, collection, fields } = await startWithCollection(['text'], [['Dime']]);
    await expect(saveFields(services, collection, [{ ...fields[0], type: 'year' }])).rejects.toThrow(
      'fieldEditor.typeLocked',
    );
  });

  test('lifts the type lock when no values remain', async () => {
    const { services, collection, fields, itemIds } = await startWithCollection(['text'], [['Dime']]);
    await services.bulkEdit.setFieldValue(fields[0], itemIds, null);
    expect((await saveFields(services, collection, [{ ...fields[0], type: 'year' }])).fields[0].type).toBe('year');
  });

  test('keeps the stars at or above the highest rating', async () => {
    const { services, collection, fields } = await startWithCollection(['rating'], [[5]]);
    await expect(saveFields(services, collection, [{ ...fields[0], options: { maxStars: 4 } }])).rejects.toThrow(
      'fieldEditor.starsInUse',
    );
  });

  test('applies nothing when one edit is refused', async () => {
    const { services, collection, fields } = await startWithCollection(['text', 'year'], [['Dime', 1942]]);
    await expect(
      saveFields(services, { ...collection, name: 'Renamed' }, [{ ...fields[0], type: 'url' }]),
    ).rejects.toThrow();
    expect(await reloadCollection(services, collection)).toEqual(collection);
  });

  test('takes a deleted field’s text out of the search', async () => {
    const { services, collection, fields } = await startWithCollection(['text', 'multiline'], [['Dime', 'scratched']]);
    expect(
      await readRows(services, await saveFields(services, collection, [fields[0]]), { search: 'scratched' }),
    ).toEqual([]);
  });

  test('deletes a deleted field’s photos and no others', async () => {
    const { services, collection, fields } = await startWithCollection(['image', 'image'], [['front', 'back']]);
    await saveFields(services, collection, [fields[0]]);
    expect(listPhotoContents(services)).toEqual(['front']);
  });
});

test('deleting a collection deletes its photos and no others', async () => {
  const { services, collection } = await startWithCollection(['image'], [['coin']]);
  await addCollection(services, ['image'], [['stamp']], 'Stamps');
  await services.collections.deleteCollection(collection.id);
  expect(await listNames(services)).toEqual(['Stamps']);
  expect(listPhotoContents(services)).toEqual(['stamp']);
});

test.each(Object.keys(LANGUAGE_NAMES))('every template passes the editor’s validation in %s', (language) => {
  const templates = listBuiltInTemplates(getLocalizationFor(language).t, '€');
  expect(templates.filter((template) => collectionSchema.isValidSync(template))).toHaveLength(12);
});
