import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';

import { type Action, Tappable } from './Tappable';

type Props = Action & {
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected: boolean;
  role?: 'checkbox' | 'radio' | 'button';
};

export function FilterChip({
  label,
  icon,
  trailingIcon,
  isSelected,
  role = 'checkbox',
  onPress,
}: Props): ReactNode {
  const tone = isSelected ? 'card' : 'label';
  return (
    <Tappable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      className="min-h-11 max-w-full justify-center rounded-full py-1"
      onPress={onPress}
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-poster border px-3 ${isSelected ? 'border-label bg-label' : 'border-separator bg-card'}`}
      >
        {icon && <Icon icon={icon} tone={tone} size={14} />}
        <Text variant="subtitle" tone={tone} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={14} />}
      </View>
    </Tappable>
  );
}
