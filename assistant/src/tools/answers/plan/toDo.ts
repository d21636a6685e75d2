import { stayForNight } from '@daymark/core/bookings/stay';
import { everyItem } from '@daymark/core/plan/day';
import { startOf } from '@daymark/core/plan/item';
import { venueOf } from '@daymark/core/plan/surroundings';
import { wallClockAt } from '@daymark/core/time/zones';

import type { Situation } from '../../../situation';
import { sayDay } from '../../../wording/days';
import { bullets, lines, type Part, sayCount, sayList } from '../../../wording/sentences';
import { sayTime } from '../../../wording/times';
import { type Visit, visitsOn } from '../context/visits';
import { daysLeft, sayWhen } from '../context/whereabouts';

const MOST_NAMED = 5;
const LEAST_MISSED_FAME = 4;

export function sayBookAhead(situation: Situation): string {
  const { trip, traveller } = situation;
  const visits = visitsOn(daysLeft(situation)).filter(({ item }) => venueOf(item, trip));
  if (visits.length === 0)
    return "I have no guide entries for what is planned, so I can't tell what needs booking.";
  const marked = (level: string): Visit[] =>
    visits.filter(({ item }) => venueOf(item, trip)?.bookAhead === level);
  const nameOf = ({ item }: Visit): string => venueOf(item, trip)?.name ?? item.title;
  const required = marked('required');
  const sights = marked('advised')
    .filter(({ item }) => item.kind === 'sight')
    .map(nameOf);
  const tables = marked('advised')
    .filter(({ item }) => item.kind !== 'sight')
    .map(nameOf);
  return lines(
    required.length > 0
      ? 'These must be booked ahead:'
      : 'Nothing in the plan has to be booked ahead.',
    bullets(
      required.map(
        (visit) =>
          `${nameOf(visit)}, ${sayDay(visit.day.date)} at ${sayTime(startOf(visit.item), traveller)}`,
      ),
    ),
    sights.length > 0 && `It's wise to get tickets for ${sayFew(sights)}.`,
    tables.length > 0 && `I'd reserve a table at ${sayFew(tables)}.`,
  );
}

export function sayMissing(situation: Situation): string {
  const { atlas, trip } = situation;
  const hasWayHome = trip.bookings.some(
    ({ departAt, departTz }) => wallClockAt(departAt, departTz).date >= trip.endDate,
  );
  const gaps = [
    sayNightsWithoutStay(situation),
    trip.bookings.length === 0
      ? 'No travel there or back is saved'
      : !hasWayHome && 'No journey home is saved',
    ...visitsOn(daysLeft(situation))
      .filter(
        ({ item }) => item.kind === 'transit' && item.role === 'journey' && item.placeName !== '',
      )
      .map(
        ({ day, item }) =>
          `Nothing is booked for getting to ${item.placeName} ${sayWhen(situation, day.date)}`,
      ),
    ...trip.unplaced.map(({ name, reason }) => `Your pick ${name} is not in the plan. ${reason}`),
  ].filter(Boolean);
  const plannedIds = new Set(everyItem(trip).map(({ sightId }) => sightId));
  const missed = trip.places
    .flatMap(({ id }) => atlas.findGuide(id)?.sights ?? [])
    .filter(({ id, fame }) => fame >= LEAST_MISSED_FAME && !plannedIds.has(id))
    .sort((one, other) => other.fame - one.fame);
  return lines(
    gaps.length > 0 ? 'Still to sort:' : 'I see nothing left to sort in your stays or travel.',
    bullets(gaps),
    missed.length > 0
      ? `The best of what the plan leaves out: ${sayList(missed.slice(0, MOST_NAMED).map(({ name }) => name))}.`
      : trip.places.every(({ guide }) => guide) && 'All the best-known sights are in the plan.',
  );
}

export function sayNightsWithoutStay(situation: Situation): Part {
  const { stays, endDate } = situation.trip;
  const nights = daysLeft(situation).filter(({ date }) => date < endDate);
  const open = nights.filter(({ date }) => !stayForNight(stays, date));
  if (open.length === 0) return undefined;
  if (open.length === nights.length && open.length > 1)
    return `No stay is saved for any of your ${sayCount(open.length, 'night')}`;
  return `No stay is saved for the ${open.length === 1 ? 'night' : 'nights'} of ${sayFew(open.map(({ date }) => sayDay(date)))}`;
}

function sayFew(all: string[]): string {
  const names = [...new Set(all)];
  if (names.length <= MOST_NAMED + 1) return sayList(names);
  return sayList([...names.slice(0, MOST_NAMED), `${names.length - MOST_NAMED} more`]);
}
