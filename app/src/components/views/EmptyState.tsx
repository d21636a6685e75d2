import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import type { Action } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { IconBadge } from './IconBadge';

type Props = {
  icon: LucideIcon;
  title: string;
  message: string;
  isError?: boolean;
  action?: Action & { isBusy?: boolean };
};

export function EmptyState({ icon, title, message, isError, action }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={`grow items-center justify-center gap-4 ${isLargeText ? 'px-1 py-4' : 'px-6 py-10'}`}
    >
      <IconBadge icon={icon} tone={isError ? 'danger' : 'accent'} shape="hero" />
      <View role={isError ? 'alert' : undefined} className="w-full max-w-xs gap-1">
        <Text variant="title" role="heading" aria-level={2} className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} className="min-w-44" />}
    </View>
  );
}
