import { selectItemIds, selectItems } from '../../db/items';
import { writeValues } from '../../db/values';
import { getFieldType } from '../../fieldTypes';
import { findFieldByUuid } from '../../fieldTypes/fieldRoles';
import { parseInput, toInput } from '../../fieldTypes/values';
import { processInBatches } from '../../utils/job';
import { appendItems, createSpellingUnifier } from '../itemWriter';
import { getCellText } from './cells';

/** Reads one row into values by field id. A mismatch goes, as written, into its column's overflow field. */
const readRow = (rowIndex, targets) => {
  const values = {};
  for (const { column, field, overflowField, readEntry } of targets) {
    const entry = column.rowEntries[rowIndex];
    if (!entry) continue;
    const { value, isMismatch } = readEntry(entry);
    if (isMismatch) values[overflowField.id] = getCellText(entry.cell);
    else if (value !== null) values[field.id] = value;
  }
  return values;
};

const buildSignature = (values, fields) =>
  JSON.stringify(
    fields.map((field) => {
      const { isChoice, toKey } = getFieldType(field);
      return isChoice && field.id in values ? toKey(values[field.id]) : values[field.id];
    }),
  );

/** Counts the stored items by the signature of their values in `fields`. */
const countStoredSignatures = async (db, collectionId, fields, localization, job) => {
  const counts = new Map();
  await processInBatches(await selectItemIds(db, collectionId), job, async (itemIds) => {
    for (const { values } of await selectItems(db, itemIds, fields)) {
      // Parsed again, so that a number stored with more decimals than its field compares as its cell is read.
      for (const field of fields.filter(({ id }) => id in values)) {
        values[field.id] = parseInput(toInput(values[field.id], field, localization), field, localization).value;
      }
      const signature = buildSignature(values, fields);
      counts.set(signature, (counts.get(signature) ?? 0) + 1);
    }
  });
  return counts;
};

/** Returns `consumeMatch(values)`: true when an equal stored item remains. Each stored item matches one row. */
const createDuplicateMatcher = async (db, collectionId, fields, localization, job) => {
  if (!fields.length) return () => false;
  const remainingCounts = await countStoredSignatures(db, collectionId, fields, localization, job);
  return (values) => {
    const signature = buildSignature(values, fields);
    const remainingCount = remainingCounts.get(signature);
    if (remainingCount) remainingCounts.set(signature, remainingCount - 1);
    return Boolean(remainingCount);
  };
};

/**
 * Appends `rows` to `collection` inside the caller's transaction, and returns the number of items added.
 * A row is skipped when a stored item has the same values in the mapped fields among `comparableFields`.
 */
export const writeRows = async (db, { collection, rows, targets, comparableFields, localization, createUuid }, job) => {
  const resolvedTargets = targets.map((target) => ({
    ...target,
    field: findFieldByUuid(collection.fields, target.fieldUuid),
    overflowField: findFieldByUuid(collection.fields, target.overflowUuid),
  }));
  const mappedFields = resolvedTargets.flatMap(({ field, overflowField }) =>
    overflowField ? [field, overflowField] : [field],
  );
  const comparedFields = mappedFields.filter(({ uuid }) => findFieldByUuid(comparableFields, uuid));
  const matchingShare = comparedFields.length ? 0.2 : 0;
  const consumeMatch = await createDuplicateMatcher(
    db,
    collection.id,
    comparedFields,
    localization,
    job.createPhase(0, matchingShare),
  );

  const unifySpellings = createSpellingUnifier(db);
  let addedCount = 0;
  await processInBatches(rows, job.createPhase(matchingShare, 1), async (batch, offset) => {
    const newValues = batch
      .map((row, index) => readRow(offset + index, resolvedTargets))
      .filter((values) => !consumeMatch(values));
    const itemIds = await appendItems(
      db,
      collection.id,
      newValues.map(() => createUuid()),
    );
    const writes = [];
    newValues.forEach((values, index) => {
      for (const field of mappedFields) {
        if (field.id in values) writes.push({ itemId: itemIds[index], field, value: values[field.id] });
      }
    });
    await unifySpellings(writes);
    await writeValues(db, writes);
    addedCount += itemIds.length;
  });
  return addedCount;
};
