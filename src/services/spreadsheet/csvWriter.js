import Papa from 'papaparse';
import { getFieldType } from '../../fieldTypes';
import { addFormulaGuard } from './formulaGuard';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

const toCell = (item, field, localization) => {
  if (!(field.id in item.values)) return '';
  const { toCsvText, toInput, column } = getFieldType(field);
  const text = (toCsvText ?? toInput)(item.values[field.id], field, localization);
  return column === 'text' ? addFormulaGuard(text) : text;
};

/** `forEachBatch(onItems)` supplies the items. */
export const writeCsv = async ({ fields, localization, forEachBatch, writeText }) => {
  // Where the decimal mark is a comma, Excel expects semicolons between cells.
  const options = { delimiter: localization.decimalMark === ',' ? ';' : ',', quotes: (text) => /[,;|\t]/.test(text) };
  const formatRows = (rows) => `${Papa.unparse(rows, options)}\r\n`;

  await writeText(BYTE_ORDER_MARK + formatRows([fields.map(({ label }) => addFormulaGuard(label))]));
  await forEachBatch((items) =>
    writeText(formatRows(items.map((item) => fields.map((field) => toCell(item, field, localization))))),
  );
};
