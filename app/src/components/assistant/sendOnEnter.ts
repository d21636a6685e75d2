import type { TextInputProps } from 'react-native';

export function sendOnEnter(onSend: () => void): TextInputProps {
  return { submitBehavior: 'submit', onSubmitEditing: onSend };
}
