import { Mutex } from 'async-mutex';
import { CancellationError, ignoreError } from '../utils/errors';
import { checkSchemaVersion, migrateSchema } from './migrations';

// page_size and auto_vacuum take effect only on a new file.
const PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA auto_vacuum = FULL;
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 8000000;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY;
`;

/** The `db` parameter of every function in this directory. */
const createHandle = (connection) => ({
  executeScript: (sql) => connection.execAsync(sql),
  runStatement: (sql, params = []) => connection.runAsync(sql, params),
  selectRows: (sql, params = []) => connection.getAllAsync(sql, params),
  selectRow: (sql, params = []) => connection.getFirstAsync(sql, params),
  /** Returns the integer or text column `value` of `sql`. One JSON string crosses to JavaScript, not one object a row. */
  selectColumn: async (sql, params = []) => {
    const { json } = await connection.getFirstAsync(`SELECT json_group_array(value) AS json FROM (${sql})`, params);
    return JSON.parse(json);
  },
});

/** Serialises all access to `connection`. The queue is not re-entrant: a task uses only the handle it is given. */
const createQueue = (connection) => {
  const mutex = new Mutex();
  const db = createHandle(connection);

  /** Runs `task(db)` alone. A task whose `signal` was aborted while it waited never reaches SQLite. */
  const runExclusive = (task, signal) =>
    mutex.runExclusive(() => {
      if (signal?.aborted) throw new CancellationError('Query aborted by signal');
      return task(db);
    });

  return {
    runExclusive,
    runTransaction: (task) => runExclusive(() => runInTransaction(db, task)),
    closeConnection: () => runExclusive(() => connection.closeAsync()),
  };
};

/** Commits everything that `task(db)` writes, or nothing when it rejects. */
export const runInTransaction = async (db, task) => {
  await db.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task(db);
    await db.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error, SQLite may have rolled back already.
    await db.executeScript('ROLLBACK').catch(ignoreError);
    throw error;
  }
};

/** Opens and migrates the database. `isNew` is true when this call created the schema. */
export const openDatabase = async (sqlite) => {
  const database = createQueue(await sqlite.openConnection());
  try {
    const version = await database.runExclusive(checkSchemaVersion);
    await database.runExclusive((db) => db.executeScript(PRAGMAS));
    await migrateSchema(database, version);
    return { ...database, isNew: version === 0 };
  } catch (error) {
    await database.closeConnection().catch(ignoreError);
    throw error;
  }
};
