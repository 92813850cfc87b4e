import { expect, test } from './support/fixtures';
import { buildFile, openWithCoins } from './support/testData';

const importFromEmptyHome = async (app, content) => {
  await app.openApp();
  await app.pickFile(() => app.tapButton('Import spreadsheet'), buildFile('Münzen.csv', content));
};

test('a semicolon file with decimal commas and a changed type gives the right sums', async ({ app }) => {
  await importFromEmptyHome(app, 'Bezeichnung;Wert;Auflage\nTaler;1.234,56;1500\nHeller;0,75;2000\n');
  await app.tapButton(/^Auflage · Year/);
  await app.tapControl('radio', 'Number');
  await app.tapButton('Done');
  await app.tapButton('Import 2 rows');
  await app.getButton(/^Taler/).waitFor();
  await app.chooseMenuEntry('Statistics');
  await expect(app.getControl('group', 'Wert')).toContainText('Sum1,235.31');
  await expect(app.getControl('group', 'Auflage')).toContainText('Sum3,500');
});

test('an ambiguous date is asked about, and previewed as answered', async ({ app }) => {
  await importFromEmptyHome(app, 'Name,Bought\nFern,03/04/2021\n');
  await app.tapButton('April 3, 2021 Day first');
  await expect(app.getButton('Bought · Date April 3, 2021')).toBeVisible();
});

test('an exported workbook imports into its collection without adding what is there', async ({ app }) => {
  await openWithCoins(app, { Name: 'text', Acquired: 'date' }, [
    ['=1+1', '2024-03-14'],
    ['Dime', '1888-03-09'],
  ]);
  await app.chooseMenuEntry('Export spreadsheet');
  const file = await app.receiveFile(() => app.tapButton('Export'));
  await app.tapButton('Back');
  await app.pickFile(() => app.chooseMenuEntry('Import spreadsheet'), file);
  await app.tapControl('switch', 'Skip rows that are already here');
  await app.tapButton('Import 2 rows');
  await expect(app.getControl('dialog', '0 items added')).toContainText('2 rows were already in the collection.');
});
