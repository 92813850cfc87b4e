import { expect, test } from './support/fixtures';
import { dragByTouch } from './support/gestures';
import { openWithCoins } from './support/testData';

test('acceptance 1: a fresh install shows the empty state and asks for nothing', async ({ app, page }) => {
  await app.openApp();
  await expect(app.getText('No collections yet')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('acceptance 2: a new collection appears on Home with its count', async ({ app }) => {
  await app.openApp();
  await app.createCollection('Coins', [
    { label: 'Name', type: 'Text', isRequired: true },
    { label: 'Year', type: 'Year' },
    { label: 'Grade', type: 'Star rating' },
  ]);
  await expect(app.getText('Coins · 0 items')).toBeVisible();
});

test('acceptance 7: a dragged order survives a restart', async ({ app, page }) => {
  await app.openApp();
  for (const name of ['A', 'B', 'C']) await app.createCollection(name);
  const cards = page.getByRole('button', { name: /0 items/ });
  await dragByTouch(cards.nth(2), cards.nth(0));
  await expect(cards).toHaveText([/C ·/, /A ·/, /B ·/]);
  // This screen's queries are queued behind the write, so the order is stored once it shows their result.
  await app.chooseMenuEntry('Backup & Restore');
  await app.getText(/^3 collections/).waitFor();

  await app.openApp();
  await expect(cards).toHaveText([/C ·/, /A ·/, /B ·/]);
});

test('dragging a field’s handle reorders the form', async ({ app, page }) => {
  await openWithCoins(app, { Name: 'text', Mint: 'text' });
  await app.chooseMenuEntry('Edit structure');
  await dragByTouch(app.getButton('Reorder Mint'), app.getButton('Reorder Name'));
  await expect(page.getByRole('button', { name: /^Reorder/ }).first()).toHaveAccessibleName('Reorder Mint');
  await app.tapButton('Save');
  await app.tapButton('Add item');
  await expect(page.getByRole('textbox').first()).toHaveAccessibleName('Mint');
});

test('a chosen language applies at once and after a restart', async ({ app, page }) => {
  await app.openApp();
  await app.chooseMenuEntry('Settings');
  await app.tapControl('radio', 'Deutsch');
  await expect(app.getControl('heading', 'Einstellungen')).toBeVisible();
  await page.reload();
  await expect(app.getText('Noch keine Sammlungen')).toBeVisible();
});

test('a chosen theme overrides the system’s', async ({ app, page }) => {
  await app.openApp();
  await app.chooseMenuEntry('Settings');
  await app.tapControl('radio', 'Dark');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(16, 20, 27)');
});
