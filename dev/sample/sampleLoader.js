import { isPhotoField } from '../../src/fieldTypes/fieldRoles';
import { startServices } from '../../src/services';
import { SAMPLE_COLLECTIONS } from './sampleCollections';
import { toPictureUri } from './samplePictures';

const addCollection = async (services, { rows, ...structure }) => {
  const collection = await services.collections.saveCollection(structure);
  for (const row of rows) {
    const values = {};
    for (const [index, field] of collection.fields.entries()) {
      const isPicture = isPhotoField(field) && row[index];
      values[field.id] = isPicture ? await services.photos.importPhoto(toPictureUri(row[index])) : row[index];
    }
    await services.items.saveItem(collection, { values });
  }
};

/** Adds each sample collection whose name is not taken, so that a reload adds nothing twice. */
export const loadSampleCollections = async (device) => {
  const services = await startServices(device);
  const existingNames = (await services.collections.listCollections()).map(({ name }) => name);
  for (const sample of SAMPLE_COLLECTIONS.filter(({ name }) => !existingNames.includes(name)))
    await addCollection(services, sample);
  await services.closeDatabase();
};
