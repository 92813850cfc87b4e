// Spreadsheets evaluate a CSV cell that starts with one of these characters. A leading apostrophe prevents that.
// Text that already starts with apostrophes before such a character gets one more, so that the guard is reversible.
const FORMULA_START = /^'*[=+\-@]/;
const TEXT_FORMULA = /^="((?:[^"]|"")*)"$/;

export const addFormulaGuard = (text) => (FORMULA_START.test(text) ? `'${text}` : text);

/** Removes the apostrophe of addFormulaGuard, or the ="…" wrapper that exporters use to keep leading zeros. */
export const removeFormulaGuard = (text) => {
  if (text[0] === "'" && FORMULA_START.test(text)) return text.slice(1);
  const wrapped = text[0] === '=' && TEXT_FORMULA.exec(text);
  return wrapped ? wrapped[1].replaceAll('""', '"').trim() : text;
};
