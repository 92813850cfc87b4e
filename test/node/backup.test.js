import fs from 'node:fs';
import path from 'node:path';
import * as fc from 'fast-check';
import { isReminderDue } from '../../src/services/backup/backupReminder';
import { createJob } from '../../src/utils/job';
import { awkwardText, checkProperty, getCatalogueArbitrary } from '../support/arbitraries';
import {
  addCollection,
  readSnapshot,
  restoreFile,
  startTestServices,
  startWithCollection,
} from '../support/testServices';

/** A device whose reader returns chunks of `chunkSizes` bytes, in a cycle. */
const limitChunkSizes = (chunkSizes) => (device) => {
  const openReader = async (uri) => {
    const reader = await device.files.openReader(uri);
    let readCount = 0;
    return { ...reader, readBytes: () => reader.readBytes(chunkSizes[readCount++ % chunkSizes.length]) };
  };
  return { ...device, files: { ...device.files, openReader } };
};

test('any catalogue comes back whole, whatever the chunk sizes', () =>
  checkProperty(
    fc.tuple(
      fc.array(getCatalogueArbitrary(awkwardText), { maxLength: 2 }),
      fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1 }),
    ),
    25,
    async ([catalogues, chunkSizes]) => {
      const source = await startTestServices();
      for (const { fields, rows } of catalogues) await addCollection(source, fields, rows);
      const target = await startTestServices({ wrapDevice: limitChunkSizes(chunkSizes) });

      await restoreFile(target, (await source.backup.createBackup()).uri);
      expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
    },
  ));

describe('writing a backup', () => {
  const startWithItems = () =>
    startWithCollection(['text', 'image', 'number'], Array(30).fill(['Münze "alt"', 'x'.repeat(900), 12.5]));

  test('names the file after the day', async () => {
    const { services } = await startWithItems();
    expect((await services.backup.createBackup()).fileName).toMatch(/^curiary-backup-\d{4}-\d\d-\d\d\.json$/);
  });

  test('estimates the size within 2%', async () => {
    const { services } = await startWithItems();
    const { byteCount } = await services.backup.estimateBackup();
    const { size } = fs.statSync((await services.backup.createBackup()).uri);
    expect(Math.abs(byteCount / size - 1)).toBeLessThan(0.02);
  });

  test('counts a missing photo and goes on', async () => {
    const { services } = await startWithItems();
    const [fileName] = await services.device.files.listFileNames('photos');
    fs.rmSync(services.photos.getPhotoUri(fileName));
    expect((await services.backup.estimateBackup()).missingPhotoCount).toBe(1);
    expect((await services.restore.stageBackup((await services.backup.createBackup()).uri)).photoCount).toBe(29);
  });

  test('is refused without free space', async () => {
    const { services } = await startWithItems();
    services.device.files.getFreeSpace = async () => 1000;
    await expect(services.backup.createBackup()).rejects.toThrow('errors.noSpace');
  });

  test('leaves no file when cancelled', async () => {
    const { services } = await startWithItems();
    await expect(services.backup.createBackup(createJob({ signal: AbortSignal.abort() }))).rejects.toThrow('aborted');
    expect(fs.readdirSync(path.join(services.rootDirectory, 'transfer'))).toEqual([]);
  });
});

describe('the backup status', () => {
  const startWithTwoItems = () => startWithCollection(['text'], [['A'], ['B']]);

  test('is unchanged by a backup that nobody confirmed', async () => {
    const { services } = await startWithTwoItems();
    await services.backup.createBackup();
    expect(await services.backup.getBackupStatus()).toMatchObject({ lastBackupAt: null, changedItemCount: 2 });
  });

  test('is reset by a verified copy', async () => {
    const { services } = await startWithTwoItems();
    const { exportedAt } = await services.backup.saveBackupToDirectory({
      receiveFile: async (uri) => fs.statSync(uri).size,
    });
    expect(await services.backup.getBackupStatus()).toMatchObject({ lastBackupAt: exportedAt, oldestChangeAt: null });
  });

  test('is unchanged by a short copy', async () => {
    const { services } = await startWithTwoItems();
    await expect(services.backup.saveBackupToDirectory({ receiveFile: async () => 10 })).rejects.toThrow(
      'backup.copyIncomplete',
    );
    expect((await services.backup.getBackupStatus()).lastBackupAt).toBeNull();
  });

  test('counts once an item that was edited twice after the file was written', async () => {
    const { services, fields, itemIds } = await startWithTwoItems();
    const backup = await services.backup.createBackup();
    for (const title of ['C', 'D']) await services.bulkEdit.setFieldValue(fields[0], [itemIds[0]], title);
    await services.backup.confirmBackupSaved(backup);
    expect((await services.backup.getBackupStatus()).changedItemCount).toBe(1);
  });
});

test.each([
  ['24 recent changes', { changedItemCount: 24, oldestChangeAt: '2027-02-28T00:00:00Z' }, null, false],
  ['25 recent changes', { changedItemCount: 25, oldestChangeAt: '2027-02-28T00:00:00Z' }, null, true],
  ['a change of 30 days ago', { changedItemCount: 1, oldestChangeAt: '2027-01-30T00:00:00Z' }, null, true],
  ['no change', { changedItemCount: 0, oldestChangeAt: null }, null, false],
  [
    'a recent dismissal',
    { changedItemCount: 30, oldestChangeAt: '2026-01-01T00:00:00Z' },
    { changedItemCount: 25, dismissedAt: '2027-02-28T00:00:00Z' },
    false,
  ],
  [
    '25 changes since a dismissal',
    { changedItemCount: 50, oldestChangeAt: '2026-01-01T00:00:00Z' },
    { changedItemCount: 25, dismissedAt: '2027-02-28T00:00:00Z' },
    true,
  ],
])('the reminder after %s', (description, status, dismissal, expected) => {
  expect(isReminderDue(status, dismissal, new Date('2027-03-01T12:00:00Z'))).toBe(expected);
});
