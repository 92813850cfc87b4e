import fs from 'node:fs';
import { importIntoNew, prepareFile } from '../support/importHelpers';
import { startTestServices } from '../support/testServices';

const buildTable = (header, cells) =>
  [`Name\t${header}`, ...cells.map((cell, index) => `Item ${index}\t${cell}`)].join('\n');
const importColumn = async (header, cells, answers) =>
  (await importIntoNew(buildTable(header, cells), answers)).columns[header];

test.each([
  ['Year', ['1921', '0', 'n/a'], 'year', [1921, null, null]],
  ['Pages', ['1216', '1900'], 'number', [1216, 1900]],
  ['Price', ['1.234,56 €', '12,- €'], 'number', [1234.56, 12]],
  ['Balance', ['(5.00)', '-$3', '1.5E+2'], 'number', [-5, -3, 150]],
  ['My Rating', ['0', '4'], 'rating', [null, 4]],
  ['Rating', ['3.5', '0'], 'number', [3.5, null]],
  ['Verdict', ['★★★☆☆', '★'], 'rating', [3, 1]],
  ['Echt', ['ja', 'Nein'], 'boolean', [true, false]],
  ['Owned', ['1', '0'], 'boolean', [true, false]],
  ['Count', ['1', '0'], 'number', [1, 0]],
  [
    'Added',
    ['2018-08-30T23:41:25-06:00', '0000-00-00', 'Mar 5, 2001', 'Montag, 3. Februar 2020'],
    'date',
    ['2018-08-30', null, '2001-03-05', '2020-02-03'],
  ],
  ['Bought', ['03/04/2021', '25/12/2020'], 'date', ['2021-04-03', '2020-12-25']],
  ['Bought', ['03/04/21', '12/25/99'], 'date', ['2021-03-04', '1999-12-25']],
  ['Acquired', ['45365'], 'date', ['2024-03-14']],
  ['Price Bought', ['45365'], 'number', [45365]],
  ['Weight', ['６８．５０'], 'number', [68.5]],
  ['Cleaned', ['2024-02', 'May 1995'], 'month', ['2024-02', '1995-05']],
  ['Shade', ['#c0c0c0'], 'color', ['#C0C0C0']],
])('the column %s with %j becomes %s', async (header, cells, type, values) => {
  expect(await importColumn(header, cells)).toMatchObject({ type, values });
});

test.each([
  ['Zip', ['08123', '10115'], 'text'],
  ['Product', ['9780306406157', '9781861972712'], 'text'],
  ['Card Number', ['192', '39'], 'text'],
  ['Class', ['005.133', '813.54'], 'text'],
  ['Scale', ['1/1250', '1/2000'], 'text'],
  ['Set', ['1921-1', '2004-2'], 'text'],
  ['Part', ['5/5', '1/10'], 'text'],
  ['Evergreen', ['Yes', 'No', 'Partly'], 'text'],
  ['Seen', ['13/01/2020', '01/14/2020'], 'text'],
  ['Year', ['(1922)', '1999-'], 'text'],
  ['Mint', ['Bern', 'Bern', 'Wien', 'Wien'], 'smartChoice'],
  ['Link', ['https://example.org/a'], 'url'],
  ['Seller', ['user@example.com'], 'email'],
])('the column %s with %j stays as written, as %s', async (header, cells, type) => {
  expect(await importColumn(header, cells)).toMatchObject({ type, values: cells });
});

test('a count that is nearly always 1 stays a number', async () => {
  expect((await importColumn('Owned', [...Array(30).fill('1'), '2'])).type).toBe('number');
});

test('a currency sign becomes the unit', async () => {
  expect((await importColumn('Price', ['$5.48', '$3'])).options).toEqual({ decimals: 2, unit: '$' });
});

test.each([
  ['a fraction', '1/4'],
  ['another currency', '£7'],
])('%s among dollar amounts is kept in a text field beside them', async (description, oddCell) => {
  const { columns } = await importIntoNew(buildTable('Price', [oddCell, ...Array(19).fill('$2')]));
  expect(Object.keys(columns)).toEqual(['Name', 'Price', 'Price (other)']);
  expect([columns.Price.values[0], columns['Price (other)'].values[0]]).toEqual([null, oddCell]);
});

test('rounding to four decimals is reported', async () => {
  const { mappings, columns } = await importIntoNew(buildTable('Weight', ['1.23456', '2']));
  expect(columns.Weight.values).toEqual([1.2346, 2]);
  expect(mappings[1].report.roundedCount).toBe(1);
});

test('the title goes first, and identifiers lose their formula wrapper', async () => {
  const { columns } = await importIntoNew(fs.readFileSync('test/fixtures/spreadsheets/identifiers.csv'));
  expect(Object.keys(columns)[0]).toBe('Title');
  expect(columns.ISBN.values).toEqual(['0306406152', null, '080442957X']);
});

describe('an ambiguous column', () => {
  test.each([
    ['Bought', '03/04/2021', 'dateOrder', ['April 3, 2021', 'March 4, 2021']],
    ['Price', '1.234', 'decimalMark', ['1.234', '1234']],
  ])('%s with %s raises a question with both readings', async (header, cell, answerKey, readings) => {
    const { question } = await prepareFile(await startTestServices(), buildTable(header, [cell]));
    expect(question).toMatchObject({ answerKey, choices: readings.map((reading) => ({ reading })) });
  });

  test('follows the answer', async () => {
    expect((await importColumn('Price', ['1.234'], { decimalMark: ',' })).values).toEqual([1234]);
  });

  test('is settled by the rest of the file', async () => {
    expect((await importIntoNew('Name;Price;Weight\nTaler;1.234;28,5')).rows).toEqual([['Taler', 1234, 28.5]]);
  });
});
