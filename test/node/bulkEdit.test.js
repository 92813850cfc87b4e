import { DEFAULT_VIEW, getSavedViews } from '../../src/services/views/viewModel';
import { readFirstColumn, reloadCollection, startWithCollection } from '../support/testServices';

const startWithShelves = () =>
  startWithCollection(
    ['smartChoice', 'year'],
    [
      ['A', 1921],
      [null, null],
      ['B', null],
    ],
  );
const buildValuesFilter = (field, value) => ({ fieldUuid: field.uuid, kind: 'values', values: [value] });
const readSavedViews = async (services, collection) => getSavedViews(await reloadCollection(services, collection));

describe('setting a field', () => {
  test('changes only the selected items, in the spelling that others have', async () => {
    const { services, collection, fields, itemIds } = await startWithShelves();
    await services.bulkEdit.setFieldValue(fields[0], [itemIds[1]], 'b');
    expect(await readFirstColumn(services, collection)).toEqual(['A', 'B', 'B']);
  });

  test('is validated as in the form', async () => {
    const { services, fields, itemIds } = await startWithShelves();
    await expect(services.bulkEdit.setFieldValue(fields[1], itemIds, 999)).rejects.toThrow('validation.invalidYear');
  });

  test('cannot clear a required field', async () => {
    const { services, fields, itemIds } = await startWithCollection([{ type: 'text', required: true }], [['Dime']]);
    await expect(services.bulkEdit.setFieldValue(fields[0], itemIds, null)).rejects.toThrow('validation.required');
  });
});

describe('undo', () => {
  test('restores each item’s own value', async () => {
    const { services, collection, fields, itemIds } = await startWithShelves();
    await services.bulkEdit.undoEdit(await services.bulkEdit.setFieldValue(fields[0], itemIds, 'C'));
    expect(await readFirstColumn(services, collection)).toEqual(['A', null, 'B']);
  });

  test.each([
    ['type', { type: 'year' }],
    ['star count', { options: { maxStars: 3 } }],
  ])('is refused after the field’s %s changed', async (description, changes) => {
    const { services, collection, fields, itemIds } = await startWithCollection(['rating'], [[5]]);
    const edit = await services.bulkEdit.setFieldValue(fields[0], itemIds, null);
    await services.collections.saveCollection({ ...collection, fields: [{ ...fields[0], ...changes }] });
    await expect(services.bulkEdit.undoEdit(edit)).rejects.toThrow('bulk.undoUnavailable');
  });

  test('leaves later edits and deletions alone', async () => {
    const { services, collection, fields, itemIds } = await startWithShelves();
    const edit = await services.bulkEdit.setFieldValue(fields[0], itemIds, 'C');
    await services.bulkEdit.setFieldValue(fields[0], [itemIds[0]], 'D');
    await services.items.deleteItems(collection, [itemIds[1]]);
    await services.bulkEdit.undoEdit(edit);
    expect(await readFirstColumn(services, collection)).toEqual(['D', 'B']);
  });
});

describe('renaming a smart choice', () => {
  test('merges it with an existing value', async () => {
    const { services, collection, fields } = await startWithShelves();
    await services.bulkEdit.renameChoice(collection, fields[0], 'A', 'b');
    expect(await readFirstColumn(services, collection)).toEqual(['b', null, 'b']);
  });

  test('updates the saved views that filter by it', async () => {
    const { services, collection, fields } = await startWithShelves();
    await services.views.saveNamedView(collection.id, 'Study', {
      ...DEFAULT_VIEW,
      filters: [buildValuesFilter(fields[0], 'A')],
    });
    await services.bulkEdit.renameChoice(collection, fields[0], 'A', 'Top');
    expect((await readSavedViews(services, collection))[0].filters).toEqual([buildValuesFilter(fields[0], 'Top')]);
  });
});

test('a saved view survives the deletion of a field that it used', async () => {
  const { services, collection, fields } = await startWithShelves();
  const filters = [buildValuesFilter(fields[0], 'A'), { fieldUuid: fields[1].uuid, kind: 'filled' }];
  await services.views.saveNamedView(collection.id, 'Study', {
    filters,
    sort: { fieldUuid: fields[1].uuid, direction: 'asc' },
    layout: 'grid',
  });
  await services.collections.saveCollection({ ...collection, fields: [fields[0]] });
  expect(await readSavedViews(services, collection)).toEqual([
    { name: 'Study', filters: [filters[0]], sort: DEFAULT_VIEW.sort, layout: 'grid' },
  ]);
});
