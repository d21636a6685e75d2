import { isPast } from '@daymark/core/trips/timeline';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { BookingSheets } from '@/components/bookings/BookingSheets';
import { NextBookingCard } from '@/components/bookings/NextBookingCard';
import { Schedule } from '@/components/bookings/Schedule';
import { ToSortList } from '@/components/bookings/ToSortList';
import { Button } from '@/components/buttons/Button';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { EmptyState } from '@/components/views/EmptyState';
import { Notice } from '@/components/views/Notice';
import { Column, useContentStyle } from '@/components/views/Screen';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { bookingWords, toSortWords } from '@/words/bookings';

import type { TripTabProps } from './TripTabs';
import { useBookingsTab } from './useBookingsTab';

export function BookingsTab({ trip }: TripTabProps): ReactNode {
  const {
    now,
    schedule,
    nextEntry,
    tasks,
    sheet,
    handleChangeSheet,
    handleOpenEntry,
    handleFindHotel,
  } = useBookingsTab(trip);
  const contentStyle = useContentStyle();
  const { bottom } = useScreenEdges();

  return (
    <>
      <ScrollView contentContainerStyle={contentStyle}>
        {nextEntry && (
          <NextBookingCard entry={nextEntry} now={now} onPress={() => handleOpenEntry(nextEntry)} />
        )}
        <ConnectionNotice offlineAdvice={bookingWords.offlineAdvice} />
        {tasks.length > 0 && (
          <ToSortList trip={trip} tasks={tasks} onOpenSheet={handleChangeSheet} />
        )}
        {tasks.length === 0 && !isPast(trip, now) && (
          <Notice icon={CircleCheck} message={toSortWords.allSorted} />
        )}
        {schedule.length > 0 ? (
          <Schedule entries={schedule} tripDates={trip} onOpen={handleOpenEntry} />
        ) : (
          <EmptyState {...bookingWords.empty} icon={Ticket} />
        )}
      </ScrollView>
      <View style={{ paddingBottom: bottom }}>
        <Column className="flex-row flex-wrap gap-2 pt-2">
          <Button
            label={bookingWords.findHotel}
            look="secondary"
            isCompact
            className="grow basis-32"
            onPress={handleFindHotel}
          />
          <Button
            label={bookingWords.add}
            isCompact
            className="grow basis-32"
            onPress={() => handleChangeSheet({ kind: 'form', defaults: {} })}
          />
        </Column>
      </View>
      {sheet && <BookingSheets trip={trip} sheet={sheet} onChange={handleChangeSheet} />}
    </>
  );
}
