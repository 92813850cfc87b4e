import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';

// Room between the caret and the keyboard: the footer, and in portrait a few suggestions too.
const KEYBOARD_CLEARANCE = { portrait: 230, landscape: 90 };

/** A screen's scrolling column. It keeps the focused input clear of the keyboard. */
const ScrollContent = ({ children }) => {
  const { width, height } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE[height > width ? 'portrait' : 'landscape']}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.regular, padding: spacing.regular, paddingBottom: spacing.huge },
});

export default ScrollContent;
