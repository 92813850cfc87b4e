import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that dims while pressed or disabled. */
const Touchable = ({ role = 'button', disabled = false, style, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
