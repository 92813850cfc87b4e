/**
 * The members of a field type, with their defaults.
 *
 * A "value" is what is stored: a string, number or boolean. An "input" is its editable text form, "" when empty.
 */
export const baseType = {
  /** Column of item_values, and key of a value in a backup: "text", "num" or "bool". */
  column: 'text',
  /** Option names with their defaults. The Field Editor shows one control per name. */
  defaultOptions: {},
  /** Key into components/FieldInput. */
  inputKind: 'text',
  /** Key into components/FieldValue and the PDF's cell renderers. */
  displayKind: 'text',
  /** "contains", "values", "range", or null when only filled and empty apply. */
  filterKind: null,
  /** Key into the statistics summaries and components/FieldChart. */
  summaryKind: 'presence',
  /** "key", "collation" or "presence". */
  sortKind: 'key',
  isSearchable: false,
  /** The first field of such a type names the item. */
  isTitle: false,
  /** The value is the name of a file in the photo directory. */
  isPhoto: false,
  /** Earlier values are suggested, and equal keys share one spelling. */
  isChoice: false,
  /** The input that a required field starts with. */
  requiredInput: '',
  /** Translation key of the error for an input or value that is not valid. */
  errorKey: 'validation.textTooLong',

  /** (input, field, localization) => value, or null when unreadable. `input` is trimmed and not empty. */
  parseInput: (input) => input,
  /** (value, field) => whether a value of the right primitive type may be stored. */
  isValidValue: () => true,
  /** (value, field, localization) => an input that parses back to `value`. */
  toInput: (value) => String(value),
  /** (value, field, localization) => display text. */
  formatValue: (value) => String(value),
  /** Like formatValue, for a bound of a range filter. Null uses formatValue. */
  formatBound: null,
  /** (value) => the indexed key for grouping, filtering and sorting. */
  toKey: (value) => value,
  /** (value, field, localization) => the text of a CSV cell. Null uses toInput. */
  toCsvText: null,
  /** (value, field) => `{ value, format }` of a typed workbook cell. Null writes text. */
  toWorkbookCell: () => null,
};
