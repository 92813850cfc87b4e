import fs from 'node:fs';
import { importIntoNew, prepareFile } from '../support/importHelpers';
import { startTestServices } from '../support/testServices';

const readFixture = (name) => fs.readFileSync(`test/fixtures/spreadsheets/${name}`);

test.each([
  ['semicolons', 'Name;Price\nDime;5\nCent;6'],
  ['tabs', 'Name\tPrice\nDime\t5\nCent\t6'],
  ['pipes', 'Name|Price\nDime|5\nCent|6'],
  ['a sep= line', 'sep=;\r\nName;Price\r\nDime;5\r\nCent;6\r\n'],
  ['mixed line ends', 'Name,Price\rDime,5\r\nCent,6\n'],
  ['a byte-order mark', '\ufeffName,Price\nDime,5\nCent,6'],
  ['UTF-16', Buffer.from('\ufeffName,Price\nDime,5\nCent,6', 'utf16le')],
  ['title rows', 'My coins\nExported,\n\nName,Price\nDime,5\nCent,6'],
  ['empty rows', '\nName,Price\n,\nDime,5\n \nCent,6\n\n'],
  ['trailing separators', 'Name,Price,\nDime,5,\nCent,6,'],
  ['spaces around quoted cells', '"Name", "Price"\n "Dime" , "5"\nCent, 6'],
  ['a repeated header', 'Name,Price\nDime,5\nName,Price\nCent,6'],
  ['a total row', 'Name,Price\nDime,5\nCent,6\nTotal value,11'],
  ['an unlabelled total row', 'Name,Price\nDime,5\nCent,6\n,11'],
  ['a subtotal and a grand total', 'Name,Price\nDime,5\nCent,6\nSubtotal,11\nGrand total,11'],
])('a file with %s reads like a clean one', async (description, content) => {
  const { columns, rows } = await importIntoNew(content);
  expect([Object.keys(columns), ...rows]).toEqual([
    ['Name', 'Price'],
    ['Dime', 5],
    ['Cent', 6],
  ]);
});

test.each([
  [
    'bare quotes between tabs',
    readFixture('bare-quotes.tsv'),
    ['"Quoted" and other songs', 'Plain', '"Unclosed', 'Last'],
  ],
  [
    'two stray quotes rows apart',
    'Title,Size\n"Heroes,LP\nLow,LP\nLodger,12"\nTonight,LP',
    ['"Heroes', 'Low', 'Lodger', 'Tonight'],
  ],
  [
    'a valid multi-line cell beside a bare quote',
    'Title,Size\n"one, two\nthree",LP\n"B" side,EP',
    ['one, two\nthree', '"B" side'],
  ],
  [
    'unescaped quotes inside a quoted cell',
    'Title,Size\n"The "Best" of, vol 1",LP\nLow,LP',
    ['The "Best" of, vol 1', 'Low'],
  ],
  ['backslash-escaped quotes', 'Title,Size\n"12\\", mix",LP\nLow,LP', ['12", mix', 'Low']],
  ['one column with commas', 'Author\nAusten, Jane\nHugo, Victor', ['Austen, Jane', 'Hugo, Victor']],
  ['a row of units under the header', 'Name,Weight\n,(g)\nDime,2.5', ['Dime']],
  ['a total word inside another word', 'Title,Price\nAlien,5\nBrazil,6\nRésumé,11', ['Alien', 'Brazil', 'Résumé']],
  ['no header', 'Dime,1942\nCent,1955\nTaler,1780', ['Dime', 'Cent', 'Taler']],
  [
    'a header that leaves columns unnamed',
    'Title,Author,,\nEmma,Austen,Penguin,good\nUlysses,Joyce,Bodley,fair',
    ['Emma', 'Ulysses'],
  ],
  [
    'a row of group names above the header',
    'Item,,Purchase\nName,Year,Price\nDime,1942,5\nCent,1955,6',
    ['Dime', 'Cent'],
  ],
  ['numbers as column names', 'Country,1,2\nBelgium,1,0\nItaly,3,1', ['Belgium', 'Italy']],
  [
    'a title that only looks like a total',
    'Title,Price\nAlien,5\nBrazil,6\nTotal Recall,7',
    ['Alien', 'Brazil', 'Total Recall'],
  ],
])('a file with %s keeps every item', async (description, content, expectedTitles) => {
  expect((await importIntoNew(content)).rows.map(([title]) => title)).toEqual(expectedTitles);
});

test('ragged rows lose no cell, and get valid unique labels', async () => {
  const { columns, rows } = await importIntoNew(readFixture('ragged.csv'));
  expect(Object.keys(columns)).toEqual(['Name', 'Name 2', 'Column 3', 'Brewery', 'Column 5']);
  expect(rows[2]).toEqual(['Wit', 'Blanche', 'fridge', 'South', 'second bottle']);
});

test('the table accounts for every row that is not an item', async () => {
  const { table } = await importIntoNew(readFixture('german-with-title-rows.csv'));
  expect(table).toMatchObject({ titleLines: ['Meine Münzen'], blankRowCount: 3, rows: { length: 3 } });
});

test('a total row can be kept', async () => {
  expect((await importIntoNew('Name,Price\nA,5\nB,6\nTotal,11', { keepsTotals: true })).rows).toHaveLength(3);
});

test('unreadable characters raise a question that shows the line in each encoding', async () => {
  const { question } = await prepareFile(await startTestServices(), readFixture('windows-1252.csv'));
  expect(question.choices[0]).toEqual({ value: 'windows-1252', reading: 'Título;Año;Precio' });
});

test.each([
  ['an empty file', '', 'noRows'],
  ['a header alone', 'Name,Year\n', 'noRows'],
  ['a backup', '{"format":"collection-backup"}', 'json'],
  ['a photo', fs.readFileSync('test/fixtures/photos/small.jpg'), 'notTable'],
  ['a damaged archive', 'PK\x03\x04broken', 'notTable'],
  ['200,001 rows', `Name\n${'A\n'.repeat(200_001)}`, 'tooManyRows'],
  ['201 columns', `${'a,'.repeat(200)}a\n${'b,'.repeat(200)}b`, 'tooManyColumns'],
  ['a cell over the text limit', `Name\n${'x'.repeat(100_001)}`, 'cellTooLong'],
  ['a workbook over 10 MB', `PK\x03\x04${'x'.repeat(10_000_000)}`, 'workbookTooLarge'],
])('%s is refused with its cause', async (description, content, expectedCause) => {
  await expect(prepareFile(await startTestServices(), content)).rejects.toThrow(`import.errors.${expectedCause}`);
});

test('quoted line breaks survive the boundaries between parsed chunks', async () => {
  const note = 'line "one",\nline two '.repeat(40).trim();
  const { table } = await prepareFile(
    await startTestServices(),
    `Name,Notes\n${`A,"${note.replaceAll('"', '""')}"\n`.repeat(1000)}`,
  );
  expect(table.columns[1].entries).toMatchObject([{ cell: note, count: 1000 }]);
});
