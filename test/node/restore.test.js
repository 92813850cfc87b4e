import fs from 'node:fs';
import { getSavedViews } from '../../src/services/views/viewModel';
import { createJob } from '../../src/utils/job';
import {
  addCollection,
  listPhotoContents,
  readSnapshot,
  restoreFile,
  startTestServices,
  startWithCollection,
  writeTestFile,
} from '../support/testServices';

const getFixturePath = (name) => `test/fixtures/backups/${name}.json`;
const VALID_TEXT = fs.readFileSync(getFixturePath('all-types'), 'utf8');

const writeEditedBackup = (editBackup) => {
  const backup = JSON.parse(VALID_TEXT);
  editBackup(backup);
  return writeTestFile(JSON.stringify(backup));
};

const readRestoredSnapshot = async (uri) => {
  const services = await startTestServices();
  await restoreFile(services, uri);
  return readSnapshot(services);
};

test('a version 1 backup with only the required keys restores every value', async () => {
  const [, { items }] = await readRestoredSnapshot(getFixturePath('all-types'));
  expect(items[0].row.slice(0, 10)).toEqual([
    'Taler <b>Österreich</b> 𠮷',
    'Line one\nLine "two" \\ },"images":{',
    123456789012.3456,
    '1888-03-09',
    '2024-02',
    1780,
    'Wien',
    10,
    true,
    '#C0C0C0',
  ]);
});

test.each([
  ['saved again by an editor', () => getFixturePath('resaved-by-an-editor')],
  [
    'with its keys reversed',
    () => writeTestFile(JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(VALID_TEXT)).reverse()))),
  ],
  ['in UTF-16', () => writeTestFile(Buffer.from(`\ufeff${VALID_TEXT}`, 'utf16le'))],
  ['with its values in another order', () => writeEditedBackup((backup) => backup.values.reverse())],
])('a backup %s restores like the original', async (description, getUri) => {
  expect(await readRestoredSnapshot(getUri())).toEqual(await readRestoredSnapshot(getFixturePath('all-types')));
});

describe('an invalid file', () => {
  const expectRefusal = async (uri, cause) => {
    const { services } = await startWithCollection(['image'], [['kept']]);
    const snapshot = await readSnapshot(services);
    await expect(services.restore.stageBackup(uri)).rejects.toMatchObject({
      titleKey: 'restore.invalid',
      message: `restore.causes.${cause}`,
    });
    expect(await readSnapshot(services)).toEqual(snapshot);
    expect(await services.device.files.listFileNames('staging')).toEqual([]);
  };

  test.each([
    ['empty', 'empty'],
    ['not-json', 'notJson'],
    ['other-json', 'wrongFormat'],
    ['wrong-format', 'wrongFormat'],
    ['newer-version', 'newerVersion'],
    ['cut-short', 'truncated'],
    ['no-items-key', 'missingSection'],
    ['item-twice', 'duplicate'],
    ['value-without-item', 'orphan'],
    ['text-in-a-rating', 'badValue'],
    ['path-in-photo-name', 'photoPath'],
  ])('%s is refused as %s', (name, cause) => expectRefusal(getFixturePath(name), cause));

  test.each([
    ['an unknown field type', (backup) => (backup.fields[0].type = 'audio'), 'badRecord'],
    ['a repeated value', (backup) => backup.values.push(backup.values[0]), 'duplicate'],
    ['a field of no collection', (backup) => (backup.fields[0].collectionId = 'absent'), 'orphan'],
    ['a photo that is not base64', (backup) => (backup.images['front.jpg'] = '#!'), 'badPhoto'],
    ['17 levels of nesting', (backup) => (backup.extra = JSON.parse('['.repeat(16) + ']'.repeat(16))), 'tooDeep'],
    ['a string over 32 MB', (backup) => (backup.extra = 'x'.repeat(33_000_000)), 'stringTooLong'],
  ])('with %s is refused', (description, editBackup, cause) => expectRefusal(writeEditedBackup(editBackup), cause));

  test.each([
    ['a second document', VALID_TEXT + VALID_TEXT, 'notJson'],
    ['a zero-filled block', VALID_TEXT.replace('Taler', '\0\0\0\0\0'), 'notJson'],
    ['a legacy encoding', Buffer.from(VALID_TEXT, 'latin1'), 'notUnicode'],
  ])('with %s is refused', (description, content, cause) => expectRefusal(writeTestFile(content), cause));
});

