import type { Occupancy } from '@daymark/core/hotels/criteria';
import {
  type ChosenRoom,
  listFittingBeds,
  type Rate,
  type RoomPreference,
} from '@daymark/core/hotels/rooms';
import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/buttons/FilterChip';
import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { describeSaving, formatDeadline } from '@/lib/hotelText';
import { spoken } from '@/words/grammar';
import { hotelDetailWords as words, hotelWords } from '@/words/hotels';

import { describePrice, PriceTag } from './PriceTag';
import { RadioMark } from './RadioMark';

type Props = {
  room: ChosenRoom;
  occupancy: Occupancy;
  timeZone: string;
  onChange: (preference: RoomPreference) => void;
};

/** The beds and rates of the chosen type of room. */
export function RoomOptions({ room, occupancy, timeZone, onChange }: Props): ReactNode {
  return (
    <>
      <View
        role="radiogroup"
        aria-label={words.beds}
        className="flex-row flex-wrap gap-x-2 px-2.5 pb-1.5"
      >
        {listFittingBeds(room.offer, occupancy).map(({ id, label }) => (
          <FilterChip
            key={id}
            role="radio"
            icon={BedDouble}
            label={label}
            isSelected={id === room.bed.id}
            onPress={() => onChange({ bedId: id })}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={words.rates}>
        {room.offer.rates.map((rate) => (
          <RateRow
            key={rate.id}
            rate={rate}
            timeZone={timeZone}
            isSelected={rate.id === room.rate.id}
            onSelect={() => onChange({ rateId: rate.id })}
          />
        ))}
      </View>
    </>
  );
}

type RateRowProps = { rate: Rate; timeZone: string; isSelected: boolean; onSelect: () => void };

function RateRow({ rate, timeZone, isSelected, onSelect }: RateRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const format = useFormat();
  const { price, hasBreakfast, freeCancellationUntil } = rate;
  const board = hasBreakfast ? hotelWords.breakfast : words.roomOnly;
  const terms = freeCancellationUntil
    ? words.freeCancellationUntil(formatDeadline(freeCancellationUntil, timeZone, format))
    : words.noFreeCancellation;
  const saving = describeSaving(price);

  return (
    <Tappable
      role="radio"
      label={spoken(board, terms, describePrice(price), saving)}
      aria-checked={isSelected}
      onPress={onSelect}
    >
      <View
        className="flex-row flex-wrap items-center gap-x-2.5 border-separator p-3"
        style={{ borderTopWidth: StyleSheet.hairlineWidth }}
      >
        <RadioMark isSelected={isSelected} />
        <View className={`flex-1 ${isLargeText ? 'min-w-[80%]' : 'min-w-32'}`}>
          <Text variant="control">{board}</Text>
          <Text variant="caption" tone={freeCancellationUntil ? 'rest' : 'secondary'}>
            {terms}
          </Text>
          {saving && (
            <Text variant="small" tone="accent">
              {saving}
            </Text>
          )}
        </View>
        <PriceTag price={price} />
      </View>
    </Tappable>
  );
}
