import { openDatabaseAsync } from 'expo-sqlite';

export const sqlite = {
  // Android otherwise shares one native handle between wrappers, and closes it when either is garbage-collected.
  openConnection: () => openDatabaseAsync('curiary.db', { useNewConnection: true }),
};
