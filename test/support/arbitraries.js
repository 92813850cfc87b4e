import * as fc from 'fast-check';
import { FIELD_TYPE_NAMES } from '../../src/fieldTypes';
import { runCleanups } from './testServices';

export const WORDS = [
  'Denver',
  'denver',
  'Öl',
  'öl',
  'Ol',
  'Zoë',
  'Åsa',
  'A-2',
  'A-10',
  'Монета',
  '50%',
  'a_b',
  '"x"',
  '{y}',
  'a:b,c',
  'a*?',
  '[b]',
  '\\',
  '🌿',
];

const AWKWARD_TEXTS = [
  '=1+1',
  "'=A1",
  '="007"',
  '+44',
  '-x',
  '@home',
  '007',
  'n/a',
  'a;b',
  'a,b',
  'a\tb',
  '12" mix',
  'one\ntwo',
  '_x000D_',
  '<b>&',
  '},"images":{',
  '𠮷',
];

const padNumber = (number) => String(number).padStart(2, '0');
const year = fc.oneof(fc.integer({ min: 1000, max: 2999 }), fc.integer({ min: 2019, max: 2021 }));
const month = fc.tuple(year, fc.integer({ min: 1, max: 12 })).map((parts) => parts.map(padNumber).join('-'));

/** Few distinct words, so that searches match, sorts tie and groups form. */
export const repetitiveText = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 2 })
  .map((words) => words.join(' '));

export const awkwardText = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXTS),
  fc
    .string({ unit: 'grapheme', minLength: 1 })
    .map((text) => text.trim())
    .filter(Boolean),
);

export const getValueArbitrary = ({ type, options }, text) =>
  ({
    text,
    multiline: text,
    smartChoice: text,
    number: fc
      .oneof(fc.integer({ min: -30, max: 30 }), fc.integer({ min: -1e14, max: 1e14 }))
      .map((units) => units / 10 ** options.decimals),
    date: fc.tuple(month, fc.integer({ min: 1, max: 28 })).map((parts) => parts.map(padNumber).join('-')),
    month,
    year,
    rating: fc.integer({ min: 1, max: options.maxStars }),
    boolean: fc.boolean(),
    color: fc.constantFrom('#FF0000', '#00FF00', '#0000FF', '#808080'),
    image: fc.string({ minLength: 1 }),
    url: fc.nat(20).map((number) => `https://example.org/${number}?a=b,c`),
    email: fc.nat(20).map((number) => `user+${number}@example.com`),
  })[type];

/** `{ fields, rows }` for addCollection: all 13 types in a random order, with a quarter of the values empty. */
export const getCatalogueArbitrary = (text, minRowCount = 0) =>
  fc
    .record({
      types: fc.shuffledSubarray(FIELD_TYPE_NAMES, { minLength: FIELD_TYPE_NAMES.length }),
      decimals: fc.integer({ min: 0, max: 4 }),
      maxStars: fc.integer({ min: 3, max: 10 }),
    })
    .chain(({ types, ...options }) => {
      const fields = types.map((type) => ({ type, options }));
      const row = fc.tuple(...fields.map((field) => fc.option(getValueArbitrary(field, text), { freq: 4 })));
      return fc.record({
        fields: fc.constant(fields),
        rows: fc.array(row, { minLength: minRowCount, maxLength: 20, size: 'max' }),
      });
    });

export const checkProperty = (arbitrary, numRuns, predicate) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate).afterEach(runCleanups), { seed: 20270108, numRuns });
