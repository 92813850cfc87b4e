import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';
import { useLocalization } from '../../context/PreferencesContext';
import { useBackButton } from '../../hooks/useBackButton';
import { radii, spacing } from '../../theme';
import AppIcon from '../AppIcon/AppIcon';
import AppText from '../AppText/AppText';
import IconAction from '../IconAction/IconAction';
import Touchable from '../Touchable/Touchable';

/** The header's menu. Each of `entries` is `{ label, icon, onPress, isDestructive }`; falsy ones are skipped. */
const OverflowMenu = ({ entries }) => {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  // Paper's own Back listener does not consume the event, so Back would also leave the screen.
  useBackButton(isOpen, () => setIsOpen(false));
  const anchor = (
    <IconAction icon="ellipsis-vertical" label={t('common.menu')} color="onHeader" onPress={() => setIsOpen(true)} />
  );
  // Paper's Menu closes itself when opened soon after mounting hidden, so it is mounted only while open.
  if (!isOpen) return anchor;

  const handleSelect = (entry) => {
    setIsOpen(false);
    entry.onPress();
  };

  return (
    <Menu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      // Edge-to-edge coordinates already include the status bar.
      statusBarHeight={0}
      onDismiss={() => setIsOpen(false)}
      overlayAccessibilityLabel={t('common.close')}
      contentStyle={styles.menu}
    >
      {entries.filter(Boolean).map((entry) => (
        <Touchable key={entry.label} onPress={() => handleSelect(entry)} style={styles.entry}>
          <AppIcon name={entry.icon} color={entry.isDestructive ? 'error' : 'muted'} />
          <AppText color={entry.isDestructive ? 'error' : 'text'} style={styles.label}>
            {entry.label}
          </AppText>
        </Touchable>
      ))}
    </Menu>
  );
};

const styles = StyleSheet.create({
  menu: { borderRadius: radii.card },
  entry: {
    minHeight: 48,
    minWidth: 200,
    maxWidth: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingHorizontal: spacing.regular,
    paddingVertical: spacing.small,
  },
  label: { flexShrink: 1 },
});

export default OverflowMenu;
