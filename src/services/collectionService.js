import { selectCatalogue, selectCollection } from '../db/catalogue';
import { deleteCollectionChanges, recordChanges } from '../db/changes';
import { updateCollectionOrder } from '../db/collections';
import { selectFieldUsage } from '../db/fields';
import { createJob } from '../utils/job';
import { removeCollections, writeStructure } from './structureWriter';

export const createCollectionService = ({ device, database, photos }) => ({
  listCollections: () => database.runExclusive(selectCatalogue),

  getFieldUsage: (collectionId) => database.runExclusive((db) => selectFieldUsage(db, collectionId)),

  /** Saves `{ id, name, description, color, icon, fields }` in one transaction, and returns the stored collection. */
  saveCollection: async (structure, job = createJob()) => {
    const { collection, obsoletePhotoNames } = await database.runTransaction((db) =>
      writeStructure(db, structure, device.createUuid, job),
    );
    await photos.deletePhotos(obsoletePhotoNames);
    return collection;
  },

  reorderCollections: (collectionIds) => database.runTransaction((db) => updateCollectionOrder(db, collectionIds)),

  deleteCollection: async (collectionId, job = createJob()) => {
    const photoNames = await database.runTransaction(async (db) => {
      await deleteCollectionChanges(db, collectionId);
      await recordChanges(db, 'collection', [collectionId], new Date().toISOString());
      return removeCollections(db, [await selectCollection(db, collectionId)], job);
    });
    await photos.deletePhotos(photoNames);
  },
});
