import type { TextInputProps } from 'react-native';

/** In a browser, a field of several lines would lose the focus on submitting. Shift starts a new line. */
export function sendOnEnter(onSend: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    onKeyPress: (event) => {
      const press = event.nativeEvent;
      if (!(press instanceof KeyboardEvent) || press.key !== 'Enter') return;
      if (press.shiftKey || press.isComposing) return;
      event.preventDefault();
      onSend();
    },
  };
}
