import memoize from 'lodash/memoize';
import { parseDecimal } from '../../utils/numberText';
import { splitQuantity } from './cellNormalizers';
import { getCellText } from './cells';

const TOTAL_WORD = /(^|\s)((sub-?|sous-)?totals?|sum|(zwischen)?summe|gesamt\w*|insgesamt|somme|suma)($|[\s:(])/i;
const MAX_LABEL_LENGTH = 30;
const MIN_ADDEND_COUNT = 2;
const TOLERANCE = 0.011;

const readAmount = (cell, decimalMark) =>
  cell ? Number(parseDecimal(splitQuantity(cell, decimalMark).digits, decimalMark)) : 0;

/**
 * Returns the Set of rows that hold totals. Such a row is labelled as one, or is an unlabelled last row, and one of its
 * numbers is the sum of its column since the previous total or since the top. "Total Recall" is therefore an item.
 */
export const findTotalRows = (rows) => {
  const totalIndexes = [];

  /** Element n is the sum and the number of the column's amounts above row n. */
  const getRunningTotals = memoize(
    (columnIndex, decimalMark) => {
      const runningTotals = [{ sum: 0, count: 0 }];
      for (const row of rows) {
        const amount = readAmount(row[columnIndex], decimalMark);
        const { sum, count } = runningTotals.at(-1);
        runningTotals.push({ sum: sum + amount, count: count + Number(amount !== 0) });
      }
      return runningTotals;
    },
    (columnIndex, decimalMark) => `${columnIndex}${decimalMark}`,
  );

  const isColumnSum = (rowIndex, columnIndex, decimalMark) => {
    const amount = readAmount(rows[rowIndex][columnIndex], decimalMark);
    if (!amount) return false;
    const runningTotals = getRunningTotals(columnIndex, decimalMark);
    const { sum, count } = runningTotals[rowIndex];
    const sumAtPreviousTotal = runningTotals[(totalIndexes.at(-1) ?? -1) + 1].sum;
    // Each subtotal repeats the amounts above it, so half of the running sum up to the last one is from items.
    const possibleSums = [sum - sumAtPreviousTotal, sum - sumAtPreviousTotal / 2];
    return count >= MIN_ADDEND_COUNT && possibleSums.some((possibleSum) => Math.abs(possibleSum - amount) < TOLERANCE);
  };

  const isCandidate = (row, rowIndex) => {
    const label = getCellText(row.find(Boolean));
    if (label.length <= MAX_LABEL_LENGTH && TOTAL_WORD.test(label)) return true;
    return (
      rowIndex === rows.length - 1 &&
      !/\p{L}{4}/u.test(row.map(getCellText).join()) &&
      rows.findIndex((other) => !other[0]) === rowIndex
    );
  };

  rows.forEach((row, rowIndex) => {
    const holdsSum = (cell, columnIndex) =>
      ['.', ','].some((decimalMark) => isColumnSum(rowIndex, columnIndex, decimalMark));
    if (isCandidate(row, rowIndex) && row.some(holdsSum)) totalIndexes.push(rowIndex);
  });
  return new Set(totalIndexes.map((index) => rows[index]));
};
