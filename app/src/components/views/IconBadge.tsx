import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

const TINTS = {
  accent: 'bg-accent/15',
  meal: 'bg-meal/15',
  rest: 'bg-rest/15',
  travel: 'bg-travel/15',
  danger: 'bg-danger/15',
};

const SHAPES = {
  dot: { className: 'h-8 w-8 rounded-full', iconSize: 17 },
  tile: { className: 'h-[42px] w-[42px] rounded-xl', iconSize: 21 },
  hero: { className: 'h-20 w-20 rounded-full', iconSize: 36 },
};

export type Emblem = { icon: LucideIcon; tone: keyof typeof TINTS };

type Props = Emblem & { shape?: keyof typeof SHAPES };

export function IconBadge({ icon, tone, shape = 'dot' }: Props): ReactNode {
  const { className, iconSize } = SHAPES[shape];
  return (
    <View className={`items-center justify-center ${className} ${TINTS[tone]}`}>
      <Icon icon={icon} tone={tone} size={iconSize} />
    </View>
  );
}
