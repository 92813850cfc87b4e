import sumBy from 'lodash/sumBy';
import { getFieldType } from '../../fieldTypes';
import { parseDecimalStrictly } from '../../utils/numberText';
import { getCellText } from './cells';
import { getEntryReader } from './columnCache';
import { TRIAL_CONVENTIONS } from './trialField';

// The convention that each kind of input depends on.
const CONVENTION_NAMES = { number: 'decimalMark', date: 'dateOrder' };
const MIN_MAJORITY_SHARE = 0.95;

/** Returns a reader of values for which a number that is valid only with the other decimal mark is null. */
const createStrictReader = (column, field, conventions) => {
  const readEntry = getEntryReader(column, field, conventions);
  return (entry) => {
    const { value, input } = readEntry(entry);
    // An ordinal such as "1." says nothing about the decimal mark.
    const needsOtherMark =
      typeof value === 'number' && parseDecimalStrictly(input.replace(/\.$/, ''), conventions.decimalMark) === null;
    return needsOtherMark ? null : value;
  };
};

/**
 * Reads the column under both TRIAL_CONVENTIONS. `votes[n]` counts the cells that only convention n can read.
 * `ambiguity` is the first cell that both can read, with different results.
 */
export const collectEvidence = (column, field) => {
  const evidence = { name: CONVENTION_NAMES[getFieldType(field).inputKind], votes: [0, 0], ambiguity: null };
  if (!evidence.name) return evidence;
  const readers = TRIAL_CONVENTIONS.map((conventions) => createStrictReader(column, field, conventions));
  for (const entry of column.entries) {
    const { cell, count } = entry;
    const values = readers.map((readValue) => readValue(entry));
    if (values[0] === values[1]) continue;
    if (values.includes(null)) evidence.votes[values[0] === null ? 1 : 0] += count;
    else evidence.ambiguity ??= { text: getCellText(cell), values };
  }
  return evidence;
};

const findMajority = (evidenceList, name) => {
  const votes = TRIAL_CONVENTIONS.map((conventions, index) => sumBy(evidenceList, (evidence) => evidence.votes[index]));
  const winnerIndex = votes.findIndex((count) => count > 0 && count >= (votes[0] + votes[1]) * MIN_MAJORITY_SHARE);
  return TRIAL_CONVENTIONS[winnerIndex]?.[name];
};

/** Settles a column by its own cells, then by the whole file, then by `answers`. Returns null when the user must say. */
export const settleConventions = (evidence, fileEvidence, answers) => {
  const { name, ambiguity } = evidence;
  const choice =
    findMajority([evidence], name) ??
    findMajority(
      fileEvidence.filter((other) => other.name === name),
      name,
    ) ??
    answers[name];
  if (choice) return { ...TRIAL_CONVENTIONS[0], [name]: choice };
  return ambiguity ? null : TRIAL_CONVENTIONS[evidence.votes[1] > evidence.votes[0] ? 1 : 0];
};

/** The question for an unsettled column, with both readings of its first ambiguous cell. */
export const buildConventionQuestion = ({ name, ambiguity }, label, localization) => {
  const describeReading = (value) =>
    name === 'dateOrder' ? localization.formatDate(value) : String(value).replace('.', localization.decimalMark);
  return {
    answerKey: name,
    label,
    cellText: ambiguity.text,
    choices: TRIAL_CONVENTIONS.map((conventions, index) => ({
      value: conventions[name],
      reading: describeReading(ambiguity.values[index]),
    })),
  };
};
