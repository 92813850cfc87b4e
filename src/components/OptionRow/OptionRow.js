import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import AppIcon from '../AppIcon/AppIcon';
import AppText from '../AppText/AppText';
import TitledText from '../TitledText/TitledText';
import Touchable from '../Touchable/Touchable';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
};

/** A radio button or checkbox with its label. */
const OptionRow = ({ role = 'radio', label, caption, detail, isChecked, style, ...props }) => (
  <Touchable role={role} aria-checked={isChecked} style={[styles.row, style]} {...props}>
    <AppIcon
      name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
      size={24}
      color={isChecked ? 'accentText' : 'muted'}
    />
    <TitledText variant="body" title={label} caption={caption} />
    {detail !== undefined && (
      <AppText variant="caption" color="muted">
        {detail}
      </AppText>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingVertical: spacing.small,
  },
});

export default OptionRow;
