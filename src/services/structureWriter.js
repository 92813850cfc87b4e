import { selectCollection } from '../db/catalogue';
import { recordChanges } from '../db/changes';
import { deleteCollections, insertCollection, updateCollection } from '../db/collections';
import { deleteFields, selectFieldUsage, upsertFields } from '../db/fields';
import { deleteItems, selectItemIds } from '../db/items';
import { selectFilledItemIds, selectValues, writeValues } from '../db/values';
import { applyDefaultOptions, hasOption, pickTypeOptions } from '../fieldTypes';
import { findFieldByUuid, isPhotoField } from '../fieldTypes/fieldRoles';
import { UserError } from '../utils/errors';
import { processInBatches, processInPhases } from '../utils/job';
import { collectionSchema, parseWithSchema } from './structureSchemas';

// These functions run inside the caller's transaction. They return the photo names to delete after the commit.

const validateStoredValues = async (db, stored, fields) => {
  for (const { uuid, valueCount, maxKey } of await selectFieldUsage(db, stored.id)) {
    const field = findFieldByUuid(fields, uuid);
    if (!field || !valueCount) continue;
    if (field.type !== findFieldByUuid(stored.fields, uuid).type)
      throw new UserError('fieldEditor.typeLocked', { count: valueCount });
    if (hasOption(field.type, 'maxStars') && applyDefaultOptions(field.type, field.options).maxStars < maxKey) {
      throw new UserError('fieldEditor.starsInUse', { stars: maxKey });
    }
  }
};

const removeFields = async (db, fields, job) => {
  const photoNames = [];
  await processInPhases(fields, job, async (field, phase) => {
    await processInBatches(await selectFilledItemIds(db, field), phase, async (itemIds) => {
      if (isPhotoField(field)) photoNames.push(...(await selectValues(db, itemIds, [field])).map(({ value }) => value));
      await writeValues(
        db,
        itemIds.map((itemId) => ({ itemId, field, value: null })),
      );
    });
  });
  await deleteFields(
    db,
    fields.map(({ id }) => id),
  );
  return photoNames;
};

/** Creates the collection, or updates it when `structure.id` is set. A field without a stored uuid is new. */
export const writeStructure = async (db, structure, createUuid, job) => {
  const { fields: editedFields, ...properties } = parseWithSchema(collectionSchema, structure);
  const now = new Date().toISOString();
  const fields = editedFields.map((field, position) => ({
    ...field,
    uuid: field.uuid ?? createUuid(),
    position,
    options: pickTypeOptions(field.type, field.options),
  }));

  let collectionId = structure.id;
  let obsoletePhotoNames = [];
  if (collectionId) {
    const stored = await selectCollection(db, collectionId);
    await validateStoredValues(db, stored, fields);
    obsoletePhotoNames = await removeFields(
      db,
      stored.fields.filter(({ uuid }) => !findFieldByUuid(fields, uuid)),
      job,
    );
    await updateCollection(db, { ...properties, updatedAt: now });
  } else {
    collectionId = await insertCollection(db, { ...properties, uuid: createUuid(), createdAt: now, updatedAt: now });
  }
  await upsertFields(db, collectionId, fields);
  await recordChanges(db, 'collection', [collectionId], now);
  return { collection: await selectCollection(db, collectionId), obsoletePhotoNames };
};

export const removeCollections = async (db, collections, job) => {
  const photoNameLists = await processInPhases(collections, job, async (collection, phase) =>
    deleteItems(db, collection, await selectItemIds(db, collection.id), phase),
  );
  await deleteCollections(
    db,
    collections.map(({ id }) => id),
  );
  return photoNameLists.flat();
};
