import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import type { BookingType } from '@/lib/bookingForm';
import { layout } from '@/lib/theme';
import { haptics } from '@/services/haptics';
import { bookingFormWords, bookingWords } from '@/words/bookings';

import { BOOKING_ICONS } from './bookingIcons';
import { DoubtNote } from './DoubtNote';

type Props = {
  types: readonly BookingType[];
  value: BookingType;
  isDoubtful: boolean;
  onChange: (type: BookingType) => void;
};

export function BookingTypePicker({ types, value, isDoubtful, onChange }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();

  function handleSelect(type: BookingType): void {
    haptics.select();
    onChange(type);
  }

  return (
    <View className="rounded-card bg-card">
      <View role="radiogroup" aria-label={bookingFormWords.type} className="flex-row flex-wrap p-1">
        {types.map((type) => {
          const isSelected = type === value;
          const tone = isSelected ? 'onAccent' : 'secondary';
          return (
            <Tappable
              key={type}
              role="radio"
              label={bookingWords.types[type]}
              aria-checked={isSelected}
              className={`grow items-center gap-1 rounded-[14px] py-2.5 ${isSelected ? 'bg-accent' : 'bg-card'}`}
              style={{ flexBasis: layout.touchTarget * fontScale }}
              onPress={() => handleSelect(type)}
            >
              <Icon icon={BOOKING_ICONS[type]} tone={tone} />
              <Text variant="small" tone={tone}>
                {bookingWords.types[type]}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <DoubtNote isVisible={isDoubtful} />
    </View>
  );
}
