import memoize from 'lodash/memoize';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { createColors, getReadableColor } from './colors';
import { fontFamilies } from './fonts';

export { fontFamilies, textStyles } from './fonts';
export { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, spacing } from './spacing';

export const radii = { control: 10, card: 16, sheet: 20, screen: 30, pill: 999 };

export const shadows = {
  card: { boxShadow: '0px 1px 4px rgba(16, 24, 40, 0.1)' },
  floating: { boxShadow: '0px 4px 12px rgba(16, 24, 40, 0.28)' },
};

const PAPER_FONTS = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
});

const createTheme = (accent, isDark) => {
  const paperTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = createColors(accent, isDark);
  return {
    ...paperTheme,
    palette,
    fonts: PAPER_FONTS,
    colors: {
      ...paperTheme.colors,
      primary: palette.accentText,
      background: palette.background,
      surface: palette.card,
      surfaceVariant: palette.accentTint,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
      inversePrimary: getReadableColor(accent, palette.text),
      error: palette.error,
      backdrop: palette.scrim,
      elevation: { ...paperTheme.colors.elevation, level2: isDark ? palette.input : palette.card },
    },
  };
};

/** A Paper theme with the app's colours under `palette`. Paper forwards it through portals, unlike other contexts. */
export const getTheme = memoize(createTheme, (accent, isDark) => `${accent} ${isDark}`);
