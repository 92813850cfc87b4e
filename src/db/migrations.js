import { UserError } from '../utils/errors';

const INITIAL_SCHEMA = `
  CREATE TABLE app_meta (
    schema_version INTEGER NOT NULL,
    last_backup_at TEXT
  );
  INSERT INTO app_meta (schema_version) VALUES (0);

  CREATE TABLE collections (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    description TEXT,
    color TEXT NOT NULL,
    icon TEXT,
    sort_order INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE fields (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL UNIQUE,
    collection_id INTEGER NOT NULL REFERENCES collections ON DELETE CASCADE,
    label TEXT NOT NULL,
    type TEXT NOT NULL,
    required INTEGER NOT NULL,
    show_in_list INTEGER NOT NULL,
    position INTEGER NOT NULL,
    options TEXT NOT NULL,
    rank_locale TEXT
  );
  CREATE INDEX fields_by_collection ON fields (collection_id, position);

  CREATE TABLE items (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL UNIQUE,
    collection_id INTEGER NOT NULL REFERENCES collections ON DELETE CASCADE,
    number INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE INDEX items_by_collection ON items (collection_id);

  -- key has no declared type, so numbers and text are both stored as given.
  CREATE TABLE item_values (
    item_id INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
    field_id INTEGER NOT NULL REFERENCES fields ON DELETE CASCADE,
    text TEXT,
    num REAL,
    bool INTEGER,
    key,
    PRIMARY KEY (item_id, field_id)
  ) WITHOUT ROWID;
  CREATE INDEX values_by_key ON item_values (field_id, key);

  -- Has rows only for fields that were sorted by, which are those with a rank_locale.
  CREATE TABLE value_ranks (
    item_id INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
    field_id INTEGER NOT NULL REFERENCES fields ON DELETE CASCADE,
    rank REAL NOT NULL,
    PRIMARY KEY (item_id, field_id)
  ) WITHOUT ROWID;
  CREATE INDEX ranks_by_field ON value_ranks (field_id, rank);

  CREATE TABLE item_search (
    item_id INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    document TEXT NOT NULL
  );

  CREATE TABLE settings (
    collection_id INTEGER REFERENCES collections ON DELETE CASCADE,
    key TEXT NOT NULL,
    value TEXT NOT NULL
  );
  CREATE UNIQUE INDEX settings_by_key ON settings (coalesce(collection_id, 0), key);

  -- One row for each item or collection that was written or deleted since the last backup.
  CREATE TABLE changes (
    revision INTEGER PRIMARY KEY AUTOINCREMENT,
    entity TEXT NOT NULL,
    entity_id INTEGER NOT NULL,
    first_changed_at TEXT NOT NULL,
    UNIQUE (entity, entity_id)
  );
`;

/** MIGRATIONS[n] upgrades version n to n + 1. Append only: a released entry never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Returns the schema version, 0 for an empty file. Throws, having written nothing, when it is newer than the app. */
export const checkSchemaVersion = async (db) => {
  const metaTable = await db.selectRow("SELECT name FROM sqlite_schema WHERE name = 'app_meta'");
  if (!metaTable) return 0;
  const { version } = await db.selectRow('SELECT schema_version AS version FROM app_meta');
  if (version > MIGRATIONS.length) throw new UserError('errors.newerDatabase');
  return version;
};

export const migrateSchema = async (database, currentVersion) => {
  for (let version = currentVersion; version < MIGRATIONS.length; version += 1) {
    await database.runTransaction(async (db) => {
      await db.executeScript(MIGRATIONS[version]);
      await db.runStatement('UPDATE app_meta SET schema_version = ?', [version + 1]);
    });
  }
};
