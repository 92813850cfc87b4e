import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import FieldFrame from '../FieldFrame/FieldFrame';
import Pill from '../Pill/Pill';

/** A labelled single choice. Each of `options` is `{ value, label, icon, disabled }`. */
const PillGroup = ({ label, hint, options, value, onChange }) => (
  <FieldFrame label={label} hint={hint}>
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {options.map(({ value: optionValue, ...option }) => (
        <Pill
          key={optionValue}
          role="radio"
          aria-checked={optionValue === value}
          isActive={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...option}
        />
      ))}
    </View>
  </FieldFrame>
);

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});

export default PillGroup;
