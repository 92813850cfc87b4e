import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/AccentContext';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import AppIcon from '../AppIcon/AppIcon';
import AppText from '../AppText/AppText';
import Touchable from '../Touchable/Touchable';

// Palette keys for each variant.
const VARIANTS = {
  filled: { background: 'accentFill', foreground: 'onAccentFill' },
  outlined: { border: 'accentText', foreground: 'accentText' },
  text: { foreground: 'accentText' },
  danger: { background: 'error', foreground: 'card' },
  dangerText: { foreground: 'error' },
  header: { foreground: 'onHeader' },
};

/** Ignores presses while the promise from an earlier `onPress` is pending. */
const ActionButton = ({ label, icon, variant = 'filled', onPress, style, ...props }) => {
  const palette = usePalette();
  const handlePress = useExclusiveHandler(() => onPress());
  const { background, border, foreground } = VARIANTS[variant];
  const hasShape = Boolean(background ?? border);
  const colors = { backgroundColor: palette[background], borderColor: palette[border ?? background] };

  return (
    <Touchable onPress={handlePress} style={[styles.button, hasShape && styles.shaped, colors, style]} {...props}>
      {icon && <AppIcon name={icon} color={foreground} />}
      <AppText variant={hasShape ? 'strong' : 'label'} color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
  },
  shaped: { minHeight: 48, minWidth: 88, paddingHorizontal: spacing.regular, borderWidth: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default ActionButton;
