import fs from 'node:fs';
import { Database } from 'node-sqlite3-wasm';

/** Real SQLite behind the part of expo-sqlite's interface that the app uses. */
export const createNodeSqlite = (filePath) => ({
  openConnection: async () => {
    // This driver locks with a directory, which outlives a killed process.
    fs.rmSync(`${filePath}.lock`, { recursive: true, force: true });
    const database = new Database(filePath);
    // expo-sqlite starts with foreign keys off. This driver supports WAL only in exclusive locking mode.
    database.exec('PRAGMA foreign_keys = OFF; PRAGMA locking_mode = EXCLUSIVE');
    return {
      execAsync: async (sql) => database.exec(sql),
      getAllAsync: async (sql, params) => database.all(sql, params),
      getFirstAsync: async (sql, params) => database.get(sql, params),
      runAsync: async (sql, params) => {
        const { changes, lastInsertRowid } = database.run(sql, params);
        return { changes, lastInsertRowId: lastInsertRowid };
      },
      closeAsync: async () => database.close(),
    };
  },
});
