import { getFieldType } from '../../fieldTypes';
import FieldFrame from '../FieldFrame/FieldFrame';
import ChoiceInput from './ChoiceInput';
import ColorInput from './ColorInput';
import DateInput from './DateInput';
import NumberInput from './NumberInput';
import PhotoInput from './PhotoInput';
import { EmailInput, MultilineInput, SingleLineInput } from './PlainInputs';
import StarsInput from './StarsInput';
import SwitchInput from './SwitchInput';
import UrlInput from './UrlInput';
import { MonthInput, YearInput } from './WheelInputs';

const INPUTS = {
  text: SingleLineInput,
  multiline: MultilineInput,
  number: NumberInput,
  date: DateInput,
  month: MonthInput,
  year: YearInput,
  choice: ChoiceInput,
  stars: StarsInput,
  switch: SwitchInput,
  color: ColorInput,
  photo: PhotoInput,
  url: UrlInput,
  email: EmailInput,
};

/**
 * The labelled input for `field`. `value` is the field type's input text, "" when empty.
 * `keyboardProps` reach the TextInput of the kinds that have one. `writeDraft` is for photos.
 */
const FieldInput = ({
  field,
  label = field.label,
  value,
  onChange,
  errorKey,
  accessory,
  keyboardProps,
  writeDraft,
  children,
}) => {
  const Input = INPUTS[getFieldType(field).inputKind];
  const textBoxProps = { label, value, onChange, hasError: Boolean(errorKey), ...keyboardProps };
  return (
    <FieldFrame label={label} isRequired={field.required} errorKey={errorKey} accessory={accessory}>
      <Input
        field={field}
        label={label}
        value={value}
        onChange={onChange}
        textBoxProps={textBoxProps}
        writeDraft={writeDraft}
      />
      {children}
    </FieldFrame>
  );
};

export default FieldInput;
