import { object, string } from 'yup';
import { getFieldType } from '../fieldTypes';
import { parseInput, toInput } from '../fieldTypes/values';

// "Inputs" are keyed by field id. Form values are the same strings under names that react-hook-form accepts.

export const getInputName = (field) => `field${field.id}`;

const mapFields = (fields, getKey, getValue) =>
  Object.fromEntries(fields.map((field) => [getKey(field), getValue(field)]));
const getFieldId = ({ id }) => id;

export const toInputs = (values, fields, localization) =>
  mapFields(fields, getFieldId, (field) => toInput(values[field.id], field, localization));

export const toFormValues = (inputs, fields) =>
  mapFields(
    fields,
    getInputName,
    (field) => inputs[field.id] || (field.required ? getFieldType(field).requiredInput : ''),
  );

export const pickInputs = (formValues, fields) =>
  mapFields(fields, getFieldId, (field) => formValues[getInputName(field)]);

/** Only edited inputs are saved, so an untouched number keeps digits that its field no longer shows. */
export const findEditedFields = (formValues, storedInputs, fields) =>
  fields.filter((field) => formValues[getInputName(field)] !== storedInputs[field.id]);

export const parseFormValues = (formValues, fields, localization) =>
  mapFields(fields, getFieldId, (field) => parseInput(formValues[getInputName(field)], field, localization).value);

export const buildItemSchema = (fields, localization) =>
  object(
    mapFields(fields, getInputName, (field) =>
      string().test((input, { createError }) => {
        const { errorKey } = parseInput(input, field, localization);
        return errorKey ? createError({ message: errorKey }) : true;
      }),
    ),
  );
