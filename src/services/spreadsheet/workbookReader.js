import Big from 'big.js';
import { unzipSync } from 'fflate';
import {
  MAX_DECIMALS,
  MAX_IMPORT_ROW_COUNT,
  MAX_UNPACKED_WORKBOOK_BYTES,
  MAX_WORKBOOK_BYTES,
  MEGABYTE,
} from '../../constants/limits';
import { isValidYear } from '../../utils/dateText';
import { UserError } from '../../utils/errors';
import { processInBatches } from '../../utils/job';
import { countDecimals, toPlainDecimal } from '../../utils/numberText';
import { cleanText } from '../../utils/text';
import { isTypedNumber } from './cells';
import { HEADER_SEARCH_ROW_COUNT } from './headerRow';
import { loadSheetLibrary } from './sheetLibrary';

// A sheet that Excel's own menus cannot show.
const VERY_HIDDEN = 2;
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
  // The serial number 0 stands for no date.
  if (isoDate.startsWith('1899-12-3')) return '0000-00-00';
  // A format can hide the day, or the month too. They are dropped when they hold only the start of the period.
  if (!/[dm]/i.test(format)) return isoDate.replace(/-01-01$/, '');
  return /d/i.test(format) ? isoDate : isoDate.replace(/-01$/, '');
};

const readNumberCell = (cell) => {
  const format = String(cell.z ?? '');
  const pattern = removeFormatLiterals(format);
  // A format such as 00000 holds the leading zeros of an identifier.
  if (/^00[0 -]*$/.test(pattern) && Number.isInteger(cell.v)) return loadSheetLibrary().utils.format_cell(cell);
  if (pattern.includes('%')) return { number: new Big(cell.v).times(100).toNumber(), unit: '%' };
  // [$€-407] is a currency with a locale, and [$-407] only a locale.
  const [, unit = ''] =
    /\[\$([^\]-]+)/.exec(format) ?? /" ?([^"\s()-]{1,6}) ?"/.exec(format) ?? /(\p{Sc})(?!-)/u.exec(format) ?? [];
  // Formulas leave binary noise, as in 0.30000000000000004.
  const hasNoise = countDecimals(toPlainDecimal(cell.v)) > MAX_DECIMALS;
  return { number: hasNoise ? Number(cell.v.toPrecision(15)) : cell.v, unit };
};

const CELL_READERS = {
  s: (cell) => cleanText(cell.v),
  n: readNumberCell,
  d: readDateCell,
  b: (cell) => String(cell.v),
  e: (cell) => loadSheetLibrary().utils.format_cell(cell),
};

const readCell = (cell) => {
  // A formula that was never calculated has no value, so its text is kept.
  if (cell?.f && (cell.v === undefined || cell.t === 'z')) return `=${cell.f}`;
  return cell?.v === undefined ? '' : (CELL_READERS[cell.t]?.(cell) ?? '');
};

const listAnnotations = (cell, columnIndex) => {
  if (!cell?.l && !cell?.c && !cell?.f) return [];
  const target = cell.l?.Target ?? /^HYPERLINK\("([^"]+)"[,;)]/i.exec(cell.f)?.[1] ?? '';
  const isHiddenLink = /^https?:/i.test(target) && !/^https?:/i.test(cell.v);
  const texts = { link: isHiddenLink ? target : '', comment: cleanText((cell.c ?? []).map(({ t }) => t).join('\n')) };
  return Object.entries(texts)
    .filter(([, text]) => text)
    .map(([kind, text]) => ({ columnIndex, kind, text }));
};

const countFilledRows = (sheet) =>
  (sheet['!data'] ?? []).filter((row) => row?.some((cell) => (cell?.v ?? '') !== '')).length;

/** A value in cells merged down a column belongs to each of those rows. An amount does not: it would be summed twice. */
const fillMergedCells = (rows, merges = []) => {
  for (const { s: start, e: end } of merges.filter((merge) => merge.s.c === merge.e.c)) {
    const cell = rows[start.r]?.[start.c] ?? '';
    if (isTypedNumber(cell) && (cell.unit || !isValidYear(cell.number))) continue;
    for (const row of rows.slice(start.r + 1, end.r + 1)) {
      if (row.some(Boolean)) row[start.c] = cell;
    }
  }
};

/** Returns `{ rows, annotationsByRow }` of the sheet `sheetName` or of the only filled sheet, or else `{ question }`. */
export const readWorkbookRows = async (bytes, sheetName, job) => {
  const workbook = parseWorkbook(bytes);
  const sheets = workbook.SheetNames.map((name) => ({
    name,
    rowCount: countFilledRows(workbook.Sheets[name] ?? {}),
  })).filter(({ rowCount }, index) => rowCount > 0 && workbook.Workbook?.Sheets?.[index]?.Hidden !== VERY_HIDDEN);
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
  const annotationsByRow = new Map(rows.map((row, index) => [row, sheet['!data'][index]?.flatMap(listAnnotations)]));
  return { rows, annotationsByRow };
};
