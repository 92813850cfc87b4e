import { StyleSheet } from 'react-native';
import ColorChooser from '../../components/ColorChooser/ColorChooser';
import FieldFrame from '../../components/FieldFrame/FieldFrame';
import IconAction from '../../components/IconAction/IconAction';
import PickerSheet from '../../components/PickerSheet/PickerSheet';
import Row from '../../components/Row/Row';
import { COLLECTION_ICONS } from '../../constants/appearance';
import { useLocalization } from '../../context/PreferencesContext';
import { getForegroundColor } from '../../theme/colors';

/** Edits `appearance`, which is `{ color, icon }`. */
const AppearanceSheet = ({ appearance, onPick, onClose }) => {
  const { t } = useLocalization();
  return (
    <PickerSheet title={t('collectionEditor.appearance')} initialValue={appearance} onPick={onPick} onClose={onClose}>
      {({ color, icon }, setAppearance) => (
        <>
          <FieldFrame label={t('collectionEditor.icon')}>
            <Row role="radiogroup" aria-label={t('collectionEditor.icon')} isWrapping style={styles.icons}>
              {COLLECTION_ICONS.map((name) => (
                <IconAction
                  key={name}
                  role="radio"
                  aria-checked={name === icon}
                  icon={`${name}-outline`}
                  label={t(`icons.${name}`)}
                  color={name === icon ? getForegroundColor(color) : 'muted'}
                  style={name === icon && { backgroundColor: color }}
                  onPress={() => setAppearance((current) => ({ ...current, icon: name }))}
                />
              ))}
            </Row>
          </FieldFrame>
          <FieldFrame label={t('types.names.color')}>
            <ColorChooser
              value={color}
              onChange={(newColor) => setAppearance((current) => ({ ...current, color: newColor }))}
            />
          </FieldFrame>
        </>
      )}
    </PickerSheet>
  );
};

const styles = StyleSheet.create({
  icons: { gap: 0 },
});

export default AppearanceSheet;
