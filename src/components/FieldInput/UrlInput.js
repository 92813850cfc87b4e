import { StyleSheet } from 'react-native';
import { useLocalization } from '../../context/PreferencesContext';
import { suggestUrl } from '../../fieldTypes/textTypes';
import ActionButton from '../ActionButton/ActionButton';
import TextBox from '../TextBox/TextBox';

const UrlInput = ({ value, onChange, textBoxProps }) => {
  const { t } = useLocalization();
  const fixedUrl = suggestUrl(value);
  return (
    <>
      <TextBox {...textBoxProps} placeholder="https://" inputMode="url" autoCapitalize="none" autoCorrect={false} />
      {fixedUrl && (
        <ActionButton
          variant="text"
          icon="add"
          label={t('form.addScheme')}
          onPress={() => onChange(fixedUrl)}
          style={styles.fix}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fix: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});

export default UrlInput;
