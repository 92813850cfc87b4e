import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../context/PreferencesContext';
import AppText from '../AppText/AppText';
import ErrorNotice from '../ErrorNotice/ErrorNotice';
import Row from '../Row/Row';

/** The label, hint and error around a control. `errorKey` is a translation key. */
const FieldFrame = ({ label, isRequired = false, hint, errorKey, accessory, children }) => {
  const { t } = useLocalization();
  return (
    <View style={styles.frame}>
      <Row>
        <AppText variant="label" style={styles.label}>
          {label}
          {isRequired && (
            <AppText variant="label" color="error">
              {' '}
              *
            </AppText>
          )}
        </AppText>
        {accessory}
      </Row>
      {children}
      {Boolean(hint) && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
      {Boolean(errorKey) && <ErrorNotice message={t(errorKey)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: 6 },
  label: { flex: 1 },
});

export default FieldFrame;
