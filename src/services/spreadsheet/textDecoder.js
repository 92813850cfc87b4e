import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import uniqBy from 'lodash/uniqBy';
import { UserError } from '../../utils/errors';

export const OFFERED_ENCODINGS = [
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'utf-8',
];
const REPLACEMENT_CHARACTER = '\ufffd';
const EXCERPT_RADIUS = 30;
const SNIFF_LENGTH = 4000;
const MAX_CONTROL_CHARACTER_SHARE = 0.02;

const checkIsTableText = (text) => {
  const start = text.slice(0, SNIFF_LENGTH).trimStart();
  const controlCharacterCount = start.match(/[\u0000-\u0008\u000e-\u0019]/g)?.length ?? 0;
  const isBinary = controlCharacterCount > 1 + start.length * MAX_CONTROL_CHARACTER_SHARE;
  if (/^(\{\s*"|\[\s*[{[])/.test(start)) throw new UserError('import.errors.json');
  if (isBinary || /^(%PDF|\{\\rtf|<\?xml|<!doctype|<html|<table)/i.test(start))
    throw new UserError('import.errors.notTable');
};

/** Shows the first line that has an unreadable character, in each encoding that reads it differently. */
const buildEncodingQuestion = (bytes, text) => {
  const lines = text.slice(0, text.indexOf(REPLACEMENT_CHARACTER)).split(/[\r\n]/);
  const lead = lines.at(-1).slice(-EXCERPT_RADIUS);
  const encoder = new TextEncoder();
  const errorOffset = encoder.encode(lines.join('\n')).length;
  const excerptBytes = bytes.subarray(errorOffset - encoder.encode(lead).length, errorOffset + EXCERPT_RADIUS);
  const choices = OFFERED_ENCODINGS.map((encoding) => ({
    value: encoding,
    reading: legacyHookDecode(excerptBytes, encoding)
      .trim()
      .split(/[\r\n]/)[0],
  }));
  return { answerKey: 'encoding', choices: uniqBy(choices, 'reading') };
};

/** Returns `{ text }`, or `{ question }` when no `encoding` was chosen and the default leaves unreadable characters. */
export const decodeTableText = (bytes, encoding) => {
  const text = legacyHookDecode(bytes, encoding ?? 'utf-8');
  checkIsTableText(text);
  return !encoding && text.includes(REPLACEMENT_CHARACTER)
    ? { question: buildEncodingQuestion(bytes, text) }
    : { text };
};
