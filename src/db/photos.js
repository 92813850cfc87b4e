import { FIELD_TYPE_NAMES, FIELD_TYPES } from '../fieldTypes';
import { IN_JSON_ARRAY } from './sql';

const PHOTO_TYPES = JSON.stringify(FIELD_TYPE_NAMES.filter((name) => FIELD_TYPES[name].isPhoto));

// A photo's key is its file name, so these queries read only the index.
const PHOTO_NAMES = `SELECT key AS value FROM item_values WHERE field_id IN (SELECT id FROM fields WHERE type ${IN_JSON_ARRAY})`;

export const selectPhotoNames = (db) => db.selectColumn(PHOTO_NAMES, [PHOTO_TYPES]);

/** The subset of `fileNames` that a value refers to. */
export const selectReferencedPhotoNames = (db, fileNames) =>
  db.selectColumn(`${PHOTO_NAMES} AND key ${IN_JSON_ARRAY}`, [PHOTO_TYPES, JSON.stringify(fileNames)]);
