import { FIELD_TYPES } from '../../fieldTypes';
import { readCell } from './cellNormalizers';
import { getMatchShare, hasCellMatching } from './cells';
import { getEntryReader } from './columnCache';
import { isHeaderWord, readHeaderHints } from './headerHints';
import { createTrialField, getTrialField, TRIAL_CONVENTIONS } from './trialField';

const MAX_MISMATCH_SHARE = 0.05;
const SAMPLE_SIZE = 61;
const MIN_UNHINTED_YEAR = 1450;
const MAX_UNHINTED_YEAR = 2100;
const MAX_SINGLE_LINE_LENGTH = 120;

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
