import type { ClockTime } from '@daymark/core/time/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { TimeText } from '@/components/text/TimeText';
import { type Emblem, IconBadge } from '@/components/views/IconBadge';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spoken } from '@/words/grammar';

import { useTimeColumnWidth } from './useTimeColumnWidth';

type Props = {
  time: ClockTime;
  emblem: Emblem;
  title: string;
  detail: string;
  isStruckOut?: boolean;
};

/** A line of a preview, laid out like a row of the plan. */
export function TimedRow({ time, emblem, title, detail, isStruckOut }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const format = useFormat();
  const width = useTimeColumnWidth();
  const timeText = <TimeText time={time} tone={isStruckOut ? 'secondary' : 'accent'} />;
  return (
    <View
      accessible
      role="group"
      aria-label={spoken(title, format.time(time), detail)}
      className="flex-row gap-2"
    >
      {!isLargeText && (
        <View className="pt-2.5" style={{ width }}>
          {timeText}
        </View>
      )}
      <View className={`pt-1 ${isStruckOut ? 'opacity-70' : ''}`}>
        <IconBadge {...emblem} />
      </View>
      <View className="min-h-10 flex-1 justify-center pl-0.5">
        {isLargeText && timeText}
        <Text
          variant="rowTitle"
          tone={isStruckOut ? 'secondary' : 'label'}
          className={isStruckOut ? 'line-through' : ''}
          numberOfLines={3}
        >
          {title}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={5}>
          {detail}
        </Text>
      </View>
    </View>
  );
}
