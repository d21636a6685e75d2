import { isSameLeg } from '@daymark/core/bookings/parsedLeg';
import type { Reply } from '@daymark/core/chat/message';
import { daysBetween } from '@daymark/core/time/dates';

import type { Situation } from '../situation';
import { localNow } from '../understanding/entities/calendar';
import { type Part, sayCount, sentences } from '../wording/sentences';
import { completeBooking, type Completed } from './chat/completeBooking';
import { type Mention, readMention } from './chat/readMention';
import { askFor, sayBooking, sayOffer } from './chat/wordOffer';
import type { Draft } from './draft';
import { readDrafts, TooManyLegsError } from './readConfirmation';
import { isBoardingPass } from './structured/readBoardingPass';
import { isHtml } from './text/htmlToText';

/** More than anyone types, even over the few messages that answer the Assistant's questions. */
const TYPED = { mostCharacters: 600, mostLines: 5, mostInShortAnswers: 140 };

/** `isIncomplete` says that the reply is a question, whose answer should be joined to the mention. */
export type BookingReply = Reply & { isIncomplete: boolean };

/** Answers a message that mentions booked travel with an offer to add it, or with one question. */
export function offerBooking(situation: Situation, mention: Mention): BookingReply {
  if (isPasted(mention.text)) return offerPasted(situation, mention.text);
  const mentioned = readMention(situation, mention);
  const result = completeBooking(mentioned);
  if ('gap' in result)
    return { ...askFor(situation, result.gap, mentioned), topic: 'booking', isIncomplete: true };
  if (isInTrip(situation, result))
    return say(
      sentences(
        `${sayBooking(result.booking)} is already in this trip`,
        'you can change it in Bookings',
      ),
    );
  return offer(situation, result);
}

function isPasted(text: string): boolean {
  const lines = text.split(/[\r\n]/).filter((line) => line.trim());
  return (
    text.length > TYPED.mostCharacters ||
    (lines.length > TYPED.mostLines && text.length > TYPED.mostInShortAnswers) ||
    isHtml(text) ||
    isBoardingPass(text)
  );
}

function offerPasted(situation: Situation, text: string): BookingReply {
  if (situation.traveller.tier !== 'premium')
    return say(
      'Reading a pasted confirmation is part of Premium. You can also tell me in a sentence, such as “train from Paris to Lyon on Friday at 9:00”.',
      'paywall-paste',
    );

  let drafts: Draft[];
  try {
    drafts = readDrafts(situation.atlas, text, localNow(situation).date);
  } catch (error) {
    if (error instanceof TooManyLegsError) return say(error.message);
    throw error;
  }
  const results = drafts.map((draft) => completeBooking(nearerTrip(situation, draft)));
  if (results.length === 0)
    return say(
      "I couldn't find a flight, train, bus, ferry or cruise in that. Tell me where and when it goes, or enter it in Add booking.",
      'add-booking',
    );
  const lacking = results.filter((result) => 'gap' in result || !isInTrip(situation, result));
  if (lacking.length === 0) return say('Everything in that confirmation is already in this trip.');
  const first = lacking.find((result) => 'booking' in result);
  if (!first)
    return say(
      'I could read only part of that. Paste it into Add booking, where you can fill in the rest.',
      'add-booking',
    );

  const others = lacking.length - 1;
  return offer(
    situation,
    first,
    others > 0 &&
      `it has ${sayCount(others, 'more leg')}: add this one and paste it again, or paste it into Add booking to add them together`,
  );
}

/** Of a date's two readings, the trip says which is meant. */
function nearerTrip({ trip }: Situation, draft: Draft): Draft {
  const { depart, arrive, otherDate } = draft;
  const daysOff = (date: string): number => Math.abs(daysBetween(trip.startDate, date));
  if (!depart.date || !otherDate || daysOff(depart.date) <= daysOff(otherDate)) return draft;
  return { ...draft, depart: { ...depart, date: otherDate }, arrive: { minutes: arrive.minutes } };
}

function isInTrip({ trip }: Situation, { booking }: Completed): boolean {
  return trip.bookings.some((held) => isSameLeg(held, booking));
}

function offer(situation: Situation, completed: Completed, note?: Part): BookingReply {
  const { booking, estimated } = completed;
  return {
    ...say(sentences(...sayOffer(situation, completed), note)),
    proposal: { kind: 'booking', booking, isArrivalEstimated: estimated === 'arrival' },
  };
}

function say(text: string, opens?: Reply['opens']): BookingReply {
  return { text, topic: 'booking', opens, isIncomplete: false };
}
