import type { ClockTime } from '@daymark/core/time/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import type { Tone } from '@/lib/theme';

import { Text } from './Text';

type Props = { time: ClockTime; tone?: Tone };

export function TimeText({ time, tone = 'accent' }: Props): ReactNode {
  const { digits, period } = useFormat().timeParts(time);
  return (
    <View className="flex-row gap-px">
      <Text variant="value" tone={tone}>
        {digits}
      </Text>
      {period && (
        <Text variant="tiny" tone="secondary">
          {period}
        </Text>
      )}
    </View>
  );
}
