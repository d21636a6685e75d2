import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import type { Option } from '@/lib/options';
import { MAX_BAR_FONT_SCALE, shadows } from '@/lib/theme';
import { haptics } from '@/services/haptics';

import { Tappable } from './Tappable';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  isTabs?: boolean;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  isTabs,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-poster bg-fill"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.value}
            label={option.label}
            {...(isTabs
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            className="min-h-11 shrink grow rounded-full p-[3px]"
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
          >
            <View
              className={`grow justify-center rounded-full px-1.5 ${isSelected ? 'bg-thumb' : 'bg-fill'}`}
              style={isSelected && shadows.control}
            >
              <Text
                variant="control"
                tone={isSelected ? 'label' : 'secondary'}
                maxFontSizeMultiplier={isTabs ? MAX_BAR_FONT_SCALE : undefined}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
