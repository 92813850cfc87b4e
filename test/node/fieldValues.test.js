import { execFileSync } from 'node:child_process';
import { applyDefaultOptions, FIELD_TYPES } from '../../src/fieldTypes';
import { suggestUrl } from '../../src/fieldTypes/textTypes';
import { formatValue, parseInput, toInput } from '../../src/fieldTypes/values';
import { getLocalizationFor } from '../../src/locales';

const createField = (type, options, required = false) => ({
  type,
  required,
  options: applyDefaultOptions(type, options),
});
const parseAs = (type, input, locale = 'en-US', options) =>
  parseInput(input, createField(type, options), getLocalizationFor(locale));

describe('numbers', () => {
  test.each([
    ['5,99', 'en-US', 5.99],
    ['5.99', 'de-DE', 5.99],
    ['1.234,56', 'en-US', 1234.56],
    ['1,234.56', 'de-DE', 1234.56],
    ['1,234', 'en-US', 1234],
    ['1,234', 'de-DE', 1.234],
    ['1.234', 'en-US', 1.234],
    ['1.234', 'de-DE', 1234],
    ['0,125', 'en-US', 0.125],
    ['1\u202f234,5', 'fr-FR', 1234.5],
    ['1’234.5', 'de-CH', 1234.5],
    ['1,23,456', 'en-IN', 123456],
    ['−2', 'en-US', -2],
    ['.5', 'en-US', 0.5],
    ['١٢', 'en-US', 12],
    ['-1000000000000000', 'en-US', -1e15],
  ])('reads %s in %s as %d', (input, locale, expected) => {
    expect(parseAs('number', input, locale, { decimals: 4 }).value).toBe(expected);
  });

  test.each(['12abc', '1,2,3', '-', '.', '1e3', '1000000000000001', '1 2'])('rejects %s', (input) => {
    expect(parseAs('number', input)).toEqual({ value: null, errorKey: 'validation.invalidNumber' });
  });

  test.each([
    ['1.005', 2, 1.01],
    ['-2.5', 0, -3],
    ['-0.001', 2, 0],
  ])('rounds %s at %d decimals to %d', (input, decimals, expected) => {
    expect(parseAs('number', input, 'en-US', { decimals }).value).toBe(expected);
  });

  test('keeps digits beyond the field’s decimals in the input', () => {
    expect(toInput(1.2345, createField('number', { decimals: 1 }), getLocalizationFor('de-DE'))).toBe('1,2345');
  });
});

describe('calendar values', () => {
  test.each([
    ['3/4/2021', 'en-US', '2021-03-04'],
    ['3/4/2021', 'en-GB', '2021-04-03'],
    ['9.3.1888', 'de-DE', '1888-03-09'],
    ['1492-10-12', 'en-US', '1492-10-12'],
    ['1er août 1999', 'en-US', '1999-08-01'],
    ['Mar 5, 2001', 'de-DE', '2001-03-05'],
    ['2/29/2024', 'en-US', '2024-02-29'],
    ['2/29/2023', 'en-US', null],
    ['3/4/21', 'en-US', null],
    ['0999-01-01', 'en-US', null],
  ])('reads the date %s in %s as %s', (input, locale, expected) => {
    expect(parseAs('date', input, locale).value).toBe(expected);
  });

  test.each(['en-US', 'en-GB', 'de-DE', 'sv-SE', 'ja-JP', 'ko-KR', 'th-TH', 'ar-EG', 'fa-IR'])(
    'reads its own date input back in %s',
    (locale) => {
      expect(
        parseAs('date', toInput('1492-10-12', createField('date'), getLocalizationFor(locale)), locale).value,
      ).toBe('1492-10-12');
    },
  );

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])('keeps a date through the picker’s Date in %s', (TZ) => {
    const script = `const { toLocalIsoDate, toLocalNoon } = require('jiti').createJiti(process.cwd() + '/')('./src/utils/dateText');
      toLocalIsoDate(toLocalNoon('2020-10-07'))`;
    expect(
      execFileSync(process.execPath, ['--print', script], { env: { ...process.env, TZ }, encoding: 'utf8' }).trim(),
    ).toBe('2020-10-07');
  });

  test.each(['999', '3000', '19.5'])('rejects the year %s', (input) => {
    expect(parseAs('year', input).errorKey).toBe('validation.invalidYear');
  });
});

describe('addresses', () => {
  test.each(['shop', 'https://', 'javascript:x', 'ftp://example.org', 'https://a b.org'])(
    'rejects the URL %s',
    (input) => {
      expect(parseAs('url', input).errorKey).toBe('validation.invalidUrl');
    },
  );

  test.each([
    ['example.org/a', 'https://example.org/a'],
    ['shop', null],
    ['https://example.org', null],
    ['me@example.org', null],
  ])('suggests for %s the fix %s', (input, expected) => {
    expect(suggestUrl(input)).toBe(expected);
  });

  test.each([
    ['a.b+c@mail.example.co.uk', null],
    ['a@b', 'validation.invalidEmail'],
  ])('validates the e-mail %s', (input, expectedErrorKey) => {
    expect(parseAs('email', input).errorKey).toBe(expectedErrorKey);
  });

  test('keeps an address from adding parameters to its mailto link', () => {
    expect(FIELD_TYPES.email.toLink('a?body=x@example.com').url).toBe('mailto:a%3Fbody%3Dx@example.com');
  });
});

describe('empty values', () => {
  test.each([
    ['text', '   ', 'validation.required'],
    ['number', '0', null],
    ['boolean', 'false', null],
  ])('validates the required %s input "%s"', (type, input, expectedErrorKey) => {
    expect(parseInput(input, createField(type, {}, true), getLocalizationFor('en-US')).errorKey).toBe(expectedErrorKey);
  });

  test('trims text and strips NUL', () => {
    expect(parseAs('text', ' Fern\0 🌿 ').value).toBe('Fern 🌿');
  });

  test('rejects text over 100,000 characters', () => {
    expect(parseAs('multiline', 'x'.repeat(100_001)).errorKey).toBe('validation.textTooLong');
  });
});

test.each([
  ['year', 1921, 'en-US', '1921'],
  ['date', '1492-10-12', 'en-GB', '12 October 1492'],
  ['date', '1888-03-09', 'de-DE', '9. März 1888'],
  ['month', '2024-02', 'fr-FR', 'février 2024'],
  ['number', 0.1 + 0.2, 'en-US', '0.30'],
  ['number', 1234.5, 'de-DE', '1.234,50'],
  ['boolean', false, 'en-US', 'No'],
])('formats the %s %s in %s as %s', (type, value, locale, expected) => {
  expect(formatValue(value, createField(type), getLocalizationFor(locale))).toBe(expected);
});
