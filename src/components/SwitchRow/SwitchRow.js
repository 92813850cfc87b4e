import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { spacing } from '../../theme';
import Row from '../Row/Row';
import TitledText from '../TitledText/TitledText';

const SwitchRow = ({ label, caption, accessibleName = label, value, onChange, disabled = false, children }) => (
  <Row gap="compact" style={styles.row}>
    <TitledText variant="body" title={label} caption={caption} />
    {children}
    <Switch
      accessibilityLabel={accessibleName}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={spacing.compact}
    />
  </Row>
);

const styles = StyleSheet.create({
  row: { minHeight: 48 },
});

export default SwitchRow;
