import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getTheme, radii } from '../../theme';
import AppIcon from '../AppIcon/AppIcon';

/** An icon in a tinted circle, in `accent` or else the surrounding accent. */
const IconBadge = ({ icon, accent, size = 44 }) => {
  const theme = useTheme();
  const { palette } = accent ? getTheme(accent, theme.dark) : theme;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: palette.accentTint }]}>
      <AppIcon name={icon} size={size / 2} color={palette.accentText} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

export default IconBadge;
