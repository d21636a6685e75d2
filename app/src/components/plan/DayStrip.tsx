import { type Day, everyDay } from '@daymark/core/plan/day';
import { getDayOfMonth, weekdayOf } from '@daymark/core/time/dates';
import { findToday } from '@daymark/core/trips/timeline';
import type { TripDetail } from '@daymark/core/trips/trip';
import { type ReactNode, useMemo } from 'react';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { Strip } from '@/components/views/Strip';
import { useFormat } from '@/hooks/useFormat';
import { weekdayName } from '@/lib/format';
import { nameOfDay } from '@/lib/planRows';
import type { Tone } from '@/lib/theme';
import { spoken } from '@/words/grammar';
import { planWords } from '@/words/plan';

type Props = { trip: TripDetail; selected: Day; now: Date; onSelect: (day: Day) => void };

export function DayStrip({ trip, selected, now, onSelect }: Props): ReactNode {
  const format = useFormat();
  const days = everyDay(trip);
  const today = useMemo(() => findToday(trip, now), [trip, now]);

  function toneOf(day: Day): Tone {
    if (day === selected) return 'onAccent';
    if (day === today) return 'accent';
    return today && day.date < today.date ? 'secondary' : 'label';
  }

  return (
    <Strip
      role="tablist"
      label={planWords.days}
      focusIndex={days.indexOf(selected)}
      className="justify-center gap-2"
    >
      {days.map((day) => {
        const outline =
          day === trip.departure ? 'border-dashed border-secondary/50' : 'border-transparent';
        return (
          <Tappable
            key={day.id}
            label={spoken(nameOfDay(trip, day), format.dateWithWeekday(day.date))}
            role="tab"
            aria-selected={day === selected}
            className={`min-h-row min-w-12 items-center justify-center rounded-[14px] border px-1 ${day === selected ? 'border-accent bg-accent' : outline}`}
            onPress={() => onSelect(day)}
          >
            <Text variant="overline" tone={toneOf(day)}>
              {weekdayName(weekdayOf(day.date), 'short')}
            </Text>
            <Text variant="heading" tone={toneOf(day)} className="-mt-0.5">
              {getDayOfMonth(day.date)}
            </Text>
          </Tappable>
        );
      })}
    </Strip>
  );
}
