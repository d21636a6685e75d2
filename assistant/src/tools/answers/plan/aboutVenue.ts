import { isAllDay, openSpansOn } from '@daymark/core/places/hours';
import type { Venue } from '@daymark/core/places/venue';
import { spanOf, startOf } from '@daymark/core/plan/item';
import type { CalendarDate } from '@daymark/core/time/dates';
import { midSentence } from '@daymark/planner/wording/phrases';

import type { Situation } from '../../../situation';
import { sayDay } from '../../../wording/days';
import { sayHours } from '../../../wording/hours';
import { type Part, sayList, sentences } from '../../../wording/sentences';
import { sayDuration, saySpan, sayTime } from '../../../wording/times';
import type { Thing } from '../context/locate';
import { dayOn, daysLeft, sayWhen } from '../context/whereabouts';
import { mentionsIn } from '../cues';
import { sayPriceOf } from './costs';

export type VenueQuestion = 'what' | 'hours' | 'price' | 'book-ahead' | 'children' | 'effort';

const MOST_CLOSURES_NAMED = 3;

const BOOKING = {
  required: (name: string) => `Yes, ${name} must be booked ahead`,
  advised: (name: string) => `It's wise to book ${name} ahead, though not required`,
  no: (name: string) => `There's usually no need to book ${name}`,
};
const FOR_CHILDREN = {
  great: 'is great with children',
  fine: 'is fine with children, though not aimed at them',
  dull: 'lets children in, but most will be bored',
  no: 'is not a place for children',
};
const EFFORT = {
  easy: 'is easy going',
  moderate: 'takes some effort: expect steps, slopes or a good deal of walking',
  hard: 'is hard work, with a real climb or a long way on foot',
};

/** What the guide knows of a sight or a place to eat. */
export function aboutVenue(
  situation: Situation,
  thing: Thing & { venue: Venue },
  asks: VenueQuestion,
  date: CalendarDate,
): string {
  const { venue, visit, locale } = thing;
  const planned =
    visit &&
    `Your plan has it ${sayWhen(situation, visit.day.date)} at ${sayTime(startOf(visit.item), situation.traveller)}`;
  const tipOn = (cues: string): Part => venue.tip && mentionsIn(venue.tip)(cues) && venue.tip;
  switch (asks) {
    case 'what':
      return sentences(sayWhat(venue), venue.tip, planned);
    case 'hours':
      return sayOpening(situation, thing, date);
    case 'price':
      return sentences(
        sayPriceOf(situation, venue, locale.place),
        tipOn('free, price*, cost*, cheap*, cash'),
      );
    case 'book-ahead':
      return sentences(
        BOOKING[venue.bookAhead](venue.name),
        tipOn('book*, ticket*, reserv*, queue*, slot*'),
        venue.bookAhead !== 'no' && planned,
      );
    case 'children':
      return sentences(
        `${venue.name} ${FOR_CHILDREN[venue.children]}`,
        tipOn('child*, pushchair*, famil*'),
      );
    case 'effort':
      return sentences(
        venue.kind === 'sight' && `${venue.name} ${EFFORT[venue.effort]}`,
        tipOn('step*, stair*, lift*, climb*, uphill, steep, wheelchair*'),
        `I have no details of step-free access${venue.kind === 'sight' ? '' : ` at ${venue.name}`}, so ask them if you need it`,
      );
  }
}

function sayWhat(venue: Venue): string {
  const where = `${venue.name} is in ${midSentence(venue.areaName)}`;
  if (venue.kind === 'sight')
    return sentences(`${where}, and takes about ${sayDuration(venue.minutes)}`, venue.about);
  return sentences(
    `${where}, and is good for ${sayList(
      venue.serves.map((each) => (each === 'snack' ? 'a snack' : each)),
      'or',
    )}`,
    venue.why,
    venue.diets.length > 0 && `It has ${sayList(venue.diets)} choices`,
  );
}

function sayOpening(
  situation: Situation,
  { venue, visit, locale }: Thing & { venue: Venue },
  date: CalendarDate,
): string {
  const { traveller } = situation;
  const spans = openSpansOn(venue.hours, date);
  const others = daysLeft(situation).filter(
    (day) => day.placeId === locale.place.id && day.date !== date,
  );
  const closed = others.filter((day) => openSpansOn(venue.hours, day.date).length === 0);
  const open = others.find((day) => !closed.includes(day));
  const holiday = dayOn(situation, date)?.holiday;
  if (spans.some(isAllDay) && closed.length === 0) return `${venue.name} is open at all hours.`;
  return sentences(
    `${sayWhen(situation, date)} ${venue.name} is usually ${sayHours(spans, traveller)}`,
    spans.length === 0 &&
      open &&
      `${sayWhen(situation, open.date)} it's ${sayHours(openSpansOn(venue.hours, open.date), traveller)}`,
    spans.length > 0 &&
      closed.length > 0 &&
      `It's closed on ${closed.length > MOST_CLOSURES_NAMED ? `${closed.length} of your other days` : sayList(closed.map((day) => sayDay(day.date)))}`,
    visit?.day.date === date && `You're there from ${saySpan(spanOf(visit.item), traveller)}`,
    holiday && `That day is a public holiday (${holiday}), so check before you go`,
  );
}
