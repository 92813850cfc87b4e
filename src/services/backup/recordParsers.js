import isNil from 'lodash/isNil';
import isPlainObject from 'lodash/isPlainObject';
import pick from 'lodash/pick';
import { boolean, number, object, string } from 'yup';
import { COLLECTION_ICONS } from '../../constants/appearance';
import { applyDefaultOptions, pickTypeOptions } from '../../fieldTypes';
import { isPlainFileName } from '../../fieldTypes/pickedTypes';
import { normalizeValue } from '../../fieldTypes/values';
import { InvalidBackupError } from '../../utils/errors';
import { cleanText, truncateText } from '../../utils/text';
import { colorSchema, decimalsSchema, maxStarsSchema, typeSchema } from '../structureSchemas';

// Each parser checks the shape of one record and drops unknown keys. Length limits of the editors do not apply here.

const MAX_QUOTED_LENGTH = 60;

const isIdentifier = (id) => typeof id === 'string' && id !== '' && !id.includes('\0');
const isTimestamp = (text) =>
  typeof text === 'string' && /^\d{4}-\d\d-\d\d/.test(text) && !Number.isNaN(Date.parse(text));

const identifierSchema = string().test(isIdentifier);
const timestampSchema = string().test(isTimestamp);
const filledTextSchema = string().test((text) => normalizeValue(text) !== null);

const collectionRecordSchema = object({
  id: identifierSchema,
  name: filledTextSchema,
  description: string().nullable(),
  color: colorSchema,
  sortOrder: number().required().integer(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}).required();

const fieldRecordSchema = object({
  id: identifierSchema,
  collectionId: identifierSchema,
  label: filledTextSchema,
  type: typeSchema,
  required: boolean().nullable(),
  showInList: boolean().nullable(),
  position: number().required().integer(),
  options: object({
    decimals: decimalsSchema.nullable(),
    unit: string().nullable(),
    maxStars: maxStarsSchema.nullable(),
  }).nullable(),
}).required();

const createRecordError = (section, key) => new InvalidBackupError('restore.causes.badRecord', { section, key });

const checkRecord = (schema, record, section) => {
  try {
    schema.validateSync(record, { strict: true });
  } catch (error) {
    throw createRecordError(section, error.path || 'id');
  }
};

const parseCollection = (record) => {
  checkRecord(collectionRecordSchema, record, 'collections');
  return {
    ...pick(record, 'color', 'sortOrder', 'createdAt', 'updatedAt'),
    uuid: record.id,
    name: cleanText(record.name),
    description: normalizeValue(record.description),
    icon: COLLECTION_ICONS.includes(record.icon) ? record.icon : null,
    settings: isPlainObject(record.settings) ? record.settings : {},
  };
};

const parseField = (record) => {
  checkRecord(fieldRecordSchema, record, 'fields');
  const storedOptions = pickTypeOptions(record.type, record.options);
  return {
    ...pick(record, 'type', 'position'),
    uuid: record.id,
    collectionUuid: record.collectionId,
    label: cleanText(record.label),
    required: Boolean(record.required),
    showInList: Boolean(record.showInList),
    storedOptions,
    options: applyDefaultOptions(record.type, storedOptions),
  };
};

// Items and values number in the millions, which is too many for yup.

const parseItem = (record) => {
  if (!isIdentifier(record?.id)) throw createRecordError('items', 'id');
  const { id, collectionId, number: itemNumber, createdAt, updatedAt } = record;
  if (!isIdentifier(collectionId)) throw createRecordError('items', 'collectionId');
  if (!isTimestamp(createdAt)) throw createRecordError('items', 'createdAt');
  if (!isTimestamp(updatedAt)) throw createRecordError('items', 'updatedAt');
  return {
    uuid: id,
    collectionUuid: collectionId,
    number: Number.isSafeInteger(itemNumber) ? itemNumber : null,
    createdAt,
    updatedAt,
  };
};

const parseValue = (record) => {
  if (!isIdentifier(record?.itemId)) throw createRecordError('values', 'itemId');
  if (!isIdentifier(record.fieldId)) throw createRecordError('values', 'fieldId');
  // JSON.stringify would stage an overflowed number as null.
  if (typeof record.num === 'number' && !Number.isFinite(record.num)) throw createRecordError('values', 'num');
  const contents = [normalizeValue(record.text), record.num, record.bool].filter((content) => !isNil(content));
  if (contents.length > 1) throw createRecordError('values', 'text, num, bool');
  return { itemUuid: record.itemId, fieldUuid: record.fieldId, value: contents[0] ?? null };
};

export const checkPhotoName = (name) => {
  if (!isPlainFileName(name))
    throw new InvalidBackupError('restore.causes.photoPath', { name: truncateText(name, MAX_QUOTED_LENGTH) });
};

const isBase64 = (text) => {
  const endOfDigits = text.search(/[^A-Za-z0-9+/]/);
  return text.length % 4 === 0 && (endOfDigits === -1 || /^={1,2}$/.test(text.slice(endOfDigits)));
};

/** `base64` is empty for a null entry, which counts as a missing photo. */
const parsePhoto = (content, name) => {
  checkPhotoName(name);
  const text = content ?? '';
  if (typeof text === 'string') {
    if (isBase64(text)) return { name, base64: text };
    const unwrapped = text.replace(/\s/g, '');
    const padded = unwrapped.padEnd(Math.ceil(unwrapped.length / 4) * 4, '=');
    if (isBase64(padded)) return { name, base64: padded };
  }
  throw new InvalidBackupError('restore.causes.badPhoto', { name: truncateText(name, MAX_QUOTED_LENGTH) });
};

export const RECORD_PARSERS = new Map([
  ['collections', parseCollection],
  ['fields', parseField],
  ['items', parseItem],
  ['values', parseValue],
  ['images', parsePhoto],
]);
