import { type BookingInput, transportTypeSchema } from '@daymark/core/bookings/transport';
import type { Reply } from '@daymark/core/chat/message';
import { listDates } from '@daymark/core/time/dates';
import { wallClockAt } from '@daymark/core/time/zones';

import type { Situation } from '../../situation';
import { sayDay } from '../../wording/days';
import { capitalise, type Part, sayList } from '../../wording/sentences';
import { sayTime } from '../../wording/times';
import type { Completed, Gap } from './completeBooking';
import type { Mentioned } from './readMention';

const MOST_DAY_BUTTONS = 8;

/** "flight BA548 from London to Rome", or "the train from Paris to Lyon". */
export function sayBooking({ type, number, fromName, toName }: BookingInput): string {
  return `${number ? `${type} ${number}` : `the ${type}`} from ${fromName} to ${toName}`;
}

export function sayOffer(
  { trip, traveller }: Situation,
  { booking, estimated }: Completed,
): Part[] {
  const leaves = wallClockAt(booking.departAt, booking.departTz);
  const arrives = wallClockAt(booking.arriveAt, booking.arriveTz);
  const about = (end: Completed['estimated']): string => (estimated === end ? 'about ' : '');
  const changesClock = wallClockAt(booking.arriveAt, booking.departTz).time !== arrives.time;
  const departure = `on ${sayDay(leaves.date)} at ${about('departure')}${sayTime(leaves.time, traveller)}`;
  const arrival = `${arrives.date === leaves.date ? '' : `on ${sayDay(arrives.date)} `}at ${about('arrival')}${sayTime(arrives.time, traveller)}`;
  return [
    `${sayBooking(booking)} leaves ${departure} and arrives ${arrival}${changesClock ? ' local time' : ''}`,
    estimated && `the ${estimated} is my estimate, so change it if your ticket says otherwise`,
    (arrives.date < trip.startDate || leaves.date > trip.endDate) &&
      "that is outside this trip's dates",
  ];
}

export function askFor(
  { trip }: Situation,
  gap: Gap,
  { type, from, to, openDates = [] }: Mentioned,
): Pick<Reply, 'text' | 'choices'> {
  const journey = `the ${type}${to.name ? ` to ${to.name}` : ''}`;
  const unknown = (name: string | undefined): string => (name ? `I don't know ${name}. ` : '');
  switch (gap) {
    case 'type':
      return {
        text: `Is that a ${sayList(transportTypeSchema.options, 'or')}?`,
        choices: transportTypeSchema.options.map(capitalise),
      };
    case 'ends':
      return { text: `Where does the ${type} leave from, and where does it go?` };
    case 'from':
      return { text: `${unknown(from.name)}Where does ${journey} leave from?` };
    case 'to':
      return { text: `${unknown(to.name)}Where does the ${type} from ${from.name} go?` };
    case 'time':
      return { text: `What time does ${journey} leave?` };
    case 'moment':
      return { text: `What day and time does ${journey} leave?` };
    case 'day': {
      const dates = openDates.length > 1 ? openDates : listDates(trip.startDate, trip.endDate);
      return {
        text: `Which day is ${journey}?`,
        choices: dates.length <= MOST_DAY_BUTTONS ? dates.map(sayDay) : undefined,
      };
    }
  }
}
