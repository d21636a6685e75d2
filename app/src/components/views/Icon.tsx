import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import type { Tone } from '@/lib/theme';

type Props = { icon: LucideIcon; tone?: Tone; size?: number };

export function Icon({ icon: Drawing, tone = 'label', size = 20 }: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[tone]} size={size} />
    </View>
  );
}
