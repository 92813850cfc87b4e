import { expect, test } from './support/fixtures';
import { pressUntilVisible } from './support/gestures';
import { openWithCoins } from './support/testData';

const openMintedCoins = (app) =>
  openWithCoins(app, { Name: 'text', Mint: 'smartChoice', Year: 'year' }, [
    ['Morgan', 'Denver', 1921],
    ['Vreneli', 'Bern', 1935],
    ['Peace', 'Denver', 1922],
    ['Dime', 'Denvr', 1942],
  ]);

const filterByDenver = async (app) => {
  await app.tapButton('Filter');
  await app.tapButton('Mint');
  await app.tapControl('checkbox', /^Denver/);
};

const expectTitles = (app, titles) => expect.poll(() => app.getItemTitles()).toEqual(titles);

test('Home’s search shows which value matched, and opens the item', async ({ app }) => {
  await app.openApp('?sample');
  await app.enterSearch('tolkien');
  await expect(app.getButton('Books 1 match')).toBeVisible();
  await app.tapButton('The Hobbit, Author: J. R. R. Tolkien');
  await expect(app.getDetailRow('Shelf')).toContainText('Bedroom');
});

test('filters find the Denver coins that have no photo', async ({ app }) => {
  await app.openApp('?sample');
  await app.openCollection('Coins');
  await filterByDenver(app);
  await app.tapButton('Front');
  await app.tapControl('checkbox', 'Empty');
  await app.tapButton('Show 2 items');
  await expectTitles(app, ['Washington quarter', 'Buffalo nickel']);
});

test('60 items move to shelf B at once, and Undo moves them back', async ({ app }) => {
  const rows = Array.from({ length: 80 }, (unused, index) => [
    index < 60 ? `Taler ${index}` : `Cent ${index}`,
    'Shelf A',
  ]);
  await openWithCoins(app, { Name: 'text', Shelf: 'smartChoice' }, rows);
  await app.enterSearch('taler');
  await app.getText('60 of 80 items').waitFor();
  await pressUntilVisible(app.getButton('Taler 59'), app.getText('1 selected'));
  await app.tapButton('Select all');
  await app.tapButton('Edit a field');
  await app.tapButton('Shelf');
  await app.fillFields({ Shelf: 'B' });
  await app.tapButton('Set on all');
  await expect(app.getText('60 items changed')).toBeVisible();
  await app.enterSearch('taler b 5');
  await expect(app.getText('15 of 80 items')).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getText('No matches')).toBeVisible();
});

test('a bar in Statistics leads to its items', async ({ app }) => {
  await openMintedCoins(app);
  await app.chooseMenuEntry('Statistics');
  await app.tapButton('Denver: 2 items');
  await expect(app.getButton('Remove filter Mint: Denver')).toBeVisible();
  await expectTitles(app, ['Peace', 'Morgan']);
});

test('a slice of the pie leads to its items', async ({ app }) => {
  await openWithCoins(app, { Name: 'text', Certified: 'boolean' }, [
    ['Morgan', true],
    ['Peace', false],
  ]);
  await app.chooseMenuEntry('Statistics');
  await app
    .getControl('group', 'Certified')
    .locator('[aria-hidden=true]')
    .first()
    .tap({ position: { x: 25, y: 58 } });
  await expectTitles(app, ['Peace']);
});

test('renaming a smart choice merges two spellings', async ({ app }) => {
  await openMintedCoins(app);
  await filterByDenver(app);
  await app.tapButton('Rename “Denvr”');
  await app.fillFields({ 'New name': 'Denver' });
  await app.tapButton('Rename everywhere');
  await expectTitles(app, ['Dime', 'Peace', 'Morgan']);
});

test('a saved view, the sort and the layout come back from a backup', async ({ app }) => {
  await openMintedCoins(app);
  await app.tapButton('Show as grid');
  await app.tapButton(/^Sort by/);
  await app.tapControl('radio', 'Year');
  await filterByDenver(app);
  await app.tapButton('Show 2 items');
  await app.tapButton('Views');
  await app.fillFields({ 'Name for the current view': 'American' });
  await app.tapButton('Save current view');
  await app.tapButton('Back');
  await app.chooseMenuEntry('Backup & Restore');
  const backup = await app.receiveFile(() => app.tapButton('Save to folder'));

  await app.deleteAppData();
  await app.openApp();
  await app.restoreBackup(backup);
  await app.openCollection('Coins');
  await expectTitles(app, ['Morgan', 'Peace', 'Vreneli', 'Dime']);
  await expect(app.getButton('Show as list')).toBeVisible();
  await app.tapButton('Views');
  await app.tapControl('radio', /^American/);
  await expectTitles(app, ['Morgan', 'Peace']);
});
