import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { getFieldType } from '../../fieldTypes';
import { formatValue } from '../../fieldTypes/values';

// Page sizes are in points. Column widths are in characters of the table's font until they become percentages.

export const PAGE_MARGIN = 36;
export const THUMBNAIL_SIZE = 40;

const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'BZ', 'CL', 'CO', 'CR', 'DO', 'GT', 'NI', 'PA', 'PH', 'PR', 'SV', 'VE'];

const CHARACTER_WIDTH_EM = 0.58;
const CELL_PADDING_CHARACTERS = 2;
const MAX_UNBROKEN_LENGTH = 22;
const MAX_PREFERRED_LENGTH = 40;
// Longer text would make a narrow column many lines tall, so it goes under its row at full width.
const MAX_COLUMN_TEXT_LENGTH = 160;
const STAR_WIDTH_CHARACTERS = 1.7;

// In order of preference.
const TABLE_FORMATS = [
  { isLandscape: false, fontSize: 9 },
  { isLandscape: true, fontSize: 9 },
  { isLandscape: true, fontSize: 8 },
  { isLandscape: true, fontSize: 7 },
];

export const getPageSize = (regionCode, isLandscape = false) => {
  const { width, height } = LETTER_REGIONS.includes(regionCode) ? PAPER_SIZES.letter : PAPER_SIZES.a4;
  return isLandscape ? { width: height, height: width } : { width, height };
};

const getLongestWordLength = (text) => text.split(/[ \n]/).reduce((longest, word) => Math.max(longest, word.length), 0);

const measureColumn = ({ field, items, totalText, localization }) => {
  let wordLength = Math.max(getLongestWordLength(field.label), totalText.length) * 1.1;
  let textLength = field.label.length;
  for (const value of new Set(items.map((item) => item.values[field.id]))) {
    if (value === undefined) continue;
    const text = formatValue(value, field, localization);
    textLength = Math.max(textLength, text.length);
    if (text.length > wordLength) wordLength = Math.max(wordLength, getLongestWordLength(text));
  }
  const drawnLengths = { stars: field.options.maxStars * STAR_WIDTH_CHARACTERS, color: 11 };
  const minLength = clamp(
    Math.max(wordLength, drawnLengths[getFieldType(field).displayKind] ?? 0),
    3,
    MAX_UNBROKEN_LENGTH,
  );
  return {
    field,
    isLongText: textLength > MAX_COLUMN_TEXT_LENGTH,
    minWidth: minLength + CELL_PADDING_CHARACTERS,
    preferredWidth: clamp(textLength, minLength, MAX_PREFERRED_LENGTH) + CELL_PADDING_CHARACTERS,
  };
};

/** Every column gets its minimum. The rest goes first to the columns that would wrap, then to all. */
const distributeWidths = (columns, availableWidth) => {
  const minTotal = sumBy(columns, 'minWidth');
  const preferredTotal = sumBy(columns, 'preferredWidth');
  if (preferredTotal <= availableWidth)
    return columns.map(({ preferredWidth }) => (preferredWidth * availableWidth) / preferredTotal);
  const growth = (availableWidth - minTotal) / (preferredTotal - minTotal);
  return columns.map(({ minWidth, preferredWidth }) => minWidth + growth * (preferredWidth - minWidth));
};

/**
 * Chooses the orientation, font size and column widths. Fields with long text, and those that do not fit as columns
 * in the smallest font, are returned as `detailFields` and printed under each row.
 */
export const planTable = ({ fields, items, totals, hasThumbnails, regionCode, localization }) => {
  const measured = fields.map((field) => {
    const totalText = totals.find((total) => total.field === field)?.text ?? '';
    return measureColumn({ field, items, totalText, localization });
  });
  const columns = measured.filter(
    ({ field, isLongText }, index) => !isLongText || (index === 0 && getFieldType(field).isTitle),
  );

  const formats = TABLE_FORMATS.map(({ isLandscape, fontSize }) => {
    const page = getPageSize(regionCode, isLandscape);
    const characterWidth = fontSize * CHARACTER_WIDTH_EM;
    const tableWidth = (page.width - 2 * PAGE_MARGIN) / characterWidth;
    const leadingWidths = [
      String(items.length).length,
      ...(hasThumbnails ? [THUMBNAIL_SIZE / characterWidth] : []),
    ].map((width) => width + CELL_PADDING_CHARACTERS);
    return { page, fontSize, tableWidth, leadingWidths, availableWidth: tableWidth - sumBy(leadingWidths) };
  });
  const targetWidth = sumBy(columns, ({ minWidth, preferredWidth }) => (2 * minWidth + preferredWidth) / 3);
  const format = formats.find(({ availableWidth }) => targetWidth <= availableWidth) ?? formats.at(-1);
  while (sumBy(columns, 'minWidth') > format.availableWidth) columns.pop();

  const columnFields = columns.map(({ field }) => field);
  const widths = [...format.leadingWidths, ...distributeWidths(columns, format.availableWidth)];
  return {
    page: format.page,
    fontSize: format.fontSize,
    columnFields,
    detailFields: fields.filter((field) => !columnFields.includes(field)),
    columnPercentages: widths.map((width) => (100 * width) / format.tableWidth),
  };
};
