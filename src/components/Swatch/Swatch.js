import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AccentContext';
import { radii } from '../../theme';
import { getForegroundColor } from '../../theme/colors';
import AppIcon from '../AppIcon/AppIcon';

const Swatch = ({ color, size = 20, isChecked = false }) => {
  const palette = usePalette();
  return (
    <View style={[styles.swatch, { width: size, height: size, backgroundColor: color, borderColor: palette.border }]}>
      {isChecked && <AppIcon name="checkmark" color={getForegroundColor(color)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: radii.pill },
});

export default Swatch;
