import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon } from './Icon';

const OUTLINES = {
  secondary: 'border-separator',
  accent: 'border-accent',
  meal: 'border-meal',
  rest: 'border-rest',
  danger: 'border-danger',
  onPoster: 'border-transparent bg-scrim/90',
};

type Props = { label: string; icon?: LucideIcon; tone?: keyof typeof OUTLINES };

export function Chip({ label, icon, tone = 'secondary' }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const regularSpacing = icon ? 'gap-[3px] px-1.5' : 'px-2';
  return (
    <View
      className={`min-h-6 max-w-full flex-row items-center rounded-card border ${isLargeText ? 'gap-1.5 px-3' : regularSpacing} ${OUTLINES[tone]}`}
    >
      {icon && <Icon icon={icon} tone={tone} size={isLargeText ? 18 : 12} />}
      <Text variant="small" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
