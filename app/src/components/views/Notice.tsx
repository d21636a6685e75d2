import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Action, Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon } from './Icon';

type Props = { message: string; icon?: LucideIcon; isError?: boolean; action?: Action };

export function Notice({ message, icon, isError, action }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className={`flex-row items-center gap-2.5 rounded-card px-3.5 ${isError ? 'bg-danger/10' : 'bg-fill'}`}
    >
      <Icon
        icon={icon ?? (isError ? CircleAlert : Info)}
        tone={isError ? 'danger' : 'secondary'}
        size={18}
      />
      <View className={`flex-1 ${isLargeText ? 'items-start' : 'flex-row items-center gap-2.5'}`}>
        <Text variant="caption" className="shrink grow py-3">
          {message}
        </Text>
        {action && (
          <Tappable
            {...action}
            className={`min-h-11 min-w-11 justify-center ${isLargeText ? '-mt-2 mb-2' : ''}`}
          >
            <Text variant="control" className="underline">
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}
