import { type BookingInput, bookingInputSchema } from '@daymark/core/bookings/transport';
import { distanceKm } from '@daymark/core/geo/point';
import { MINUTES_A_DAY, toMinutes } from '@daymark/core/time/clock';
import { addMinutes } from '@daymark/core/time/instants';
import { wallClockAt } from '@daymark/core/time/zones';

import { type Draft, firstInstantAfter, instantOf, type Moment } from '../draft';
import { finishLeg, withSharedZone } from '../finishLeg';
import { usualMinutesAboard } from '../timeAboard';

/** For a stop that the atlas lacks, which is most often a small place nearby. */
const UNKNOWN_DISTANCE_KM = 60;
const SMALL_HOURS_MINUTES = 2 * 60;
const MORNING_MINUTES = 7 * 60;

export type Gap = 'type' | 'from' | 'to' | 'ends' | 'day' | 'time' | 'moment';

export type Completed = { booking: BookingInput; estimated?: 'departure' | 'arrival' };

/** Makes a booking of a draft, estimating one missing time, or says what has to be asked. */
export function completeBooking(written: Draft): Completed | { gap: Gap } {
  const draft = withSharedZone(written);
  const { type, from, to, depart, arrive } = draft;
  const date = depart.date ?? arrive.date;
  const minutes = depart.minutes ?? arrive.minutes;
  const [here, there] = [from, to].map(({ name, zone }) => name && zone);
  if (!type) return { gap: 'type' };
  if (!here || !there) return { gap: here ? 'to' : there ? 'from' : 'ends' };
  if (!date || minutes === undefined)
    return { gap: date ? 'time' : minutes === undefined ? 'moment' : 'day' };

  const aboard = usualMinutesAboard(
    type,
    from.point && to.point ? distanceKm(from.point, to.point) : UNKNOWN_DISTANCE_KM,
  );
  let moments = { depart, arrive };
  if (depart.minutes === undefined) {
    const landing = { date: arrive.date ?? date, minutes };
    moments = {
      depart: momentAt(addMinutes(instantOf(landing.date, minutes, there), -aboard), here),
      arrive: landing,
    };
  } else if (arrive.minutes === undefined) {
    const estimate = momentAt(addMinutes(instantOf(date, minutes, here), aboard), there);
    const isLaterDay = depart.date && arrive.date && arrive.date > estimate.date;
    // A night train, bus or ferry is timed to arrive in the morning.
    const isOvernight =
      type !== 'flight' &&
      estimate.date > date &&
      estimate.minutes > SMALL_HOURS_MINUTES &&
      estimate.minutes < MORNING_MINUTES;
    moments = {
      depart: { date, minutes },
      arrive:
        isLaterDay || isOvernight
          ? { date: isLaterDay ? arrive.date : estimate.date, minutes: MORNING_MINUTES }
          : estimate,
    };
  } else if (!depart.date) {
    const dayBefore = addMinutes(instantOf(date, arrive.minutes, there), -MINUTES_A_DAY);
    moments = { depart: momentAt(firstInstantAfter(dayBefore, minutes, here), here), arrive };
  }

  const { data: booking } = bookingInputSchema.safeParse(finishLeg({ ...draft, ...moments }));
  if (!booking) return { gap: 'moment' };
  if (depart.minutes === undefined) return { booking, estimated: 'departure' };
  return { booking, estimated: arrive.minutes === undefined ? 'arrival' : undefined };
}

function momentAt(instant: string, zone: string): Required<Moment> {
  const { date, time } = wallClockAt(instant, zone);
  return { date, minutes: toMinutes(time) };
}
