import type { Atlas } from '@daymark/atlas/atlas';
import type { CalendarDate } from '@daymark/core/time/dates';

import { createCalendar } from '../calendar';
import type { Draft, End } from '../draft';
import { around } from '../nearness';
import { FIT } from '../places/locate';
import { fitOf, type Stop } from '../places/stop';
import type { Scan } from '../tokens/scan';
import { dateGroups } from './dateGroups';
import { describeGroups } from './describeGroups';
import { dropRepeats } from './dropRepeats';
import { findGroups } from './findGroups';
import { type Candidate, keepBooked } from './keepBooked';
import { nameEnd } from './nameEnds';
import { readUntimed } from './readUntimed';
import type { Group } from './scoreGroup';
import { createTransportFinder } from './transportAt';

const TOWNS_EACH_SIDE = 3;

/** The legs in a confirmation's scanned text. */
export function readLegs(atlas: Atlas, scanned: Scan, today: CalendarDate): Draft[] {
  const { tokens } = scanned;
  const transportAt = createTransportFinder(atlas, tokens);
  const { groups, stops } = findGroups(atlas, scanned, transportAt, today);
  const isInAmerica = groups[0]?.route.from.terminal?.countryName === 'United States';
  const calendar = createCalendar(scanned, today, isInAmerica);

  const complete = (some: Group[]): Candidate[] => {
    const [dates, descriptions] = [
      dateGroups(some, tokens, calendar, today),
      describeGroups(some, tokens, transportAt),
    ];
    return some.map((group, index) => ({
      group,
      dates: dates[index] ?? {},
      description: descriptions[index] ?? { doubtful: [] },
    }));
  };
  // A group that is no leg may have taken a real one's date or number, so those are shared out again.
  const legs = complete(keepBooked(complete(groups), today).map(({ group }) => group));
  if (legs.length === 0) return readUntimed(atlas, scanned, transportAt, calendar);
  return dropRepeats(legs.map((leg) => toDraft(leg, stops)));
}

function toDraft({ group, dates, description }: Candidate, stops: Stop[]): Draft {
  const { type, from, to, depart, arrive, route } = group;
  const { date, otherDate, arriveDate } = dates;
  const { carrier } = description;
  // With neither stop known, the carrier or a town named close by says where in the world they are.
  const isAdrift =
    type !== 'flight' && type !== 'cruise' && Math.max(route.from.fit, route.to.fit) < FIT.sure;
  const town = around(stops, from.at, TOWNS_EACH_SIDE).find((stop) => fitOf(stop) >= FIT.sure);
  const zone = carrier?.zone ?? (isAdrift ? town?.readings[0]?.terminal?.timeZone : undefined);
  const zoned = (end: End): End =>
    isAdrift || (zone && (!end.zone || end.isGuess))
      ? { ...end, zone, point: undefined, isGuess: true }
      : end;
  // "STD: 06:15, ETD: 08:40" has two departure times and no arrival.
  const hasTwoDepartures = arrive?.role === 'depart' && arrive.lead.includes(':');
  return {
    ...description,
    doubtful: hasTwoDepartures
      ? [...description.doubtful, 'departAt', 'arriveAt']
      : description.doubtful,
    type,
    carrier: carrier?.name,
    from: zoned(nameEnd(type, from, route.from, stops)),
    to: zoned(nameEnd(type, to, route.to, stops)),
    depart: { date, minutes: depart.time.minutes },
    // No clock says how many days a cruise lasts.
    arrive:
      type === 'cruise' && !arriveDate ? {} : { date: arriveDate, minutes: arrive?.time.minutes },
    otherDate,
  };
}
