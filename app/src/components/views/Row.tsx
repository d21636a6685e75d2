import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { type Action, Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { spoken } from '@/words/grammar';

import { Icon } from './Icon';

type RowProps = PropsWithChildren<{
  label: string;
  detail?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}>;

export function Row({ label, detail, icon, isDestructive, children }: RowProps): ReactNode {
  return (
    <View className="min-h-row flex-row items-center gap-2.5 px-3.5">
      {icon && <Icon icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      <View className="flex-1 py-2.5">
        <Text tone={isDestructive ? 'danger' : 'label'}>{label}</Text>
        {!!detail && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

type LinkRowProps = Omit<RowProps, 'children'> &
  Action & {
    value?: string;
    /** Draws `value` in grey, for an optional field that has not been set. */
    isDefaultValue?: boolean;
  };

export function LinkRow({ value, isDefaultValue, onPress, ...row }: LinkRowProps): ReactNode {
  return (
    <Tappable label={spoken(row.label, value, row.detail)} onPress={onPress}>
      <Row {...row}>
        {!!value && (
          <Text
            variant={isDefaultValue ? 'subtitle' : 'value'}
            tone={isDefaultValue ? 'secondary' : 'accent'}
            className="max-w-[55%] text-right"
          >
            {value}
          </Text>
        )}
        {!row.isDestructive && <Icon icon={ChevronRight} tone="secondary" size={16} />}
      </Row>
    </Tappable>
  );
}
