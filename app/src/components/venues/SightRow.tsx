import { openSpansOn } from '@daymark/core/places/hours';
import type { Sight } from '@daymark/core/places/venue';
import { type CalendarDate, weekdayOf } from '@daymark/core/time/dates';
import { joinDetails } from '@daymark/core/wording/grammar';
import type { PropsWithChildren, ReactNode } from 'react';

import { ResultRow } from '@/components/views/ResultRow';
import { emblemOfVenue } from '@/lib/emblems';
import { formatDuration, weekdayName } from '@/lib/format';
import { venueWords } from '@/words/venue';

type Props = PropsWithChildren<{ sight: Sight; date?: CalendarDate; onPress: () => void }>;

export function SightRow({ sight, date, onPress, children }: Props): ReactNode {
  const closure =
    date &&
    openSpansOn(sight.hours, date).length === 0 &&
    venueWords.closedOn(weekdayName(weekdayOf(date), 'short'));
  return (
    <ResultRow
      title={sight.name}
      detail={joinDetails(sight.areaName, formatDuration(sight.minutes), closure)}
      emblem={emblemOfVenue(sight)}
      onPress={onPress}
    >
      {children}
    </ResultRow>
  );
}
