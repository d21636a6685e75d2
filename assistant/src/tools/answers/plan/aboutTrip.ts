import { type Day, everyDay } from '@daymark/core/plan/day';
import { endOf, startOf } from '@daymark/core/plan/item';
import { approachesOf } from '@daymark/core/plan/legs';
import { addDays, daysBetween } from '@daymark/core/time/dates';
import { daysUntil, findNextItem } from '@daymark/core/trips/timeline';
import { sumOf } from '@daymark/planner/collections';

import type { Situation } from '../../../situation';
import { sayDay } from '../../../wording/days';
import { sayLeg } from '../../../wording/measures';
import { bullets, lines, sayCount, sayList, sentences } from '../../../wording/sentences';
import { sayDuration, sayTime } from '../../../wording/times';
import type { Said } from '../answer';
import type { CallOf } from '../answerCall';
import { localeOf } from '../context/localeOf';
import { sightsOn, visitsOn } from '../context/visits';
import { presentOf, sayWhen } from '../context/whereabouts';
import { sayCosts } from './costs';
import { sayExtremeDay, sayWalking } from './effort';
import { sayFreeTime } from './freeTime';
import { bookingsInOrder, nameOf, sayBooking, sayBookingOf, sayItemAt } from './sayItems';
import { sayBookAhead, sayMissing, sayNightsWithoutStay } from './toDo';

const MOST_DAYS_IN_DETAIL = 8;
const MOST_OUTINGS_OFFERED = 3;

const ANSWERS: Record<CallOf<'aboutTrip'>['asks'], (situation: Situation) => Said | string> = {
  overview: sayOverview,
  dates: sayDates,
  party: sayParty,
  stay: sayStays,
  bookings: sayBookings,
  busiest: (situation) => sayExtremeDay(situation, 'busiest'),
  lightest: (situation) => sayExtremeDay(situation, 'lightest'),
  'free-time': sayFreeTime,
  walking: sayWalking,
  'book-ahead': sayBookAhead,
  missing: sayMissing,
  cost: (situation) => sayCosts(situation, everyDay(situation.trip), 'for the whole trip'),
  next: sayNext,
  'day-trips': sayDayTrips,
};

export function aboutTrip(situation: Situation, { asks }: CallOf<'aboutTrip'>): Said {
  const said = ANSWERS[asks](situation);
  return typeof said === 'string' ? { text: said } : said;
}

export function sayStays(situation: Situation): Said {
  const stays = situation.trip.stays
    .filter(({ status }) => status === 'confirmed')
    .sort((one, other) => daysBetween(other.checkIn, one.checkIn))
    .map(
      ({ hotelName, checkIn, checkOut }) =>
        `at ${hotelName} from ${sayDay(checkIn)} to ${sayDay(checkOut)}`,
    );
  if (stays.length === 0)
    return { text: 'You have no hotel saved for this trip yet.', choices: ['Find a hotel'] };
  return {
    text: sentences(`You're staying ${stays.join(', then ')}`, sayNightsWithoutStay(situation)),
  };
}

function sayOverview({ trip }: Situation): string {
  const days = everyDay(trip);
  const sayOne = (day: Day): string => {
    const sights = sightsOn(day)
      .filter(({ sightId }) => sightId)
      .map(nameOf);
    const gist =
      sights.length > 0 && days.length <= MOST_DAYS_IN_DETAIL ? sayList(sights) : day.summary;
    const where = trip.places.length > 1 ? `, ${day.placeName}` : '';
    return `${sayDay(day.date)}${where}${day === trip.departure ? ' (you leave)' : ''}: ${gist}`;
  };
  return lines(
    `Your time in ${sayList([...new Set(trip.places.map(({ name }) => name))])}:`,
    bullets(days.map(sayOne)),
  );
}

