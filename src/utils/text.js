import memoize from 'lodash/memoize';

const PRINTABLE_ASCII = /^[ -~]*$/;
const CONTROL_CHARACTERS = /[\u0000-\u001f]/g;
const NON_ASCII_RUNS = /[^ -~]+/g;
const NUL_OR_SURROGATE = /[\0\ud800-\udfff]/;
const LONE_SURROGATES = /[\ud800-\udfff]/gu;
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Marks of other scripts are part of the letter.
const DIACRITICS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f]/g;

// Characters that Unicode decomposition does not reduce to what a user types.
const SEARCH_EQUIVALENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};
const SEARCH_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(SEARCH_EQUIVALENTS).join('')}]`, 'g');

/** Trims `text` and removes what SQLite cannot store on both platforms: NUL and unpaired surrogates. */
export const cleanText = (text) =>
  (NUL_OR_SURROGATE.test(text) ? text.replaceAll('\0', '').replace(LONE_SURROGATES, '\ufffd') : text).trim();

/** Folds case and keeps accents. The result is decomposed, so that "ö" orders between "o" and "p". */
export const foldCase = (text) => {
  const lowerCase = text.toLowerCase();
  return PRINTABLE_ASCII.test(text) ? lowerCase : lowerCase.replaceAll('ς', 'σ').normalize('NFD');
};

const foldNonAscii = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(SEARCH_EQUIVALENT_PATTERN, (character) => SEARCH_EQUIVALENTS[character])
    .normalize('NFC');

// normalize() is a JNI call on Android. In Latin text a run is nearly always one character, so those are cached.
const foldCharacter = memoize(foldNonAscii);

/** Folds case, accents and typographic punctuation. */
export const foldForSearch = (text) =>
  text.replace(NON_ASCII_RUNS, (run) => (run.length === 1 ? foldCharacter(run) : foldNonAscii(run))).toLowerCase();

/** Folds like foldForSearch and drops punctuation and white space. */
export const foldTitle = (text) => foldForSearch(text).replace(/[\p{P}\s]/gu, '');

export const splitSearchWords = (search) => foldForSearch(cleanText(search)).split(/\s+/).filter(Boolean);

/** Counts code points, so that a character outside the BMP counts once. */
export const countCharacters = (text) => Array.from(text).length;

export const truncateText = (text, maxLength) =>
  Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('')
    .trim();
