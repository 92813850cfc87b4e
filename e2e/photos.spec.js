import { expect, test } from './support/fixtures';
import { spreadFingers } from './support/gestures';
import { openWithCoins, PHOTO_PATH } from './support/testData';

const TYPES = { Name: 'text', Front: 'image' };
const ROTATED_PHOTO_PATH = 'test/fixtures/photos/rotated-with-location.jpg';

const pickPhoto = async (app, path = PHOTO_PATH) => {
  await app.pickFile(() => app.tapButton('Front: Gallery'), path);
  await app.getButton('Remove Front').waitFor();
};

const openSavedItem = async (app, path) => {
  await openWithCoins(app, TYPES);
  await app.tapButton('Add item');
  await app.fillFields({ Name: 'Dime' });
  await pickPhoto(app, path);
  await app.tapButton('Save');
  await app.openItem('Dime');
};

test('acceptance 8: a denied camera shows the Settings message, and the gallery still works', async ({ app }) => {
  await openWithCoins(app, TYPES, [], '?deny=camera');
  await app.tapButton('Add item');
  await app.tapButton('Front: Camera');
  await expect(app.getText('Camera access is off – enable it in Settings')).toBeVisible();
  await pickPhoto(app);
  await expect(app.getControl('img', 'Front')).toHaveJSProperty('naturalWidth', 640);
});

test('acceptance 12: deleting an item removes its photo file', async ({ app }) => {
  await openSavedItem(app);
  expect(await app.countStoredPhotos()).toBe(1);
  await app.chooseMenuEntry('Delete');
  await app.tapButton('Delete');
  await app.getText('No items yet').waitFor();
  expect(await app.countStoredPhotos()).toBe(0);
});

test('a rotated photo is stored upright, at 1600 px and without metadata', async ({ app }) => {
  await openSavedItem(app, ROTATED_PHOTO_PATH);
  const [photo] = await app.readStoredPhotos();
  expect(photo).toMatchObject({ width: 1600, height: 1067 });
  expect(Buffer.from(photo.base64, 'base64').includes('Exif')).toBe(false);
});

test('a discarded edit keeps the old photo and leaves no new file', async ({ app }) => {
  await openSavedItem(app);
  const originalPhotos = await app.readStoredPhotos();
  await app.tapButton('Edit');
  await pickPhoto(app, ROTATED_PHOTO_PATH);
  await app.tapButton('Close');
  await app.tapButton('Discard');
  await app.getButton('Edit').waitFor();
  expect(await app.readStoredPhotos()).toEqual(originalPhotos);
});

test('deleting a duplicate leaves the original’s photo', async ({ app }) => {
  await openSavedItem(app);
  await app.chooseMenuEntry('Duplicate');
  await app.fillFields({ Name: 'Copy' });
  await app.tapButton('Save');
  await app.openItem('Copy');
  expect(await app.countStoredPhotos()).toBe(2);
  await app.chooseMenuEntry('Delete');
  await app.tapButton('Delete');
  await app.openItem('Dime');
  await expect(app.getButton('View Front full screen').locator('img')).toHaveJSProperty('naturalWidth', 640);
  expect(await app.countStoredPhotos()).toBe(1);
});

test('a reload in the middle of a form loses neither text nor photo', async ({ app, page }) => {
  await openWithCoins(app, TYPES);
  await app.tapButton('Add item');
  await app.fillFields({ Name: 'Dime' });
  await pickPhoto(app);
  await page.reload();
  await app.tapButton('Continue');
  await expect(app.getTextBox('Name')).toHaveValue('Dime');
  await expect(app.getControl('img', 'Front')).toHaveJSProperty('naturalWidth', 640);
});

test('a full-screen photo zooms with two fingers', async ({ app }) => {
  await openSavedItem(app);
  await app.tapButton('View Front full screen');
  const photo = app.getControl('img', 'Front');
  await expect.poll(async () => Math.round((await photo.boundingBox()).height / 10)).toBe(29);
  await spreadFingers(photo);
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(600);
});
