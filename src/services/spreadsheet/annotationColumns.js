import { getCellText } from './cells';

/**
 * Gives the hyperlinks and comments of a workbook's cells columns of their own, after `columnCount`.
 * `annotationsByRow` maps a row to its `{ columnIndex, kind, text }`. Extends `header` and `rows`, and returns the
 * new column count.
 */
export const appendAnnotationColumns = ({ header, rows, columnCount, annotationsByRow, t }) => {
  const indexesByKey = new Map();
  for (const row of rows) {
    for (const { columnIndex, kind, text } of annotationsByRow?.get(row) ?? []) {
      const key = `${columnIndex} ${kind}`;
      if (!indexesByKey.has(key)) {
        indexesByKey.set(key, columnCount + indexesByKey.size);
        header[indexesByKey.get(key)] = t(`import.annotations.${kind}`, {
          label: getCellText(header[columnIndex] ?? ''),
        }).trim();
      }
      row[indexesByKey.get(key)] = text;
    }
  }
  return columnCount + indexesByKey.size;
};
