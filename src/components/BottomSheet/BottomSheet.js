import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { radii, spacing } from '../../theme';
import AppText from '../AppText/AppText';
import IconAction from '../IconAction/IconAction';
import ModalLayer from '../ModalLayer/ModalLayer';
import Row from '../Row/Row';

const FOOTER_CLEARANCE = 90;
const ENTRY_OFFSET = 48;
const ENTRY_DURATION_MS = 180;

/** Fills its parent, so it is either a transparent route or the content of a SheetPortal. */
const BottomSheet = ({ title, onClose, footer, children }) => {
  const palette = usePalette();
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: ENTRY_DURATION_MS }));
  }, [offset]);

  return (
    <ModalLayer
      title={title}
      onDismiss={onClose}

      style={[styles.layer, { paddingTop: insets.top + spacing.regular }]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.keyboardArea}>
        <Animated.View
          style={[styles.sheet, { backgroundColor: palette.card, paddingBottom: insets.bottom }, entryStyle]}
        >
          <Row style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconAction icon="close" label={t('common.close')} size={24} onPress={onClose} />
          </Row>
          <KeyboardAwareScrollView
            bottomOffset={FOOTER_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
          {footer && <View style={[styles.footer, { borderColor: palette.divider }]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { paddingLeft: spacing.regular, paddingRight: spacing.tiny, paddingVertical: spacing.small },
  title: { flex: 1 },
  content: { gap: spacing.compact, paddingHorizontal: spacing.regular, paddingBottom: spacing.regular },
  footer: { paddingHorizontal: spacing.regular, paddingVertical: spacing.compact, borderTopWidth: 1 },
});

export default BottomSheet;
