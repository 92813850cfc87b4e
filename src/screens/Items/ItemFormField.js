import { memo } from 'react';
import { useController } from 'react-hook-form';
import FieldInput from '../../components/FieldInput/FieldInput';
import { findTitleField, isPhotoField } from '../../fieldTypes/fieldRoles';
import { getInputName } from '../../services/itemFormModel';
import PinToggle from './PinToggle';
import SimilarItems from './SimilarItems';

/** Subscribes to its own value and is memoised, so a keystroke renders no other field. */
const ItemFormField = ({
  collection,
  itemId,
  field,
  index,
  autoFocus,
  control,
  focusChain,
  writeDraft,
  isPinned,
  onTogglePin,
}) => {
  const {
    field: { ref: registerWithForm, value, onChange },
    fieldState,
  } = useController({ control, name: getInputName(field) });
  const isTitle = field === findTitleField(collection.fields);
  const isPinnable = !itemId && !isTitle && !isPhotoField(field);

  const keyboardProps = {
    ref: (input) => {
      registerWithForm(input);
      focusChain.registerInput(index, input);
    },
    autoFocus,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => focusChain.focusInputAfter(index),
  };

  const pinToggle = isPinnable && (
    <PinToggle label={field.label} isPinned={isPinned} onPress={() => onTogglePin(field)} />
  );

  return (
    <FieldInput
      field={field}
      value={value}
      onChange={onChange}
      errorKey={fieldState.error?.message}
      accessory={pinToggle}
      keyboardProps={keyboardProps}
      writeDraft={writeDraft}
    >
      {isTitle && value.trim() !== '' && <SimilarItems collection={collection} title={value} itemId={itemId} />}
    </FieldInput>
  );
};

export default memo(ItemFormField);
