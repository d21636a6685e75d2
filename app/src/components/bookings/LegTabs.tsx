import type { ReactNode } from 'react';

import { FilterChip } from '@/components/buttons/FilterChip';
import { Strip } from '@/components/views/Strip';
import type { LegValues } from '@/lib/bookingForm';
import { bookingWords, pasteWords } from '@/words/bookings';

import { BOOKING_ICONS } from './bookingIcons';

type Props = { legs: LegValues[]; selectedIndex: number; onSelect: (index: number) => void };

/** Switches between the legs of one pasted confirmation. */
export function LegTabs({ legs, selectedIndex, onSelect }: Props): ReactNode {
  return (
    <Strip role="radiogroup" label={pasteWords.journeys} focusIndex={selectedIndex}>
      {legs.map((leg, index) => (
        <FilterChip
          key={leg.id}
          role="radio"
          label={describeRoute(leg) ?? pasteWords.journey(index + 1)}
          icon={BOOKING_ICONS[leg.type]}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </Strip>
  );
}

function describeRoute({ departure, arrival }: LegValues): string | undefined {
  const from = departure.code || departure.name;
  const to = arrival.code || arrival.name;
  return from && to ? bookingWords.route(from, to) : undefined;
}
