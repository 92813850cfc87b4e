import sumBy from 'lodash/sumBy';
import { getFieldType } from '../../fieldTypes';
import { parseDecimalStrictly } from '../../utils/numberText';
import { readCell } from './cellNormalizers';
import { getCellText } from './cells';
import { TRIAL_CONVENTIONS } from './typeInference';

// The convention that each kind of input depends on.
const CONVENTION_NAMES = { number: 'decimalMark', date: 'dateOrder' };
const MIN_MAJORITY_SHARE = 0.95;

/** Like readCell, but a number that is valid only with the other decimal mark reads as null. */
const readCellStrictly = (cell, field, conventions) => {
  const { value, input } = readCell(cell, field, conventions);
  // An ordinal such as "1." says nothing about the decimal mark.
  return typeof value === 'number' && parseDecimalStrictly(input.replace(/\.$/, ''), conventions.decimalMark) === null
    ? null
    : value;
};

/**
 * Reads the column under both TRIAL_CONVENTIONS. `votes[n]` counts the cells that only convention n can read.
 * `ambiguity` is the first cell that both can read, with different results.
 */
export const collectEvidence = (column, field) => {
  const evidence = { name: CONVENTION_NAMES[getFieldType(field).inputKind], votes: [0, 0], ambiguity: null };
  if (!evidence.name) return evidence;
  for (const { cell, count } of column.entries) {
    const values = TRIAL_CONVENTIONS.map((conventions) => readCellStrictly(cell, field, conventions));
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
