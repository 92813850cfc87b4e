import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

export const fontFamilies = { regular: 'Inter_400Regular', semiBold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

export const textStyles = {
  display: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
};
