import { findNextEntry, type ScheduleEntry, scheduleOf } from '@daymark/core/bookings/schedule';
import { listToSort, type LooseEnd } from '@daymark/core/bookings/toSort';
import type { TripDetail } from '@daymark/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';

import { getCompletedTasksAtom } from '@/atoms/completedTasks';
import type { BookingSheetState, SetBookingSheet } from '@/components/bookings/bookingSheetState';
import { usePassport } from '@/components/info/usePassport';
import { useGate } from '@/hooks/useGate';
import { useNow } from '@/hooks/useNow';

const MEMBER_ONLY_SHEETS: BookingSheetState['kind'][] = ['form', 'delete'];

type BookingsTab = {
  now: Date;
  schedule: ScheduleEntry[];
  nextEntry: ScheduleEntry | undefined;
  tasks: LooseEnd[];
  sheet: BookingSheetState | null;
  handleChangeSheet: SetBookingSheet;
  handleOpenEntry: (entry: ScheduleEntry) => void;
  handleFindHotel: () => void;
};

export function useBookingsTab(trip: TripDetail): BookingsTab {
  const navigation = useNavigation();
  const passGate = useGate();
  const now = useNow();
  const passport = usePassport();
  const completedKeys = useAtomValue(getCompletedTasksAtom(trip.id));
  const [sheet, setSheet] = useState<BookingSheetState | null>(null);

  const schedule = useMemo(() => scheduleOf(trip), [trip]);
  const allTasks = useMemo(() => listToSort(trip, now, passport), [trip, now, passport]);

  async function handleChangeSheet(newSheet: BookingSheetState | null): Promise<void> {
    const isGated = newSheet !== null && MEMBER_ONLY_SHEETS.includes(newSheet.kind);
    if (isGated && !(await passGate({ needs: 'member', reason: 'add-booking' }))) return;
    setSheet(newSheet);
  }

  function handleOpenEntry(entry: ScheduleEntry): void {
    if (entry.kind !== 'travel' && entry.stay.hotelId !== null) {
      navigation.navigate('Stay', { stayId: entry.stay.id });
    } else {
      setSheet({ kind: 'details', entry });
    }
  }

  return {
    now,
    schedule,
    nextEntry: findNextEntry(schedule, now),
    tasks: allTasks.filter((task) => !('key' in task && completedKeys.includes(task.key))),
    sheet,
    handleChangeSheet: (newSheet) => void handleChangeSheet(newSheet),
    handleOpenEntry,
    handleFindHotel: () => navigation.navigate('HotelSearch', { tripId: trip.id }),
  };
}
