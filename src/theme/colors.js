import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.6;
const LIGHTNESS_STEP = 0.02;
const WHITE = '#FFFFFF';
const BLACK = '#000000';

const LIGHT_PALETTE = {
  background: '#F6F8FC',
  card: '#FFFFFF',
  input: '#EDF1F8',
  border: '#C3CCDB',
  divider: '#E4E9F2',
  text: '#1C2433',
  muted: '#5B6472',
  error: '#C62828',
  success: '#1E7A3C',
  warning: '#8A5A00',
  star: '#D98E04',
};

const DARK_PALETTE = {
  background: '#10141B',
  card: '#1C222C',
  input: '#262E3B',
  border: '#434E60',
  divider: '#2C3543',
  text: '#E8ECF3',
  muted: '#A3ADBD',
  error: '#FF8A80',
  success: '#6FD08C',
  warning: '#F2B233',
  star: '#F2B233',
};

/** White or black, whichever is readable on `background`. */
export const getForegroundColor = (background) => (colord(WHITE).isReadable(background) ? WHITE : BLACK);

/** Darkens or lightens `color` until it is readable as text on `background`. */
export const getReadableColor = (color, background) => {
  const step = colord(background).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let candidate = colord(color);
  while (candidate.contrast(background) < MIN_TEXT_CONTRAST) candidate = candidate.lighten(step);
  return candidate.toHex();
};

/** The opaque result of `color` at `opacity` over `background`. */
export const blendColors = (color, background, opacity) => {
  const [top, bottom] = [colord(color).toRgb(), colord(background).toRgb()];
  const blendChannel = (channel) => top[channel] * opacity + bottom[channel] * (1 - opacity);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
};

export const createColors = (accent, isDark) => {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const accentTint = blendColors(getReadableColor(accent, palette.card), palette.card, isDark ? 0.13 : 0.11);
  const accentText = getReadableColor(getReadableColor(accent, accentTint), palette.input);
  // A black button on the dark sheet, or a white one on the light sheet, would have no visible edge.
  const accentFill = colord(accent).contrast(palette.card) < 1.5 ? accentText : accent;
  return {
    ...palette,
    header: accent,
    onHeader: getForegroundColor(accent),
    accentFill,
    onAccentFill: getForegroundColor(accentFill),
    accentText,
    accentTint,
    scrim: 'rgba(0, 0, 0, 0.5)',
  };
};
