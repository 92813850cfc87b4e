export const MEGABYTE = 1_000_000;

export const MAX_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_LABEL_LENGTH = 40;
export const MAX_UNIT_LENGTH = 12;
export const MAX_FIELD_COUNT = 200;
export const MAX_LIST_FIELD_COUNT = 3;

export const MAX_SEARCH_LENGTH = 500;
export const MAX_TEXT_LENGTH = 100_000;
export const MAX_NUMBER_MAGNITUDE = 1e15;
export const MAX_DECIMALS = 4;
export const MIN_STARS = 3;
export const MAX_STARS = 10;
export const DEFAULT_STARS = 5;
export const MIN_YEAR = 1000;
export const MAX_YEAR = 2999;

export const BACKUP_WARNING_BYTES = 200 * MEGABYTE;
export const MAX_BACKUP_STRING_LENGTH = 32 * MEGABYTE;
export const MAX_BACKUP_DEPTH = 16;

export const PDF_WARNING_ITEM_COUNT = 500;
export const MAX_PDF_ITEM_COUNT = 20_000;
export const MAX_PDF_PHOTO_COUNT = 6000;

export const MAX_IMPORT_ROW_COUNT = 200_000;
export const MAX_CSV_BYTES = 50 * MEGABYTE;
export const MAX_WORKBOOK_BYTES = 10 * MEGABYTE;
export const MAX_UNPACKED_WORKBOOK_BYTES = 100 * MEGABYTE;
