import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import { DEFAULT_STARS, MAX_DECIMALS, MAX_STARS } from '../../constants/limits';
import { applyDefaultOptions, FIELD_TYPES } from '../../fieldTypes';
import { readCell, splitQuantity } from './cellNormalizers';
import { getCellText } from './cells';
import { computeOnce, getEntryReader } from './columnCache';
import { isHeaderWord, readHeaderHints, splitHeaderWords } from './headerHints';

const MAX_MISMATCH_SHARE = 0.05;
const SAMPLE_SIZE = 61;
const MIN_UNHINTED_YEAR = 1450;
const MAX_UNHINTED_YEAR = 2100;
const MAX_SINGLE_LINE_LENGTH = 120;

/** Between them, these read every cell that some convention reads. */
export const TRIAL_CONVENTIONS = [
  { decimalMark: '.', dateOrder: 'dmy' },
  { decimalMark: ',', dateOrder: 'mdy' },
];

const getMatchShare = (column, isMatch) =>
  sumBy(column.entries, ({ cell, count }) => (isMatch(getCellText(cell)) ? count : 0)) / column.filledCount;

const hasCellMatching = (column, pattern) => column.entries.some(({ cell }) => pattern.test(getCellText(cell)));

/** The most frequent unit. One that is not a currency sign must be on most cells: "12g" may be a catalogue number. */
const detectUnit = (column) => {
  const countsByUnit = new Map();
  for (const { cell, count } of column.entries) {
    const { unit } = splitQuantity(cell, '.');
    if (unit) countsByUnit.set(unit, (countsByUnit.get(unit) ?? 0) + count);
  }
  const [unit = '', count] = maxBy([...countsByUnit], 1) ?? [];
  return /\p{Sc}/u.test(unit) || count >= column.filledCount / 2 ? unit : '';
};

const WIDEST_OPTIONS = { decimals: () => MAX_DECIMALS, unit: detectUnit, maxStars: () => MAX_STARS };

/** A field of `type` whose options accept as much of the column as possible. */
const createTrialField = (column, type) => {
  const optionNames = Object.keys(applyDefaultOptions(type));
  const options = Object.fromEntries(optionNames.map((name) => [name, WIDEST_OPTIONS[name](column)]));
  // Half stars become a number field, where 0 still means "not rated".
  const hints = readHeaderHints(column.header);
  return {
    type,
    options,
    isZeroBlank: hints.rating && !hints.quantity && !hasCellMatching(column, /^(-|(?!10\b)\d\d)/),
  };
};

export const getTrialField = (column, type) =>
  computeOnce(column, ['field', type], () => createTrialField(column, type));

/** The values of the column as `field`, or null when more than 5% of its filled cells do not fit. */
const tryReadColumn = (column, field, conventions) => {
  const values = [];
  let mismatchCount = 0;
  let valueCount = 0;
  const readEntry = getEntryReader(column, field, conventions);
  for (const entry of column.entries) {
    const { count } = entry;
    const { value, isMismatch } = readEntry(entry);
    if (isMismatch) mismatchCount += count;
    if (mismatchCount > column.filledCount * MAX_MISMATCH_SHARE) return null;
    if (value === null) continue;
    values.push(value);
    valueCount += count;
  }
  return mismatchCount <= (valueCount + mismatchCount) * MAX_MISMATCH_SHARE ? values : null;
};

const isIdentifierColumn = (column, hints) =>
  (hints.identifier && !hints.year && !hints.date) ||
  hasCellMatching(column, /^0+[1-9][\d.]*$/) ||
  getMatchShare(column, (text) => /^\d{10,}$/.test(text)) > (hints.quantity ? 1 : 0.5);

const isUnhintedYear = (year) => year >= MIN_UNHINTED_YEAR && year <= MAX_UNHINTED_YEAR;

/**
 * The first rule whose type fits the cells wins. `isCandidate` looks at the header and the raw cells before parsing,
 * and `acceptsValues` at the parsed values.
 */
const TYPE_RULES = [
  {
    type: 'boolean',
    // A column of only 0 and 1 is a count, and one of only "N" a code, unless the header says otherwise.
    isCandidate: ({ column, hints }) => {
      const hasBooleanWord = column.entries.some(
        ({ cell }) => /^(?![01nj]$).{1,9}$/i.test(cell) && FIELD_TYPES.boolean.parseInput(cell) !== null,
      );
      return (hasBooleanWord || (hints.flag && !hints.quantity)) && !hasCellMatching(column, /^([2-9]|\d{2,})$/);
    },
  },
  {
    type: 'rating',
    isCandidate: ({ column, hints }) =>
      hasCellMatching(column, /^[★⭐]/) ||
      (hints.rating && !hints.quantity && !hasCellMatching(column, /^\d[.,]\d*[1-9]/)),
    acceptsValues: () => true,
  },
  {
    type: 'year',
    isCandidate: ({ hints, isIdentifier }) => !isIdentifier && !hints.quantity,
    acceptsValues: (values, { hints }) => hints.year || (values.length > 0 && values.every(isUnhintedYear)),
  },
  {
    type: 'date',
    // "45365", "20240314" and "1.2.10" are more often codes than dates.
    isCandidate: ({ column, hints }) =>
      (hints.date && !hints.quantity) ||
      (!hints.identifier && !hasCellMatching(column, /^(\d{5,8}(\.\d+)?|\d\d?\.\d\.\d\d|\d\d?-\d\d?-\d\d)$/)),
  },
  {
    type: 'month',
    // "1412.10" is more often a price, "1921-1" a set number and "1/2000" a scale than a month.
    isCandidate: ({ column, hints }) =>
      hints.month ||
      hints.date ||
      (!hints.identifier &&
        !hasCellMatching(column, /^\d{4}([.,]\d+|-\d)$|^[1-9][.,]\d{4}$/) &&
        getMatchShare(column, (text) => /^\d+\/\d\d[05]0$/.test(text)) < 0.5),
  },
  { type: 'number', isCandidate: ({ isIdentifier }) => !isIdentifier },
  { type: 'color' },
  { type: 'url' },
  { type: 'email' },
];

