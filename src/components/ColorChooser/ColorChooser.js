import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { NAMED_COLORS } from '../../constants/appearance';
import { useLocalization } from '../../context/PreferencesContext';
import { isHexColor } from '../../fieldTypes/pickedTypes';
import { radii, spacing } from '../../theme';
import Row from '../Row/Row';
import Swatch from '../Swatch/Swatch';
import TextBox from '../TextBox/TextBox';
import Touchable from '../Touchable/Touchable';

const HEX_LENGTH = 7;

/** A palette, a hue and brightness picker, and a hex input for screen readers. `value` is always a valid "#RRGGBB". */
const ColorChooser = ({ value, onChange }) => {
  const { t } = useLocalization();
  const picker = useRef(null);
  // The picker converts through HSV, so feeding its output back as its value would make the colour drift.
  const [initialColor] = useState(value);
  const [hexText, setHexText] = useState(value);

  const handlePickerComplete = ({ hex }) => {
    const color = hex.slice(0, HEX_LENGTH).toUpperCase();
    setHexText(color);
    onChange(color);
  };

  const handleHexChange = (text) => {
    setHexText(text);
    const color = `#${text.replace('#', '')}`.toUpperCase();
    if (!isHexColor(color)) return;
    picker.current?.setColor(color);
    onChange(color);
  };

  return (
    <View style={styles.column}>
      <Row role="radiogroup" aria-label={t('colorPicker.palette')} gap="tiny" isWrapping>
        {Object.entries(NAMED_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={color === value}
            onPress={() => handleHexChange(color)}
            style={styles.swatch}
          >
            <Swatch color={color} size={40} isChecked={color === value} />
          </Touchable>
        ))}
      </Row>
      <View aria-hidden>
        <ColorPicker
          ref={picker}
          value={initialColor}
          onCompleteJS={handlePickerComplete}
          thumbSize={28}
          sliderThickness={28}
          boundedThumb
          style={styles.column}
        >
          <Panel1 style={styles.panel} />
          <HueSlider style={styles.slider} />
        </ColorPicker>
      </View>
      <TextBox
        label={t('colorPicker.hex')}
        value={hexText}
        onChange={handleHexChange}
        onBlur={() => setHexText(value)}
        maxLength={HEX_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      >
        <View style={styles.preview}>
          <Swatch color={value} size={28} />
        </View>
      </TextBox>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { gap: spacing.compact },
  swatch: { minWidth: '15%', alignItems: 'center', padding: 2 },
  panel: { height: 130, borderRadius: radii.control },
  slider: { borderRadius: 14 },
  preview: { paddingRight: spacing.compact },
});

export default ColorChooser;
