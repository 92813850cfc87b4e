import isNil from 'lodash/isNil';
import pickBy from 'lodash/pickBy';
import { date, month, year } from './calendarTypes';
import { number, rating } from './numericTypes';
import { boolean, color, image } from './pickedTypes';
import { email, multiline, smartChoice, text, url } from './textTypes';

/** Every field type by its stored name, in display order. baseType.js documents the members. */
export const FIELD_TYPES = {
  text,
  multiline,
  number,
  date,
  month,
  year,
  smartChoice,
  rating,
  boolean,
  color,
  image,
  url,
  email,
};

export const FIELD_TYPE_NAMES = Object.keys(FIELD_TYPES);

export const getFieldType = (field) => FIELD_TYPES[field.type];

export const hasOption = (typeName, optionName) =>
  Object.keys(FIELD_TYPES[typeName].defaultOptions).includes(optionName);

/** Keeps the options that apply to the type and are set. */
export const pickTypeOptions = (typeName, options) =>
  pickBy(options, (value, name) => hasOption(typeName, name) && !isNil(value) && value !== '');

export const applyDefaultOptions = (typeName, options) => ({ ...FIELD_TYPES[typeName].defaultOptions, ...options });
