import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { usePalette } from '../../context/AccentContext';
import { fontFamilies, radii, spacing } from '../../theme';

/** A filled text input. `children` are shown inside it, after the text. */
const TextBox = ({ label, hasError = false, onChange, onFocus, onBlur, children, ...props }) => {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.accentText : palette.border;

  const handleFocus = () => {
    setIsFocused(true);
    onFocus?.();
  };
  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: isFocused ? palette.card : palette.input,
          borderColor: hasError ? palette.error : validBorderColor,
        },
      ]}
    >
      <TextInput
        aria-label={label}
        onChangeText={onChange}
        onFocus={handleFocus}
        onBlur={handleBlur}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accentText}
        style={[styles.input, props.multiline && styles.multiline, { color: palette.text }]}
        {...props}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radii.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.compact,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 112, maxHeight: 280, textAlignVertical: 'top' },
});

export default TextBox;
