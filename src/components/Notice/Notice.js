import { StyleSheet } from 'react-native';
import AppIcon from '../AppIcon/AppIcon';
import AppText from '../AppText/AppText';
import Row from '../Row/Row';

/** A line of explanation with an icon. `color` is a key of the palette. */
const Notice = ({ icon = 'information-circle-outline', color = 'muted', children, ...props }) => (
  <Row style={styles.row}>
    <AppIcon name={icon} size={18} color={color} />
    <AppText variant="caption" color={color} style={styles.text} {...props}>
      {children}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flex: 1 },
});

export default Notice;
