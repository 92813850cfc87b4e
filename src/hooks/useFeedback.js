import { useContext, useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { FeedbackContext } from '../context/FeedbackContext';
import { useLocalization } from '../context/PreferencesContext';
import { CancellationError, describeError } from '../utils/errors';

/** Dialogs, snackbars and the job runner, in the caller's accent colour. */
export const useFeedback = () => {
  const host = useContext(FeedbackContext);
  const theme = useTheme();
  const { t } = useLocalization();

  return useMemo(() => {
    /** `actions` are `{ label, value, variant }`. Resolves to the chosen value, or undefined when dismissed. */
    const askUser = (dialog) => host.openDialog({ ...dialog, theme });

    const showMessage = ({ title, message }) =>
      askUser({ title, message, actions: [{ label: t('common.ok'), variant: 'filled' }] });

    /** Resolves to the result of `action`. A failure is shown under `failureTitle`, and resolves to undefined. */
    const runAction = async (failureTitle, action) => {
      try {
        return await action();
      } catch (error) {
        if (!(error instanceof CancellationError)) await showMessage(describeError(error, t, failureTitle));
        return undefined;
      }
    };

    return {
      askUser,
      showMessage,
      runAction,

      /** Resolves to true when confirmed. */
      askConfirmation: ({ title, message, confirmLabel, cancelLabel = t('common.cancel'), variant = 'danger' }) =>
        askUser({
          title,
          message,
          actions: [
            { label: cancelLabel, variant: 'text' },
            { label: confirmLabel, value: true, variant },
          ],
        }),

      /** `action` is an optional `{ label, onPress }`. */
      showSnackbar: (message, action) => host.openSnackbar({ message, action, theme }),

      /** Runs `task(job)` after any earlier job, under a dialog with progress and Cancel. Settles like `task`. */
      runJob: (title, task) => host.runJob({ title, theme }, task),
    };
  }, [host, theme, t]);
};
