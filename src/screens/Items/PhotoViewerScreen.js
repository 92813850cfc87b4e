import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import AppText from '../../components/AppText/AppText';
import Row from '../../components/Row/Row';
import BackAction from '../../components/ScreenFrame/BackAction';
import StoredPhoto from '../../components/StoredPhoto/StoredPhoto';
import { NAMED_COLORS } from '../../constants/appearance';
import { AccentProvider } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { spacing } from '../../theme';

/** Sized to the photo itself, since the gallery limits panning to the size of this view. */
const FullPhoto = ({ photo }) => {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  const handleLoad = ({ source }) => setAspectRatio(source.width / source.height);
  return (
    <StoredPhoto
      {...photo}
      contentFit="contain"
      allowDownscaling={false}
      onLoad={handleLoad}
      style={fitContainer(aspectRatio, { width, height })}
    />
  );
};

const renderPhoto = (photo) => <FullPhoto photo={photo} />;
const getPhotoKey = ({ fileName }) => fileName;

const PhotoViewerScreen = ({ route }) => {
  const { photos, initialIndex } = route.params;
  const { t } = useLocalization();
  const { top, left, right } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);

  return (
    <AccentProvider accent={NAMED_COLORS.black}>
      <View style={styles.screen}>
        <StatusBar style="light" />
        <Gallery
          data={photos}
          initialIndex={initialIndex}
          keyExtractor={getPhotoKey}
          renderItem={renderPhoto}
          onIndexChange={setIndex}
        />
        <Row
          style={[
            styles.bar,
            {
              paddingTop: top + spacing.small,
              paddingLeft: left + spacing.tiny,
              paddingRight: right + spacing.regular,
            },
          ]}
        >
          <BackAction variant="close" />
          <AppText role="heading" variant="strong" color="onHeader" style={styles.label}>
            {photos[index].label}
          </AppText>
          {photos.length > 1 && (
            <AppText variant="caption" color="onHeader">
              {t('common.position', { position: index + 1, total: photos.length })}
            </AppText>
          )}
        </Row>
      </View>
    </AccentProvider>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: NAMED_COLORS.black },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingBottom: spacing.small,
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
  label: { flex: 1 },
});

export default PhotoViewerScreen;
