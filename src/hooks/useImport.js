import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import { useEffect, useEffectEvent, useState } from 'react';
import { ROUTES } from '../constants/routes';
import { useLocalization } from '../context/PreferencesContext';
import { useDevice, useServices } from '../context/ServicesContext';
import { listRequiredNotices, listRowNotices } from '../services/spreadsheet/importNotices';
import { useViewStore } from '../store/viewStore';
import { CancellationError, ignoreError } from '../utils/errors';
import { useFeedback } from './useFeedback';
import { useInvalidation } from './useInvalidation';

/** Returns a function that picks a file and opens the Import screen. Without a `collectionId` it imports into a new one. */
export const useImportFilePicker = (collectionId) => {
  const navigation = useNavigation();
  const { documents } = useDevice();
  const { t } = useLocalization();
  const { runAction } = useFeedback();

  return async () => {
    const file = await runAction(t('import.failed'), documents.pickFile);
    if (file) navigation.navigate(ROUTES.IMPORT, { collectionId, file });
  };
};

/** The import of one `file`. `state` is null until it is read; importService describes its shape. */
export const useImport = (file, collection) => {
  const navigation = useNavigation();
  const { files } = useDevice();
  const { spreadsheetImport } = useServices();
  const { t } = useLocalization();
  const { runAction, runJob, showMessage, showSnackbar } = useFeedback();
  const { invalidateCatalogue } = useInvalidation();
  const updateView = useViewStore((store) => store.updateView);
  const [state, setState] = useState(null);
  const [error, setError] = useState(null);

  const handleFailure = (failure) => {
    if (!(failure instanceof CancellationError)) setError(failure);
    else if (!state) navigation.goBack();
  };

  const prepareState = (nextState) =>
    runJob(t('jobs.readingFile'), (job) => spreadsheetImport.prepareImport(nextState, job)).then(
      setState,
      handleFailure,
    );

  const handleMount = useEffectEvent(() => prepareState({ file, collection }));
  useEffect(() => {
    handleMount();
    return () => {
      files.deleteFile(file.uri).catch(ignoreError);
    };
  }, [files, file.uri]);

  const reportResult = ({ addedCount, skippedCount }) => {
    const title = t('import.done', { count: addedCount });
    const notices = compact([
      skippedCount && t('import.notices.skipped', { count: skippedCount }),
      ...listRowNotices(state.table, t),
      ...listRequiredNotices(state, t),
    ]);
    if (notices.length) showMessage({ title, message: notices.join('\n') });
    else showSnackbar(title);
  };

  const commitImport = async (planChanges) => {
    const finalState = { ...state, plan: { ...state.plan, ...planChanges } };
    const result = await runJob(t('jobs.importing'), (job) => spreadsheetImport.commitImport(finalState, job));
    await invalidateCatalogue();
    updateView(result.collectionId, { search: '', filters: [] });
    navigation.popTo(ROUTES.ITEM_LIST, { collectionId: result.collectionId });
    reportResult(result);
  };

  return {
    state,
    error,
    answerQuestion: (value) =>
      prepareState({ ...state, answers: { ...state.answers, [state.question.answerKey]: value } }),
    rereadFile: (answers) => prepareState({ file, collection, answers: { ...state.answers, ...answers } }),
    setPlan: (plan) => prepareState({ ...state, plan }),
    commitImport: (planChanges) => runAction(t('import.failed'), () => commitImport(planChanges)),
  };
};
