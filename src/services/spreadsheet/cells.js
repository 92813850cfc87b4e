import { toPlainDecimal } from '../../utils/numberText';

// A cell is a trimmed string, "" when blank, or `{ number, unit }` for a number that a workbook stores as such.

export const isTypedNumber = (cell) => typeof cell === 'object';

export const getCellText = (cell) =>
  isTypedNumber(cell) ? `${toPlainDecimal(cell.number)} ${cell.unit}`.trim() : cell;
