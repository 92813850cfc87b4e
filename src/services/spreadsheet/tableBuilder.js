import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { MAX_FIELD_COUNT, MAX_IMPORT_ROW_COUNT } from '../../constants/limits';
import { isTooLong } from '../../fieldTypes/values';
import { UserError } from '../../utils/errors';
import { processInPhases } from '../../utils/job';
import { toLabelKey } from '../structureSchemas';
import { appendAnnotationColumns } from './annotationColumns';
import { isUnitLabel } from './cellNormalizers';
import { getCellText, isTypedNumber } from './cells';
import { findFirstTableRow, looksLikeDataRow } from './headerRow';
import { findTotalRows } from './totalRows';

// Blank columns start skipped, so a file may have more columns than a collection has fields.
const MAX_COLUMN_COUNT = 5 * MAX_FIELD_COUNT;

const isBlankRow = (row) =>
  row.every((cell) => !cell) || (row.length > 1 && row.every((cell) => /^[-=_]{3,}$/.test(cell)));

/** True for a row that holds nothing but units, each above a number. It continues the header. */
const isUnitsRow = (row, nextRow) =>
  Boolean(nextRow) &&
  row.every((cell, index) => !cell || (isUnitLabel(cell) && /^-?\d/.test(getCellText(nextRow[index] ?? ''))));

/** `entries` lists the distinct filled cells as `{ index, cell, count }`. `rowEntries` has each row's, or null. */
const buildColumn = (rows, index, header) => {
  const entriesByText = new Map();
  const rowEntries = rows.map(({ [index]: cell }) => {
    if (!cell) return null;
    if (isTooLong(cell)) throw new UserError('import.errors.cellTooLong', { column: index + 1 });
    const key = isTypedNumber(cell) ? `\0${cell.number}${cell.unit}` : cell;
    const entry = entriesByText.get(key) ?? { index: entriesByText.size, cell, count: 0 };
    if (!entry.count) entriesByText.set(key, entry);
    entry.count += 1;
    return entry;
  });
  const entries = [...entriesByText.values()];
  return { index, header: getCellText(header[index] ?? ''), entries, rowEntries, filledCount: sumBy(entries, 'count') };
};

/**
 * Finds the header and the data rows among `allRows`. Every other row is counted in the result.
 * `answers.hasHeader` and `answers.keepsTotals` override the guesses. `fields` are those of the target collection.
 */
export const buildTable = async ({ rows: allRows, annotationsByRow, answers, fields, t }, job) => {
  const firstIndex = findFirstTableRow(allRows);
  if (firstIndex < 0) throw new UserError('import.errors.noRows');
  const titleRows = allRows.slice(0, firstIndex).filter((row) => !isBlankRow(row));
  const [firstRow = [], ...laterRows] = allRows.slice(firstIndex).filter((row) => !isBlankRow(row));

  const namesField = (cell) => fields.some(({ label }) => toLabelKey(label) === toLabelKey(getCellText(cell)));
  const usesHeader = answers.hasHeader ?? (firstRow.some(namesField) || !looksLikeDataRow(firstRow, laterRows));
  const unitsRow = usesHeader && isUnitsRow(laterRows[0], laterRows[1]) ? laterRows.shift() : [];
  const header = usesHeader
    ? firstRow.map((cell, index) => (unitsRow[index] ? `${getCellText(cell)} ${unitsRow[index]}` : cell))
    : [];
  const isRepeatedHeader = (row) =>
    header.length > 1 && row.length === header.length && row.every((cell, index) => cell === header[index]);
  const bodyRows = usesHeader ? laterRows : [firstRow, ...laterRows];
  const dataRows = bodyRows.filter((row) => !isRepeatedHeader(row));
  const totalRows = findTotalRows(dataRows);
  const rows = answers.keepsTotals ? dataRows : dataRows.filter((row) => !totalRows.has(row));
  if (!rows.length) throw new UserError('import.errors.noRows');
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw new UserError('import.errors.tooManyRows');

  const ownColumnCount = rows.reduce(
    (count, row) => Math.max(count, row.findLastIndex(Boolean) + 1),
    header.findLastIndex(Boolean) + 1,
  );
  const columnCount = appendAnnotationColumns({ header, rows, columnCount: ownColumnCount, annotationsByRow, t });
  if (columnCount > MAX_COLUMN_COUNT) throw new UserError('import.errors.tooManyColumns');
  const columns = await processInPhases(range(columnCount), job, (index) => buildColumn(rows, index, header));
  if (columns.filter(({ filledCount }) => filledCount > 0).length > MAX_FIELD_COUNT)
    throw new UserError('import.errors.tooManyColumns');

  return {
    rows,
    columns,
    hasHeader: usesHeader,
    titleLines: titleRows.map((row) => row.filter(Boolean).map(getCellText).join(' ')),
    blankRowCount: allRows.filter(isBlankRow).length,
    repeatedHeaderCount: bodyRows.length - dataRows.length,
    hasTotalRows: totalRows.size > 0,
    omittedTotalCount: dataRows.length - rows.length,
  };
};
