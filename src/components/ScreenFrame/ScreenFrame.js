import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/AccentContext';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../../theme';
import BackAction from './BackAction';
import TitleBar from './TitleBar';

/** The header over the content sheet, inside the safe area. `footer` stays above the keyboard. */
const ScreenFrame = ({
  title,
  leading = <BackAction />,
  actions,
  footer,
  isFooterSticky = true,
  isFullWidth = false,
  children,
}) => {
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sideInsets = { paddingLeft: left, paddingRight: right };

  return (
    <View style={[styles.screen, { backgroundColor: palette.header, paddingTop: top }]}>
      <View style={sideInsets}>
        <TitleBar title={title} leading={leading} actions={actions} />
      </View>
      <View
        style={[styles.sheet, sideInsets, { backgroundColor: palette.background, paddingBottom: footer ? 0 : bottom }]}
      >
        <View style={[styles.content, !isFullWidth && styles.column]}>{children}</View>
      </View>
      {footer && (
        <KeyboardStickyView enabled={isFooterSticky} offset={{ opened: bottom }}>
          <View
            style={[
              styles.footer,
              sideInsets,
              { backgroundColor: palette.card, borderColor: palette.divider, paddingBottom: bottom },
            ]}
          >
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sheet: { flex: 1, overflow: 'hidden', borderTopLeftRadius: radii.screen, borderTopRightRadius: radii.screen },
  content: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: spacing.small, paddingHorizontal: spacing.regular, paddingVertical: spacing.compact },
});

export default ScreenFrame;
