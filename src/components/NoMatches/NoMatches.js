import { useLocalization } from '../../context/PreferencesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import ActionButton from '../ActionButton/ActionButton';
import StatusMessage from '../StatusMessage/StatusMessage';

const NoMatches = ({ onClear, children }) => {
  const { t } = useLocalization();
  useAnnouncement(t('list.noMatches'));
  return (
    <StatusMessage
      variant="search"
      icon="search-outline"
      title={t('list.noMatches')}
      message={t('list.noMatchesMessage')}
    >
      {children}
      <ActionButton variant="outlined" label={t('common.clear')} onPress={onClear} />
    </StatusMessage>
  );
};

export default NoMatches;
