import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { documents } from '../../src/device/documents';
import { files } from '../../src/device/files';

// expo-file-system's own JavaScript runs here, over the in-memory native module that it ships for tests.
jest.mock('expo-document-picker');
jest.mock('expo-crypto', () => ({ randomUUID: () => 'picked' }));

const writeFile = async (directoryName, fileName, bytes) => {
  await files.clearDirectory(directoryName);
  const uri = files.getUri(directoryName, fileName);
  const writer = await files.openWriter(uri);
  await writer.writeBytes(Uint8Array.from(bytes));
  await writer.closeFile();
  return uri;
};

afterEach(() => jest.restoreAllMocks());

describe('files', () => {
  test('keeps photos in the documents directory, and the rest in the cache', () => {
    expect(files.getUri('photos', 'a.jpg')).toBe(new File(Paths.document, 'photos', 'a.jpg').uri);
    expect(files.getUri('transfer', 'My coins.pdf')).toBe(new File(Paths.cache, 'transfer', 'My coins.pdf').uri);
  });

  test('reads a file in chunks, and an empty chunk at its end', async () => {
    const reader = await files.openReader(await writeFile('transfer', 'a', [1, 2, 3]));
    const chunks = [await reader.readBytes(2), await reader.readBytes(2), await reader.readBytes(2)];
    expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
  });

  test('moves a staged base64 file into the photos', async () => {
    await Promise.all(['staging', 'photos'].map(files.clearDirectory));
    await files.writeBase64(files.getUri('staging', 'a.jpg'), 'AQID');
    await files.moveFile(files.getUri('staging', 'a.jpg'), files.getUri('photos', 'b.jpg'));
    expect(await files.listFileNames('photos')).toEqual(['b.jpg']);
    expect([...(await files.readBytes(files.getUri('photos', 'b.jpg')))]).toEqual([1, 2, 3]);
  });

  test('treats a missing file as empty and already deleted', async () => {
    const uri = files.getUri('photos', 'missing.jpg');
    await files.deleteFile(uri);
    expect(await files.getFileSize(uri)).toBe(0);
  });

  test('rejects a read of a missing file', async () => {
    await expect(files.readBase64(files.getUri('photos', 'missing.jpg'))).rejects.toThrow();
  });
});

describe('documents', () => {
  test('moves the picked copy to where the sweep finds it', async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: await writeFile('staging', 'copy', [1]), name: 'coins.csv' }],
    });
    expect(await documents.pickFile()).toEqual({ uri: files.getUri('transfer', 'picked'), name: 'coins.csv' });
  });

  test('returns null for a cancelled file picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await documents.pickFile()).toBeNull();
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns null when the directory picker rejects with %s',
    async (code) => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));
      expect(await documents.pickDirectory()).toBeNull();
    },
  );

  test('passes on a denial by the directory picker', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('Missing permission'));
    await expect(documents.pickDirectory()).rejects.toThrow('Missing permission');
  });

  test('reports the size of the copy in a picked directory that holds other files', async () => {
    const otherFile = new File(await writeFile('staging', 'other.json', [1]));
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(otherFile.parentDirectory);
    const directory = await documents.pickDirectory();
    expect(await directory.receiveFile(await writeFile('transfer', 'backup.json', [1, 2, 3]))).toBe(3);
  });
});
