import { loadSheetLibrary } from '../../src/services/spreadsheet/sheetLibrary';
import { importIntoNew, prepareFile } from '../support/importHelpers';
import { startTestServices } from '../support/testServices';

const { utils, write } = loadSheetLibrary();

const buildWorkbook = (rowsBySheetName, sheetProperties) => {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName))
    utils.book_append_sheet(workbook, { ...utils.aoa_to_sheet(rows), ...sheetProperties }, name);
  return write(workbook, { type: 'buffer', bookType: 'xlsx' });
};

const importCell = (cell) =>
  importIntoNew(
    buildWorkbook({
      Coins: [
        ['Name', 'Detail'],
        ['Dime', cell],
      ],
    }),
  );

test.each([
  ['three decimals', { t: 'n', v: 1.234 }, 1.234],
  ['binary noise', { t: 'n', v: 0.1 + 0.2 }, 0.3],
  ['a date', { t: 'n', v: 45365, z: 'dd/mm/yyyy' }, '2024-03-14'],
  ['a late time of day', { t: 'n', v: 45365.99, z: 'yyyy-mm-dd hh:mm' }, '2024-03-14'],
  ['a month', { t: 'n', v: 45352, z: 'mmm-yy' }, '2024-03'],
  ['leading zeros', { t: 'n', v: 8123, z: '00000' }, '08123'],
  ['a percentage', { t: 'n', v: 0.925, z: '0.0%' }, 92.5],
  ['a boolean', { t: 'b', v: false }, false],
  ['a calculated formula', { t: 'n', v: 3, f: '1+2' }, 3],
])('a cell with %s is read as it is meant', async (description, cell, expected) => {
  expect((await importCell(cell)).rows).toEqual([['Dime', expected]]);
});

test.each([
  ['#,##0.00\\ [$€-407]', '€'],
  ['"CHF"\\ #,##0.00', 'CHF'],
  ['$#,##0.00', '$'],
  ['[$-407]0.00', ''],
])('the format %s gives the unit "%s"', async (format, expectedUnit) => {
  expect((await importCell({ t: 'n', v: 5, z: format })).columns.Detail.options.unit).toBe(expectedUnit);
});

test('a hyperlink and a comment get columns of their own', async () => {
  const { columns } = await importCell({
    t: 's',
    v: 'Shop',
    l: { Target: 'https://example.org/dime' },
    c: [{ t: 'Ask for a discount' }],
  });
  expect(columns).toMatchObject({
    'Detail (link)': { values: ['https://example.org/dime'] },
    'Detail (comment)': { values: ['Ask for a discount'] },
  });
});

test('merged text fills its rows, but a merged amount counts once', async () => {
  const rows = [['Name', 'Box', 'Price'], ['Dime', 'Tin', 30], ['Cent']];
  const content = buildWorkbook({ Coins: rows }, { '!merges': ['B2:B3', 'C2:C3'].map(utils.decode_range) });
  expect((await importIntoNew(content)).rows).toEqual([
    ['Dime', 'Tin', 30],
    ['Cent', 'Tin', null],
  ]);
});

describe('several sheets', () => {
  const content = buildWorkbook({ Coins: [['Name'], ['Dime']], Blank: [], Stamps: [['Name'], ['Penny Black']] });

  test('raise a question about the filled ones', async () => {
    const { question } = await prepareFile(await startTestServices(), content);
    expect(question.choices.map(({ value }) => value)).toEqual(['Coins', 'Stamps']);
  });

  test('import the chosen one', async () => {
    expect((await importIntoNew(content, { sheetName: 'Stamps' })).rows).toEqual([['Penny Black']]);
  });
});
