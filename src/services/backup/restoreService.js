import partition from 'lodash/partition';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { DIRECTORIES, SETTINGS } from '../../constants/storage';
import { selectCatalogue, selectDatabaseByteCount } from '../../db/catalogue';
import { deleteAllChanges, deleteCollectionChanges } from '../../db/changes';
import { deleteSetting, selectSetting } from '../../db/settings';
import {
  createStagingTables,
  insertStagedItems,
  insertStagedPhotos,
  insertStagedValues,
  selectItemOverlap,
  selectStagedPhotos,
} from '../../db/staging';
import { ignoreError, UserError } from '../../utils/errors';
import { createJob, processInPhases } from '../../utils/job';
import { removeCollections } from '../structureWriter';
import { readBackup } from './backupReader';
import { writeStagedCollection } from './stagedCollectionWriter';
import { assembleCollections, checkStagedRows, indexByUuid } from './stagingChecks';

// Restored rows gain indexes and a search document, and are written to the log before the database file.
const ROW_SPACE_FACTOR = 4;

/** Returns what each mode would lose of the stored data, and whether a merge is possible. */
const compareWithStoredData = async (db, stagedCollections) => {
  const stagedByUuid = indexByUuid(stagedCollections);
  const stagedFields = indexByUuid(stagedCollections.flatMap(({ fields }) => fields));
  const [replaced, unmatched] = partition(await selectCatalogue(db), ({ uuid }) => stagedByUuid.has(uuid));
  const { absentItemCount, newerItemCount } = await selectItemOverlap(
    db,
    replaced.map(({ id }) => id),
  );
  const { sharedItemCount } = await selectItemOverlap(
    db,
    unmatched.map(({ id }) => id),
  );
  const hasSharedField = unmatched.some(({ fields }) => fields.some(({ uuid }) => stagedFields.has(uuid)));
  return {
    hasMergeConflict: sharedItemCount > 0 || hasSharedField,
    losses: {
      merge: { collections: [], absentItemCount, newerItemCount },
      replace: {
        collections: unmatched.map(({ name, itemCount }) => ({ name, itemCount })),
        absentItemCount,
        newerItemCount,
      },
    },
  };
};

/** Removes the collections that the restore replaces. Returns the photo names to delete after the commit. */
const removeReplacedCollections = async (db, collections, job) => {
  for (const { id } of collections) await deleteCollectionChanges(db, id);
  const photoNames = await removeCollections(db, collections, job);
  const draft = await selectSetting(db, SETTINGS.DRAFT);
  if (!collections.some(({ uuid }) => uuid === draft?.collectionUuid)) return photoNames;
  await deleteSetting(db, SETTINGS.DRAFT);
  return photoNames.concat(draft.photoNames);
};

/** Returns the photo names to delete after the commit. */
const writeRestoredRows = async (db, staged, mode, takePhotoName, job) => {
  const stored = await selectCatalogue(db);
  const storedByUuid = indexByUuid(stored);
  const stagedByUuid = indexByUuid(staged.collections);
  const replaced = mode === 'replace' ? stored : stored.filter(({ uuid }) => stagedByUuid.has(uuid));
  const obsoletePhotoNames = await removeReplacedCollections(db, replaced, job.createPhase(0, 0.2));
  if (mode === 'replace') await deleteAllChanges(db);

  await processInPhases(staged.collections, job.createPhase(0.2, 1), (collection, phase) => {
    const sortOrder = mode === 'replace' ? collection.sortOrder : storedByUuid.get(collection.uuid)?.sortOrder;
    return writeStagedCollection(db, { ...collection, sortOrder }, takePhotoName, phase);
  });
  return obsoletePhotoNames;
};

