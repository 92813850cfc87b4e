import { readRows, reloadCollection, startTestServices, writeTestFile } from './testServices';

/** `options` may hold `collection` and `answers`. */
export const prepareFile = (services, content, options) =>
  services.spreadsheetImport.prepareImport({ file: { uri: writeTestFile(content), name: 'coins.csv' }, ...options });

export const commitState = async (services, state) => {
  const result = await services.spreadsheetImport.commitImport(state);
  const collection = await reloadCollection(services, { id: result.collectionId });
  return { ...state, result, collection, rows: await readRows(services, collection) };
};

export const importFile = async (services, content, options) => {
  const state = await prepareFile(services, content, options);
  expect(state.question).toBeUndefined();
  return commitState(services, state);
};

/** Imports into a fresh database. Adds `columns`: `{ type, options, values }` by label. */
export const importIntoNew = async (content, answers) => {
  const imported = await importFile(await startTestServices(), content, { answers });
  const entries = imported.collection.fields.map(({ label, type, options }, index) => [
    label,
    { type, options, values: imported.rows.map((row) => row[index]) },
  ]);
  return { ...imported, columns: Object.fromEntries(entries) };
};
