import { StyleSheet, View } from 'react-native';
import AppText from '../AppText/AppText';

/** A title over an optional muted caption. Takes the free width of a row. */
const TitledText = ({ title, caption, variant = 'strong', captionLines, children }) => (
  <View style={styles.container}>
    <AppText variant={variant}>{title}</AppText>
    {Boolean(caption) && (
      <AppText variant="caption" color="muted" numberOfLines={captionLines}>
        {caption}
      </AppText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: { flex: 1 },
});

export default TitledText;
