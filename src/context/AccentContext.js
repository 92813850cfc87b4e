import { ThemeProvider, useTheme } from 'react-native-paper';
import { getTheme } from '../theme';

/** Replaces the primary colour with `accent` for everything inside. */
export const AccentProvider = ({ accent, children }) => {
  const { dark } = useTheme();
  return <ThemeProvider theme={getTheme(accent, dark)}>{children}</ThemeProvider>;
};

export const usePalette = () => useTheme().palette;
