import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { type Tone, typography } from '@/lib/theme';

type Props = TextProps & { variant?: keyof typeof typography; tone?: Tone };

export function Text({ variant = 'body', tone = 'label', style, ...props }: Props): ReactNode {
  const colors = useColors();
  return <NativeText {...props} style={[typography[variant], { color: colors[tone] }, style]} />;
}
