import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ROUTES } from '../constants/routes';
import { useLocalization } from '../context/PreferencesContext';
import { useDevice, useServices } from '../context/ServicesContext';
import { listLosses } from '../services/backup/backupDescription';
import { useViewStore } from '../store/viewStore';
import { ignoreError } from '../utils/errors';
import { useFeedback } from './useFeedback';
import { useInvalidation } from './useInvalidation';

/** The restore flow. `staged` is the checked backup that awaits the user's decision, or null. */
export const useRestore = (shareBackup) => {
  const navigation = useNavigation();
  const { restore } = useServices();
  const { documents, files } = useDevice();
  const { t } = useLocalization();
  const { askUser, runAction, runJob, showSnackbar } = useFeedback();
  const { invalidateCatalogue } = useInvalidation();
  const clearViews = useViewStore((state) => state.clearViews);
  const [staged, setStaged] = useState(null);

  // Staged data can be gigabytes, so it goes as soon as the user cancels or leaves the screen.
  useEffect(() => {
    if (!staged) return undefined;
    return () => {
      restore.discardStagedBackup();
    };
  }, [restore, staged]);

  const stageFile = async () => {
    const file = await documents.pickFile();
    if (!file) return;
    try {
      setStaged(await runJob(t('jobs.checkingBackup'), (job) => restore.stageBackup(file.uri, job)));
    } finally {
      await files.deleteFile(file.uri).catch(ignoreError);
    }
  };

  const askToProceed = (mode) => {
    const losses = listLosses(staged.losses[mode], t);
    const backupActions = losses.length
      ? [{ label: t('restore.backUpFirst'), value: 'backUp', variant: 'outlined' }]
      : [];
    return askUser({
      title: t(`restore.confirmTitles.${mode}`),
      message: losses.length
        ? [t('restore.lossIntro'), ...losses.map((loss) => `•  ${loss}`)].join('\n')
        : t('restore.noLoss'),
      actions: [
        { label: t('common.cancel'), variant: 'text' },
        ...backupActions,
        { label: t(`restore.modes.${mode}`), value: 'restore', variant: losses.length ? 'danger' : 'filled' },
      ],
    });
  };

  const restoreStaged = async (mode) => {
    const answer = await askToProceed(mode);
    if (answer === 'backUp') await shareBackup();
    if (answer !== 'restore') return;
    await runJob(t('jobs.restoring'), (job) => restore.restoreAll(staged, mode, job)).finally(() => setStaged(null));
    clearViews();
    await invalidateCatalogue();
    navigation.popTo(ROUTES.COLLECTION_LIST);
    showSnackbar(t('restore.done', { count: staged.itemCount }));
  };

  return {
    staged,
    chooseFile: () => runAction(t('restore.failed'), stageFile),
    startRestore: (mode) => runAction(t('restore.failed'), () => restoreStaged(mode)),
    cancelRestore: () => setStaged(null),
  };
};
