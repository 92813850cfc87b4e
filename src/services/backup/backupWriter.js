import { selectItemIds, selectItemRecords, selectItems } from '../../db/items';
import { selectPhotoNames } from '../../db/photos';
import { processInBatches, processInPhases } from '../../utils/job';
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  toCollectionRecord,
  toFieldRecord,
  toItemRecord,
  toValueRecord,
} from './backupFormat';

/** The document up to the end of its `fields` member, without the closing brace. */
export const buildBackupHead = (collections, exportedAt) =>
  JSON.stringify({
    format: BACKUP_FORMAT,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    collections: collections.map(toCollectionRecord),
    fields: collections.flatMap((collection) => collection.fields.map((field) => toFieldRecord(field, collection))),
  }).slice(0, -1);

const readItemRecords = async (db, collection, itemIds) =>
  (await selectItemRecords(db, itemIds)).map((item) => toItemRecord(item, collection));

const readValueRecords = async (db, { fields }, itemIds) =>
  (await selectItems(db, itemIds, fields)).flatMap((item) =>
    fields.filter(({ id }) => id in item.values).map((field) => toValueRecord(item, field, item.values[field.id])),
  );

/** Streams the whole backup through `writeText`, a batch or a photo at a time. */
export const writeBackup = async ({ db, collections, exportedAt, readPhotoBase64, writeText, recordJob, photoJob }) => {
  const writeRecordSection = async (name, readRecords, job) => {
    let separator = '';
    await writeText(`,"${name}":[`);
    await processInPhases(collections, job, async (collection, phase) => {
      await processInBatches(await selectItemIds(db, collection.id), phase, async (itemIds) => {
        const records = await readRecords(db, collection, itemIds);
        if (!records.length) return;
        await writeText(separator + JSON.stringify(records).slice(1, -1));
        separator = ',';
      });
    });
    await writeText(']');
  };

  await writeText(buildBackupHead(collections, exportedAt));
  await writeRecordSection('items', readItemRecords, recordJob.createPhase(0, 0.1));
  await writeRecordSection('values', readValueRecords, recordJob.createPhase(0.1, 1));

  const photoNames = await selectPhotoNames(db);
  let photoSeparator = '';
  await writeText(',"images":{');
  for (const [index, fileName] of photoNames.entries()) {
    await photoJob.reportProgress(index / photoNames.length);
    const base64 = await readPhotoBase64(fileName);
    if (!base64) continue;
    await writeText(`${photoSeparator}${JSON.stringify(fileName)}:"${base64}"`);
    photoSeparator = ',';
  }
  await writeText('}}');
};
