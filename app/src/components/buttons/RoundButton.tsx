import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Glass } from '@/components/views/Glass';
import { Icon } from '@/components/views/Icon';

import { type Action, Tappable } from './Tappable';

type Props = Action & { icon: LucideIcon; isPrimary?: boolean; isLarge?: boolean };

export function RoundButton({ label, icon, isPrimary, isLarge, onPress }: Props): ReactNode {
  return (
    <Glass>
      <Tappable
        label={label}
        className={`items-center justify-center rounded-full ${isLarge ? 'h-14 w-14' : 'h-11 w-11'} ${isPrimary ? 'bg-accent' : ''}`}
        onPress={onPress}
      >
        <Icon icon={icon} tone={isPrimary ? 'onAccent' : 'label'} size={22} />
      </Tappable>
    </Glass>
  );
}