/** A column of about SAMPLE_SIZE filled cells, spread evenly over `column`. */
const takeSample = ({ header, rowEntries, filledCount }) => {
  const stride = Math.ceil(filledCount / SAMPLE_SIZE);
  const entries = rowEntries
    .filter(Boolean)
    .filter((entry, index) => index % stride === 0)
    .map(({ cell }) => ({ cell, count: 1 }));
  return { header, entries, filledCount: entries.length };
};

/** Rules out, without reading the whole column, a type that no sampled cell fits. */
const mayFitSample = (sample, type) => {
  const field = createTrialField(sample, type);
  return sample.entries.some(({ cell }) =>
    TRIAL_CONVENTIONS.some((conventions) => !readCell(cell, field, conventions).isMismatch),
  );
};

const inferTextType = ({ column, hints, isIdentifier }) => {
  const longShare = getMatchShare(column, (text) => text.length > MAX_SINGLE_LINE_LENGTH);
  if (hints.notes || longShare > MAX_MISMATCH_SHARE || hasCellMatching(column, /\n/)) return 'multiline';
  const isRepetitive = column.entries.length <= column.filledCount / 2;
  return isRepetitive && !isIdentifier ? 'smartChoice' : 'text';
};

export const inferColumnType = (column) => {
  if (!column.filledCount) return 'text';
  const hints = readHeaderHints(column.header);
  // "1984" and "2001" are titles.
  if (isHeaderWord(column.header) && (hints.title || hints.name)) return 'text';
  const context = { column, hints, isIdentifier: isIdentifierColumn(column, hints) };
  const sample = takeSample(column);
  const rule = TYPE_RULES.find(({ type, isCandidate = () => true, acceptsValues = (values) => values.length > 0 }) => {
    if (!mayFitSample(sample, type) || !isCandidate(context)) return false;
    const field = getTrialField(column, type);
    const values =
      tryReadColumn(column, field, TRIAL_CONVENTIONS[0]) ?? tryReadColumn(column, field, TRIAL_CONVENTIONS[1]);
    return values && acceptsValues(values, context);
  });
  return rule?.type ?? inferTextType(context);
};

/** Narrows the options of a trial field to what the column's values need. */
export const narrowOptions = (field, { maxDecimals, maxValue }) => {
  const needed = {
    ...field.options,
    decimals: Math.min(maxDecimals, MAX_DECIMALS),
    maxStars: maxValue > DEFAULT_STARS ? MAX_STARS : DEFAULT_STARS,
  };
  return Object.fromEntries(Object.keys(field.options).map((name) => [name, needed[name]]));
};

const scoreTitleColumn = (column, type, columnCount) => {
  const hints = readHeaderHints(column.header);
  const isSingleWord = splitHeaderWords(column.header).length === 1;
  const headerScore = ((hints.title ? 2 : 0) || (hints.name ? 1.5 : 0)) * (isSingleWord ? 2 : 1);
  const penalty =
    (hints.identifier ? 2 : 0) + (hints.owner ? 0.7 : 0) + (FIELD_TYPES[type].displayKind === 'paragraph' ? 1 : 0);
  const distinctShare = column.entries.length / column.filledCount;
  const wordShare = getMatchShare(column, (text) => /\p{L}{2}/u.test(text));
  return headerScore - penalty + distinctShare + wordShare - (0.5 * column.index) / columnCount;
};

/** The index of the column that most likely names the items, or null. `types` holds each column's inferred type. */
export const findTitleColumnIndex = ({ columns, rows }, types) => {
  const isPlainText = (type) => FIELD_TYPES[type].isSearchable && FIELD_TYPES[type].displayKind !== 'link';
  const candidates = columns.filter(({ index, filledCount }) => filledCount > 0 && isPlainText(types[index]));
  const getScore = (column) =>
    scoreTitleColumn(column, types[column.index], columns.length) + (2 * column.filledCount) / rows.length;
  return maxBy(candidates, getScore)?.index ?? null;
};
