import { colord } from 'colord';
import { foldForSearch } from '../utils/text';
import { baseType } from './baseType';

const TRUE_WORDS = ['true', 'yes', 'y', '1', 'x', '✓', '✔', 'ja', 'j', 'wahr', 'oui', 'vrai', 'si', 'verdadero'];
const FALSE_WORDS = ['false', 'no', 'n', '0', 'nein', 'falsch', 'non', 'faux', 'falso'];
const GREY_HUE = 999;

export const isHexColor = (value) => /^#[\da-f]{6}$/i.test(value);

/** A file name with no directory part. */
export const isPlainFileName = (name) => !/[/\\\0]|^\.{0,2}$/.test(name);

const formatBoolean = (value, field, { t }) => (value ? t('values.yes') : t('values.no'));

export const boolean = {
  ...baseType,
  icon: 'toggle-outline',
  column: 'bool',
  inputKind: 'switch',
  filterKind: 'values',
  summaryKind: 'split',
  requiredInput: 'false',
  errorKey: 'validation.invalidBoolean',
  parseInput: (input) => {
    const word = foldForSearch(input);
    if (TRUE_WORDS.includes(word)) return true;
    return FALSE_WORDS.includes(word) ? false : null;
  },
  formatValue: formatBoolean,
  toKey: Number,
  toCsvText: formatBoolean,
  toWorkbookCell: (value) => ({ value }),
};

export const color = {
  ...baseType,
  icon: 'color-palette-outline',
  inputKind: 'color',
  displayKind: 'color',
  filterKind: 'values',
  summaryKind: 'swatches',
  errorKey: 'validation.invalidColor',
  parseInput: (input) => input.toUpperCase(),
  isValidValue: isHexColor,
  // Orders by hue, with greys last. The hex suffix keeps distinct colours in distinct groups.
  toKey: (value) => {
    const { h: hue, s: saturation } = colord(value).toHsl();
    return String(saturation === 0 ? GREY_HUE : hue).padStart(3, '0') + value.toUpperCase();
  },
};

export const image = {
  ...baseType,
  icon: 'image-outline',
  inputKind: 'photo',
  displayKind: 'photo',
  sortKind: 'presence',
  isPhoto: true,
  errorKey: 'validation.invalidPhoto',
  isValidValue: isPlainFileName,
  formatValue: (value, field, { t }) => t('values.photo'),
};