export const createRestoreService = ({ device, database, photos, storage }) => {
  const { files } = device;
  const getStagedUri = (stagedName) => files.getUri(DIRECTORIES.STAGING, stagedName);
  const discardStagedBackup = () => storage.clearStaging().catch(ignoreError);

  const stagePhotos = async (db, images) => {
    const stagedPhotos = [];
    for (const { name, base64 } of images.filter((image) => image.base64)) {
      const stagedName = photos.createPhotoName();
      await files.writeBase64(getStagedUri(stagedName), base64);
      stagedPhotos.push({ name, stagedName });
    }
    await insertStagedPhotos(db, stagedPhotos);
  };

  const stageRecords = async (db, uri, job) => {
    const collectionRecords = [];
    const fieldRecords = [];
    const stageBatch = async ({ collections, fields, items, values, images }) => {
      collectionRecords.push(...collections);
      fieldRecords.push(...fields);
      if (items.length) await insertStagedItems(db, items);
      if (values.length) await insertStagedValues(db, values);
      if (images.length) await stagePhotos(db, images);
    };
    await createStagingTables(db);
    const exportedAt = await readBackup(files, uri, stageBatch, job);
    return { exportedAt, collections: assembleCollections(collectionRecords, fieldRecords) };
  };

  const stageAndCheck = async (db, uri, job) => {
    const initialByteCount = await selectDatabaseByteCount(db);
    const { exportedAt, collections } = await stageRecords(db, uri, job.createPhase(0, 0.8));
    const { itemCount, photoUseCounts } = await checkStagedRows(db, collections, job.createPhase(0.8, 1));
    const usedPhotos = (await selectStagedPhotos(db))
      .filter(({ name }) => photoUseCounts.has(name))
      .map((photo) => ({ ...photo, useCount: photoUseCounts.get(photo.name) }));
    const photoCount = sumBy(usedPhotos, 'useCount');
    return {
      exportedAt,
      collections,
      itemCount,
      usedPhotos,
      photoCount,
      missingPhotoCount: sum([...photoUseCounts.values()]) - photoCount,
      rowByteCount: (await selectDatabaseByteCount(db)) - initialByteCount,
      ...(await compareWithStoredData(db, collections)),
    };
  };

  /** Gives each value its own file in the photo directory, and records the file names in `storedNames`. */
  const installPhotos = async (usedPhotos, storedNames, job) => {
    for (const [index, { name, stagedName, useCount }] of usedPhotos.entries()) {
      await job.reportProgress(index / usedPhotos.length);
      const copyNames = Array.from({ length: useCount - 1 }, photos.createPhotoName);
      storedNames.set(name, [stagedName, ...copyNames]);
      for (const copyName of copyNames) await files.copyFile(getStagedUri(stagedName), photos.getPhotoUri(copyName));
      await files.moveFile(getStagedUri(stagedName), photos.getPhotoUri(stagedName));
    }
  };

  return {
    discardStagedBackup,

    /** Reads and checks the whole file at `uri` without changing the user's data. Returns the argument for restoreAll. */
    stageBackup: async (uri, job = createJob()) => {
      try {
        await storage.clearStaging();
        await storage.requireFreeSpace(await files.getFileSize(uri));
        return await database.runTransaction((db) => stageAndCheck(db, uri, job));
      } catch (error) {
        await discardStagedBackup();
        throw error;
      }
    },

    /** Applies a staged backup atomically. `mode` is "replace" or "merge". The staged data is discarded in any case. */
    restoreAll: async (staged, mode, job = createJob()) => {
      const storedNames = new Map();
      try {
        if (mode === 'merge' && staged.hasMergeConflict) throw new UserError('restore.mergeConflict');
        await storage.requireFreeSpace(staged.rowByteCount * ROW_SPACE_FACTOR);
        await installPhotos(staged.usedPhotos, storedNames, job.createPhase(0, 0.2));
        const unusedNames = new Map([...storedNames].map(([name, fileNames]) => [name, [...fileNames]]));
        const takePhotoName = (name) => unusedNames.get(name)?.pop() ?? null;
        const obsoletePhotoNames = await database.runTransaction((db) =>
          writeRestoredRows(db, staged, mode, takePhotoName, job.createPhase(0.2, 1)),
        );
        await photos.deletePhotos(obsoletePhotoNames);
      } catch (error) {
        await photos.deleteUnreferencedPhotos([...storedNames.values()].flat()).catch(ignoreError);
        throw error;
      } finally {
        await discardStagedBackup();
      }
    },
  };
};
