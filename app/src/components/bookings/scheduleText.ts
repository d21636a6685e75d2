import type { ScheduleEntry, StayEntry } from '@daymark/core/bookings/schedule';
import { isRoomReadyAt } from '@daymark/core/bookings/stay';
import { toMinutes } from '@daymark/core/time/clock';
import { joinDetails } from '@daymark/core/wording/grammar';
import LogOut from 'lucide-react-native/icons/log-out';

import type { Emblem } from '@/components/views/IconBadge';
import { describeArrival, describeNights, describeService } from '@/lib/bookingText';
import type { Formatter } from '@/lib/format';
import { bookingWords } from '@/words/bookings';

import { BOOKING_ICONS } from './bookingIcons';

type EntryDescription = {
  /** The id of the entry's transport booking or stay. */
  bookingId: string;
  emblem: Emblem;
  title: string;
  detail: string;
};

export function describeEntry(entry: ScheduleEntry, format: Formatter): EntryDescription {
  if (entry.kind === 'travel') {
    const { id, type, fromName, toName, number, carrier, reference } = entry.booking;
    // A flight number is recognisable alone, but a bare "131" is not.
    const service = number && type !== 'flight' ? describeService(entry.booking) : number;
    return {
      bookingId: id,
      emblem: { icon: BOOKING_ICONS[type], tone: 'travel' },
      title: bookingWords.route(fromName, toName),
      detail: joinDetails(
        service || carrier,
        describeArrival(entry.booking, format),
        reference && bookingWords.reference(reference),
      ),
    };
  }

  const { id, hotelId, hotelName, rooms } = entry.stay;
  if (entry.kind === 'check-out') {
    return {
      bookingId: id,
      emblem: { icon: LogOut, tone: 'accent' },
      title: joinDetails(bookingWords.checkOut, hotelName),
      detail: '',
    };
  }
  return {
    bookingId: id,
    emblem: { icon: BOOKING_ICONS.stay, tone: 'accent' },
    title: joinDetails(describeCheckIn(entry), hotelName),
    detail: joinDetails(
      hotelId && bookingWords.confirmed,
      describeNights(entry.stay),
      ...rooms.map(({ beds }) => beds),
    ),
  };
}

/** Names the arrival at a stay as the plan does: a check-in, or a bag drop before rooms are ready. */
export function describeCheckIn({ time }: StayEntry): string {
  const isBagDrop = time !== undefined && !isRoomReadyAt(toMinutes(time));
  return isBagDrop ? bookingWords.bagDrop : bookingWords.checkIn;
}
