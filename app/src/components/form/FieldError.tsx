import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';

type Props = { message: string | undefined };

export function FieldError({ message }: Props): ReactNode {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-1.5 px-3.5 pb-2.5">
      <Icon icon={CircleAlert} tone="danger" size={14} />
      <Text variant="caption" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
