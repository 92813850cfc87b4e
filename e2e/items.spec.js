import { expect, test } from './support/fixtures';
import { openWithCoins, PHOTO_PATH } from './support/testData';

test('acceptance 3: an empty required field shows "Required" and saves nothing', async ({ app }) => {
  await app.openApp();
  await app.createCollection('Coins', [{ label: 'Name', type: 'Text', isRequired: true }]);
  await app.openCollection('Coins');
  await app.tapButton('Add item');
  await app.tapButton('Save');
  await expect(app.getText('Required')).toBeVisible();
  await app.openApp();
  await expect(app.getText('Coins · 0 items')).toBeVisible();
});

test('acceptance 4: a smart choice suggests an earlier value', async ({ app }) => {
  await openWithCoins(app, { Mint: 'smartChoice' }, [['Denver'], ['Denver'], ['Bern']]);
  await app.tapButton('Add item');
  await app.getTextBox('Mint').pressSequentially('den');
  await expect(app.getButton('Bern 1 item')).toBeHidden();
  await app.tapButton('Denver 2 items');
  await expect(app.getTextBox('Mint')).toHaveValue('Denver');
});

test('acceptance 5: "shop" is an invalid URL', async ({ app }) => {
  await openWithCoins(app, { Listing: 'url' });
  await app.tapButton('Add item');
  await app.fillFields({ Listing: 'shop' });
  await app.tapButton('Save');
  await expect(app.getText(/^Invalid URL/)).toBeVisible();
});

test('all 13 types are read back after a reload', async ({ app }) => {
  await openWithCoins(app, {
    Name: 'text',
    Notes: 'multiline',
    Value: 'number',
    Acquired: 'date',
    Cleaned: 'month',
    Struck: 'year',
    Mint: 'smartChoice',
    Grade: 'rating',
    Certified: 'boolean',
    Patina: 'color',
    Front: 'image',
    Listing: 'url',
    Seller: 'email',
  });
  await app.tapButton('Add item');
  await app.fillFields({
    Name: 'Taler 🌿 𠮷',
    Notes: '<b>&"\'\nLine two',
    Value: '1.234,565',
    Mint: 'Wien',
    Listing: 'example.org/taler',
    Seller: 'user@example.com',
  });
  await app.tapButton('Change the sign of Value');
  await app.tapButton('Choose Acquired');
  await app.getTextBox('Acquired').fill('1888-03-09');
  await app.tapButton('Done');
  await app.tapButton('Choose Cleaned');
  await app.getControl('combobox', 'Year').selectOption('2024');
  await app.getControl('combobox', 'Month').selectOption('February');
  await app.tapButton('Done');
  await app.tapButton('Choose Struck');
  await app.getControl('combobox', 'Century').selectOption('1700–1799');
  await app.getControl('combobox', 'Year').selectOption('1780');
  await app.tapButton('Done');
  await app.tapControl('radio', '4 of 5 stars');
  await app.tapControl('switch', 'Certified');
  await app.tapButton('Choose Patina');
  await app.tapControl('radio', 'Teal');
  await app.tapButton('Done');
  await app.pickFile(() => app.tapButton('Front: Gallery'), PHOTO_PATH);
  await app.tapButton('Add https://');
  await app.tapButton('Save');
  await app.getButton(/^Taler/).waitFor();

  await app.openApp();
  await app.openCollection('Coins');
  await app.tapButton(/^Taler/);
  const expectedTexts = {
    Name: 'Taler 🌿 𠮷',
    Value: '-1,234.57',
    Acquired: 'March 9, 1888',
    Cleaned: 'February 2024',
    Struck: '1780',
    Mint: 'Wien',
    Grade: '★★★★☆',
    Certified: 'Yes',
    Patina: '#0F6E5C',
    Listing: 'example.org/taler',
    Seller: 'user@example.com',
  };
  for (const [label, text] of Object.entries(expectedTexts)) await expect(app.getDetailRow(label)).toContainText(text);
  await expect(app.getText('<b>&"\' Line two')).toBeVisible();
  await expect(app.getButton('View Front full screen').locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test('leaving with edits asks first, and keeping them loses nothing', async ({ app, page }) => {
  await openWithCoins(app, { Name: 'text' });
  await app.tapButton('Add item');
  await app.fillFields({ Name: 'Dime' });
  await page.goBack();
  await app.tapButton('Keep editing');
  await expect(app.getTextBox('Name')).toHaveValue('Dime');
});

test('a double tap on "Save and add next" saves one item', async ({ app }) => {
  await openWithCoins(app, { Name: 'text' });
  await app.tapButton('Add item');
  await app.fillFields({ Name: 'Dime' });
  await app.getButton('Save and add next').dblclick();
  await app.getText('1 item saved').waitFor();
  await app.tapButton('Close');
  await expect.poll(() => app.getItemTitles()).toEqual(['Dime']);
});

test('the list keeps its scroll position after an edit', async ({ app, page }) => {
  await openWithCoins(
    app,
    { Name: 'text' },
    Array.from({ length: 600 }, (unused, index) => [`Coin ${index}`]),
  );
  await page.getByTestId('item-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.getButton('Coin 0')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await app.openItem('Coin 3');
  await app.tapButton('Edit');
  await app.fillFields({ Name: 'Edited' });
  await app.tapButton('Save');
  await expect(app.getButton('Edited')).toBeInViewport();
});
