import groupBy from 'lodash/groupBy';
import { selectCollections } from './collections';
import { selectFields } from './fields';
import { selectCollectionSettings } from './settings';

/** Every collection in display order, with its `fields` and `settings`. */
export const selectCatalogue = async (db) => {
  const collections = await selectCollections(db);
  const fieldsByCollection = groupBy(await selectFields(db), 'collectionId');
  const settingsByCollection = groupBy(await selectCollectionSettings(db), 'collectionId');
  return collections.map((collection) => ({
    ...collection,
    fields: fieldsByCollection[collection.id] ?? [],
    settings: Object.fromEntries((settingsByCollection[collection.id] ?? []).map(({ key, value }) => [key, value])),
  }));
};

export const selectCollection = async (db, collectionId) =>
  (await selectCatalogue(db)).find(({ id }) => id === collectionId);

export const selectDatabaseByteCount = async (db) => {
  const { byteCount } = await db.selectRow(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
  );
  return byteCount;
};
