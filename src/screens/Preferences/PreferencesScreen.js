import { StyleSheet } from 'react-native';
import appConfig from '../../../app.json';
import AppText from '../../components/AppText/AppText';
import FieldFrame from '../../components/FieldFrame/FieldFrame';
import IconBadge from '../../components/IconBadge/IconBadge';
import Panel from '../../components/Panel/Panel';
import QueryResult from '../../components/QueryResult/QueryResult';
import RadioPanel from '../../components/RadioPanel/RadioPanel';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import ScrollContent from '../../components/ScrollContent/ScrollContent';
import TitledText from '../../components/TitledText/TitledText';
import { usePreferences } from '../../context/PreferencesContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useStorageUsage } from '../../hooks/useStorageUsage';
import { LANGUAGE_NAMES } from '../../locales';
import { formatByteCount } from '../../locales/formats';
import { FOLLOW_SYSTEM } from '../../services/preferenceService';

const PreferencesScreen = () => {
  const { preferences, localization, updatePreferences } = usePreferences();
  const { t } = localization;
  const { runAction } = useFeedback();
  const usageQuery = useStorageUsage();

  const systemOption = { value: FOLLOW_SYSTEM, label: t('settings.followSystem') };
  const themeOptions = [
    systemOption,
    { value: 'light', label: t('settings.light') },
    { value: 'dark', label: t('settings.dark') },
  ];
  const languageOptions = [systemOption, ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }))];
  const handleChange = (changes) => runAction(t('errors.saveFailed'), () => updatePreferences(changes));

  const renderUsage = ({ databaseByteCount, photoByteCount, photoCount }) => (
    <TitledText
      title={formatByteCount(databaseByteCount + photoByteCount, localization)}
      caption={t('settings.storageDetail', {
        photos: t('counts.photos', { count: photoCount }),
        size: formatByteCount(photoByteCount, localization),
      })}
    />
  );

  return (
    <ScreenFrame title={t('settings.title')}>
      <ScrollContent>
        <RadioPanel
          label={t('settings.theme')}
          options={themeOptions}
          value={preferences.theme}
          onChange={(theme) => handleChange({ theme })}
        />
        <RadioPanel
          label={t('settings.language')}
          options={languageOptions}
          value={preferences.language}
          onChange={(language) => handleChange({ language })}
        />
        <FieldFrame label={t('settings.storage')}>
          <Panel variant="row">
            <IconBadge icon="phone-portrait-outline" />
            <QueryResult query={usageQuery}>{renderUsage}</QueryResult>
          </Panel>
        </FieldFrame>
        <FieldFrame label={t('settings.privacy')}>
          <Panel>
            <AppText variant="caption">{t('settings.privacyStatement')}</AppText>
          </Panel>
        </FieldFrame>
        <AppText variant="footnote" color="muted" style={styles.version}>
          {t('settings.version', { version: appConfig.expo.version })}
        </AppText>
      </ScrollContent>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});

export default PreferencesScreen;
