import maxBy from 'lodash/maxBy';
import { DEFAULT_STARS, MAX_DECIMALS, MAX_STARS } from '../../constants/limits';
import { applyDefaultOptions } from '../../fieldTypes';
import { splitQuantity } from './cellNormalizers';
import { hasCellMatching } from './cells';
import { computeOnce } from './columnCache';
import { readHeaderHints } from './headerHints';

/** Between them, these read every cell that some convention reads. */
export const TRIAL_CONVENTIONS = [
  { decimalMark: '.', dateOrder: 'dmy' },
  { decimalMark: ',', dateOrder: 'mdy' },
];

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
export const createTrialField = (column, type) => {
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

/** Narrows the options of a trial field to what the column's values need. */
export const narrowOptions = (field, { maxDecimals, maxValue }) => {
  const needed = {
    ...field.options,
    decimals: Math.min(maxDecimals, MAX_DECIMALS),
    maxStars: maxValue > DEFAULT_STARS ? MAX_STARS : DEFAULT_STARS,
  };
  return Object.fromEntries(Object.keys(field.options).map((name) => [name, needed[name]]));
};
