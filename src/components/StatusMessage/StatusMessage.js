import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../AppText/AppText';
import IconBadge from '../IconBadge/IconBadge';

/** A centred empty or error state. `children` are its buttons. The "search" variant stays above the keyboard. */
const StatusMessage = ({ icon, title, message, variant = 'centered', children }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.container, variant === 'search' && styles.topAligned]}
  >
    <IconBadge icon={icon} size={variant === 'search' ? 56 : 80} />
    <AppText role="heading" variant="heading" style={[styles.text, styles.title]}>
      {title}
    </AppText>
    {Boolean(message) && (
      <AppText color="muted" style={styles.text}>
        {message}
      </AppText>
    )}
    <View style={styles.actions}>{children}</View>
  </ScrollView>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.large,
    paddingBottom: 96,
  },
  topAligned: { justifyContent: 'flex-start' },
  title: { marginTop: spacing.small },
  text: { maxWidth: 360, textAlign: 'center' },
  actions: { maxWidth: '100%', gap: spacing.small, marginTop: spacing.regular },
});

export default StatusMessage;
