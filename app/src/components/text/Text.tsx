import type { ReactNode } from 'react';
import { PixelRatio, Text as NativeText, type TextProps } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { type Tone, typography } from '@/lib/theme';

type Props = TextProps & { variant?: keyof typeof typography; tone?: Tone };

export function Text({
  variant = 'body',
  tone = 'label',
  style,
  numberOfLines,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      numberOfLines={scaleLineLimit(numberOfLines)}
      style={[typography[variant], { color: colors[tone] }, style]}
    />
  );
}

/** Scales a multi-line limit with the font, so that larger text is not truncated sooner. */
function scaleLineLimit(numberOfLines: number | undefined): number | undefined {
  if (numberOfLines === undefined || numberOfLines === 1) return numberOfLines;
  return Math.ceil(numberOfLines * PixelRatio.getFontScale());
}
