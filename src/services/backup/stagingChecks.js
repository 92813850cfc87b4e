import sortBy from 'lodash/sortBy';
import { MAX_FIELD_COUNT } from '../../constants/limits';
import { selectStagedItemIds, selectStagedItems, selectStagingDefects } from '../../db/staging';
import { isPhotoField } from '../../fieldTypes/fieldRoles';
import { isTooLong, validateValue } from '../../fieldTypes/values';
import { InvalidBackupError } from '../../utils/errors';
import { processInBatches, processInPhases } from '../../utils/job';
import { checkPhotoName } from './recordParsers';

const createDuplicateError = (section) => new InvalidBackupError('restore.causes.duplicate', { section });
const createOrphanError = (section) => new InvalidBackupError('restore.causes.orphan', { section });

export const indexByUuid = (records) => new Map(records.map((record) => [record.uuid, record]));

/** Returns the collections in display order, each with its `fields`. */
export const assembleCollections = (collectionRecords, fieldRecords) => {
  const collections = collectionRecords.map((record) => ({ ...record, fields: [] }));
  const collectionsByUuid = indexByUuid(collections);
  if (collectionsByUuid.size < collections.length) throw createDuplicateError('collections');
  if (indexByUuid(fieldRecords).size < fieldRecords.length) throw createDuplicateError('fields');

  for (const field of sortBy(fieldRecords, 'position')) {
    const collection = collectionsByUuid.get(field.collectionUuid);
    if (!collection) throw createOrphanError('fields');
    if (collection.fields.length === MAX_FIELD_COUNT) throw new InvalidBackupError('validation.tooManyFields');
    collection.fields.push(field);
  }
  return sortBy(collections, 'sortOrder');
};

const checkValue = (value, field) => {
  if (isPhotoField(field) && typeof value === 'string') checkPhotoName(value);
  if (isTooLong(value)) throw new InvalidBackupError('restore.causes.valueTooLong', { label: field.label });
  if (validateValue(value, field)) throw new InvalidBackupError('restore.causes.badValue', { label: field.label });
};

/** Returns the photo names among the item's `entries`. */
const checkItemEntries = (entries, fieldsByUuid) => {
  if (new Set(entries.map(([fieldUuid]) => fieldUuid)).size < entries.length) throw createDuplicateError('values');
  const photoNames = [];
  for (const [fieldUuid, value] of entries) {
    const field = fieldsByUuid.get(fieldUuid);
    if (!field) throw createOrphanError('values');
    if (value === null) continue;
    checkValue(value, field);
    if (isPhotoField(field)) photoNames.push(value);
  }
  return photoNames;
};

/** Checks every staged item and value. Returns `itemCount`, and `photoUseCounts` by photo name. */
export const checkStagedRows = async (db, collections, job) => {
  const defects = await selectStagingDefects(
    db,
    collections.map(({ uuid }) => uuid),
  );
  if (defects.hasDuplicateItem) throw createDuplicateError('items');
  if (defects.hasDuplicatePhoto) throw createDuplicateError('images');
  if (defects.hasOrphanItem) throw createOrphanError('items');
  if (defects.hasOrphanValue) throw createOrphanError('values');

  let itemCount = 0;
  const photoUseCounts = new Map();
  await processInPhases(collections, job, async (collection, phase) => {
    const fieldsByUuid = indexByUuid(collection.fields);
    await processInBatches(await selectStagedItemIds(db, collection.uuid), phase, async (stagedIds) => {
      const items = await selectStagedItems(db, stagedIds);
      const photoNames = items.flatMap(({ entries }) => checkItemEntries(entries, fieldsByUuid));
      for (const name of photoNames) photoUseCounts.set(name, (photoUseCounts.get(name) ?? 0) + 1);
      itemCount += items.length;
    });
  });
  return { itemCount, photoUseCounts };
};
