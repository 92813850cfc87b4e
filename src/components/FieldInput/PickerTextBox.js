import { useLocalization } from '../../context/PreferencesContext';
import IconAction from '../IconAction/IconAction';
import TextBox from '../TextBox/TextBox';
import ClearAction from './ClearAction';

/** A value that can be typed, or chosen in the picker that `onOpenPicker` shows. */
const PickerTextBox = ({
  icon,
  placeholder,
  keyboardType = 'numbers-and-punctuation',
  onOpenPicker,
  textBoxProps,
  ...input
}) => {
  const { t } = useLocalization();
  return (
    <TextBox {...textBoxProps} placeholder={placeholder} keyboardType={keyboardType} autoCorrect={false}>
      <ClearAction {...input} />
      <IconAction
        icon={icon}
        label={t('form.chooseValue', { label: input.label })}
        color="accentText"
        onPress={onOpenPicker}
      />
    </TextBox>
  );
};

export default PickerTextBox;
