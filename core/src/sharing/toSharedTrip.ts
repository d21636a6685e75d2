import { minutesAboard } from '../bookings/dates';
import { getDisplayTime } from '../bookings/displayTime';
import type { TransportType } from '../bookings/transport';
import type { Day } from '../plan/day';
import { durationOf, type PlanItem } from '../plan/item';
import type { CalendarDate } from '../time/dates';
import type { TripDetail } from '../trips/trip';
import { type SharedTrip, sharedTripSchema } from './sharedContent';

type ItineraryItem = PlanItem & { transportType: TransportType | null };
type ItineraryDay = Omit<Day, 'items'> & { items: ItineraryItem[] };

/** A trip in the shape of `SharedTrip`, with its private fields still present. */
export type Itinerary = Omit<TripDetail, 'days' | 'departure'> & {
  days: ItineraryDay[];
  departure?: ItineraryDay;
};

export function toSharedTrip(trip: TripDetail): SharedTrip {
  return sharedTripSchema.parse(toItinerary(trip));
}

export function toItinerary(trip: TripDetail): Itinerary {
  function toItem(item: PlanItem, date: CalendarDate): ItineraryItem {
    const booking = trip.bookings.find(({ id }) => id === item.bookingId);
    if (!booking) return { ...item, transportType: null };
    // The stored title is editable, so it may contain the booking's reference.
    const title = `${booking.fromName} → ${booking.toName}`;
    const startTime = getDisplayTime(item, date, [booking]);
    // `item.endTime` is in the day's time zone and clipped to its date, so it can misstate the length.
    const isSpanExact = startTime === item.startTime && durationOf(item) === minutesAboard(booking);
    const endTime = isSpanExact ? item.endTime : null;
    return { ...item, title, startTime, endTime, placeName: '', transportType: booking.type };
  }
  const toDay = (day: Day): ItineraryDay => ({
    ...day,
    items: day.items.map((item) => toItem(item, day.date)),
  });

  return {
    ...trip,
    days: trip.days.map(toDay),
    departure: trip.departure && toDay(trip.departure),
    stays: trip.stays.filter(({ status }) => status === 'confirmed'),
  };
}
