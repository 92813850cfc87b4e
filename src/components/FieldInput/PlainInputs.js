import TextBox from '../TextBox/TextBox';

export const SingleLineInput = ({ textBoxProps }) => <TextBox {...textBoxProps} />;

// The return key inserts a line break here, so it does not move to the next field.
export const MultilineInput = ({ textBoxProps }) => (
  <TextBox {...textBoxProps} multiline enterKeyHint="enter" submitBehavior="newline" onSubmitEditing={undefined} />
);

export const EmailInput = ({ textBoxProps }) => (
  <TextBox {...textBoxProps} inputMode="email" autoCapitalize="none" autoCorrect={false} />
);