function sayDates({ trip, now }: Situation): string {
  const { startDate, endDate, stops, timeZone } = trip;
  const nights = daysBetween(startDate, endDate);
  const getArrivalDate = (stopIndex: number): string =>
    addDays(
      startDate,
      sumOf(stops.slice(0, stopIndex), (stop) => stop.nights),
    );
  const wait = daysUntil({ date: startDate, timeZone }, now);
  return sentences(
    nights === 0
      ? `It's one day, ${sayDay(startDate)}`
      : `You arrive on ${sayDay(startDate)} and leave on ${sayDay(endDate)}, which is ${sayCount(nights, 'night')}`,
    stops.length > 1 &&
      `That's ${sayList(stops.map((stop, index) => `${stop.nights} in ${stop.place.name} from ${sayDay(getArrivalDate(index))}`))}`,
    wait > 0 && `The trip starts ${wait === 1 ? 'tomorrow' : `in ${wait} days`}`,
  );
}

function sayParty({ trip: { adults, children, preferences } }: Situation): string {
  const { childAges, diets, pace } = preferences;
  const ages = childAges.length > 0 ? ` (aged ${sayList(childAges.map(String))})` : '';
  return sentences(
    `The plan is for ${sayCount(adults, 'adult')}${children > 0 ? ` and ${sayCount(children, 'child', 'children')}${ages}` : ''}, at a ${pace} pace`,
    diets.length > 0 && `You asked for ${sayList(diets)} food`,
  );
}

function sayBookings(situation: Situation): Said {
  const bookings = bookingsInOrder(situation).map((booking) =>
    sentences(sayBooking(situation, booking)),
  );
  if (bookings.length > 0) return { text: lines(...bookings, sayStays(situation).text) };
  return {
    text: sentences(
      'No flights, trains or other travel are saved yet',
      sayStays(situation).text,
      "Tell me about a booking and I'll add it",
    ),
    opens: 'add-booking',
  };
}

function sayNext(situation: Situation): string {
  const { trip, now, traveller } = situation;
  const present = presentOf(situation);
  if (!present) {
    const first = visitsOn(everyDay(trip)).find(({ item }) => item.kind !== 'rest');
    if (!first) return 'Nothing is planned yet.';
    if (daysUntil(first.day, now) < 0) return `This trip ended on ${sayDay(trip.endDate)}.`;
    return sentences(
      "The trip hasn't started yet",
      sayBookingOf(situation, first.item) ??
        `First up is ${sayItemAt(situation, first.item)} on ${sayDay(first.day.date)}`,
    );
  }
  const current = present.day.items.find(
    (item) => startOf(item) <= present.minute && present.minute < endOf(item),
  );
  const underWay =
    current && `Right now it's ${nameOf(current)}, until ${sayTime(endOf(current), traveller)}`;
  const next = findNextItem(trip, now);
  if (!next) return sentences(underWay, 'Nothing more is planned. Have a good journey home');
  const { day, item, minutesAway } = next;
  const leg = approachesOf(day.items, trip)[day.items.indexOf(item)];
  return sentences(
    day.date > present.day.date
      ? `Nothing more starts today. Next is ${sayItemAt(situation, item)} ${sayWhen(situation, day.date)}`
      : `Next is ${sayItemAt(situation, item)}, in ${sayDuration(minutesAway)}`,
    leg ? `It's ${sayLeg(leg)} from ${leg.from.placeName || leg.from.title}` : underWay,
  );
}

function sayDayTrips(situation: Situation): Said {
  const { trip } = situation;
  const planned = everyDay(trip).flatMap((day) => {
    const out = day.items.find(({ role }) => role === 'outing');
    return out ? { name: out.placeName, date: day.date } : [];
  });
  const taken = [...planned, ...trip.places].map(({ name }) => name);
  const offered = trip.places.flatMap((place) =>
    localeOf(situation, place)
      .outings.filter(({ name }) => !taken.includes(name))
      .slice(0, Math.ceil(MOST_OUTINGS_OFFERED / trip.places.length))
      .map(({ name, journey }) => ({
        name,
        way: `about ${journey.how ? sayLeg(journey) : sayDuration(journey.minutes)} from ${place.name}`,
      })),
  );
  return {
    text: lines(
      sentences(
        planned.length > 0
          ? `You go to ${sayList(planned.map(({ name, date }) => `${name} ${sayWhen(situation, date)}`))}`
          : 'No day trips are planned',
        offered.length > 0 && `These are ${planned.length > 0 ? 'also ' : ''}within reach:`,
      ),
      bullets(offered.map(({ name, way }) => `${name}, ${way}`)),
    ),
    choices: offered.map(({ name }) => `Add a day trip to ${name}`),
  };
}
