import { isBookingOutside, isStayOutside, type TripDates } from '@daymark/core/bookings/dates';
import type { ScheduleEntry } from '@daymark/core/bookings/schedule';
import { weekdayOf } from '@daymark/core/time/dates';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { useTimeColumnWidth } from '@/components/plan/useTimeColumnWidth';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { TimeText } from '@/components/text/TimeText';
import { TicketThumbnails } from '@/components/tickets/TicketThumbnails';
import { Chip } from '@/components/views/Chip';
import { IconBadge } from '@/components/views/IconBadge';
import { RowGroup } from '@/components/views/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { weekdayName } from '@/lib/format';
import { bookingWords } from '@/words/bookings';
import { spoken } from '@/words/grammar';

import { describeEntry } from './scheduleText';

type Props = {
  entries: ScheduleEntry[];
  tripDates: TripDates;
  onOpen: (entry: ScheduleEntry) => void;
};

/** Stays and transport, grouped by date. */
export function Schedule({ entries, tripDates, onOpen }: Props): ReactNode {
  const format = useFormat();
  const dates = [...new Set(entries.map(({ date }) => date))];
  return dates.map((date) => (
    <Fragment key={date}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <SectionHeading>{`${weekdayName(weekdayOf(date))} ${format.date(date)}`}</SectionHeading>
        {entries.some((entry) => entry.date === date && isEntryOutside(entry, tripDates)) && (
          <Chip label={bookingWords.outsideTrip} />
        )}
      </View>
      <RowGroup>
        {entries
          .filter((entry) => entry.date === date)
          .map((entry) => (
            <ScheduleRow
              key={entry.kind === 'travel' ? entry.booking.id : entry.stay.id}
              entry={entry}
              onPress={() => onOpen(entry)}
            />
          ))}
      </RowGroup>
    </Fragment>
  ));
}

function isEntryOutside(entry: ScheduleEntry, tripDates: TripDates): boolean {
  return entry.kind === 'travel'
    ? isBookingOutside(entry.booking, tripDates)
    : isStayOutside(entry.stay, tripDates);
}

function ScheduleRow({ entry, onPress }: { entry: ScheduleEntry; onPress: () => void }): ReactNode {
  const isLargeText = useIsLargeText();
  const format = useFormat();
  const timeWidth = useTimeColumnWidth();
  const { bookingId, emblem, title, detail } = describeEntry(entry, format);
  const timeText = !!entry.time && <TimeText time={entry.time} />;
  return (
    <View className="flex-row items-center pr-2">
      <Tappable
        label={spoken(title, entry.time && format.time(entry.time), detail)}
        testID="booking-row"
        className="flex-1 flex-row items-center gap-2 py-2.5 pl-3.5 pr-1.5"
        onPress={onPress}
      >
        {!isLargeText && <View style={{ width: timeWidth }}>{timeText}</View>}
        <IconBadge {...emblem} />
        <View className="flex-1 pl-0.5">
          {isLargeText && timeText}
          <Text variant="rowTitle" numberOfLines={3}>
            {title}
          </Text>
          {detail !== '' && (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          )}
        </View>
      </Tappable>
      {entry.kind !== 'check-out' && <TicketThumbnails bookingId={bookingId} />}
    </View>
  );
}
