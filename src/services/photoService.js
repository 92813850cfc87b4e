import difference from 'lodash/difference';
import { DIRECTORIES, SETTINGS } from '../constants/storage';
import { selectReferencedPhotoNames } from '../db/photos';
import { selectSetting } from '../db/settings';
import { ignoreError } from '../utils/errors';
import { createJob } from '../utils/job';

const STORED_PHOTO_FORMAT = { maxSide: 1600, quality: 0.8 };
const THUMBNAIL_QUALITY = 0.7;

/** Files and rows change in one order: write new files under fresh names, commit, then delete old files. */
export const createPhotoService = ({ device, database }) => {
  const { files } = device;

  const getPhotoUri = (fileName) => files.getUri(DIRECTORIES.PHOTOS, fileName);
  const createPhotoName = () => `${device.createUuid()}.jpg`;

  /** Never rejects: the rows are already committed, and the next sweep deletes what remains. */
  const deletePhotos = async (fileNames) => {
    const uncancellableJob = createJob();
    for (const fileName of fileNames) {
      await files.deleteFile(getPhotoUri(fileName)).catch(ignoreError);
      await uncancellableJob.reportProgress(0);
    }
  };

  /** Deletes those of `fileNames` that neither a value nor the draft refers to. */
  const deleteUnreferencedPhotos = async (fileNames) => {
    if (!fileNames.length) return;
    const referencedNames = await database.runExclusive(async (db) => {
      const draft = await selectSetting(db, SETTINGS.DRAFT);
      return (await selectReferencedPhotoNames(db, fileNames)).concat(draft?.photoNames ?? []);
    });
    await deletePhotos(difference(fileNames, referencedNames));
  };

  /** Stores a resized copy of the picker's cache file, deletes that file, and returns the new photo name. */
  const importPhoto = async (pickedUri) => {
    try {
      const fileName = createPhotoName();
      await files.moveFile(
        await device.imageResizer.resizeImage(pickedUri, STORED_PHOTO_FORMAT),
        getPhotoUri(fileName),
      );
      return fileName;
    } finally {
      await files.deleteFile(pickedUri).catch(ignoreError);
    }
  };

  const getPhotoSize = (fileName) => files.getFileSize(getPhotoUri(fileName));
  const getDisplayUri = (fileName) => files.getDisplayUri(getPhotoUri(fileName));

  return {
    getPhotoUri,
    getPhotoSize,
    getDisplayUri,
    createPhotoName,
    deletePhotos,
    deleteUnreferencedPhotos,
    importPhoto,

    /** `source` is "camera" or "library". Returns `{ status: "picked" | "cancelled" | "denied", fileName }`. */
    pickPhoto: async (source) => {
      if (!(await device.photoPicker.requestPermission(source))) return { status: 'denied' };
      const pickedUri = await device.photoPicker.pickImage(source);
      return pickedUri ? { status: 'picked', fileName: await importPhoto(pickedUri) } : { status: 'cancelled' };
    },

    /** Returns the name of the copy, or null when the original file is missing. */
    copyPhoto: async (fileName) => {
      if (!(await getPhotoSize(fileName))) return null;
      const copyName = createPhotoName();
      await files.copyFile(getPhotoUri(fileName), getPhotoUri(copyName));
      return copyName;
    },

    createThumbnailDataUri: async (fileName, maxSide) => {
      const uri = await device.imageResizer.resizeImage(getDisplayUri(fileName), {
        maxSide,
        quality: THUMBNAIL_QUALITY,
      });
      try {
        return `data:image/jpeg;base64,${await files.readBase64(uri)}`;
      } finally {
        await files.deleteFile(uri).catch(ignoreError);
      }
    },
  };
};
