import type { TransportBooking, TransportType } from '@daymark/core/bookings/transport';
import { foldText } from '@daymark/core/text';

import { lines, sentences } from '../../../wording/sentences';
import type { Said } from '../answer';
import { webSearchLink } from '../links';
import { sayStays } from '../plan/aboutTrip';
import { bookingsInOrder, sayBooking } from '../plan/sayItems';
import type { Question } from './question';

const MOST_BOOKINGS_NAMED = 3;
const LIVE =
  'delay*, late, on time, on schedule, status, cancel*, gate, platform, terminal, board*, update*';

const TYPES: [TransportType, cues: string][] = [
  ['flight', 'flight*, fly*, plane*, land*, airline*, gate, take off'],
  ['train', 'train*, platform'],
  ['bus', 'bus, coach'],
  ['ferry', 'ferry, boat'],
  ['cruise', 'cruise, ship'],
];

export function bookingStatus(question: Question): Said {
  const { situation, mentions, text } = question;
  const type = TYPES.find(([, cues]) => mentions(cues))?.[0];
  if (!type && mentions('hotel*, room*, stay')) return sayStays(situation);
  if (!type && mentions('table, restaurant*, dinner, lunch, reservation*')) {
    return {
      text: sentences(
        "I can't see or confirm reservations at restaurants and sights, and being in the plan doesn't book them, so check with the place itself",
        !mentions('table, restaurant*, dinner, lunch') && sayStays(situation).text,
      ),
    };
  }
  const bookings = bookingsMeant(question, type);
  const unseen = "I can't see live delays, gates or cancellations, so check with the carrier.";
  if (bookings.length === 0) {
    return {
      text: sentences(`You have no ${type ?? 'travel'} saved on this trip`, unseen),
      links: /\d/.test(text) ? [webSearchLink('Look up its status', text)] : undefined,
      opens: 'add-booking',
    };
  }
  const wantsReference = mentions('reference, confirmation, code, pnr, locator');
  const saved = bookings.map((booking) =>
    sentences(
      sayBooking(situation, booking),
      wantsReference &&
        (booking.reference
          ? `Its reference is ${booking.reference}`
          : 'No reference is saved for it'),
    ),
  );
  return {
    text: lines(
      mentions(LIVE) && unseen,
      ...saved,
      !mentions(LIVE) && "That's as saved here; I can't see live changes.",
    ),
    links: bookings
      .filter(({ number }) => number !== '')
      .map(({ type: kind, carrier, number }) =>
        webSearchLink(`${number} status`, `${carrier} ${number} ${kind} status`.trim()),
      ),
  };
}

/** Those named by number, or else those of that type that are still to come. */
function bookingsMeant(
  { situation, text, mentions }: Question,
  type: TransportType | undefined,
): TransportBooking[] {
  const compact = (words: string): string => foldText(words).replaceAll(' ', '');
  const all = bookingsInOrder(situation);
  const named = all.filter(
    ({ number }) => compact(number) !== '' && compact(text).includes(compact(number)),
  );
  if (named.length > 0) return named;
  const typed = all.filter((booking) => !type || booking.type === type);
  const toCome = typed.filter(({ arriveAt }) => new Date(arriveAt) > situation.now);
  if (toCome.length === 0 || mentions('home, back, return')) return typed.slice(-1);
  return toCome.slice(0, MOST_BOOKINGS_NAMED);
}
