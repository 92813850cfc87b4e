import memoize from 'lodash/memoize';
import { foldForSearch, splitSearchWords } from '../utils/text';

// An item's search document is a JSON object of folded text by field, such as {"B":"morgan dollar","BC":"denver"}.
// A search is a GLOB over the whole document, a "contains" filter reads one member, and a write patches one member.
// A search word can match only the values: keys are upper case, which folded text never is, and the syntax of JSON
// and GLOB is replaced inside values and words by its full-width forms, which folding has removed from both.

const FULL_WIDTH_FORMS = {
  '{': '｛',
  '}': '｝',
  '"': '＂',
  ':': '：',
  ',': '，',
  '\\': '＼',
  '*': '＊',
  '?': '？',
  '[': '［',
};

const replaceSyntaxCharacters = (text) => text.replace(/[{}":,\\*?[]/g, (character) => FULL_WIDTH_FORMS[character]);

/** Spells the digits of the field's id with the letters A to J. */
export const toDocumentKey = memoize(
  (field) => String(field.id).replace(/\d/g, (digit) => 'ABCDEFGHIJ'[digit]),
  (field) => field.id,
);

export const toDocumentText = (text) => replaceSyntaxCharacters(foldForSearch(text));

export const toDocumentWords = (search) => [...new Set(splitSearchWords(search))].map(replaceSyntaxCharacters);
