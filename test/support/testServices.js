import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import pick from 'lodash/pick';
import { createNodeDevice, createTemporaryDirectory, removeDirectory } from '../../dev/node/nodeDevice';
import { isPhotoField } from '../../src/fieldTypes/fieldRoles';
import { startServices } from '../../src/services';
import { DEFAULT_VIEW, getInitialView, getSavedViews } from '../../src/services/views/viewModel';

export const OLDEST_FIRST = { ...DEFAULT_VIEW, sort: { fieldUuid: null, direction: 'asc' } };

const cleanups = [];

export const runCleanups = async () => {
  while (cleanups.length) await cleanups.pop()();
};

afterEach(runCleanups);

export const createTestDirectory = () => {
  const directory = createTemporaryDirectory();
  cleanups.push(() => removeDirectory(directory));
  return directory;
};

export const writeTestFile = (content, name = 'input') => {
  const uri = path.join(createTestDirectory(), name);
  fs.writeFileSync(uri, content);
  return uri;
};

/** Starts the services on real SQLite and real files. `wrapDevice` can replace parts of the device. */
export const startTestServices = async ({
  rootDirectory = createTestDirectory(),
  locale,
  wrapDevice = (device) => device,
} = {}) => {
  const device = wrapDevice(createNodeDevice({ rootDirectory, locale }));
  const services = await startServices(device);
  cleanups.push(() => services.closeDatabase().catch(() => {}));
  return { ...services, device, rootDirectory };
};

export const restartServices = async (services, options) => {
  await services.closeDatabase();
  const restarted = await startTestServices({ rootDirectory: services.rootDirectory, ...options });
  await restarted.storage.sweepStorage();
  return restarted;
};

/** Stores a photo whose bytes are `content`, and returns its name. */
export const addPhoto = (services, content = randomUUID()) => services.photos.importPhoto(writeTestFile(content));

export const listPhotoContents = (services) => {
  const directory = path.join(services.rootDirectory, 'photos');
  return fs
    .readdirSync(directory)
    .map((name) => fs.readFileSync(path.join(directory, name), 'utf8'))
    .sort();
};

export const reloadCollection = async (services, { id }) =>
  (await services.collections.listCollections()).find((collection) => collection.id === id);

/**
 * Creates a collection. Each of `fields` is a type name or a partial field. Each of `rows` holds values in field order,
 * with null for empty and the file's content for a photo. Returns `{ collection, fields, itemIds }`.
 */
export const addCollection = async (services, fields, rows = [], name = 'Coins') => {
  const collection = await services.collections.saveCollection({
    name,
    color: '#8A5A12',
    fields: fields.map((field, index) => ({
      label: `Field ${index + 1}`,
      ...(typeof field === 'string' ? { type: field } : field),
    })),
  });
  const itemIds = [];
  for (const row of rows) {
    const values = {};
    for (const [index, field] of collection.fields.entries()) {
      values[field.id] = isPhotoField(field) && row[index] ? await addPhoto(services, row[index]) : row[index];
    }
    itemIds.push(await services.items.saveItem(collection, { values }));
  }
  const stored = await reloadCollection(services, collection);
  return { collection: stored, fields: stored.fields, itemIds };
};

/** Starts services that hold one collection. Returns `{ services, collection, fields, itemIds }`. */
export const startWithCollection = async (fields, rows, options) => {
  const services = await startTestServices(options);
  return { services, ...(await addCollection(services, fields, rows)) };
};

const readItems = async (services, collection, view) =>
  services.items.getItems(await services.search.findItemIds(collection, view), collection.fields);

const toRow = (services, item, fields) =>
  fields.map((field) => {
    const value = item.values[field.id] ?? null;
    return isPhotoField(field) && value ? fs.readFileSync(services.photos.getPhotoUri(value), 'utf8') : value;
  });

/** The items of `view` in the row form of addCollection. Throws when a photo file is missing. */
export const readRows = async (services, collection, view) =>
  (await readItems(services, collection, { ...OLDEST_FIRST, ...view })).map((item) =>
    toRow(services, item, collection.fields),
  );

export const readFirstColumn = async (services, collection, view) =>
  (await readRows(services, collection, view)).map(([value]) => value);

/** All of the user's data, without the row ids and file names that a restore changes. */
export const readSnapshot = async (services) => {
  const snapshot = [];
  for (const collection of await services.collections.listCollections()) {
    const items = await readItems(services, collection, OLDEST_FIRST);
    snapshot.push({
      ...pick(collection, 'uuid', 'name', 'description', 'color', 'icon', 'sortOrder', 'createdAt'),
      view: getInitialView(collection),
      savedViews: getSavedViews(collection),
      fields: collection.fields.map((field) =>
        pick(field, 'uuid', 'label', 'type', 'required', 'showInList', 'options'),
      ),
      items: items.map((item) => ({
        ...pick(item, 'uuid', 'number', 'createdAt'),
        row: toRow(services, item, collection.fields),
      })),
    });
  }
  return snapshot;
};

export const restoreFile = async (services, uri, mode = 'replace') =>
  services.restore.restoreAll(await services.restore.stageBackup(uri), mode);
