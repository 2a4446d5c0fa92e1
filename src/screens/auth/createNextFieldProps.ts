import type { TextInputProps } from 'react-native';

/** Makes the return key call `focusNextField` without closing the keyboard. */
export function createNextFieldProps(
  focusNextField: () => void,
): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
