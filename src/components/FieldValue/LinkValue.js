import { StyleSheet } from 'react-native';
import { useLocalization } from '../../context/PreferencesContext';
import { useDevice } from '../../context/ServicesContext';
import { getFieldType } from '../../fieldTypes';
import { useFeedback } from '../../hooks/useFeedback';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import AppIcon from '../AppIcon/AppIcon';
import AppText from '../AppText/AppText';
import Touchable from '../Touchable/Touchable';

const LinkValue = ({ field, value }) => {
  const { t } = useLocalization();
  const { links } = useDevice();
  const { showSnackbar } = useFeedback();
  const { url, label } = getFieldType(field).toLink(value);
  const handlePress = () => links.openUrl(url).catch(() => showSnackbar(t('item.linkFailed')));

  return (
    <Touchable role="link" onPress={handlePress} style={styles.link}>
      <AppText variant="strong" color="accentText" numberOfLines={3} style={styles.label}>
        {label}
      </AppText>
      <AppIcon name="open-outline" size={16} color="accentText" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // The negative margin keeps the row as tall as its neighbours.
  link: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    marginVertical: -11,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
  },
  label: { flexShrink: 1 },
});

export default LinkValue;
