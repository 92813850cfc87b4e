import Big from 'big.js';
import { DEFAULT_STARS, MAX_NUMBER_MAGNITUDE } from '../constants/limits';
import { countDecimals, parseDecimal, roundDecimal, toPlainDecimal } from '../utils/numberText';
import { baseType } from './baseType';

// A value stored before the field's decimals were reduced keeps its digits.
const countEditableDecimals = (value, field) => Math.max(field.options.decimals, countDecimals(toPlainDecimal(value)));

const toNumberInput = (value, field, { decimalMark }) =>
  new Big(value).toFixed(countEditableDecimals(value, field)).replace('.', decimalMark);

/** Formats a figure of the number field `field` with its unit. */
export const formatQuantity = (number, field, localization, decimals = field.options.decimals) => {
  const digits = localization.formatNumber(number, decimals);
  return field.options.unit ? `${digits}\u00a0${field.options.unit}` : digits;
};

export const number = {
  ...baseType,
  icon: 'calculator-outline',
  column: 'num',
  defaultOptions: { decimals: 2, unit: '' },
  inputKind: 'number',
  filterKind: 'range',
  summaryKind: 'distribution',
  errorKey: 'validation.invalidNumber',
  parseInput: (input, field, { decimalMark }) => {
    const decimal = parseDecimal(input, decimalMark);
    return decimal === null ? null : roundDecimal(decimal, field.options.maxDecimals ?? field.options.decimals);
  },
  isValidValue: (value) => Math.abs(value) <= MAX_NUMBER_MAGNITUDE,
  toInput: toNumberInput,
  // "3.500" could be read back as 3500, and "3.5000" cannot.
  toCsvText: (value, field, localization) => toNumberInput(value, field, localization).replace(/[.,]\d{3}$/, '$&0'),
  formatValue: formatQuantity,
  formatBound: (value, field, localization) =>
    formatQuantity(value, field, localization, countEditableDecimals(value, field)),
  toWorkbookCell: (value, field) => ({ value, format: (0).toFixed(field.options.decimals) }),
};

export const rating = {
  ...baseType,
  icon: 'star-outline',
  column: 'num',
  defaultOptions: { maxStars: DEFAULT_STARS },
  inputKind: 'stars',
  displayKind: 'stars',
  filterKind: 'range',
  summaryKind: 'rating',
  errorKey: 'validation.invalidRating',
  parseInput: (input, field, { decimalMark }) => {
    if (/^[★⭐][★⭐☆\ufe0f]*$/.test(input)) return input.match(/[★⭐]/g).length;
    const decimal = parseDecimal(input, decimalMark);
    return decimal === null ? null : Number(decimal);
  },
  isValidValue: (value, field) => Number.isInteger(value) && value >= 1 && value <= field.options.maxStars,
  formatValue: (value, field, { t }) => t('values.stars', { value, max: field.options.maxStars }),
  formatBound: (value) => `${value}★`,
  toWorkbookCell: (value) => ({ value, format: '0' }),
};
