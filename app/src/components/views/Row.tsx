import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { type Action, Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spoken } from '@/words/grammar';

import { Icon } from './Icon';

type RowProps = PropsWithChildren<{
  label: string;
  detail?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** An icon or a switch, which stays at the end of the row at any text size. */
  accessory?: ReactNode;
}>;

/** `children` follow the label, or go under it when the text is large. */
export function Row({
  label,
  detail,
  icon,
  isDestructive,
  accessory,
  children,
}: RowProps): ReactNode {
  const isLargeText = useIsLargeText();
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
        {isLargeText && children && <View className="items-start pt-1">{children}</View>}
      </View>
      {!isLargeText && children}
      {accessory}
    </View>
  );
}

type LinkRowProps = Omit<RowProps, 'children' | 'accessory'> &
  Action & {
    value?: string;
    /** Draws `value` in grey, for an optional field that has not been set. */
    isDefaultValue?: boolean;
  };

export function LinkRow({ value, isDefaultValue, onPress, ...row }: LinkRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Tappable label={spoken(row.label, value, row.detail)} onPress={onPress}>
      <Row
        {...row}
        accessory={!row.isDestructive && <Icon icon={ChevronRight} tone="secondary" size={16} />}
      >
        {!!value && (
          <Text
            variant={isDefaultValue ? 'subtitle' : 'value'}
            tone={isDefaultValue ? 'secondary' : 'accent'}
            className={isLargeText ? '' : 'max-w-[55%] text-right'}
          >
            {value}
          </Text>
        )}
      </Row>
    </Tappable>
  );
}
