import { getFieldType } from '../../fieldTypes';
import { parseInput } from '../../fieldTypes/values';
import { parseSerialDate } from '../../utils/dateText';
import { toPlainDecimal } from '../../utils/numberText';
import { getCellText, isTypedNumber } from './cells';

// A normaliser removes what files add to a value, so that the field type can parse it like typed input.

const PLACEHOLDER =
  /^(n\/?a|n\.a\.|#n\/a|#nv|null|nan|none|unknown|\?+|[-–—]+|0000-00(-00)?( 00:00:00)?|00[./]00[./]0000)$/i;
const CURRENCY =
  '[A-Z]{0,3}\\p{Sc}|EUR|USD|GBP|CHF|CAD|AUD|NZD|JPY|SEK|NOK|DKK|PLN|CZK|BRL|MXN|INR|CNY|ZAR|HUF|DM|[Ee]uros?|kr\\.?|zł|Kč|Fr\\.';
const MEASURE = '%|mg|g|kg|oz|lbs?|pounds|inches|mm|cm|m|km|in|ml|cl|l|min';
const LEADING_UNIT = new RegExp(`^([-+−]?)(${CURRENCY})\\s*`, 'u');
const TRAILING_UNIT = new RegExp(`([\\d)-])\\s*(${CURRENCY}|${MEASURE})$`, 'u');
const UNIT_LABEL = new RegExp(`^(?:${CURRENCY}|${MEASURE}|[(\\[]\\D{1,12}[)\\]])$`, 'u');
const EXPONENT_FORM = /^-?\d(?:[.,]\d+e[-+]?|e[-+])\d\d?$/i;
const MAX_QUANTITY_LENGTH = 60;

const TIME_OF_DAY =
  /(?:T|,?\s(?:at )?)\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?\s?(?:[ap]\.?m\.?)?\s?(?:Z|[A-Z]{3,4})?\s?(?:[-+]\d\d(?::?\d\d)?)?$/i;
const WEEKDAY = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?|\p{L}+\.?,|[a-z]+di|dimanche)\s/iu;
// A date cell that lost its format. Only 1982 to 2036, since other numbers are more likely amounts.
const SERIAL_DATE = /^([34]\d{4})(?:\.\d+)?$/;
const SHORT_YEAR_DATE = /^(\d\d?[./-]\d\d?[./-]|\d\d?[- ]\p{L}{3,}\.?[- ])(\d\d)$/u;

/** Reads the accounting forms "(5.00)" and "5.00-" as negative. Not "(1922)" or "1999-", which are more often years. */
const normalizeSign = (digits) => {
  const text = digits.replace(/[.,][-–]+$/, '');
  return /^\(?\d+[)-]$/.test(text) ? text : text.replace(/^\((.+)\)$/, '-$1').replace(/^(\d.*)-$/, '-$1');
};

/** True for a cell such as "EUR" or "(g)". */
export const isUnitLabel = (cell) => UNIT_LABEL.test(getCellText(cell));

/** Separates a cell such as "-$1,200" or "12,50 €" into `{ digits, unit }`. `knownUnit` is recognised whatever it is. */
export const splitQuantity = (cell, decimalMark, knownUnit) => {
  if (isTypedNumber(cell)) return { digits: toPlainDecimal(cell.number).replace('.', decimalMark), unit: cell.unit };
  if (/^[\d.,]+$/.test(cell) || cell.length > MAX_QUANTITY_LENGTH) return { digits: cell, unit: '' };
  if (EXPONENT_FORM.test(cell))
    return { digits: toPlainDecimal(cell.replace(',', '.')).replace('.', decimalMark), unit: '' };
  if (knownUnit && cell.endsWith(knownUnit) && /^\D/.test(knownUnit))
    return { digits: normalizeSign(cell.slice(0, -knownUnit.length).trim()), unit: knownUnit };

  const text = normalizeSign(cell);
  const pattern = LEADING_UNIT.test(text) ? LEADING_UNIT : TRAILING_UNIT;
  return { digits: normalizeSign(text.replace(pattern, '$1')), unit: pattern.exec(text)?.[2] ?? '' };
};

const treatZeroAsBlank = (cell) => getCellText(cell).replace(/^0+([.,]0+)?$/, '');

const CURRENCY_SIGNS = new Map([
  ['EUR', '€'],
  ['USD', '$'],
  ['GBP', '£'],
  ['JPY', '¥'],
]);
const toUnitKey = (unit) => CURRENCY_SIGNS.get(unit) ?? unit;

/** An amount in another unit than the field's keeps that unit, so it fails to parse and is kept as text. */
const normalizeNumber = (cell, field, { decimalMark }) => {
  if (field.isZeroBlank && !treatZeroAsBlank(cell)) return '';
  const expectedUnit = field.options.unit;
  const { digits, unit } = splitQuantity(cell, decimalMark, expectedUnit);
  const isExpectedUnit = !unit || toUnitKey(unit) === toUnitKey(expectedUnit);
  return isExpectedUnit && digits ? digits : getCellText(cell);
};

const removeTimeOfDay = (cell) =>
  getCellText(cell)
    .replace(/^\[(.*)\]$/, '$1')
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '');

export const hasShortYear = (cell) => SHORT_YEAR_DATE.test(removeTimeOfDay(cell));

/** The latest year with these two digits that is not in the future. */
const expandShortYear = (digits) => {
  const currentYear = new Date().getFullYear();
  return currentYear - ((currentYear - Number(digits)) % 100);
};

const normalizeDate = (cell) =>
  removeTimeOfDay(cell)
    .replace(SHORT_YEAR_DATE, (match, dayAndMonth, year) => dayAndMonth + expandShortYear(year))
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(SERIAL_DATE, (match, dayCount) => parseSerialDate(dayCount));

const NORMALIZERS = { number: normalizeNumber, date: normalizeDate, year: treatZeroAsBlank, stars: treatZeroAsBlank };

/**
 * Reads a filled cell for `field`. Returns `{ value, input, isMismatch }`; a placeholder has a null value and is no mismatch.
 * `conventions` is `{ decimalMark, dateOrder }`.
 */
export const readCell = (cell, field, conventions) => {
  const normalizeCell = NORMALIZERS[getFieldType(field).inputKind] ?? getCellText;
  const input = normalizeCell(cell, field, conventions);
  const { value } = parseInput(input, field, conventions);
  return { value, input, isMismatch: value === null && input !== '' && !PLACEHOLDER.test(getCellText(cell)) };
};
