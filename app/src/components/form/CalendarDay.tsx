import { type CalendarDate, getDayOfMonth } from '@daymark/core/time/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/hooks/useFormat';
import { type DateRange, isWithin } from '@/lib/calendar';
import { spoken } from '@/words/grammar';
import { measureWords } from '@/words/measures';

/** Seven columns must fit across a phone, however large its text. */
const MAX_TEXT_SCALE = 1.5;

type Props = {
  date: CalendarDate;
  selection: DateRange | null;
  isInMonth: boolean;
  isAllowed: boolean;
  onPress: () => void;
};

export function CalendarDay({ date, selection, isInMonth, isAllowed, onPress }: Props): ReactNode {
  const format = useFormat();
  const isSelected = selection !== null && isWithin(date, selection);
  const [isFirst, isLast] = [date === selection?.first, date === selection?.last];
  const isEnd = isFirst || isLast;
  const restingTone = isInMonth || isSelected ? 'label' : 'secondary';
  return (
    <Tappable
      label={spoken(format.fullDate(date), isSelected && measureWords.calendar.selected)}
      testID={`date-${date}`}
      disabled={!isAllowed}
      className={`h-11 flex-1 items-center justify-center ${isAllowed ? '' : 'opacity-30'}`}
      onPress={onPress}
    >
      {isSelected && (
        <View
          className={`absolute inset-y-0.5 bg-accent/15 ${isFirst ? 'left-1/2' : 'left-0'} ${isLast ? 'right-1/2' : 'right-0'}`}
        />
      )}
      <View
        className={`h-10 w-10 max-w-full items-center justify-center rounded-full ${isEnd ? 'bg-accent' : 'bg-accent/0'}`}
      >
        <Text
          variant={isInMonth || isEnd ? 'heading' : 'subtitle'}
          tone={isEnd ? 'onAccent' : restingTone}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
    </Tappable>
  );
}
