import fs from 'node:fs';
import * as fc from 'fast-check';
import { loadSheetLibrary } from '../../src/services/spreadsheet/sheetLibrary';
import { awkwardText, checkProperty, getCatalogueArbitrary } from '../support/arbitraries';
import { importFile } from '../support/importHelpers';
import { addCollection, OLDEST_FIRST, readRows, startWithCollection } from '../support/testServices';

const exportBytes = async ({ services, collection }, format, view) =>
  fs.readFileSync((await services.spreadsheetExport.exportView(collection, { ...OLDEST_FIRST, ...view }, format)).uri);

test.each(['csv', 'xlsx'])('importing a %s export into the same structure gives the same values', (format) =>
  checkProperty(
    fc.tuple(getCatalogueArbitrary(awkwardText, 1), fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'es-ES')),
    25,
    async ([{ fields, rows }, locale]) => {
      const rowsWithoutPhotos = rows.map((row) =>
        row.map((value, index) => (fields[index].type === 'image' ? null : value)),
      );
      fc.pre(rowsWithoutPhotos.every((row) => row.some((value) => value !== null)));
      const source = await startWithCollection(fields, rowsWithoutPhotos, { locale });
      const { collection } = await addCollection(source.services, fields);

      const imported = await importFile(source.services, await exportBytes(source, format), { collection });
      expect(imported.rows).toEqual(await readRows(source.services, source.collection));
    },
  ),
);

test.each([
  ['en-US', '\ufeffField 1,Field 2\r\nDime,-1234.50\r\n'],
  ['de-DE', '\ufeffField 1;Field 2\r\nDime;"-1234,50"\r\n'],
])('CSV in %s uses the separators that Excel expects', async (locale, expected) => {
  expect(
    String(await exportBytes(await startWithCollection(['text', 'number'], [['Dime', -1234.5]], { locale }), 'csv')),
  ).toBe(expected);
});

test('CSV guards labels and text that would open as formulas', async () => {
  const source = await startWithCollection([{ type: 'text', label: '=A' }], [['=1+1'], ['+44'], ['-x'], ['@home']]);
  expect(String(await exportBytes(source, 'csv'))).toBe("\ufeff'=A\r\n'=1+1\r\n'+44\r\n'-x\r\n'@home\r\n");
});

test('an export holds only the items of the view', async () => {
  const source = await startWithCollection(['text'], [['Dime'], ['Cent']]);
  expect(String(await exportBytes(source, 'csv', { search: 'cent' }))).toBe('\ufeffField 1\r\nCent\r\n');
});

test('a workbook has real numbers and dates, and text that is no formula', async () => {
  const source = await startWithCollection(
    ['text', 'number', 'date', 'date'],
    [['=1+1', 12.5, '2024-03-14', '1888-03-09']],
  );
  const cells = loadSheetLibrary().read(await exportBytes(source, 'xlsx'), { dense: true }).Sheets.Items['!data'][1];
  expect(cells.map(({ t, v, f }) => [t, v, f])).toEqual([
    ['s', '=1+1', undefined],
    ['n', 12.5, undefined],
    ['n', 45365, undefined],
    ['s', '1888-03-09', undefined],
  ]);
});

test('a note too long for an Excel cell is refused, not cut', async () => {
  await expect(exportBytes(await startWithCollection(['multiline'], [['x'.repeat(40_000)]]), 'xlsx')).rejects.toThrow(
    'export.cellTooLong',
  );
});
