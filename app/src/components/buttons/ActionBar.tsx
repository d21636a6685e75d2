import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';

import { type Action, Tappable } from './Tappable';

type Props = {
  actions: (Action & { icon: LucideIcon; isDestructive?: boolean; isDisabled?: boolean })[];
};

const NARROWEST = 52;

/** A card of labelled icons, which wraps when the text is large. */
export function ActionBar({ actions }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap rounded-card bg-card px-1">
      {actions.map(({ label, icon, isDestructive, isDisabled, onPress }) => {
        const tone = isDestructive ? 'danger' : 'accent';
        return (
          <Tappable
            key={label}
            label={label}
            disabled={isDisabled}
            className={`grow items-center gap-1 rounded-card py-3 ${isDisabled ? 'opacity-30' : ''}`}
            style={{ flexBasis: NARROWEST * fontScale }}
            onPress={onPress}
          >
            <Icon icon={icon} tone={tone} />
            <Text variant="small" tone={tone} className="text-center">
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
