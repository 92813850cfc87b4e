import { readCell } from './cellNormalizers';

// Inference, the preview and the import all read the same cells, and editing one column must not reread the others.
const resultsByColumn = new WeakMap();

export const computeOnce = (column, keyParts, computeResult) => {
  if (!resultsByColumn.has(column)) resultsByColumn.set(column, new Map());
  const results = resultsByColumn.get(column);
  const key = JSON.stringify(keyParts);
  if (!results.has(key)) results.set(key, computeResult());
  return results.get(key);
};

/** Returns `readEntry(entry)`, which is readCell for one of `column.entries`, computed at most once. */
export const getEntryReader = (column, field, conventions) =>
  computeOnce(column, ['reader', field, conventions], () => {
    const readings = [];
    return ({ index, cell }) => (readings[index] ??= readCell(cell, field, conventions));
  });
