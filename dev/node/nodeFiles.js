import fs from 'node:fs';
import path from 'node:path';

/** `device.files` over a directory of this computer. A URI is a plain path. */
export const createNodeFiles = (rootDirectory) => {
  const getPath = (directoryName) => path.join(rootDirectory, directoryName);

  return {
    getUri: (directoryName, fileName) => path.join(getPath(directoryName), fileName),
    getDisplayUri: (uri) => uri,
    getFreeSpace: async () => {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },

    createDirectory: async (name) => fs.mkdirSync(getPath(name), { recursive: true }),
    listFileNames: async (name) => fs.readdirSync(getPath(name)),
    clearDirectory: async (name) => {
      fs.rmSync(getPath(name), { recursive: true, force: true });
      fs.mkdirSync(getPath(name));
    },

    getFileSize: async (uri) => fs.statSync(uri, { throwIfNoEntry: false })?.size ?? 0,
    moveFile: async (sourceUri, targetUri) => fs.renameSync(sourceUri, targetUri),
    copyFile: async (sourceUri, targetUri) => fs.copyFileSync(sourceUri, targetUri),
    deleteFile: async (uri) => fs.rmSync(uri, { force: true }),

    readBytes: async (uri) => new Uint8Array(fs.readFileSync(uri)),
    readBase64: async (uri) => fs.readFileSync(uri, 'base64'),
    writeBase64: async (uri, base64) => fs.writeFileSync(uri, base64, 'base64'),

    openReader: async (uri) => {
      const descriptor = fs.openSync(uri, 'r');
      return {
        readBytes: async (length) => {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes));
        },
        closeFile: async () => fs.closeSync(descriptor),
      };
    },
    openWriter: async (uri) => {
      const descriptor = fs.openSync(uri, 'w');
      return {
        writeBytes: async (bytes) => fs.writeFileSync(descriptor, bytes),
        closeFile: async () => fs.closeSync(descriptor),
      };
    },
  };
};
