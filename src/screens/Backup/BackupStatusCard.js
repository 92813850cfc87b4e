import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import IconBadge from '../../components/IconBadge/IconBadge';
import Panel from '../../components/Panel/Panel';
import TitledText from '../../components/TitledText/TitledText';
import { NAMED_COLORS } from '../../constants/appearance';
import { useLocalization } from '../../context/PreferencesContext';
import { useBackupStatus } from '../../hooks/useBackup';

const describeLastBackup = (lastBackupAt, { t, formatTime }) => {
  if (!lastBackupAt) return t('backup.never');
  const count = differenceInCalendarDays(new Date(), lastBackupAt);
  return count > 0
    ? t('backup.lastDaysAgo', { count })
    : t('backup.lastToday', { time: formatTime(new Date(lastBackupAt)) });
};

const describeChanges = ({ lastBackupAt, changedItemCount, oldestChangeAt }, t) => {
  if (changedItemCount) return t('backup.unsavedItems', { count: changedItemCount });
  if (oldestChangeAt) return t('backup.unsavedChanges');
  return lastBackupAt && t('backup.noChanges');
};

const BackupStatusCard = () => {
  const localization = useLocalization();
  const { status } = useBackupStatus();
  if (!status) return null;

  const isBackupCurrent = status.lastBackupAt && !status.isReminderDue;
  return (
    <Panel variant="row">
      <IconBadge
        icon={isBackupCurrent ? 'shield-checkmark-outline' : 'shield-outline'}
        accent={isBackupCurrent ? NAMED_COLORS.green : NAMED_COLORS.orange}
      />
      <TitledText
        title={describeLastBackup(status.lastBackupAt, localization)}
        caption={describeChanges(status, localization.t)}
      />
    </Panel>
  );
};

export default BackupStatusCard;
