import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import AppIcon from '../AppIcon/AppIcon';
import Touchable from '../Touchable/Touchable';

/** An icon-only button. `label` is its accessible name. */
const IconAction = ({ icon, label, color = 'muted', size = 22, style, ...props }) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...props}>
    <AppIcon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});

export default IconAction;
