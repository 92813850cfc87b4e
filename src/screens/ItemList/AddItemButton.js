import { StyleSheet } from 'react-native';
import IconAction from '../../components/IconAction/IconAction';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { radii, shadows, spacing } from '../../theme';

const AddItemButton = ({ onPress }) => {
  const palette = usePalette();
  const { t } = useLocalization();
  return (
    <IconAction
      icon="add"
      label={t('list.addItem')}
      color="onAccentFill"
      size={30}
      onPress={onPress}
      style={[styles.button, { backgroundColor: palette.accentFill }]}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.regular,
    bottom: spacing.large,
    width: 58,
    height: 58,
    borderRadius: radii.pill,
    ...shadows.floating,
  },
});

export default AddItemButton;
