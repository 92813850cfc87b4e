import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../AppText/AppText';

/** Labelled figures, each `{ label, text }`. */
const FigureRow = ({ figures }) => (
  <View style={styles.row}>
    {figures.map(({ label, text }) => (
      <View key={label} accessible style={styles.figure}>
        <AppText variant="footnote" color="muted">
          {label}
        </AppText>
        <AppText variant="strong">{text}</AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.small },
  figure: { minWidth: '33%', maxWidth: '100%', paddingRight: spacing.compact },
});

export default FigureRow;
