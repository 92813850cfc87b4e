import { StyleSheet, View } from 'react-native';
import { getCollectionIconName } from '../../constants/appearance';
import { usePalette } from '../../context/AccentContext';
import AppIcon from '../AppIcon/AppIcon';
import StoredPhoto from '../StoredPhoto/StoredPhoto';

/** The photo `fileName`, or the collection's icon when there is none. */
const ItemThumbnail = ({ collection, fileName, iconSize, style }) => {
  const palette = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: palette.accentTint }, style]}>
      {fileName ? (
        <StoredPhoto fileName={fileName} style={StyleSheet.absoluteFill} />
      ) : (
        <AppIcon name={getCollectionIconName(collection)} size={iconSize} color="accentText" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

export default ItemThumbnail;
