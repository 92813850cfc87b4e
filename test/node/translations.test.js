import fs from 'node:fs';
import path from 'node:path';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { COLLECTION_ICONS, NAMED_COLORS } from '../../src/constants/appearance';
import { TEMPLATES } from '../../src/constants/templates';
import { FIELD_TYPE_NAMES } from '../../src/fieldTypes';
import { getLocalizationFor, LANGUAGE_NAMES } from '../../src/locales';
import { OFFERED_ENCODINGS } from '../../src/services/spreadsheet/textDecoder';

const PLURAL_SUFFIX = /_(one|many|other)$/;
const ANSWER_KEYS = ['encoding', 'sheetName', 'decimalMark', 'dateOrder'];
const PDF_LAYOUTS = ['table', 'catalogue'];
const EXPORT_FORMATS = ['xlsx', 'csv'];
const RESTORE_MODES = ['merge', 'replace'];

/** The values that complete each key that the source builds as `prefix.${value}`. */
const DYNAMIC_KEYS = {
  colors: Object.keys(NAMED_COLORS),
  icons: COLLECTION_ICONS,
  'types.names': FIELD_TYPE_NAMES,
  'types.hints': FIELD_TYPE_NAMES,
  'templates.names': Object.keys(TEMPLATES),
  'templates.labels': Object.values(TEMPLATES).flatMap(({ fields }) => fields.map(({ key }) => key)),
  'list.layouts': ['list', 'grid'],
  'filters.bounds': ['min', 'max'],
  'photo.denied': ['camera', 'library'],
  'statistics.figures': ['sum', 'mean', 'median', 'min', 'max'],
  'pdf.layouts': PDF_LAYOUTS,
  'pdf.layoutHints': PDF_LAYOUTS,
  'pdf.photoSwitches': PDF_LAYOUTS,
  'export.formats': EXPORT_FORMATS,
  'export.formatHints': EXPORT_FORMATS,
  'import.annotations': ['link', 'comment'],
  'import.encodings': OFFERED_ENCODINGS,
  'import.questions': ANSWER_KEYS,
  'import.questionTitles': ANSWER_KEYS,
  'restore.modes': RESTORE_MODES,
  'restore.modeHints': RESTORE_MODES,
  'restore.confirmTitles': RESTORE_MODES,
};

const flattenMessages = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );

const loadMessages = (language) =>
  new Map(flattenMessages(JSON.parse(fs.readFileSync(`src/locales/${language}.json`, 'utf8'))));
const listPlaceholders = (message) => uniq(message.match(/\{\{.*?\}\}/g)).sort();

const ENGLISH = loadMessages('en');
const DEFINED_KEYS = uniq([...ENGLISH.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')));

const listUsedKeys = () => {
  const source = fs
    .readdirSync('src', { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => fs.readFileSync(path.join('src', name), 'utf8'))
    .join('\n');
  const sections = uniq(DEFINED_KEYS.map((key) => key.split('.')[0])).join('|');
  const findAll = (pattern) => Array.from(source.matchAll(pattern), (match) => match[1]);
  const dynamicKeys = findAll(/\bt\(`([\w.]+)\.\$\{/g).flatMap((prefix) =>
    DYNAMIC_KEYS[prefix].map((value) => `${prefix}.${value}`),
  );
  return [...findAll(/\bt\('([\w.]+)'/g), ...findAll(new RegExp(`'((?:${sections})\\.[\\w.]+)'`, 'g')), ...dynamicKeys];
};

test('every key that the source uses is defined', () => {
  expect(difference(listUsedKeys(), DEFINED_KEYS)).toEqual([]);
});

test('every defined key is used', () => {
  expect(difference(DEFINED_KEYS, listUsedKeys())).toEqual([]);
});

describe.each(Object.keys(LANGUAGE_NAMES))('%s', (language) => {
  const messages = loadMessages(language);

  test('has exactly the English keys, in each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = DEFINED_KEYS.flatMap((key) =>
      ENGLISH.has(key) ? key : pluralCategories.map((category) => `${key}_${category}`),
    );
    expect([...messages.keys()].sort()).toEqual(expectedKeys.sort());
  });

  test('has the English placeholders in every message', () => {
    for (const [key, message] of messages) {
      expect([key, listPlaceholders(message)]).toEqual([
        key,
        listPlaceholders(ENGLISH.get(key.replace(PLURAL_SUFFIX, '_other'))),
      ]);
    }
  });
});

test.each([
  ['en-US', 1, '1 item'],
  ['en-US', 1208, '1,208 items'],
  ['de-AT', 2, '2 Objekte'],
  ['fr-FR', 0, '0 objet'],
  ['es-MX', 1, '1 objeto'],
  ['pl-PL', 3, '3 items'],
])('%s counts %d as "%s"', (locale, count, expected) => {
  expect(getLocalizationFor(locale).t('counts.items', { count })).toBe(expected);
});
