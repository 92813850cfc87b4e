import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { DIRECTORIES } from '../constants/storage';
import { files } from './files';

const wrapPickedDirectory = (directory) => ({
  /** Copies the file under its own name, and returns the size of the copy. Rejects when that name exists. */
  receiveFile: async (sourceUri) => {
    // On Android an entry's `name` comes from its URI, which may be opaque, so the copy is the entry that is new.
    const previousUris = new Set(directory.list().map(({ uri }) => uri));
    await new File(sourceUri).copy(directory);
    return directory.list().find(({ uri }) => !previousUris.has(uri))?.size ?? 0;
  },
});

/** Both pickers return null when the user cancels. */
export const documents = {
  /** Returns `{ uri, name }` of a copy, which the caller deletes. */
  pickFile: async () => {
    // Android providers label JSON and CSV inconsistently, so a type filter would grey out valid files.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (canceled) return null;
    // The start-up sweep empties this directory, so a killed process leaves no copy behind.
    const uri = files.getUri(DIRECTORIES.TRANSFER, randomUUID());
    await files.createDirectory(DIRECTORIES.TRANSFER);
    await files.moveFile(assets[0].uri, uri);
    return { uri, name: assets[0].name };
  },

  pickDirectory: async () => {
    try {
      return wrapPickedDirectory(await Directory.pickDirectoryAsync());
    } catch (error) {
      if (/CANCELLED/.test(error.code)) return null;
      throw error;
    }
  },
};
