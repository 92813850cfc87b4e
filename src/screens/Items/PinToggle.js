import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../components/AppText/AppText';
import Touchable from '../../components/Touchable/Touchable';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

// Ionicons has only a map pin, which reads as a location.
const PUSHPIN_PATH = 'M8 3h8v2l-1 1v5l3 3v2H6v-2l3-3V6L8 5zM12 16v6';

const PinToggle = ({ label, isPinned, onPress }) => {
  const palette = usePalette();
  const { t } = useLocalization();
  const color = isPinned ? palette.accentText : palette.muted;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPinned}
      aria-label={t('form.pin', { label })}
      onPress={onPress}
      style={styles.toggle}
    >
      {isPinned && (
        <AppText variant="footnote" color="accentText">
          {t('form.pinned')}
        </AppText>
      )}
      <Svg width={18} height={18} viewBox="0 0 24 24">
        <Path
          d={PUSHPIN_PATH}
          stroke={color}
          strokeWidth={1.6}
          strokeLinejoin="round"
          strokeLinecap="round"
          fill={isPinned ? color : 'none'}
        />
      </Svg>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // The touch area extends into the gaps around the label, so its row is no taller than the others.
  toggle: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.tiny,
    marginTop: -18,
    marginBottom: -6,
    paddingTop: spacing.compact,
    paddingRight: spacing.tiny,
  },
});

export default PinToggle;
