import { expect, test } from './support/fixtures';
import { openWithCoins } from './support/testData';

const openFormFromTemplate = async (app, name) => {
  await app.openApp();
  await app.page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  await app.tapButton('Create');
  await app.tapButton(name);
  await app.tapButton('Save');
  await app.openCollection(name);
  await app.tapButton('Add item');
};

const countTaps = (page) => page.evaluate(() => window.tapCount);

test('the first item takes at most 7 taps from a fresh install', async ({ app, page }) => {
  await openFormFromTemplate(app, 'Plants');
  await expect(app.getTextBox('Name')).toBeFocused();
  await page.keyboard.type('Aloe');
  await app.tapButton('Save');
  await expect(app.getButton('Aloe')).toBeVisible();
  expect(await countTaps(page)).toBe(6);
});

test('ten books on a pinned shelf take one tap each', async ({ app, page }) => {
  await openFormFromTemplate(app, 'Books');
  await app.fillFields({ Shelf: 'Study' });
  await app.tapControl('checkbox', 'Pin Shelf for the next item');
  await app.getTextBox('Title').tap();
  const initialTapCount = await countTaps(page);

  for (let number = 1; number <= 10; number += 1) {
    await expect(app.getTextBox('Title')).toBeFocused();
    await page.keyboard.type(`Volume ${number}`);
    await app.tapButton('Save and add next');
    await expect(app.getTextBox('Title')).toHaveValue('');
  }
  expect((await countTaps(page)) - initialTapCount).toBe(10);
  await app.tapButton('Close');
  await app.enterSearch('study');
  await expect(app.getText('10 of 10 items')).toBeVisible();
});

test('the keyboard’s Next skips fields that have no text input', async ({ app }) => {
  await openWithCoins(app, { Name: 'text', Grade: 'rating', Year: 'year' });
  await app.tapButton('Add item');
  await app.getTextBox('Name').press('Enter');
  await expect(app.getTextBox('Year')).toBeFocused();
});
