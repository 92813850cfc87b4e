import { useLocalization } from '../../context/PreferencesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError } from '../../utils/errors';
import ActionButton from '../ActionButton/ActionButton';
import StatusMessage from '../StatusMessage/StatusMessage';

const FailureMessage = ({ error, title, retryLabel, onRetry }) => {
  const { t } = useLocalization();
  const description = describeError(error, t, title);
  useAnnouncement(description.title);
  return (
    <StatusMessage icon="alert-circle-outline" {...description}>
      <ActionButton label={retryLabel ?? t('common.retry')} onPress={onRetry} />
    </StatusMessage>
  );
};

export default FailureMessage;
