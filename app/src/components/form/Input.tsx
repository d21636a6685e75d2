import { type ReactNode, useContext, useEffect, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { InSheetContext } from '@/components/sheets/Sheet';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { layout, motion, typography } from '@/lib/theme';

import { SheetTextInput } from './SheetTextInput';

const { fontFamily, fontSize } = typography.body;
const LARGE_TEXT_MIN_HEIGHT = 60;

type Props = TextInputProps & { label: string };

/** A bare text input that works both on a screen and in a sheet. */
export function Input({ label, autoFocus, style, ...props }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const colors = useColors();
  const Field = useContext(InSheetContext) ? SheetTextInput : TextInput;
  const [input, setInput] = useState<{ focus: () => void } | null | undefined>();

  useEffect(() => {
    if (!autoFocus) return undefined;
    // Focus during the slide would make the sheet jump.
    const timer = setTimeout(() => input?.focus(), motion.sheetMs + motion.quickMs);
    return () => clearTimeout(timer);
  }, [autoFocus, input]);

  return (
    <Field
      {...props}
      ref={setInput}
      aria-label={label}
      placeholderTextColor={colors.secondary}
      style={[
        {
          fontFamily,
          fontSize,
          color: colors.label,
          minHeight: isLargeText ? LARGE_TEXT_MIN_HEIGHT : layout.touchTarget,
          paddingHorizontal: 0,
          outlineWidth: 0,
          outlineStyle: 'solid',
        },
        style,
      ]}
    />
  );
}
