import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';

import { type Action, Tappable } from './Tappable';

type Props = Action & { icon?: LucideIcon; role?: 'button' | 'link' };

export function TextButton({ label, icon, role, onPress }: Props): ReactNode {
  return (
    <Tappable
      label={label}
      role={role}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1.5"
      onPress={onPress}
    >
      {icon && <Icon icon={icon} tone="accent" size={15} />}
      <Text variant="control" tone="accent" className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}
