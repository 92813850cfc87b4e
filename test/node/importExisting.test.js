import { getLocalizationFor } from '../../src/locales';
import { listRequiredNotices } from '../../src/services/spreadsheet/importNotices';
import { updatePlanColumn } from '../../src/services/spreadsheet/importPlan';
import { createJob } from '../../src/utils/job';
import { commitState, importFile, prepareFile } from '../support/importHelpers';
import { readSnapshot, startWithCollection } from '../support/testServices';

const FIELDS = [
  { label: 'Name', type: 'text', required: true },
  { label: 'Year', type: 'year' },
];

test('columns are matched by label, and an unmatched one becomes a new field', async () => {
  const { services, collection } = await startWithCollection(FIELDS);
  expect((await importFile(services, 'YEAR,Metal,name\n1942,Silver,Dime', { collection })).rows).toEqual([
    ['Dime', 1942, 'Silver'],
  ]);
});

test('a column can be mapped to another field', async () => {
  const { services, collection, fields } = await startWithCollection(FIELDS);
  const state = await prepareFile(services, 'Name,Year,Struck\nDime,2020,1942', { collection });
  const plan = updatePlanColumn(state.plan, { ...state.plan.columns[2], fieldUuid: fields[1].uuid });
  expect(
    (await commitState(services, await services.spreadsheetImport.prepareImport({ ...state, plan }))).rows,
  ).toEqual([['Dime', 1942]]);
});

test('rows that the collection holds are skipped copy for copy', async () => {
  const { services, collection } = await startWithCollection(FIELDS, Array(2).fill(['Dime', 1942]));
  const state = await prepareFile(services, `Name,Year\n${'Dime,1942\n'.repeat(5)}`, { collection });
  const { result } = await commitState(services, { ...state, plan: { ...state.plan, skipExisting: true } });
  expect(result).toMatchObject({ addedCount: 3, skippedCount: 2 });
});

test('a blank required cell is reported and does not block', async () => {
  const { services, collection } = await startWithCollection(FIELDS);
  const imported = await importFile(services, 'Name,Year\n,1942\nCent,1955', { collection });
  expect(imported.rows).toHaveLength(2);
  expect(listRequiredNotices(imported, getLocalizationFor('en-US').t)).toEqual([
    '1 row has no value for the required field “Name”.',
  ]);
});

test('a cancelled import adds neither items nor fields', async () => {
  const { services, collection } = await startWithCollection(FIELDS);
  const snapshot = await readSnapshot(services);
  const state = await prepareFile(services, 'Name,Metal\nDime,Silver', { collection });
  await expect(
    services.spreadsheetImport.commitImport(state, createJob({ signal: AbortSignal.abort() })),
  ).rejects.toThrow('aborted');
  expect(await readSnapshot(services)).toEqual(snapshot);
});
