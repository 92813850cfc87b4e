import { MEGABYTE } from '../constants/limits';
import { DIRECTORIES } from '../constants/storage';
import { selectDatabaseByteCount } from '../db/catalogue';
import { selectPhotoNames } from '../db/photos';
import { dropStagingTables } from '../db/staging';
import { formatByteCount } from '../locales/formats';
import { ignoreError, UserError } from '../utils/errors';
import { createJob } from '../utils/job';

// Android reports reserved blocks as free.
const FREE_SPACE_HEADROOM = 50 * MEGABYTE;

export const createStorageService = async ({ device, database, photos, getLocalization }) => {
  const { files } = device;
  for (const directory of Object.values(DIRECTORIES)) await files.createDirectory(directory);
  // Listed before the first screen, so a photo taken later is never a candidate. A new database refers to nothing.
  const sweepCandidates = database.isNew ? [] : await files.listFileNames(DIRECTORIES.PHOTOS);

  const clearStaging = async () => {
    await database.runExclusive(dropStagingTables);
    await files.clearDirectory(DIRECTORIES.STAGING);
  };

  /** The URI for a file to share. The directory is a cache, which the system may have removed. */
  const prepareTransferUri = async (fileName) => {
    const uri = files.getUri(DIRECTORIES.TRANSFER, fileName);
    await files.createDirectory(DIRECTORIES.TRANSFER);
    await files.deleteFile(uri);
    return uri;
  };

  /** Returns the number and total size of the stored photos, and how many values name a missing file. */
  const measurePhotos = async () => {
    const job = createJob();
    const totals = { photoCount: 0, photoByteCount: 0, missingPhotoCount: 0 };
    for (const fileName of await database.runExclusive(selectPhotoNames)) {
      const size = await photos.getPhotoSize(fileName);
      totals[size ? 'photoCount' : 'missingPhotoCount'] += 1;
      totals.photoByteCount += size;
      await job.reportProgress(0);
    }
    return totals;
  };

  return {
    clearStaging,
    prepareTransferUri,
    measurePhotos,

    measureDatabase: () => database.runExclusive(selectDatabaseByteCount),

    /** Removes what an earlier launch left behind. Runs once, after the first screen. */
    sweepStorage: async () => {
      await clearStaging();
      await files.clearDirectory(DIRECTORIES.TRANSFER);
      await photos.deleteUnreferencedPhotos(sweepCandidates);
    },

    requireFreeSpace: async (byteCount) => {
      const shortfall = byteCount + FREE_SPACE_HEADROOM - (await files.getFreeSpace());
      if (shortfall > 0) throw new UserError('errors.noSpace', { size: formatByteCount(shortfall, getLocalization()) });
    },

    /** Calls `writeContent({ writeText, writeBytes })` and returns the file's URI. A failure leaves no partial file. */
    writeTransferFile: async (fileName, writeContent) => {
      const uri = await prepareTransferUri(fileName);
      const encoder = new TextEncoder();
      const { writeBytes, closeFile } = await files.openWriter(uri);
      try {
        await writeContent({ writeBytes, writeText: (text) => writeBytes(encoder.encode(text)) }).finally(closeFile);
        return uri;
      } catch (error) {
        await files.deleteFile(uri).catch(ignoreError);
        throw error;
      }
    },
  };
};
