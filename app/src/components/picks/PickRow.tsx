import type { CalendarDate } from '@daymark/core/time/dates';
import type { OwnSight } from '@daymark/core/trips/picks';
import { joinDetails } from '@daymark/core/wording/grammar';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useMemo } from 'react';

import { ResultRow } from '@/components/views/ResultRow';
import { useFormat } from '@/hooks/useFormat';
import { weekAround } from '@/lib/calendar';
import { emblemOfVenue } from '@/lib/emblems';
import { formatDuration } from '@/lib/format';
import { pickWords } from '@/words/picks';

import { PickBox } from './PickBox';
import { describeHoursOn, isClosedThroughout } from './tripHours';
import type { PickableSight } from './usePickableSights';

const MONDAY = 1;

type RowProps<Of> = { sight: Of; isPicked: boolean; onOpen: () => void; onToggle: () => void };

type Props = RowProps<PickableSight> & { dates: CalendarDate[]; today: CalendarDate };

export function PickRow({ sight, dates, today, onOpen, ...box }: Props): ReactNode {
  const format = useFormat();
  const isClosed = isClosedThroughout(sight.hours, dates);
  const hours = useMemo(
    () =>
      describeHoursOn(sight.hours, dates.length > 0 ? dates : weekAround(today, MONDAY), format),
    [sight.hours, dates, today, format],
  );
  return (
    <ResultRow
      title={sight.name}
      detail={joinDetails(
        formatDuration(sight.minutes),
        sight.isDayTrip ? pickWords.dayTripTo(sight.areaName) : sight.areaName,
      )}
      note={
        isClosed
          ? { text: pickWords.closedThroughout, tone: 'danger' }
          : { text: hours, tone: 'secondary' }
      }
      emblem={emblemOfVenue(sight)}
      onPress={onOpen}
    >
      <PickBox name={sight.name} {...box} />
    </ResultRow>
  );
}

export function OwnPickRow({ sight, onOpen, ...box }: RowProps<OwnSight>): ReactNode {
  return (
    <ResultRow
      title={sight.name}
      detail={joinDetails(formatDuration(sight.minutes), pickWords.own.badge)}
      emblem={{ icon: MapPin, tone: 'rest' }}
      onPress={onOpen}
    >
      <PickBox name={sight.name} {...box} />
    </ResultRow>
  );
}