describe('photos', () => {
  test('a missing one is counted and does not block', async () => {
    const services = await startTestServices();
    expect(await services.restore.stageBackup(getFixturePath('photo-missing'))).toMatchObject({
      itemCount: 3,
      photoCount: 0,
      missingPhotoCount: 1,
    });
  });

  test('one that two values share becomes two files', async () => {
    const services = await startTestServices();
    const uri = writeEditedBackup(({ values, items }) =>
      values.push({ ...values.find(({ text }) => text === 'front.jpg'), itemId: items[2].id }),
    );
    await restoreFile(services, uri);
    expect(listPhotoContents(services)).toHaveLength(2);
  });
});

describe('over existing data', () => {
  /** Backs up Coins and Stamps, then edits and adds a coin, deletes Stamps, and puts Plants first. */
  const startDiverged = async () => {
    const { services, collection, fields, itemIds } = await startWithCollection(['text'], [['Dime']]);
    const stamps = await addCollection(services, [], [], 'Stamps');
    const backup = JSON.parse(fs.readFileSync((await services.backup.createBackup()).uri));
    backup.items[0].updatedAt = '2020-01-01T00:00:00.000Z';

    await services.bulkEdit.setFieldValue(fields[0], itemIds, 'Edited');
    await services.items.saveItem(collection, { values: {} });
    await services.collections.deleteCollection(stamps.collection.id);
    const plants = await addCollection(services, ['text'], [['Fern']], 'Plants');
    await services.collections.reorderCollections([plants.collection.id, collection.id]);
    return { services, staged: await services.restore.stageBackup(writeTestFile(JSON.stringify(backup))) };
  };

  const readTitles = async (services) =>
    (await readSnapshot(services)).map(({ name, items }) => [name, ...items.map(({ row }) => row[0])]);

  test('staging names what each mode would lose', async () => {
    expect((await startDiverged()).staged.losses).toEqual({
      merge: { collections: [], absentItemCount: 1, newerItemCount: 1 },
      replace: { collections: [{ name: 'Plants', itemCount: 1 }], absentItemCount: 1, newerItemCount: 1 },
    });
  });

  test('a merge replaces in position, keeps the others and appends new collections', async () => {
    const { services, staged } = await startDiverged();
    await services.restore.restoreAll(staged, 'merge');
    expect(await readTitles(services)).toEqual([['Plants', 'Fern'], ['Coins', 'Dime'], ['Stamps']]);
  });

  test('a replace leaves only the backup', async () => {
    const { services, staged } = await startDiverged();
    await services.restore.restoreAll(staged, 'replace');
    expect(await readTitles(services)).toEqual([['Coins', 'Dime'], ['Stamps']]);
  });

  test('a cancelled restore changes nothing', async () => {
    const { services, staged } = await startDiverged();
    const snapshot = await readSnapshot(services);
    await expect(
      services.restore.restoreAll(staged, 'replace', createJob({ signal: AbortSignal.abort() })),
    ).rejects.toThrow('aborted');
    expect(await readSnapshot(services)).toEqual(snapshot);
  });
});

test('item numbers continue after a restore', async () => {
  const { services, collection, itemIds } = await startWithCollection(['text'], [['A'], ['B']]);
  await services.items.deleteItems(collection, [itemIds[1]]);
  await restoreFile(services, (await services.backup.createBackup()).uri);
  const [restored] = await services.collections.listCollections();
  const [item] = await services.items.getItems([await services.items.saveItem(restored, { values: {} })], []);
  expect(item.number).toBe(3);
});

test('malformed saved views do not block a restore', async () => {
  const services = await startTestServices();
  await restoreFile(
    services,
    writeEditedBackup(
      ({ collections }) =>
        (collections[1].settings = { sort: 5, savedViews: [null, { name: 'Odd', filters: [null, 7] }] }),
    ),
  );
  expect(getSavedViews((await services.collections.listCollections())[0])).toMatchObject([
    { name: 'Odd', filters: [] },
  ]);
});
