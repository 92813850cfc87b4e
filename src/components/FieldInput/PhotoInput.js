import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { useDevice, useServices } from '../../context/ServicesContext';
import { useFeedback } from '../../hooks/useFeedback';
import { radii, shadows, spacing } from '../../theme';
import { ignoreError } from '../../utils/errors';
import ActionButton from '../ActionButton/ActionButton';
import SheetPortal from '../BottomSheet/SheetPortal';
import ButtonRow from '../ButtonRow/ButtonRow';
import DelayedFade from '../DelayedFade/DelayedFade';
import ErrorNotice from '../ErrorNotice/ErrorNotice';
import IconAction from '../IconAction/IconAction';
import ModalLayer from '../ModalLayer/ModalLayer';
import StoredPhoto from '../StoredPhoto/StoredPhoto';

const PhotoInput = ({ field, label, value, onChange, writeDraft }) => {
  const palette = usePalette();
  const { t } = useLocalization();
  const { links } = useDevice();
  const { photos } = useServices();
  const { runAction } = useFeedback();
  const [deniedSource, setDeniedSource] = useState(null);
  const [isPicking, setIsPicking] = useState(false);

  const replacePhoto = async (fileName) => {
    onChange(fileName);
    await writeDraft();
    // A photo that the stored item holds is still referenced, and stays until the item is saved.
    if (value) await photos.deleteUnreferencedPhotos([value]).catch(ignoreError);
  };

  const pickPhoto = async (source) => {
    setIsPicking(true);
    try {
      // Android may kill the app while the camera is open.
      await writeDraft(field);
      const { status, fileName } = await photos.pickPhoto(source);
      setDeniedSource(status === 'denied' ? source : null);
      if (fileName) await replacePhoto(fileName);
    } finally {
      setIsPicking(false);
    }
  };

  const buildSourceButton = (source, icon, sourceLabel) => ({
    icon,
    label: sourceLabel,
    'aria-label': t('common.labelled', { label, value: sourceLabel }),
    variant: 'outlined',
    onPress: () => runAction(t('photo.failed'), () => pickPhoto(source)),
  });

  return (
    <>
      {value !== '' && (
        <View style={[styles.preview, { backgroundColor: palette.input }]}>
          <StoredPhoto fileName={value} label={label} contentFit="contain" style={StyleSheet.absoluteFill} />
          <IconAction
            icon="trash-outline"
            label={t('photo.remove', { label })}
            color="error"
            onPress={() => replacePhoto('')}
            style={[styles.remove, { backgroundColor: palette.card }]}
          />
        </View>
      )}
      <ButtonRow
        buttons={[
          buildSourceButton('camera', 'camera-outline', t('photo.camera')),
          buildSourceButton('library', 'images-outline', t('photo.gallery')),
        ]}
      />
      {deniedSource && (
        <>
          <ErrorNotice message={t(`photo.denied.${deniedSource}`)} />
          <ActionButton
            variant="text"
            label={t('photo.openSettings')}
            onPress={() => runAction(t('errors.title'), links.openAppSettings)}
            style={styles.settings}
          />
        </>
      )}
      {/* Blocks Save until the photo is resized, or the item would be stored without it. */}
      {isPicking && (
        <SheetPortal>
          <DelayedFade style={StyleSheet.absoluteFill}>
            <ModalLayer title={t('photo.adding')} style={styles.busy}>
              <ActivityIndicator size="large" color="white" accessibilityLabel={t('photo.adding')} />
            </ModalLayer>
          </DelayedFade>
        </SheetPortal>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  preview: { height: 200, overflow: 'hidden', borderRadius: radii.card },
  remove: { position: 'absolute', top: spacing.small, right: spacing.small, ...shadows.card },
  settings: { alignSelf: 'flex-start', marginLeft: 14 },
  busy: { justifyContent: 'center' },
});

export default PhotoInput;
