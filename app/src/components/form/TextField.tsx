import type { ReactNode } from 'react';
import { type TextInputProps, View } from 'react-native';

import { Text } from '@/components/text/Text';

import { Input } from './Input';
import type { FieldProps } from './types';

const MULTILINE = { minHeight: 84, paddingVertical: 10, textAlignVertical: 'top' } as const;

type Props = Omit<FieldProps<string>, 'icon'> &
  Omit<TextInputProps, 'value' | 'onChange'> & {
    /** Rewrites the text after each keystroke. */
    formatText?: (text: string) => string;
  };

export function TextField({ label, value, formatText, onChange, ...input }: Props): ReactNode {
  return (
    <View className="px-3.5 pt-2.5">
      <Text variant="small" tone="secondary" aria-hidden className="-mb-1.5">
        {label}
      </Text>
      <Input
        {...input}
        label={label}
        value={value}
        style={input.multiline && MULTILINE}
        onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
      />
    </View>
  );
}
