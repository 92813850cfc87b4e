import { StyleSheet } from 'react-native';
import ActionButton from '../ActionButton/ActionButton';
import Row from '../Row/Row';

/** Buttons that share a row, and stack when their labels do not fit. `buttons` are ActionButton props; falsy ones are skipped. */
const ButtonRow = ({ buttons }) => (
  <Row isWrapping>
    {buttons.filter(Boolean).map((button, index) => (
      <ActionButton key={index} style={styles.button} {...button} />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

export default ButtonRow;
