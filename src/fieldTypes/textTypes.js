import { foldCase, foldTitle } from '../utils/text';
import { baseType } from './baseType';

const URL_PATTERN =
  /^https?:\/\/(?:[^\s/?#@]+@)?([\p{L}\p{N}][\p{L}\p{M}\p{N}._-]*|\[[\da-f:.]+\])(?::\d{1,5})?(?:[/?#]\S*)?$/iu;
const EMAIL_PATTERN = /^[^\s@<>(),;:"]+@(?:[\p{L}\p{M}\p{N}-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

const getUrlHost = (url) => URL_PATTERN.exec(url)?.[1];

/** The one-tap fix for a URL typed without its scheme, or null when the host has no dot. */
export const suggestUrl = (input) => {
  const url = `https://${input.trim()}`;
  const hasUserInfo = /^[^/]*@/.test(input);
  return !hasUserInfo && /\.[^.]/.test(getUrlHost(url) ?? '') ? url : null;
};

/** Text keys start with this prefix, so that near-duplicate titles are neighbours in the index. */
export const toTitleKeyPrefix = (title) => `${foldTitle(title)} `;

const searchableType = {
  ...baseType,
  isSearchable: true,
  sortKind: 'collation',
  filterKind: 'contains',
  toKey: () => null,
};

export const text = {
  ...searchableType,
  icon: 'text-outline',
  isTitle: true,
  summaryKind: 'frequency',
  toKey: (value) => toTitleKeyPrefix(value) + foldCase(value),
};

export const multiline = {
  ...searchableType,
  icon: 'reader-outline',
  inputKind: 'multiline',
  displayKind: 'paragraph',
};

export const smartChoice = {
  ...searchableType,
  icon: 'sparkles-outline',
  inputKind: 'choice',
  filterKind: 'values',
  summaryKind: 'frequency',
  isChoice: true,
  toKey: foldCase,
};

export const url = {
  ...searchableType,
  icon: 'link-outline',
  inputKind: 'url',
  displayKind: 'link',
  errorKey: 'validation.invalidUrl',
  isValidValue: (value) => URL_PATTERN.test(value),
  toLink: (value) => ({
    // Android matches intent schemes case-sensitively.
    url: value.replace(/^https?/i, (scheme) => scheme.toLowerCase()),
    label: value.replace(/^https?:\/\/(www\.)?|\/$/gi, ''),
  }),
};

export const email = {
  ...searchableType,
  icon: 'mail-outline',
  inputKind: 'email',
  displayKind: 'link',
  errorKey: 'validation.invalidEmail',
  isValidValue: (value) => EMAIL_PATTERN.test(value),
  toLink: (value) => ({ url: `mailto:${value.split('@').map(encodeURIComponent).join('@')}`, label: value }),
};
