import { expect, test } from './support/fixtures';
import { buildBackupFile, buildFile, openWithCoins } from './support/testData';

const shareBackup = async (app) => {
  await app.chooseMenuEntry('Backup & Restore');
  const file = await app.receiveFile(() => app.tapButton('Back up'));
  await app.tapButton('Yes, it is saved');
  return file;
};

/** The records of a backup file, with each photo's bytes in place of its name, which a restore changes. */
const readRecords = ({ buffer }) => {
  const { collections, fields, items, values, images } = JSON.parse(buffer);
  return {
    collections: collections.map(({ settings, ...collection }) => collection),
    fields,
    items,
    values: values.map((value) => ({ ...value, text: images[value.text] ?? value.text })),
  };
};

const readPhotoBytes = async (app) => (await app.readStoredPhotos()).map(({ base64 }) => base64).sort();

test('acceptance 10: offline, everything returns after the data is deleted', async ({ app, context }) => {
  await app.openApp('?sample');
  const originalPhotos = await readPhotoBytes(app);
  await context.setOffline(true);
  const backup = await shareBackup(app);

  // The page itself has to be loaded again, which stands for reinstalling.
  await context.setOffline(false);
  await app.deleteAppData();
  await app.openApp();
  await context.setOffline(true);
  await app.restoreBackup(backup);

  expect(originalPhotos).toHaveLength(33);
  expect(await readPhotoBytes(app)).toEqual(originalPhotos);
  expect(readRecords(await shareBackup(app))).toEqual(readRecords(backup));
});

test('acceptance 11: a random JSON file is refused and changes nothing', async ({ app }) => {
  await openWithCoins(app, { Name: 'text' }, [['Dime']]);
  await app.tapButton('Back');
  await app.chooseBackupFile(buildFile('random.json', '{"hello":"world"}'));
  await expect(app.getText('This file is not a valid backup')).toBeVisible();
  await app.openApp();
  await expect(app.getText('Coins · 1 item')).toBeVisible();
});

test('the confirmation names what would be lost, and offers a backup first', async ({ app }) => {
  await openWithCoins(app, { Name: 'text' }, [['Dime'], ['Cent']]);
  await app.tapButton('Back');
  await app.chooseBackupFile(buildBackupFile({ Name: 'text' }, [['Dime']]));
  await app.tapButton(/^Merge /);
  await expect(app.getText(/1 item that is not in the backup/)).toBeVisible();
  expect(readRecords(await app.receiveFile(() => app.tapButton('Back up first'))).items).toHaveLength(2);
  await app.tapButton('Yes, it is saved');
  await app.getText(/^Last backup today/).waitFor();
  await app.tapButton(/^Merge /);
  await app.tapButton('Merge');
  await expect(app.getText('Coins · 1 item')).toBeVisible();
});
