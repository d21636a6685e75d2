import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SmallRoundButton } from '@/components/buttons/SmallRoundButton';
import { Text } from '@/components/text/Text';
import { haptics } from '@/services/haptics';
import { commonWords } from '@/words/common';

import type { FieldProps } from './types';

export type StepperProps = Omit<FieldProps<number>, 'icon'> & {
  min: number;
  max: number;
  step?: number;
  /** Shown under the value, where no visible label names it. */
  unit?: string;
  describe?: (value: number) => string;
};

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  unit,
  describe = String,
  onChange,
}: StepperProps): ReactNode {
  function handleStep(next: number): void {
    haptics.select();
    onChange(Math.max(min, Math.min(max, next)));
  }

  return (
    <View className="-mr-1.5 flex-row items-center">
      <SmallRoundButton
        label={commonWords.decrease(label)}
        icon={Minus}
        isDisabled={value <= min}
        onPress={() => handleStep((Math.ceil(value / step) - 1) * step)}
      />
      <View className={`items-center ${step > 1 ? 'min-w-16' : 'min-w-7'}`}>
        <Text variant="heading" aria-live="polite">
          {describe(value)}
        </Text>
        {!!unit && (
          <Text variant="small" tone="secondary" className="-mt-1 min-w-9 text-center">
            {unit}
          </Text>
        )}
      </View>
      <SmallRoundButton
        label={commonWords.increase(label)}
        icon={Plus}
        isDisabled={value >= max}
        onPress={() => handleStep((Math.floor(value / step) + 1) * step)}
      />
    </View>
  );
}
