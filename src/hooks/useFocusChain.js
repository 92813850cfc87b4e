import { useState } from 'react';
import { Keyboard } from 'react-native';

const createFocusChain = () => {
  // Sparse: fields without a text input never register.
  const inputs = [];
  return {
    registerInput: (index, input) => {
      inputs[index] = input;
    },
    focusInputAfter: (index) => {
      const nextInput = inputs.slice(index + 1).find(Boolean);
      if (nextInput) nextInput.focus();
      else Keyboard.dismiss();
    },
  };
};

/** Lets the keyboard's Next key move through a form's text inputs. */
export const useFocusChain = () => useState(createFocusChain)[0];
