import { StyleSheet } from 'react-native';
import AppIcon from '../../components/AppIcon/AppIcon';
import AppText from '../../components/AppText/AppText';
import IconAction from '../../components/IconAction/IconAction';
import Row from '../../components/Row/Row';
import TitledText from '../../components/TitledText/TitledText';
import Touchable from '../../components/Touchable/Touchable';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { useBackupStatus } from '../../hooks/useBackup';
import { radii, spacing } from '../../theme';

const BackupReminder = ({ onBackUp }) => {
  const palette = usePalette();
  const { t } = useLocalization();
  const { status, dismissReminder } = useBackupStatus();
  if (!status?.isReminderDue) return null;

  const count = status.changedItemCount;
  return (
    <Row style={[styles.banner, { backgroundColor: palette.accentTint }]}>
      <Touchable onPress={onBackUp} style={styles.message}>
        <AppIcon name="shield-outline" size={24} color="accentText" />
        <TitledText variant="caption" title={count ? t('backup.unsavedItems', { count }) : t('backup.unsavedChanges')}>
          <AppText variant="label" color="accentText">
            {t('backup.backUpNow')}
          </AppText>
        </TitledText>
      </Touchable>
      <IconAction icon="close" label={t('backup.dismissReminder')} onPress={dismissReminder} />
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.compact, paddingRight: spacing.tiny, borderRadius: radii.card },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingVertical: spacing.compact,
    paddingLeft: spacing.regular,
  },
});

export default BackupReminder;
