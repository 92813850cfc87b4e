import sumBy from 'lodash/sumBy';
import { toPlainDecimal } from '../../utils/numberText';

// A cell is a trimmed string, "" when blank, or `{ number, unit }` for a number that a workbook stores as such.

export const isTypedNumber = (cell) => typeof cell === 'object';

export const getCellText = (cell) =>
  isTypedNumber(cell) ? `${toPlainDecimal(cell.number)} ${cell.unit}`.trim() : cell;

export const getMatchShare = (column, isMatch) =>
  sumBy(column.entries, ({ cell, count }) => (isMatch(getCellText(cell)) ? count : 0)) / column.filledCount;

export const hasCellMatching = (column, pattern) => column.entries.some(({ cell }) => pattern.test(getCellText(cell)));
