import Big from 'big.js';

// Arabic-Indic, Persian and full-width digits. Each block starts at a multiple of 16.
const OTHER_DIGITS_AND_SIGNS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19٫．−－]/g;
const SIGNS = { '٫': '.', '．': '.', '−': '-', '－': '-' };

// Groups have three digits. Indian grouping has two digits in every group but the last.
const buildNumberPattern = (decimalMark, groupMark) => {
  const separator = `[${groupMark}\\s'’]`;
  const grouped = `[1-9]\\d{0,2}(?:${separator}\\d{3})+|[1-9]\\d?(?:,\\d{2})+${separator}\\d{3}`;
  return new RegExp(`^([-+]?)(${grouped}|\\d*)(?:[${decimalMark}](\\d*))?$`);
};

const NUMBER_PATTERNS = { '.': buildNumberPattern('.', ','), ',': buildNumberPattern(',', '.') };

/** Maps the digits and signs of other keypads to ASCII. */
export const normalizeDigits = (text) =>
  text.replace(OTHER_DIGITS_AND_SIGNS, (character) => SIGNS[character] ?? String(character.charCodeAt(0) % 16));

/** Reads `text` with exactly `decimalMark`. Returns a plain decimal string such as "-1234.50", or null. */
export const parseDecimalStrictly = (text, decimalMark) => {
  const match = NUMBER_PATTERNS[decimalMark].exec(normalizeDigits(text));
  if (!match) return null;
  const [, sign, integer, fraction] = match;
  if (!integer && !fraction) return null;
  const digits = integer.replace(/\D/g, '') || '0';
  return `${sign === '-' ? '-' : ''}${digits}${fraction ? `.${fraction}` : ''}`;
};

/** Accepts either decimal mark. `preferredMark` settles text such as "1,234" that is valid with both. */
export const parseDecimal = (text, preferredMark) =>
  parseDecimalStrictly(text, preferredMark) ?? parseDecimalStrictly(text, preferredMark === '.' ? ',' : '.');

export const countDecimals = (plainDecimal) => {
  const pointIndex = plainDecimal.indexOf('.');
  return pointIndex < 0 ? 0 : plainDecimal.length - pointIndex - 1;
};

/** Rounds in decimal, half away from zero. Never returns negative zero. */
export const roundDecimal = (number, decimals) => {
  const text = String(number);
  const isExact = !text.includes('e') && countDecimals(text) <= decimals;
  return Number(isExact ? text : new Big(text).round(decimals, Big.roundHalfUp)) || 0;
};

/** Writes every digit of `number`, with a point and without an exponent. */
export const toPlainDecimal = (number) => new Big(number).toFixed();
