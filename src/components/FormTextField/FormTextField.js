import { useController } from 'react-hook-form';
import FieldFrame from '../FieldFrame/FieldFrame';
import TextBox from '../TextBox/TextBox';

/** A labelled text input bound to the react-hook-form value `name`. */
const FormTextField = ({ control, name, label, isRequired, ...props }) => {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label={label} isRequired={isRequired} errorKey={error?.message}>
      <TextBox ref={ref} label={label} value={value} onChange={onChange} hasError={Boolean(error)} {...props} />
    </FieldFrame>
  );
};

export default FormTextField;
