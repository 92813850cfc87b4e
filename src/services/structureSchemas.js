import { array, boolean, number, object, string } from 'yup';
import {
  MAX_DECIMALS,
  MAX_DESCRIPTION_LENGTH,
  MAX_FIELD_COUNT,
  MAX_LABEL_LENGTH,
  MAX_LIST_FIELD_COUNT,
  MAX_NAME_LENGTH,
  MAX_STARS,
  MAX_UNIT_LENGTH,
  MIN_STARS,
} from '../constants/limits';
import { FIELD_TYPE_NAMES } from '../fieldTypes';
import { isHexColor } from '../fieldTypes/pickedTypes';
import { UserError } from '../utils/errors';
import { cleanText, countCharacters, foldCase } from '../utils/text';

// The editors and the services validate with the same schemas. Messages are translation keys.

const buildTextSchema = (maxLength, messageKey) =>
  string()
    .ensure()
    .transform(cleanText)
    .test('length', messageKey, (text) => countCharacters(text) <= maxLength);

export const toLabelKey = (label) => foldCase(cleanText(label));

export const nameSchema = buildTextSchema(MAX_NAME_LENGTH, 'validation.nameTooLong').required('validation.required');

/** The validation context may hold `otherLabels`, which the label must differ from. */
export const labelSchema = buildTextSchema(MAX_LABEL_LENGTH, 'validation.labelTooLong')
  .required('validation.required')
  .test('unique', 'validation.labelTaken', (label, { options }) => {
    const otherLabels = options.context?.otherLabels ?? [];
    return !otherLabels.map(toLabelKey).includes(toLabelKey(label));
  });

export const colorSchema = string().required().test('hex', 'validation.invalidColor', isHexColor);
export const typeSchema = string().required().oneOf(FIELD_TYPE_NAMES);
export const decimalsSchema = number().integer().min(0).max(MAX_DECIMALS);
export const maxStarsSchema = number().integer().min(MIN_STARS).max(MAX_STARS);

export const fieldSchema = object({
  label: labelSchema,
  type: typeSchema,
  required: boolean().default(false),
  showInList: boolean().default(false),
  options: object({
    decimals: decimalsSchema,
    unit: buildTextSchema(MAX_UNIT_LENGTH, 'validation.unitTooLong'),
    maxStars: maxStarsSchema,
  }),
});

export const countListFields = (fields) => fields.filter((field) => field.showInList).length;

export const collectionSchema = object({
  name: nameSchema,
  description: buildTextSchema(MAX_DESCRIPTION_LENGTH, 'validation.descriptionTooLong'),
  color: colorSchema,
  fields: array(fieldSchema)
    .required()
    .max(MAX_FIELD_COUNT, 'validation.tooManyFields')
    .test(
      'unique',
      'validation.labelTaken',
      (fields) => new Set(fields.map(({ label }) => toLabelKey(label))).size === fields.length,
    )
    .test('listed', 'validation.tooManyListFields', (fields) => countListFields(fields) <= MAX_LIST_FIELD_COUNT),
});

/** Returns `input` as cast by `schema`, or throws a UserError for its first violation. */
export const parseWithSchema = (schema, input) => {
  try {
    return schema.validateSync(input);
  } catch (error) {
    throw new UserError(error.message);
  }
};
