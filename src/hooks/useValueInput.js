import { useState } from 'react';
import { useLocalization } from '../context/PreferencesContext';
import { parseInput } from '../fieldTypes/values';

/** The state of one FieldInput outside the Item Form, validated in the same way. */
export const useValueInput = (field, initialInput = '') => {
  const localization = useLocalization();
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // An empty input is an error here even for an optional field: clearing is a separate, explicit action.
  const { value, errorKey } = parseInput(input, { ...field, required: true }, localization);

  return {
    inputProps: { field, value: input, onChange: setInput, errorKey: isSubmitted ? errorKey : null },
    submitValue: async (onValid) => {
      setIsSubmitted(true);
      if (!errorKey) await onValid(value);
    },
  };
};
