export const CATALOGUE_KEY = ['catalogue'];

/** Prefix of the queries that span all collections. Any write invalidates them. */
export const OVERVIEW_KEY = ['overview'];

/** Prefix of the queries over one collection's items. */
export const getItemsKey = (collectionId) => ['items', collectionId];

/** `updatedAt` changes with the structure, so no query is run again with fields that are gone. */
export const buildQueryKey = (collection, ...parts) => [...getItemsKey(collection.id), collection.updatedAt, ...parts];
