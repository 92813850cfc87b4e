import { StyleSheet } from 'react-native';
import { useLocalization } from '../../context/PreferencesContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import AppText from '../AppText/AppText';
import Swatch from '../Swatch/Swatch';
import Touchable from '../Touchable/Touchable';

const LegendEntry = ({ color, swatchSize, label, count, style, ...props }) => {
  const { formatNumber } = useLocalization();
  return (
    <Touchable style={[styles.entry, style]} {...props}>
      <Swatch color={color} size={swatchSize} />
      {label && (
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
      )}
      <AppText variant="caption" color="muted">
        {formatNumber(count)}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  entry: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  label: { flex: 1 },
});

export default LegendEntry;
