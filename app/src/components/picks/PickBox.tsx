import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Icon } from '@/components/views/Icon';
import { pickWords } from '@/words/picks';

type Props = { name: string; isPicked: boolean; onToggle: () => void };

export function PickBox({ name, isPicked, onToggle }: Props): ReactNode {
  return (
    <Tappable
      label={pickWords.pick(name)}
      role="checkbox"
      aria-checked={isPicked}
      className="-mr-2 w-14 items-center justify-center self-stretch"
      onPress={onToggle}
    >
      <View
        className={`h-[26px] w-[26px] items-center justify-center rounded-full border ${isPicked ? 'border-accent bg-accent' : 'border-secondary'}`}
      >
        {isPicked && <Icon icon={Check} tone="onAccent" size={16} />}
      </View>
    </Tappable>
  );
}
