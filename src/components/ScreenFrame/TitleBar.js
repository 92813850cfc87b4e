import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AccentContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import AppText from '../AppText/AppText';

const LONG_TITLE_LENGTH = 24;
const ACTIONS_WIDTH = 92;

const TitleBar = ({ title, leading, actions }) => {
  const palette = usePalette();
  return (
    <View style={styles.bar}>
      <StatusBar style={palette.onHeader === '#FFFFFF' ? 'light' : 'dark'} />
      <View style={[styles.side, actions && styles.wideLeading]}>{leading}</View>
      <AppText
        role="heading"
        variant={title.length > LONG_TITLE_LENGTH ? 'label' : 'heading'}
        color="onHeader"
        numberOfLines={3}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing, actions && styles.wideTrailing]}>{actions}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', padding: spacing.tiny },
  // Both sides grow from the same width, which centres the title. The leading side gives way to a long one.
  side: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
  trailing: { flexBasis: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
  wideLeading: { flexBasis: ACTIONS_WIDTH, flexShrink: 1000 },
  wideTrailing: { flexBasis: ACTIONS_WIDTH },
  title: { flexShrink: 1, textAlign: 'center' },
});

export default TitleBar;
