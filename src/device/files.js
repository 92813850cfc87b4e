import { Directory, File, FileMode, Paths } from 'expo-file-system';
import memoize from 'lodash/memoize';
import { DIRECTORIES } from '../constants/storage';

const getDirectory = (name) => new Directory(name === DIRECTORIES.PHOTOS ? Paths.document : Paths.cache, name);

// Every list row asks for a URI, and each Directory is a native object.
const getDirectoryUri = memoize((name) => getDirectory(name).uri);

const createDirectory = async (name) => getDirectory(name).create({ idempotent: true, intermediates: true });

export const files = {
  getUri: (directoryName, fileName) => Paths.join(getDirectoryUri(directoryName), fileName),
  getDisplayUri: (uri) => uri,
  getFreeSpace: async () => Paths.availableDiskSpace,

  createDirectory,
  listFileNames: async (directoryName) =>
    getDirectory(directoryName)
      .list()
      .map((entry) => entry.name),
  clearDirectory: async (name) => {
    const directory = getDirectory(name);
    if (directory.exists) directory.delete();
    await createDirectory(name);
  },

  /** 0 for a missing file. */
  getFileSize: async (uri) => {
    const file = new File(uri);
    return file.exists ? file.size : 0;
  },
  moveFile: async (sourceUri, targetUri) => new File(sourceUri).move(new File(targetUri)),
  copyFile: async (sourceUri, targetUri) => new File(sourceUri).copy(new File(targetUri)),
  deleteFile: async (uri) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  writeBase64: async (uri, base64) => {
    const file = new File(uri);
    file.create();
    await file.write(base64, { encoding: 'base64' });
  },

  /** `readBytes` returns an empty array at the end of the file. */
  openReader: async (uri) => {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return { readBytes: async (length) => handle.readBytes(length), closeFile: async () => handle.close() };
  },
  openWriter: async (uri) => {
    const file = new File(uri);
    // iOS cannot open a missing file for writing.
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { writeBytes: async (bytes) => handle.writeBytes(bytes), closeFile: async () => handle.close() };
  },
};
