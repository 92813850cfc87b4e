import pick from 'lodash/pick';
import { SETTINGS } from '../../constants/storage';
import { getFieldType } from '../../fieldTypes';

export const BACKUP_FORMAT = 'collection-backup';
export const BACKUP_SCHEMA_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';
export const RECORD_SECTIONS = ['collections', 'fields', 'items', 'values'];
export const PHOTO_SECTION = 'images';

const BACKED_UP_SETTINGS = [SETTINGS.SORT, SETTINGS.LAYOUT, SETTINGS.SAVED_VIEWS, SETTINGS.ITEM_COUNTER];

export const toCollectionRecord = (collection) => ({
  id: collection.uuid,
  ...pick(collection, 'name', 'color', 'sortOrder', 'createdAt', 'updatedAt'),
  description: collection.description ?? undefined,
  icon: collection.icon ?? undefined,
  settings: pick(collection.settings, BACKED_UP_SETTINGS),
});

export const toFieldRecord = (field, collection) => ({
  id: field.uuid,
  collectionId: collection.uuid,
  ...pick(field, 'label', 'type', 'required', 'showInList', 'position'),
  options: field.storedOptions,
});

export const toItemRecord = ({ uuid, number, createdAt, updatedAt }, collection) => ({
  id: uuid,
  collectionId: collection.uuid,
  number,
  createdAt,
  updatedAt,
});

export const toValueRecord = (item, field, value) => ({
  itemId: item.uuid,
  fieldId: field.uuid,
  [getFieldType(field).column]: value,
});
