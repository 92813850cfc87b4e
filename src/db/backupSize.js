import { VALUE_CONTENT } from './sql';

/** The number of values, and the bytes that their contents take as JSON. */
export const selectValueTotals = (db) =>
  db.selectRow(
    `SELECT count(*) AS valueCount, total(octet_length(json_quote(${VALUE_CONTENT}))) AS contentByteCount FROM item_values`,
  );
