import { useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AccentContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';

/** The scrim under a dialog or sheet. A tap on it, Android's Back and VoiceOver's escape gesture call `onDismiss`. */
const ModalLayer = ({ title, onDismiss, style, children }) => {
  const palette = usePalette();
  useAnnouncement(title);

  useBackButton(true, onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, style]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      />
      {children}
    </View>
  );
};

export default ModalLayer;
