import { StyleSheet, View } from 'react-native';
import StoredPhoto from '../../components/StoredPhoto/StoredPhoto';
import Touchable from '../../components/Touchable/Touchable';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { isPhotoField } from '../../fieldTypes/fieldRoles';
import { radii, spacing } from '../../theme';

/** `onOpen` gets the Photo Viewer's route params. */
const ItemPhotos = ({ item, fields, onOpen }) => {
  const palette = usePalette();
  const { t } = useLocalization();
  const photos = fields
    .filter((field) => isPhotoField(field) && field.id in item.values)
    .map(({ id, label }) => ({ label, fileName: item.values[id] }));
  if (!photos.length) return null;

  return (
    <View style={styles.grid}>
      {photos.map(({ label, fileName }, index) => (
        <View key={fileName} style={[styles.cell, photos.length === 1 && styles.onlyCell]}>
          <Touchable
            aria-label={t('photo.view', { label })}
            onPress={() => onOpen({ photos, initialIndex: index })}
            style={[styles.photo, { backgroundColor: palette.input }]}
          >
            <StoredPhoto fileName={fileName} style={StyleSheet.absoluteFill} />
          </Touchable>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { justifyContent: 'center', flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.compact / 2 },
  cell: { width: '50%', maxWidth: 232, aspectRatio: 1, padding: spacing.compact / 2 },
  onlyCell: { width: '100%', maxWidth: 440, aspectRatio: 4 / 3 },
  photo: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
});

export default ItemPhotos;
