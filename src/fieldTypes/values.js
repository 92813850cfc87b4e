import { MAX_TEXT_LENGTH } from '../constants/limits';
import { cleanText, countCharacters } from '../utils/text';
import { getFieldType } from './index';

const PRIMITIVE_TYPES = { text: 'string', num: 'number', bool: 'boolean' };

export const isTooLong = (value) => value.length > MAX_TEXT_LENGTH && countCharacters(value) > MAX_TEXT_LENGTH;

/** Returns the translation key of the reason that `value` (null for empty) cannot be stored, or null. */
export const validateValue = (value, field) => {
  if (value === null) return field.required ? 'validation.required' : null;
  if (isTooLong(value)) return 'validation.textTooLong';
  const type = getFieldType(field);
  const isValid = typeof value === PRIMITIVE_TYPES[type.column] && type.isValidValue(value, field);
  return isValid ? null : type.errorKey;
};

/** Cleans a text value, and maps blank or absent values to null. */
export const normalizeValue = (value) => (typeof value === 'string' ? cleanText(value) || null : (value ?? null));

/** Returns `{ value, errorKey }`. `value` is null for an empty or invalid input. */
export const parseInput = (input, field, localization) => {
  const text = cleanText(input.includes('\r') ? input.replace(/\r\n?/g, '\n') : input);
  if (!text) return { value: null, errorKey: validateValue(null, field) };
  const type = getFieldType(field);
  const value = type.parseInput(text, field, localization);
  const errorKey = value === null ? type.errorKey : validateValue(value, field);
  return { value: errorKey ? null : value, errorKey };
};

export const toInput = (value, field, localization) =>
  value === undefined || value === null ? '' : getFieldType(field).toInput(value, field, localization);

export const formatValue = (value, field, localization) => getFieldType(field).formatValue(value, field, localization);
