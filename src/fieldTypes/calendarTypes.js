import { isIsoDate, isIsoMonth, isValidYear, parseDateText, parseMonthText, toSerialDate } from '../utils/dateText';
import { normalizeDigits } from '../utils/numberText';
import { baseType } from './baseType';

// Excel has no earlier dates, and counts a 29 February 1900 that never was.
const FIRST_WORKBOOK_DATE = '1900-03-01';

const toWorkbookDate = (isoDate, format) =>
  isoDate >= FIRST_WORKBOOK_DATE ? { value: toSerialDate(isoDate), format } : null;

/** Each calendar type adds `getYearRange(year)`: its first and last value in that year. */
const calendarType = { ...baseType, filterKind: 'range', summaryKind: 'years', toCsvText: (value) => String(value) };

export const date = {
  ...calendarType,
  icon: 'calendar-outline',
  inputKind: 'date',
  errorKey: 'validation.invalidDate',
  parseInput: (input, field, { dateOrder }) => parseDateText(input, dateOrder),
  isValidValue: isIsoDate,
  toInput: (value, field, { formatNumericDate }) => formatNumericDate(value),
  formatValue: (value, field, { formatDate }) => formatDate(value),
  toWorkbookCell: (value) => toWorkbookDate(value, 'yyyy-mm-dd'),
  getYearRange: (year) => ({ min: `${year}-01-01`, max: `${year}-12-31` }),
};

export const month = {
  ...calendarType,
  icon: 'calendar-clear-outline',
  inputKind: 'month',
  errorKey: 'validation.invalidMonth',
  parseInput: parseMonthText,
  isValidValue: isIsoMonth,
  toInput: (value, field, { dateOrder }) => (dateOrder === 'ymd' ? value : value.split('-').reverse().join('/')),
  formatValue: (value, field, { formatMonth }) => formatMonth(value),
  toWorkbookCell: (value) => toWorkbookDate(`${value}-01`, 'yyyy-mm'),
  getYearRange: (year) => ({ min: `${year}-01`, max: `${year}-12` }),
};

export const year = {
  ...calendarType,
  icon: 'time-outline',
  column: 'num',
  inputKind: 'year',
  errorKey: 'validation.invalidYear',
  // Data tools write a column of years with gaps as "1921.0".
  parseInput: (input) => {
    const match = /^(\d{4})(?:[.,]0+)?$/.exec(normalizeDigits(input));
    return match && Number(match[1]);
  },
  isValidValue: isValidYear,
  toWorkbookCell: (value) => ({ value, format: '0' }),
  getYearRange: (value) => ({ min: value, max: value }),
};
