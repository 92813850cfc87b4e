import { Zip, ZipDeflate } from 'fflate';
import escapeXml from 'lodash/escape';
import { getFieldType } from '../../fieldTypes';
import { UserError } from '../../utils/errors';
import { loadSheetLibrary } from './sheetLibrary';
import {
  buildFixedParts,
  buildSheetOpening,
  FIRST_FORMAT_STYLE_INDEX,
  HEADER_STYLE_INDEX,
  SHEET_CLOSING,
  SHEET_PATH,
} from './workbookParts';

// SheetJS writes a workbook in one blocking call, with every cell in memory. This streams the sheet a batch at a time.

const MAX_CELL_LENGTH = 32_767;
const TEXT_FORMAT = '@';

// A workbook spells a character that XML forbids as _xHHHH_, and so also the underscore of text in that form.
const SPELLED_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\ufffe\uffff]|_(?=x[\da-f]{4}_)/gi;
const spellCharacter = (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

const renderTextCell = (address, styleIndex, text) =>
  `<c r="${address}" s="${styleIndex}" t="inlineStr"><is><t xml:space="preserve">${escapeXml(text.replace(SPELLED_CHARACTERS, spellCharacter))}</t></is></c>`;

/** Returns `openPart(path)` and `closeArchive`. A part is written through `appendText(text, isLast)`. */
const createArchive = (writeBytes) => {
  const encoder = new TextEncoder();
  const pendingChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  const flushChunks = async () => {
    for (const chunk of pendingChunks.splice(0)) await writeBytes(chunk);
  };

  return {
    openPart: (path) => {
      const part = new ZipDeflate(path, { level: 3 });
      zip.add(part);
      return (text, isLast = false) => {
        part.push(encoder.encode(text), isLast);
        return flushChunks();
      };
    },
    closeArchive: () => {
      zip.end();
      return flushChunks();
    },
  };
};

/** `forEachBatch(onItems)` supplies the items. */
export const writeWorkbook = async ({ fields, localization, forEachBatch, writeBytes }) => {
  const columnNames = fields.map((field, index) => loadSheetLibrary().utils.encode_col(index));
  const formats = [TEXT_FORMAT];
  let rowNumber = 0;

  const getStyleIndex = (format) => {
    if (!formats.includes(format)) formats.push(format);
    return FIRST_FORMAT_STYLE_INDEX + formats.indexOf(format);
  };

  const renderValueCell = (address, field, value) => {
    if (value === undefined) return '';
    const typed = getFieldType(field).toWorkbookCell(value, field);
    if (typeof typed?.value === 'boolean') return `<c r="${address}" t="b"><v>${Number(typed.value)}</v></c>`;
    if (typed) return `<c r="${address}" s="${getStyleIndex(typed.format)}"><v>${typed.value}</v></c>`;
    if (value.length > MAX_CELL_LENGTH)
      throw new UserError('export.cellTooLong', { label: field.label, limit: MAX_CELL_LENGTH });
    return renderTextCell(address, getStyleIndex(TEXT_FORMAT), value);
  };

  const renderRow = (renderCell) => {
    rowNumber += 1;
    return `<row r="${rowNumber}">${fields.map((field, index) => renderCell(columnNames[index] + rowNumber, field)).join('')}</row>`;
  };
  const renderItemRow = (item) => renderRow((address, field) => renderValueCell(address, field, item.values[field.id]));

  const { openPart, closeArchive } = createArchive(writeBytes);
  const appendToSheet = openPart(SHEET_PATH);
  await appendToSheet(
    buildSheetOpening(fields.length) +
      renderRow((address, { label }) => renderTextCell(address, HEADER_STYLE_INDEX, label)),
  );
  await forEachBatch((items) => appendToSheet(items.map(renderItemRow).join('')));
  await appendToSheet(SHEET_CLOSING, true);
  for (const [path, xml] of Object.entries(buildFixedParts(localization.t('export.sheetName'), formats)))
    await openPart(path)(xml, true);
  await closeArchive();
};
