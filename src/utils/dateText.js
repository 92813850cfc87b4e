import { millisecondsInDay } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import range from 'lodash/range';
import { MAX_YEAR, MIN_YEAR } from '../constants/limits';
import { normalizeDigits } from './numberText';
import { foldForSearch } from './text';

const SERIAL_DATE_EPOCH = Date.UTC(1899, 11, 30);
const MAX_DATE_LENGTH = 50;
const FILLER_WORDS = ['of', 'de', 'del'];
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th|er)$/;

const MONTHS_BY_NAME = new Map([['mrz', 3]]);
for (const { localize } of [enUS, de, fr, es]) {
  for (const monthIndex of range(12)) {
    for (const width of ['wide', 'abbreviated']) {
      MONTHS_BY_NAME.set(foldForSearch(localize.month(monthIndex, { width })).replace('.', ''), monthIndex + 1);
    }
  }
}

const splitDateTokens = (text) => {
  if (text.length > MAX_DATE_LENGTH) return [];
  return foldForSearch(normalizeDigits(text))
    .split(/[\s./,-]+/)
    .filter((token) => token && !FILLER_WORDS.includes(token))
    .map((token) => token.replace(ORDINAL_SUFFIX, '$1'));
};

const isYearToken = (token) => /^\d{4}$/.test(token);
const parseDayToken = (token) => (/^\d{1,2}$/.test(token) ? Number(token) : NaN);
const parseMonthToken = (token) => MONTHS_BY_NAME.get(token) ?? parseDayToken(token);
const padNumber = (number) => String(number).padStart(2, '0');

export const isValidYear = (year) => Number.isInteger(year) && year >= MIN_YEAR && year <= MAX_YEAR;

export const toIsoMonth = (year, month) => `${year}-${padNumber(month)}`;

export const toIsoDate = (year, month, day) => `${toIsoMonth(year, month)}-${padNumber(day)}`;

/** Splits "YYYY-MM" or "YYYY-MM-DD" into numbers. */
export const splitIsoDate = (isoDate) => isoDate.split('-').map(Number);

export const isIsoMonth = (text) => /^[12]\d{3}-(0[1-9]|1[0-2])$/.test(text);

export const isIsoDate = (text) => {
  const match = /^([12]\d{3})-(0[1-9]|1[0-2])-(\d\d)$/.exec(text);
  const day = Number(match?.[3]);
  return day >= 1 && (day <= 28 || day <= getDaysInMonth(new Date(match[1], match[2] - 1, 15)));
};

/** The local calendar date of `date`. toISOString would shift it by the UTC offset. */
export const toLocalIsoDate = (date) => toIsoDate(date.getFullYear(), date.getMonth() + 1, date.getDate());

/** Noon keeps the calendar date the same across daylight-saving changes. */
export const toLocalNoon = (isoDate) => {
  const [year, month, day] = splitIsoDate(isoDate);
  return new Date(year, month - 1, day, 12);
};

/** The number of days by which spreadsheets store a date. */
export const toSerialDate = (isoDate) => (Date.parse(isoDate) - SERIAL_DATE_EPOCH) / millisecondsInDay;

export const parseSerialDate = (dayCount) =>
  new Date(SERIAL_DATE_EPOCH + dayCount * millisecondsInDay).toISOString().slice(0, 10);

const orderDateTokens = ([first, second, third], dateOrder) => {
  if (isYearToken(first)) return [first, second, third];
  const isMonthFirst = MONTHS_BY_NAME.has(first) || (dateOrder === 'mdy' && !MONTHS_BY_NAME.has(second));
  return isMonthFirst ? [third, first, second] : [third, second, first];
};

/** Returns "YYYY-MM-DD" or null. `dateOrder` applies only to numeric dates that end in the year. */
export const parseDateText = (text, dateOrder) => {
  if (isIsoDate(text)) return text;
  const tokens = splitDateTokens(text);
  if (tokens.length !== 3) return null;
  const [year, month, day] = orderDateTokens(tokens, dateOrder);
  const isoDate = toIsoDate(year, parseMonthToken(month), parseDayToken(day));
  return isIsoDate(isoDate) ? isoDate : null;
};

/** Returns "YYYY-MM" or null. */
export const parseMonthText = (text) => {
  if (isIsoMonth(text)) return text;
  const tokens = splitDateTokens(text);
  if (tokens.length !== 2) return null;
  const [year, month] = isYearToken(tokens[0]) ? tokens : [tokens[1], tokens[0]];
  const isoMonth = toIsoMonth(year, parseMonthToken(month));
  return isIsoMonth(isoMonth) ? isoMonth : null;
};
