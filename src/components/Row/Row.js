import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** A horizontal layout. `gap` is a key of spacing. */
const Row = ({ gap = 'small', isWrapping = false, style, ...props }) => (
  <View style={[styles.row, { gap: spacing[gap] }, isWrapping && styles.wrapping, style]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

export default Row;
