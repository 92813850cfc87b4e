import { colord } from 'colord';
import { NAMED_COLORS } from '../../src/constants/appearance';
import { createColors } from '../../src/theme/colors';

const TEXT_PAIRS = [
  ['onHeader', 'header'],
  ['onAccentFill', 'accentFill'],
  ['accentText', 'background'],
  ['accentText', 'card'],
  ['accentText', 'input'],
  ['accentText', 'accentTint'],
  ['text', 'accentTint'],
  ['muted', 'accentTint'],
];

describe.each([
  ['light', false],
  ['dark', true],
])('the %s theme', (name, isDark) => {
  test.each([...Object.values(NAMED_COLORS), '#FFFF00', '#777777', '#0000FF'])(
    'keeps text readable with the accent %s',
    (accent) => {
      const colors = createColors(accent, isDark);
      expect(
        TEXT_PAIRS.filter(([text, background]) => colord(colors[text]).contrast(colors[background]) < 4.5),
      ).toEqual([]);
    },
  );
});
