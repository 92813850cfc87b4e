import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../../context/AccentContext';
import { textStyles } from '../../theme';

/** `variant` is a key of textStyles, and `color` a key of the palette. */
const AppText = ({ variant = 'body', color = 'text', style, ...props }) => {
  const palette = usePalette();
  return <Text style={[styles[variant], { color: palette[color] }, style]} {...props} />;
};

const styles = StyleSheet.create(textStyles);

export default AppText;
