import maxBy from 'lodash/maxBy';
import { getCellText } from './cells';
import { hasHeaderWord, isHeaderWord } from './headerHints';

export const HEADER_SEARCH_ROW_COUNT = 30;
const SAMPLE_ROW_COUNT = 100;

const countFilledCells = (row) => row.filter(Boolean).length;

/** A rough class, only for telling labels from data. */
const classifyCell = (cell = '') => {
  const text = getCellText(cell);
  if (!text) return 'blank';
  if (/^(https?:\/\/|\S+@\S+$)/.test(text)) return 'address';
  if (/^(yes|no|true|false)$/i.test(text)) return 'boolean';
  if (/^[12]\d{3}$/.test(text)) return 'year';
  if (/^\d{1,4}([./-])\d\d?\1\d{1,4}\b/.test(text)) return 'date';
  return /^[-+\p{Sc}\s]*\d[\d.,\s]*[\p{Sc}%]?$/u.test(text) ? 'number' : 'label';
};

const countDataCells = (row) =>
  row.filter((cell) => !['blank', 'label', 'boolean'].includes(classifyCell(cell))).length;

const getMedianWidth = (rows) =>
  rows.map(({ width }) => width).sort((a, b) => a - b)[Math.floor((rows.length - 1) / 2)] ?? 0;

/** The index of the first row of the table proper, below any title rows. -1 when every row is blank. */
export const findFirstTableRow = (rows) => {
  const sample = [];
  for (let index = 0; index < rows.length && sample.length < SAMPLE_ROW_COUNT; index += 1) {
    const width = countFilledCells(rows[index]);
    if (width) sample.push({ index, width, dataCellCount: countDataCells(rows[index]) });
  }

  const isHeaderAt = (candidate, position) => {
    const rowsBelow = sample.slice(position + 1);
    const isLabelRow =
      candidate.dataCellCount === 0 && rowsBelow.length > 0 && candidate.width >= getMedianWidth(rowsBelow);
    const followsBlankRow = position > 0 && candidate.index > sample[position - 1].index + 1;
    const isTitleRow = ({ width, dataCellCount }) =>
      width < candidate.width && (width <= candidate.width / 2 || dataCellCount > 0 || followsBlankRow);
    return isLabelRow && sample.slice(0, position).every(isTitleRow);
  };
  const header =
    sample.slice(0, HEADER_SEARCH_ROW_COUNT).find(isHeaderAt) ??
    sample.find(({ width }) => width > getMedianWidth(sample) / 2);
  if (!header) return -1;

  // Known header words outweigh shape: a header may leave columns unnamed, or stand under a row of group names.
  const nearbyRows = sample
    .slice(0, sample.indexOf(header) + 2)
    .filter(({ index, width }) => index <= header.index || width > header.width);
  const countHeaderWords = ({ index }) => rows[index].filter((cell) => hasHeaderWord(getCellText(cell))).length;
  const wordedRows = nearbyRows.filter(
    (row) => row === header || (!row.dataCellCount && countHeaderWords(row) >= Math.max(2, row.width / 2)),
  );
  return maxBy(wordedRows.reverse(), countHeaderWords).index;
};

/** True when `row` has no header word, and has a number, date or the like at the top of a column of the same. */
export const looksLikeDataRow = (row, rowsBelow) =>
  !row.some((cell) => classifyCell(cell) === 'label' && isHeaderWord(getCellText(cell))) &&
  row.some((cell, columnIndex) => {
    const cellClass = classifyCell(cell);
    const classesBelow = rowsBelow
      .slice(0, SAMPLE_ROW_COUNT)
      .map((below) => classifyCell(below[columnIndex]))
      .filter((name) => name !== 'blank');
    return cellClass !== 'label' && classesBelow.filter((name) => name === cellClass).length > classesBelow.length / 2;
  });
