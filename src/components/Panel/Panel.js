import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AccentContext';
import { radii, shadows, spacing } from '../../theme';
import Touchable from '../Touchable/Touchable';

/** A card, pressable when it has `onPress`. `variant` is "column", "row" or "list" (rows that pad themselves). */
const Panel = ({ variant = 'column', style, ...props }) => {
  const palette = usePalette();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.panel, styles[variant], { backgroundColor: palette.card }, style]} {...props} />;
};

const styles = StyleSheet.create({
  panel: { padding: spacing.regular, borderRadius: radii.card, ...shadows.card },
  column: { gap: spacing.compact },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  list: { paddingVertical: spacing.tiny },
});

export default Panel;
