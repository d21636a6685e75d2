import { isSubstance } from '@daymark/planner/repair/itemKinds';
import { midSentence } from '@daymark/planner/wording/phrases';

import { dayAt, dayOf, type Draft, type Outcome } from './draft/draft';
import { hasBegun, isAppointment, visitsIn } from './draft/items';
import type { Asked } from './editCall';
import { refill } from './outings/refill';
import { sayDate, sayItems } from './wording/say';

export function cancelDayTrip(draft: Draft, { date }: Asked<'cancelDayTrip'>): Outcome {
  const day = dayAt(draft, date);
  const out = day?.items.find(({ role }) => role === 'outing');
  if (!day || !out) {
    const isBooked =
      day?.items.some(({ dayTrip }) => dayTrip) && day.items.some(({ bookingId }) => bookingId);
    const state = isBooked
      ? 'follows your bookings, so remove those in the Bookings tab first'
      : 'already has no day trip';
    return { draft, text: `${sayDate(draft, { date })} ${state}` };
  }

  const outing = `day trip to ${midSentence(out.placeName)}`;
  if (hasBegun(draft, out))
    return {
      draft,
      text: `Your ${outing} is under way. Tell me what to skip, or when you want to be back`,
    };
  const staying = day.items.filter(
    (item) => isAppointment(item) || (isSubstance(item) && !item.dayTrip),
  );
  const inTown = refill(draft, day, { staying });
  if (!inTown)
    return {
      draft,
      text: `I can't plan ${sayDate(draft, day)} in town around ${sayItems(staying)}`,
    };
  const visits = visitsIn(dayOf(inTown, out));
  return {
    draft: inTown,
    text: `The ${outing} is off, and ${sayDate(draft, day)} is spent in ${day.placeName}${visits.length > 0 ? `, with ${sayItems(visits)}` : ''}`,
  };
}
