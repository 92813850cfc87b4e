import { useQuery } from '@tanstack/react-query';
import { BACKUP_WARNING_BYTES } from '../constants/limits';
import { useLocalization } from '../context/PreferencesContext';
import { useDevice, useServices } from '../context/ServicesContext';
import { formatByteCount } from '../locales/formats';
import { OVERVIEW_KEY } from './queryKeys';
import { useFeedback } from './useFeedback';
import { useInvalidation } from './useInvalidation';

export const useBackupStatus = () => {
  const { backup } = useServices();
  const { t } = useLocalization();
  const { runAction } = useFeedback();
  const query = useQuery({ queryKey: [...OVERVIEW_KEY, 'backupStatus'], queryFn: backup.getBackupStatus });
  const dismissReminder = () =>
    runAction(t('errors.saveFailed'), () => backup.dismissReminder().then(() => query.refetch()));
  return { status: query.data, dismissReminder };
};

export const useBackup = () => {
  const { backup } = useServices();
  const { documents, sharing } = useDevice();
  const localization = useLocalization();
  const { t } = localization;
  const { askConfirmation, runAction, runJob, showSnackbar } = useFeedback();
  const { invalidateCatalogue } = useInvalidation();
  const estimateQuery = useQuery({ queryKey: [...OVERVIEW_KEY, 'backupEstimate'], queryFn: backup.estimateBackup });

  const confirmSize = async () => {
    const { byteCount } = estimateQuery.data ?? (await backup.estimateBackup());
    if (byteCount <= BACKUP_WARNING_BYTES) return true;
    const message = t('backup.largeMessage', { size: formatByteCount(byteCount, localization) });
    return askConfirmation({
      title: t('backup.largeTitle'),
      message,
      confirmLabel: t('common.continue'),
      variant: 'filled',
    });
  };

  const shareBackup = async () => {
    if (!(await confirmSize())) return;
    const file = await runJob(t('jobs.backingUp'), backup.createBackup);
    await sharing.shareFile(file);
    // The share sheet does not report whether the user cancelled.
    const wasSaved = await askConfirmation({
      title: t('backup.confirmTitle'),
      message: t('backup.confirmMessage'),
      confirmLabel: t('backup.confirmSaved'),
      cancelLabel: t('backup.confirmNotSaved'),
      variant: 'filled',
    });
    if (wasSaved) await backup.confirmBackupSaved(file).then(invalidateCatalogue);
  };

  const saveToDirectory = async () => {
    const directory = (await confirmSize()) && (await documents.pickDirectory());
    if (!directory) return;
    const { fileName } = await runJob(t('jobs.backingUp'), (job) => backup.saveBackupToDirectory(directory, job));
    await invalidateCatalogue();
    showSnackbar(t('backup.savedAs', { fileName }));
  };

  return {
    estimateQuery,
    shareBackup: () => runAction(t('backup.failed'), shareBackup),
    saveToDirectory: () => runAction(t('backup.failed'), saveToDirectory),
  };
};
