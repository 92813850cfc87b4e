import fs from 'node:fs';
import path from 'node:path';
import {
  addPhoto,
  listPhotoContents,
  restartServices,
  startTestServices,
  startWithCollection,
} from '../support/testServices';

const getDatabasePath = (services) => path.join(services.rootDirectory, 'curiary.db');

test('a database newer than the app is refused and left untouched', async () => {
  const { services } = await startWithCollection(['text'], [['Dime']]);
  await services.closeDatabase();
  const connection = await services.device.sqlite.openConnection();
  await connection.execAsync('UPDATE app_meta SET schema_version = 99');
  await connection.closeAsync();
  const originalBytes = fs.readFileSync(getDatabasePath(services));

  await expect(startTestServices({ rootDirectory: services.rootDirectory })).rejects.toThrow('errors.newerDatabase');
  expect(fs.readFileSync(getDatabasePath(services)).equals(originalBytes)).toBe(true);
});

describe('the sweep', () => {
  test('deletes a photo that nothing refers to', async () => {
    const { services } = await startWithCollection(['image'], [['saved']]);
    await addPhoto(services, 'orphan');
    expect(listPhotoContents(await restartServices(services))).toEqual(['saved']);
  });

  test('spares a photo taken after the start', async () => {
    const { services } = await startWithCollection(['image']);
    await services.closeDatabase();
    const restarted = await startTestServices({ rootDirectory: services.rootDirectory });
    await addPhoto(restarted, 'fresh');
    await restarted.storage.sweepStorage();
    expect(listPhotoContents(restarted)).toEqual(['fresh']);
  });

  test('spares every photo when the database was just created', async () => {
    const { services } = await startWithCollection(['image'], [['saved']]);
    await services.closeDatabase();
    fs.rmSync(getDatabasePath(services));
    const restarted = await startTestServices({ rootDirectory: services.rootDirectory });
    await restarted.storage.sweepStorage();
    expect(listPhotoContents(restarted)).toEqual(['saved']);
  });
});
