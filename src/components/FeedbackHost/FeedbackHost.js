import uniqueId from 'lodash/uniqueId';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, ThemeProvider } from 'react-native-paper';
import { FeedbackContext } from '../../context/FeedbackContext';
import { useJobRunner } from '../../hooks/useJobRunner';
import AppText from '../AppText/AppText';
import DialogFrame from './DialogFrame';
import JobDialog from './JobDialog';
import MessageBar from './MessageBar';

/** Draws sheets, dialogs and snackbars over `children`. A natively presented route needs its own, or iOS covers them. */
const FeedbackHost = ({ children }) => {
  const [dialog, setDialog] = useState(null);
  const [snackbar, setSnackbar] = useState(null);
  const [sheetCount, setSheetCount] = useState(0);
  const { activeJob, runJob } = useJobRunner();

  const host = useMemo(
    () => ({
      runJob,
      openDialog: (request) => new Promise((resolve) => setDialog({ ...request, resolve })),
      openSnackbar: (request) => setSnackbar({ ...request, key: uniqueId() }),
      registerSheet: () => {
        setSheetCount((count) => count + 1);
        return () => setSheetCount((count) => count - 1);
      },
    }),
    [runJob],
  );

  const closeDialog = (value) => {
    setDialog(null);
    dialog.resolve(value);
  };

  return (
    <FeedbackContext value={host}>
      <View collapsable={false} aria-hidden={Boolean(dialog ?? activeJob)} style={styles.layer}>
        <Portal.Host>
          <View collapsable={false} aria-hidden={sheetCount > 0} style={styles.layer}>
            {children}
          </View>
        </Portal.Host>
        {snackbar && (
          <ThemeProvider key={snackbar.key} theme={snackbar.theme}>
            <MessageBar message={snackbar.message} action={snackbar.action} onDismiss={() => setSnackbar(null)} />
          </ThemeProvider>
        )}
      </View>
      {activeJob && (
        <ThemeProvider theme={activeJob.theme}>
          <JobDialog job={activeJob} />
        </ThemeProvider>
      )}
      {dialog && (
        <ThemeProvider theme={dialog.theme}>
          <DialogFrame
            title={dialog.title}
            buttons={dialog.actions.map(({ label, variant, value }) => ({
              label,
              variant,
              onPress: () => closeDialog(value),
            }))}
            onDismiss={dialog.isDismissable === false ? undefined : () => closeDialog()}
          >
            {Boolean(dialog.message) && <AppText color="muted">{dialog.message}</AppText>}
          </DialogFrame>
        </ThemeProvider>
      )}
    </FeedbackContext>
  );
};

const styles = StyleSheet.create({
  layer: { flex: 1 },
});

export default FeedbackHost;
