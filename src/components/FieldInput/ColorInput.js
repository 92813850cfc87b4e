import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_ACCENT } from '../../constants/appearance';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { radii, spacing } from '../../theme';
import AppIcon from '../AppIcon/AppIcon';
import AppText from '../AppText/AppText';
import ColorChooser from '../ColorChooser/ColorChooser';
import PickerSheet from '../PickerSheet/PickerSheet';
import Row from '../Row/Row';
import Swatch from '../Swatch/Swatch';
import Touchable from '../Touchable/Touchable';
import ClearAction from './ClearAction';

const ColorInput = (props) => {
  const { label, value, onChange } = props;
  const palette = usePalette();
  const { t } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Row style={[styles.box, { backgroundColor: palette.input, borderColor: palette.border }]}>
      <Touchable
        aria-label={`${t('form.chooseValue', { label })} ${value}`.trim()}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        {value ? (
          <Swatch color={value} size={26} />
        ) : (
          <AppIcon name="color-palette-outline" size={24} color="accentText" />
        )}
        <AppText color={value ? 'text' : 'muted'}>{value || t('colorPicker.choose')}</AppText>
      </Touchable>
      <ClearAction {...props} />
      {isSheetOpen && (
        <PickerSheet
          title={label}
          initialValue={value || DEFAULT_ACCENT}
          onPick={onChange}
          onClose={() => setIsSheetOpen(false)}
        >
          {(color, setColor) => <ColorChooser value={color} onChange={setColor} />}
        </PickerSheet>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radii.control },
  button: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingHorizontal: 14,
  },
});

export default ColorInput;
