import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AccentContext';
import { fontFamilies, radii } from '../../theme';
import FieldFrame from '../FieldFrame/FieldFrame';

/** The platform's picker over a short list of numbers. */
const Wheel = ({ label, options, formatOption = String, value, onChange }) => {
  const palette = usePalette();
  return (
    <View style={styles.column}>
      <FieldFrame label={label}>
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(selected, index) => onChange(options[index])}
          dropdownIconColor={palette.muted}
          itemStyle={[styles.item, { color: palette.text }]}
          style={[styles.picker, styles.item, { color: palette.text, backgroundColor: palette.input }]}
        >
          {options.map((option) => (
            <Picker.Item key={option} value={option} label={formatOption(option)} />
          ))}
        </Picker>
      </FieldFrame>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexBasis: 130 },
  picker: { minHeight: 48, borderWidth: 0, borderRadius: radii.control },
  item: { fontFamily: fontFamilies.regular, fontSize: 16 },
});

export default Wheel;
