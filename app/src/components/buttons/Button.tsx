import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { type Action, Tappable } from './Tappable';

const LOOKS = {
  primary: { surface: 'bg-accent', tone: 'onAccent' },
  secondary: { surface: 'bg-fill', tone: 'label' },
  danger: { surface: 'bg-danger', tone: 'onAccent' },
} as const;

type Props = Action & {
  icon?: LucideIcon;
  look?: keyof typeof LOOKS;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function Button({
  label,
  icon,
  look = 'primary',
  isCompact,
  isBusy,
  isDisabled,
  className = '',
  onPress,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const colors = useColors();
  const { surface, tone } = LOOKS[look];
  const height = isCompact ? 'min-h-11' : 'min-h-[54px]';
  return (
    <Tappable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-sheet py-2 ${isLargeText ? 'px-4' : 'px-6'} ${height} ${surface} ${isDisabled ? 'opacity-40' : ''} ${className}`}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && !isLargeText && <Icon icon={icon} tone={tone} size={18} />
      )}
      <Text variant={isCompact ? 'control' : 'heading'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
