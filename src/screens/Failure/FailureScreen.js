import FailureMessage from '../../components/FailureMessage/FailureMessage';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import { useLocalization } from '../../context/PreferencesContext';

/** Shown after a failed start or render, outside the navigator. */
const FailureScreen = ({ error, onRetry }) => {
  const { t } = useLocalization();
  return (
    <ScreenFrame title={t('home.title')} leading={null}>
      <FailureMessage error={error} onRetry={onRetry} />
    </ScreenFrame>
  );
};

export default FailureScreen;
