import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SmallRoundButton } from '@/components/buttons/SmallRoundButton';
import { Text } from '@/components/text/Text';
import { Row } from '@/components/views/Row';
import { haptics } from '@/services/haptics';
import { commonWords } from '@/words/common';

import type { FieldProps } from './types';

type Props = FieldProps<number> & {
  min: number;
  max: number;
  step?: number;
  describe?: (value: number) => string;
};

export function StepperField({
  label,
  icon,
  value,
  min,
  max,
  step = 1,
  describe = String,
  onChange,
}: Props): ReactNode {
  function handleStep(next: number): void {
    haptics.select();
    onChange(Math.min(max, Math.max(min, next)));
  }

  return (
    <Row label={label} icon={icon}>
      <View className="-mr-1.5 flex-row items-center">
        <SmallRoundButton
          label={commonWords.decrease(label)}
          icon={Minus}
          isDisabled={value <= min}
          onPress={() => handleStep((Math.ceil(value / step) - 1) * step)}
        />
        <Text
          variant="heading"
          aria-live="polite"
          className={`text-center ${step > 1 ? 'min-w-16' : 'min-w-7'}`}
        >
          {describe(value)}
        </Text>
        <SmallRoundButton
          label={commonWords.increase(label)}
          icon={Plus}
          isDisabled={value >= max}
          onPress={() => handleStep((Math.floor(value / step) + 1) * step)}
        />
      </View>
    </Row>
  );
}
