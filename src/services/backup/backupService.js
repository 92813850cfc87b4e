import { lightFormat } from 'date-fns/lightFormat';
import sumBy from 'lodash/sumBy';
import { SETTINGS } from '../../constants/storage';
import { selectValueTotals } from '../../db/backupSize';
import { selectCatalogue } from '../../db/catalogue';
import { recordBackup, selectBackupStatus, selectLatestRevision } from '../../db/changes';
import { deleteSetting, selectSetting, writeSetting } from '../../db/settings';
import { ignoreError, UserError } from '../../utils/errors';
import { createJob } from '../../utils/job';
import { BACKUP_MIME_TYPE } from './backupFormat';
import { isReminderDue } from './backupReminder';
import { buildBackupHead, writeBackup } from './backupWriter';

// Bytes of keys, ids, timestamps and punctuation in one record.
const ITEM_RECORD_BYTES = 195;
const VALUE_RECORD_BYTES = 107;
const PHOTO_ENTRY_BYTES = 48;
const BASE64_EXPANSION = 4 / 3;

export const createBackupService = ({ device, database, photos, storage }) => {
  const { files } = device;

  const estimateBackup = async () => {
    const collections = await database.runExclusive(selectCatalogue);
    const { valueCount, contentByteCount } = await database.runExclusive(selectValueTotals);
    const { photoCount, photoByteCount, missingPhotoCount } = await storage.measurePhotos();
    const itemCount = sumBy(collections, 'itemCount');
    const headByteCount = buildBackupHead(collections, new Date().toISOString()).length;
    const recordByteCount =
      headByteCount + itemCount * ITEM_RECORD_BYTES + valueCount * VALUE_RECORD_BYTES + contentByteCount;
    const byteCount = recordByteCount + Math.ceil(photoByteCount * BASE64_EXPANSION) + photoCount * PHOTO_ENTRY_BYTES;
    return {
      collectionCount: collections.length,
      itemCount,
      photoCount,
      missingPhotoCount,
      recordByteCount,
      byteCount,
    };
  };

  const readPhotoBase64 = async (fileName) =>
    (await photos.getPhotoSize(fileName)) ? files.readBase64(photos.getPhotoUri(fileName)) : null;

  /** Writes to the cache while holding the database queue, so the file is one consistent state. */
  const writeBackupFile = async (timestampFormat, job) => {
    const { byteCount, recordByteCount } = await estimateBackup();
    const now = new Date();
    const backup = {
      fileName: `curiary-backup-${lightFormat(now, timestampFormat)}.json`,
      mimeType: BACKUP_MIME_TYPE,
      exportedAt: now.toISOString(),
    };

    backup.uri = await storage.writeTransferFile(backup.fileName, ({ writeText }) =>
      database.runExclusive(async (db) => {
        await storage.requireFreeSpace(byteCount);
        backup.revision = await selectLatestRevision(db);
        await writeBackup({
          db,
          collections: await selectCatalogue(db),
          exportedAt: backup.exportedAt,
          readPhotoBase64,
          writeText,
          recordJob: job.createPhase(0, recordByteCount / byteCount),
          photoJob: job.createPhase(recordByteCount / byteCount, 1),
        });
      }),
    );
    return backup;
  };

  /** Sets the last backup time. Call only when `backup` is known to be stored outside the app. */
  const confirmBackupSaved = (backup) =>
    database.runTransaction(async (db) => {
      await recordBackup(db, backup);
      await deleteSetting(db, SETTINGS.REMINDER_DISMISSAL);
    });

  return {
    estimateBackup,
    confirmBackupSaved,

    /** Returns `{ lastBackupAt, changedItemCount, oldestChangeAt, isReminderDue }`. */
    getBackupStatus: () =>
      database.runExclusive(async (db) => {
        const status = await selectBackupStatus(db);
        const dismissal = await selectSetting(db, SETTINGS.REMINDER_DISMISSAL);
        return { ...status, isReminderDue: isReminderDue(status, dismissal, new Date()) };
      }),

    dismissReminder: () =>
      database.runExclusive(async (db) => {
        const { changedItemCount } = await selectBackupStatus(db);
        await writeSetting(db, SETTINGS.REMINDER_DISMISSAL, {
          changedItemCount,
          dismissedAt: new Date().toISOString(),
        });
      }),

    /** Returns `{ uri, fileName, mimeType }`, to share and then pass to confirmBackupSaved. */
    createBackup: (job = createJob()) => writeBackupFile('yyyy-MM-dd', job),

    /** Writes a backup into a directory from `device.documents.pickDirectory`, and verifies the size of the copy. */
    saveBackupToDirectory: async (directory, job = createJob()) => {
      // The time of day keeps the name apart from an earlier backup in that directory.
      const backup = await writeBackupFile('yyyy-MM-dd-HHmmss', job);
      try {
        const copiedByteCount = await directory.receiveFile(backup.uri);
        if (copiedByteCount !== (await files.getFileSize(backup.uri)))
          throw new UserError('backup.copyIncomplete', { fileName: backup.fileName });
      } finally {
        await files.deleteFile(backup.uri).catch(ignoreError);
      }
      await confirmBackupSaved(backup);
      return backup;
    },
  };
};
