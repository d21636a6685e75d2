import type { Stop } from '@daymark/core/places/route';
import { joinDetails } from '@daymark/core/wording/grammar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Stepper } from '@/components/form/Stepper';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { DateRange } from '@/lib/calendar';
import { describeWhere } from '@/lib/format';
import { builderWords } from '@/words/builder';
import { spoken } from '@/words/grammar';
import { measureWords } from '@/words/measures';

type Props = {
  stop: Stop;
  stopNumber: number;
  stopCount: number;
  dates: DateRange | undefined;
  maxNights: number;
  onOpen: () => void;
  onChangeNights: (nights: number) => void;
};

export function StopRow({
  stop: { place, nights },
  stopNumber,
  stopCount,
  dates,
  maxNights,
  onOpen,
  onChangeNights,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const format = useFormat();
  const words = builderWords.stops;
  const detail = dates ? format.dateRange(dates.first, dates.last) : describeWhere(place);
  return (
    <View className={`pr-3.5 ${isLargeText ? 'pb-2' : 'flex-row items-center'}`}>
      <Tappable
        label={spoken(
          words.position(stopNumber, stopCount),
          place.name,
          measureWords.nights(nights),
          detail,
        )}
        className={`min-h-row flex-row items-center gap-2.5 py-2 pl-3 ${isLargeText ? '' : 'flex-1'}`}
        onPress={onOpen}
      >
        <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-accent px-2">
          <Text variant="small" tone="onAccent">
            {stopNumber}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="rowTitle">{place.name}</Text>
          <Text variant="caption" tone="secondary">
            {joinDetails(detail, words.edit)}
          </Text>
        </View>
      </Tappable>
      <View className={isLargeText ? 'pl-10' : ''}>
        <Stepper
          label={words.nightsIn(place.name)}
          unit={words.nightUnit(nights)}
          value={nights}
          min={1}
          max={maxNights}
          onChange={onChangeNights}
        />
      </View>
    </View>
  );
}
