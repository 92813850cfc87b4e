import clamp from 'lodash/clamp';
import { getFieldType } from '../../fieldTypes';
import { UserError } from '../../utils/errors';
import { loadSheetLibrary } from './sheetLibrary';

const MAX_CELL_LENGTH = 32_767;
const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 50;
const CELL_TYPES = { number: 'n', boolean: 'b', object: 'd' };

// Workbooks spell a character as _xHHHH_, so text that looks like that has its underscore spelled so.
const toTextCell = (text) => ({ t: 's', v: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') });

const toCell = (item, field) => {
  if (!(field.id in item.values)) return undefined;
  const value = item.values[field.id];
  const typed = getFieldType(field).toWorkbookCell(value, field);
  if (typed) return { t: CELL_TYPES[typeof typed.value], v: typed.value, z: typed.format };
  if (value.length > MAX_CELL_LENGTH)
    throw new UserError('export.cellTooLong', { label: field.label, limit: MAX_CELL_LENGTH });
  return toTextCell(value);
};

/** `forEachBatch(onItems)` supplies the items. */
export const writeWorkbook = async ({ fields, localization, forEachBatch, writeBytes }) => {
  const { utils, write } = loadSheetLibrary();
  const rows = [fields.map(({ label }) => toTextCell(label))];
  await forEachBatch((items) => rows.push(...items.map((item) => fields.map((field) => toCell(item, field)))));

  const getTextWidth = (columnIndex) =>
    rows.reduce((width, row) => Math.max(width, row[columnIndex]?.v.length ?? 0), 0);
  const sheet = {
    '!data': rows,
    '!ref': utils.encode_range({ r: 0, c: 0 }, { r: rows.length - 1, c: fields.length - 1 }),
    '!cols': fields.map((field, index) => ({
      wch: clamp(getTextWidth(index) + 2, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH),
    })),
  };
  const workbook = utils.book_new(sheet, localization.t('export.sheetName'));
  await writeBytes(
    new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true })),
  );
};
