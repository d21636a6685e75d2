import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/views/Icon';

import { type Action, Tappable } from './Tappable';

type Props = Action & { icon: LucideIcon; isDisabled?: boolean };

/** Drawn small to sit in a row, with a full-size touch target. */
export function SmallRoundButton({ label, icon, isDisabled, onPress }: Props): ReactNode {
  return (
    <Tappable
      label={label}
      disabled={isDisabled}
      className="h-11 w-11 items-center justify-center rounded-full"
      onPress={onPress}
    >
      <View
        className={`h-8 w-8 items-center justify-center rounded-full bg-fill ${isDisabled ? 'opacity-40' : ''}`}
      >
        <Icon icon={icon} size={17} />
      </View>
    </Tappable>
  );
}
