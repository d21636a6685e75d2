import type { TransportType } from '@daymark/core/bookings/transport';
import { distanceKm } from '@daymark/core/geo/point';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';
import { getMinutesBetween } from '@daymark/core/time/instants';

import type { Situation } from '../../situation';
import { calendarOf } from '../../understanding/entities/calendar';
import { toDate } from '../calendar';
import { type Draft, firstInstantAfter, instantOf } from '../draft';
import { describeWhole } from '../legs/describeGroups';
import { cheapest } from '../nearness';
import { toPlainText } from '../text/plainText';
import { usualMinutesAboard } from '../timeAboard';
import { typeMeant } from '../tokens/findServices';
import { type Scan, scan } from '../tokens/scan';
import { type DateToken, means } from '../tokens/token';
import { type Ends, findEnds, isAt } from './findEnds';
import { findMoments } from './findMoments';
import { rewriteMessage } from './rewriteMessage';

/** A date with no year may be a little before the trip. */
const DAYS_BEFORE_TRIP = 60;

/** `dates` are the trip's days that the message was found to name. */
export type Mention = { text: string; dates: CalendarDate[] };

/** `openDates` are the days that a weekday may mean, when nothing says which. */
export type Mentioned = Draft & { openDates?: CalendarDate[] };

/** All that a chat message and the trip say of one journey. */
export function readMention(situation: Situation, mention: Mention): Mentioned {
  const { atlas, trip } = situation;
  const { text, weekdays } = rewriteMessage(mention.text, calendarOf(situation));
  const scanned = scan(atlas, toPlainText(text.replace(/[^\S\n]+/g, ' ')), trip.startDate, false);
  const { tokens } = scanned;
  const type = findType(situation, scanned);
  if (!type) return { from: {}, to: {}, depart: {}, arrive: {}, doubtful: [] };

  const { depart, arrive } = findMoments(tokens);
  const datesOf = (token: DateToken | undefined): CalendarDate[] => {
    const date = token && toDate(token.date, addDays(trip.startDate, -DAYS_BEFORE_TRIP));
    return date ? (weekdays.get(date) ?? [date]) : [];
  };
  const said = datesOf(depart.date ?? arrive.date);
  const dates = said.length > 0 ? said : mention.dates.slice(-1);
  const isHomeward = tokens.some((token) => means(token, 'return'));
  const ends = findEnds(situation, scanned, type, dates.at(isHomeward ? -1 : 0));
  const date = chooseDate(situation, dates, ends, type, isHomeward);
  const isArrivalsDate = !depart.date && (arrive.date !== undefined || depart.minutes.length === 0);
  const arriveDate = isArrivalsDate
    ? date
    : datesOf(arrive.date).find((each) => each >= (date ?? ''));
  const [departMinutes, arriveMinutes] = chooseClocks(
    type,
    ends,
    date ?? trip.startDate,
    depart.minutes,
    arrive.minutes,
  );
  const description = describeWhole(type, tokens);

  return {
    ...description,
    type,
    carrier:
      description.carrier?.name ??
      (description.number ? undefined : tokens.find(({ brand }) => brand)?.brand),
    from: ends.from ?? {},
    to: ends.to ?? {},
    depart: { date: isArrivalsDate ? undefined : date, minutes: departMinutes },
    arrive: { date: arriveDate, minutes: arriveMinutes },
    openDates: date ? undefined : dates,
  };
}

/** A number settles it. Otherwise it is the first vehicle named: "the train to catch our flight". */
function findType({ atlas }: Situation, { tokens, phrases }: Scan): TransportType | undefined {
  const named = tokens.flatMap(
    ({ carrier, brand, meanings }) =>
      carrier?.type ?? (brand ? 'train' : typeMeant(meanings)) ?? [],
  );
  const services = tokens.flatMap(({ service }) => service ?? []);
  const type =
    services.find((service) => service.isSure)?.type ??
    (named.includes('cruise') && named[0] === 'ferry' ? 'cruise' : named[0]) ??
    services[0]?.type;
  if (type) return type;
  const airports = phrases
    .flatMap(({ words }) => words)
    .filter(({ key }) => key.length === 3 && atlas.findAirport(key));
  return airports.length >= 2 ||
    tokens.some(({ key }) => /^(?:land(?:s|ing)?|tak\w+ off|touch\w* down)$/.test(key))
    ? 'flight'
    : undefined;
}

/** Of two Saturdays, a journey to the trip is on the first and the one home on the last. */
function chooseDate(
  { trip }: Situation,
  dates: CalendarDate[],
  { from, to }: Ends,
  type: TransportType,
  isHomeward: boolean,
): CalendarDate | undefined {
  const [first, last] = [dates[0], dates.at(-1)];
  const [isFromTrip, isToTrip] = [from, to].map(
    (end) => end && trip.places.some((place) => isAt(place, end, type)),
  );
  if (!first || !last) {
    if (isHomeward) return isToTrip ? undefined : trip.endDate;
    return type === 'flight' && isToTrip && !isFromTrip ? trip.startDate : undefined;
  }
  if (first === last) return first;
  if (isToTrip && !isFromTrip && first <= trip.startDate) return first;
  return !isToTrip && (last >= trip.endDate || isHomeward) ? last : undefined;
}

/** Settles am and pm so that the journey takes about as long as such journeys do. */
function chooseClocks(
  type: TransportType,
  { from, to }: Ends,
  date: CalendarDate,
  departs: number[],
  arrives: number[],
): (number | undefined)[] {
  if (!from?.point || !to?.point || !from.zone || !to.zone)
    return [departs[0], arrives.find((minutes) => minutes > (departs[0] ?? 0)) ?? arrives[0]];
  const [here, there] = [from.zone, to.zone];
  const usual = usualMinutesAboard(type, distanceKm(from.point, to.point));
  const pairs = departs.flatMap((depart) =>
    arrives.map((arrive): [number, number] => [depart, arrive]),
  );
  const best = cheapest(pairs, ([depart, arrive]) => {
    const departAt = instantOf(date, depart, here);
    return Math.abs(
      getMinutesBetween(departAt, firstInstantAfter(departAt, arrive, there)) - usual,
    );
  });
  return best ?? [departs[0], arrives[0]];
}
