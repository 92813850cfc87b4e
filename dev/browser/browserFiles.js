import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

const SCHEME = 'opfs://';

/** `device.files` over the origin-private file system. A URI is "opfs://directory/name", or a blob URL from a picker. */
export const createBrowserFiles = async () => {
  const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('files', { create: true });
  // getDisplayUri is synchronous, so every stored file has an object URL in advance.
  const objectUrls = new Map();

  const getUri = (directoryName, fileName) => `${SCHEME}${directoryName}/${fileName}`;
  const getDirectory = (name) => root.getDirectoryHandle(name, { create: true });
  const splitUri = (uri) => uri.slice(SCHEME.length).split('/');

  const getHandle = async (uri, create = false) => {
    const [directoryName, fileName] = splitUri(uri);
    return (await getDirectory(directoryName)).getFileHandle(fileName, { create });
  };

  const readBlob = async (uri) =>
    uri.startsWith(SCHEME) ? (await getHandle(uri)).getFile() : (await fetch(uri)).blob();
  const readBytes = async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer());
  const registerFile = async (uri) => objectUrls.set(uri, URL.createObjectURL(await readBlob(uri)));
  const listFileNames = async (directoryName) => Array.fromAsync((await getDirectory(directoryName)).keys());

  const openWriter = async (uri) => {
    const stream = await (await getHandle(uri, true)).createWritable();
    return {
      writeBytes: (bytes) => stream.write(bytes),
      closeFile: () => stream.close().then(() => registerFile(uri)),
    };
  };

  const writeFile = async (uri, content) => {
    const { writeBytes, closeFile } = await openWriter(uri);
    await writeBytes(content);
    await closeFile();
  };

  const copyFile = async (sourceUri, targetUri) => writeFile(targetUri, await readBlob(sourceUri));

  const deleteFile = async (uri) => {
    URL.revokeObjectURL(objectUrls.get(uri) ?? uri);
    if (!objectUrls.delete(uri)) return;
    const [directoryName, fileName] = splitUri(uri);
    await (await getDirectory(directoryName)).removeEntry(fileName);
  };

  for (const directoryName of await Array.fromAsync(root.keys())) {
    await Promise.all(
      (await listFileNames(directoryName)).map((fileName) => registerFile(getUri(directoryName, fileName))),
    );
  }

  return {
    getUri,
    listFileNames,
    readBlob,
    readBytes,
    openWriter,
    copyFile,
    deleteFile,
    getDisplayUri: (uri) => objectUrls.get(uri),
    getFreeSpace: async () => {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },
    createDirectory: getDirectory,
    clearDirectory: async (name) => {
      for (const fileName of await listFileNames(name)) await deleteFile(getUri(name, fileName));
    },
    getFileSize: async (uri) => (uri.startsWith(SCHEME) && !objectUrls.has(uri) ? 0 : (await readBlob(uri)).size),
    moveFile: (sourceUri, targetUri) => copyFile(sourceUri, targetUri).then(() => deleteFile(sourceUri)),
    readBase64: async (uri) => toBase64(await readBytes(uri)),
    writeBase64: (uri, base64) => writeFile(uri, fromBase64(base64)),
    openReader: async (uri) => {
      const blob = await readBlob(uri);
      let offset = 0;
      return {
        readBytes: async (length) => {
          offset += length;
          return new Uint8Array(await blob.slice(offset - length, offset).arrayBuffer());
        },
        closeFile: async () => {},
      };
    },
  };
};
