import fs from 'node:fs';
import { createDeviceInterceptor } from '../support/deviceInterceptor';
import {
  addCollection,
  addPhoto,
  createTestDirectory,
  listPhotoContents,
  readSnapshot,
  restartServices,
  restoreFile,
  startTestServices,
  startWithCollection,
  writeTestFile,
} from '../support/testServices';

const OPERATIONS = {
  'Replace all': (services, { backupUri }) => restoreFile(services, backupUri, 'replace'),
  Merge: (services, { backupUri }) => restoreFile(services, backupUri, 'merge'),
  'saving an item with a new photo': async (services, { collection, fields, itemIds }) =>
    services.items.saveItem(collection, {
      itemId: itemIds[0],
      values: { [fields[0].id]: await addPhoto(services, 'new'), [fields[1].id]: 'Retaken' },
    }),
  'deleting items': (services, { collection, itemIds }) => services.items.deleteItems(collection, itemIds),
  'deleting a field': (services, { collection, fields }) =>
    services.collections.saveCollection({ ...collection, fields: [fields[1]] }),
  'deleting a collection': (services, { collection }) => services.collections.deleteCollection(collection.id),
};

const copyDirectory = (source) => {
  const target = createTestDirectory();
  fs.cpSync(source, target, { recursive: true });
  return target;
};

/** Builds stored data, and a backup that differs from it in rows and photos. */
const createScenario = async (operation) => {
  const { services, ...data } = await startWithCollection(
    ['image', 'text'],
    [
      ['dime', 'Dime'],
      ['cent', 'Cent'],
      ['taler', 'Taler'],
    ],
  );
  const backupUri = writeTestFile(fs.readFileSync((await services.backup.createBackup()).uri));
  await services.items.deleteItems(data.collection, [data.itemIds.pop()]);
  await addCollection(services, ['image'], [['fern']], 'Plants');
  const oldSnapshot = await readSnapshot(services);
  await services.closeDatabase();

  /** Runs the operation on a copy of the data, calling `onCall(rootDirectory)` before each database and file call. */
  const runOnCopy = async (onCall) => {
    const interceptor = createDeviceInterceptor();
    const copy = await startTestServices({
      rootDirectory: copyDirectory(services.rootDirectory),
      wrapDevice: interceptor.wrapDevice,
    });
    interceptor.onCall = () => onCall(copy.rootDirectory);
    const hasSucceeded = await operation(copy, { ...data, backupUri }).then(
      () => true,
      () => false,
    );
    interceptor.onCall = null;
    return { services: copy, hasSucceeded };
  };

  let callCount = 0;
  const newSnapshot = await readSnapshot((await runOnCopy(() => (callCount += 1))).services);
  expect(newSnapshot).not.toEqual(oldSnapshot);
  return { oldSnapshot, newSnapshot, callCount, runOnCopy };
};

const expectNoLeftoverFiles = async (services) => {
  const referencedContents = (await readSnapshot(services)).flatMap(({ fields, items }) =>
    fields[0].type === 'image' ? items.map(({ row }) => row[0]) : [],
  );
  expect(listPhotoContents(services)).toEqual(referencedContents.sort());
  expect(await services.device.files.listFileNames('staging')).toEqual([]);
  expect(await services.device.files.listFileNames('transfer')).toEqual([]);
};

describe.each(Object.entries(OPERATIONS))('%s', (name, operation) => {
  test('leaves the data as its result says, whichever call fails', async () => {
    const { oldSnapshot, newSnapshot, callCount, runOnCopy } = await createScenario(operation);

    for (let failingIndex = 0; failingIndex < callCount; failingIndex += 1) {
      let callIndex = 0;
      const { services, hasSucceeded } = await runOnCopy(() => {
        if (callIndex++ === failingIndex) throw new Error('ENOSPC: no space left on device');
      });
      expect(await readSnapshot(services)).toEqual(hasSucceeded ? newSnapshot : oldSnapshot);
      const restarted = await restartServices(services);
      await expectNoLeftoverFiles(restarted);
      await restarted.closeDatabase();
    }
  });

  test('leaves wholly old or wholly new data, wherever the process dies', async () => {
    const { oldSnapshot, newSnapshot, runOnCopy } = await createScenario(operation);
    // What is on disk before a call is what a process killed at that call leaves behind.
    const crashDirectories = [];
    await runOnCopy((rootDirectory) => crashDirectories.push(copyDirectory(rootDirectory)));

    for (const rootDirectory of crashDirectories) {
      const services = await startTestServices({ rootDirectory });
      await services.storage.sweepStorage();
      expect([oldSnapshot, newSnapshot]).toContainEqual(await readSnapshot(services));
      await expectNoLeftoverFiles(services);
      await services.closeDatabase();
    }
  });
});
