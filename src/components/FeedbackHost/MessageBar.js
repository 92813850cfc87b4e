import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii } from '../../theme';

const DURATION_MS = { plain: 3000, withAction: 10_000 };

const MessageBar = ({ message, action, onDismiss }) => {
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      action={action}
      duration={DURATION_MS[action ? 'withAction' : 'plain']}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
    >
      {message}
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  // Clear of a footer and of the floating button.
  wrapper: { bottom: 80, maxWidth: 560, alignSelf: 'center' },
  bar: { borderRadius: radii.control },
});

export default MessageBar;
