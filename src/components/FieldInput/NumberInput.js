import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../../context/PreferencesContext';
import { parseInput, toInput } from '../../fieldTypes/values';
import { MIN_TOUCH_SIZE } from '../../theme';
import AppText from '../AppText/AppText';
import TextBox from '../TextBox/TextBox';
import Touchable from '../Touchable/Touchable';

const NumberInput = ({ field, label, value, onChange, textBoxProps }) => {
  const localization = useLocalization();
  const valueAtFocus = useRef(value);

  const handleFocus = () => {
    valueAtFocus.current = value;
  };

  // Shows how the text was read. An unedited value is left alone, since it may hold more decimals than the field.
  const handleBlur = () => {
    const parsed = parseInput(value, field, localization).value;
    if (parsed !== null && value !== valueAtFocus.current) onChange(toInput(parsed, field, localization));
  };

  // iOS's numeric keypad has no minus key.
  const handleToggleSign = () => onChange(value.startsWith('-') ? value.slice(1) : `-${value}`);

  return (
    <TextBox {...textBoxProps} keyboardType="numeric" onFocus={handleFocus} onBlur={handleBlur}>
      <AppText color="muted">{field.options.unit}</AppText>
      <Touchable
        aria-label={localization.t('form.toggleSign', { label })}
        onPress={handleToggleSign}
        style={styles.sign}
      >
        <AppText variant="strong" color="accentText">
          ±
        </AppText>
      </Touchable>
    </TextBox>
  );
};

const styles = StyleSheet.create({
  sign: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});

export default NumberInput;
