import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AccentContext';
import { MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../theme';
import AppIcon from '../AppIcon/AppIcon';
import AppText from '../AppText/AppText';
import Touchable from '../Touchable/Touchable';

/** A chip. `variant` is "raised" on the screen's background and "flat" on a card. The touch area is taller than the shape. */
const Pill = ({ label, icon, trailingIcon, isActive = false, variant = 'flat', ...props }) => {
  const palette = usePalette();
  const foreground = isActive ? 'onAccentFill' : 'text';
  const inactiveBackground = variant === 'raised' ? palette.card : palette.input;

  return (
    <Touchable style={styles.touchArea} {...props}>
      <View
        style={[
          styles.pill,
          variant === 'raised' && shadows.card,
          { backgroundColor: isActive ? palette.accentFill : inactiveBackground },
        ]}
      >
        {icon && <AppIcon name={icon} size={16} color={foreground} />}
        <AppText variant="caption" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.compact,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

export default Pill;
