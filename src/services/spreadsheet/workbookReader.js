import Big from 'big.js';
import { unzipSync } from 'fflate';
import {
  MAX_IMPORT_ROW_COUNT,
  MAX_UNPACKED_WORKBOOK_BYTES,
  MAX_WORKBOOK_BYTES,
  MEGABYTE,
} from '../../constants/limits';
import { UserError } from '../../utils/errors';
import { processInBatches } from '../../utils/job';
import { cleanText } from '../../utils/text';
import { HEADER_SEARCH_ROW_COUNT } from './headerRow';
import { loadSheetLibrary } from './sheetLibrary';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const hasSignature = (bytes, signature) => signature.every((byte, index) => bytes[index] === byte);

export const isWorkbook = (bytes) => hasSignature(bytes, ZIP_SIGNATURE) || hasSignature(bytes, COMPOUND_FILE_SIGNATURE);

const measureUnpackedBytes = (bytes) => {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
};

const parseWorkbook = (bytes) => {
  if (bytes.length > MAX_WORKBOOK_BYTES)
    throw new UserError('import.errors.workbookTooLarge', { size: MAX_WORKBOOK_BYTES / MEGABYTE });
  try {
    if (hasSignature(bytes, ZIP_SIGNATURE) && measureUnpackedBytes(bytes) > MAX_UNPACKED_WORKBOOK_BYTES) {
      throw new UserError('import.errors.unpackedTooLarge', { size: MAX_UNPACKED_WORKBOOK_BYTES / MEGABYTE });
    }
    const options = {
      type: 'array',
      dense: true,
      nodim: true,
      cellDates: true,
      UTC: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
    };
    return loadSheetLibrary().read(bytes, options);
  } catch (error) {
    if (error instanceof UserError) throw error;
    throw new UserError(/password|encrypt/i.test(error.message) ? 'import.errors.password' : 'import.errors.notTable');
  }
};

const removeFormatLiterals = (format) => format.replace(/"[^"]*"|\[[^\]]*\]|\\./g, '');

const readDateCell = (cell) => {
  const format = removeFormatLiterals(String(cell.z ?? 'yyyy-mm-dd'));
  const isTimeOnly = !/[dy]/i.test(format);
  if (isTimeOnly || Number.isNaN(cell.v.getTime())) return loadSheetLibrary().utils.format_cell(cell);
  const isoDate = cell.v.toISOString().slice(0, 10);
  return !/d/i.test(format) && isoDate.endsWith('-01') ? isoDate.slice(0, 7) : isoDate;
};

const readNumberCell = (cell) => {
  const format = String(cell.z ?? '');
  const pattern = removeFormatLiterals(format);
  // A format such as 00000 holds the leading zeros of an identifier.
  if (/^00[0 -]*$/.test(pattern)) return loadSheetLibrary().utils.format_cell(cell);
  if (pattern.includes('%')) return { number: new Big(cell.v).times(100).toNumber(), unit: '%' };
  // [$€-407] is a currency with a locale, and [$-407] only a locale.
  const currency = /\[\$([^\]-]*)/.exec(format)?.[1] ?? /\p{Sc}/u.exec(format)?.[0];
  return { number: cell.v, unit: currency ?? '' };
};

const CELL_READERS = {
  s: (cell) => cleanText(cell.v),
  n: readNumberCell,
  d: readDateCell,
  b: (cell) => String(cell.v),
  e: (cell) => loadSheetLibrary().utils.format_cell(cell),
};

const readCell = (cell) => (cell?.v === undefined ? '' : (CELL_READERS[cell.t]?.(cell) ?? ''));

const countFilledRows = (sheet) =>
  (sheet['!data'] ?? []).filter((row) => row?.some((cell) => (cell?.v ?? '') !== '')).length;

/** A value in cells merged down a column belongs to each of those rows. */
const fillMergedCells = (rows, merges = []) => {
  for (const { s: start, e: end } of merges.filter((merge) => merge.s.c === merge.e.c)) {
    for (const row of rows.slice(start.r + 1, end.r + 1)) {
      if (row.some(Boolean)) row[start.c] = rows[start.r][start.c];
    }
  }
};

/** Returns `{ rows }` of the sheet `sheetName` or of the only filled sheet, or else `{ question }`. */
export const readWorkbookRows = async (bytes, sheetName, job) => {
  const workbook = parseWorkbook(bytes);
  const sheets = workbook.SheetNames.map((name) => ({
    name,
    rowCount: countFilledRows(workbook.Sheets[name] ?? {}),
  })).filter(({ rowCount }) => rowCount > 0);
  if (!sheets.length) return { rows: [] };
  const chosen = sheets.length === 1 ? sheets[0] : sheets.find(({ name }) => name === sheetName);
  if (!chosen) {
    return {
      question: {
        answerKey: 'sheetName',
        choices: sheets.map(({ name, rowCount }) => ({ value: name, reading: name, rowCount })),
      },
    };
  }
  if (chosen.rowCount > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT)
    throw new UserError('import.errors.tooManyRows');

  const sheet = workbook.Sheets[chosen.name];
  const rows = [];
  await processInBatches(sheet['!data'], job, (batch) =>
    rows.push(...Array.from(batch, (row) => Array.from(row ?? [], readCell))),
  );
  fillMergedCells(rows, sheet['!merges']);
  return { rows };
};
