import { FIELD_TYPES } from '../../src/fieldTypes';

export const PHOTO_PATH = 'test/fixtures/photos/small.jpg';

const TIMESTAMPS = { createdAt: '2026-01-01T00:00:00.000Z', updatedAt: '2026-01-01T00:00:00.000Z' };

export const buildFile = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

/** A backup of one collection, "Coins". `types` maps labels to type names; each of `rows` holds values in that order. */
export const buildBackupFile = (types, rows) => {
  const fields = Object.entries(types).map(([label, type], position) => ({
    id: label,
    collectionId: 'coins',
    label,
    type,
    position,
  }));
  const items = rows.map((row, index) => ({ id: `item ${index}`, collectionId: 'coins', ...TIMESTAMPS }));
  const values = rows.flatMap((row, index) =>
    row.map((value, column) => ({
      itemId: items[index].id,
      fieldId: fields[column].id,
      [FIELD_TYPES[fields[column].type].column]: value,
    })),
  );
  const collections = [{ id: 'coins', name: 'Coins', color: '#8A5A12', sortOrder: 0, ...TIMESTAMPS }];
  return buildFile(
    'backup.json',
    JSON.stringify({ format: 'collection-backup', schemaVersion: 1, collections, fields, items, values }),
  );
};

/** Starts the app with the collection of buildBackupFile, and opens it. */
export const openWithCoins = async (app, types, rows = [], query = '') => {
  await app.openApp(query);
  await app.restoreBackup(buildBackupFile(types, rows));
  await app.openCollection('Coins');
};
