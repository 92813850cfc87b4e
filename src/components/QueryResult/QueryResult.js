import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { spacing } from '../../theme';
import DelayedFade from '../DelayedFade/DelayedFade';
import FailureMessage from '../FailureMessage/FailureMessage';

/** Renders `children(data)`, or the loading or error state of `query`. */
const QueryResult = ({ query, children }) => {
  const palette = usePalette();
  const { t } = useLocalization();
  if (query.error) return <FailureMessage error={query.error} onRetry={query.refetch} />;
  if (query.data !== undefined) return children(query.data);
  return (
    <DelayedFade style={styles.loading}>
      <ActivityIndicator size="large" color={palette.accentText} accessibilityLabel={t('common.loading')} />
    </DelayedFade>
  );
};

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: spacing.regular },
});

export default QueryResult;
