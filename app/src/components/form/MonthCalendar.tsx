import { type CalendarDate, monthOf, weekdayOf } from '@daymark/core/time/dates';
import { useAtomValue } from 'jotai';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { settingsAtom } from '@/atoms/settings';
import { FilterChip } from '@/components/buttons/FilterChip';
import { SmallRoundButton } from '@/components/buttons/SmallRoundButton';
import { Text } from '@/components/text/Text';
import { Strip } from '@/components/views/Strip';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import {
  addMonths,
  type DateRange,
  isWithin,
  listMonths,
  monthKeyOf,
  weekAround,
  weeksOf,
  yearOf,
} from '@/lib/calendar';
import { formatMonth, monthName, weekdayName } from '@/lib/format';
import { measureWords } from '@/words/measures';

import { CalendarDay } from './CalendarDay';

/** With no more months than this, the arrows are quick enough. */
const FEW_MONTHS = 3;

type Props = {
  bounds: DateRange;
  /** A nearer limit on what can be picked, which leaves the later months there to look at. */
  latest?: CalendarDate;
  /** Its month opens when nothing is selected. The default is the first of `bounds`. */
  initialDate?: CalendarDate;
  selection: DateRange | null;
  onPick: (date: CalendarDate) => void;
};

/** Neither phone has a picker for a range of dates, so this one serves every platform. */
export function MonthCalendar({
  bounds,
  latest = bounds.last,
  initialDate = bounds.first,
  selection,
  onPick,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const { firstWeekday } = useAtomValue(settingsAtom);
  const [month, setMonth] = useState(
    monthKeyOf(selection && isWithin(selection.first, bounds) ? selection.first : initialDate),
  );
  const months = listMonths(bounds);

  return (
    <View className="gap-2">
      {months.length > FEW_MONTHS && (
        <Strip
          role="radiogroup"
          label={measureWords.calendar.month}
          focusIndex={months.indexOf(month)}
        >
          {months.map((each) => (
            <FilterChip
              key={each}
              role="radio"
              label={
                yearOf(each) === yearOf(bounds.first) ? monthName(monthOf(each)) : formatMonth(each)
              }
              isSelected={each === month}
              onPress={() => setMonth(each)}
            />
          ))}
        </Strip>
      )}
      <View className="gap-0.5 rounded-card bg-card p-2">
        <View className="flex-row items-center pl-2.5">
          <Text variant="heading" aria-live="polite" className="flex-1">
            {formatMonth(month)}
          </Text>
          <SmallRoundButton
            label={measureWords.calendar.previous}
            icon={ChevronLeft}
            isDisabled={month === months[0]}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <SmallRoundButton
            label={measureWords.calendar.next}
            icon={ChevronRight}
            isDisabled={month === months.at(-1)}
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </View>
        <View aria-hidden className="flex-row py-1">
          {weekAround(bounds.first, firstWeekday).map((date) => (
            <Text
              key={date}
              variant="overline"
              tone="secondary"
              numberOfLines={1}
              className="flex-1 text-center"
            >
              {weekdayName(weekdayOf(date), isLargeText ? 'narrow' : 'short')}
            </Text>
          ))}
        </View>
        {weeksOf(month, firstWeekday).map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map((date) => (
              <CalendarDay
                key={date}
                date={date}
                selection={selection}
                isInMonth={monthKeyOf(date) === month}
                isAllowed={isWithin(date, bounds) && date <= latest}
                onPress={() => onPick(date)}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
