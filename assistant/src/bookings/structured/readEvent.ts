import type { Atlas } from '@daymark/atlas/atlas';
import { distanceKm } from '@daymark/core/geo/point';
import { type CalendarDate, calendarDateSchema } from '@daymark/core/time/dates';
import { DateTime } from 'luxon';

import type { Draft, End, Moment } from '../draft';
import { withSharedZone } from '../finishLeg';
import { describeRoute, findRoute } from '../legs/findRoute';
import { readLegs } from '../legs/readLegs';
import { createTransportFinder } from '../legs/transportAt';
import { SAME_CITY_KM } from '../places/stop';
import { htmlToText, isHtml } from '../text/htmlToText';
import { toPlainText } from '../text/plainText';
import { type Scan, scan } from '../tokens/scan';
import { isTime, means } from '../tokens/token';
import type { CalendarEvent, EventTime } from './parseEvents';

/** An IANA name that identifies a region, unlike "UTC" or "Etc/GMT+1". */
const REGIONAL_ZONE = /^(?!Etc\/)\w+\//;
/** The summary of an event that only accompanies a journey. */
const ANCILLARY_EVENT = /\b(?:check.?in|taxi|parking)\b/i;

export function scanEvent(atlas: Atlas, event: CalendarEvent, today: CalendarDate): Scan {
  const { summary, location, description, start } = event;
  const text = toPlainText(
    [
      location ? `${summary}\tfrom ${location}` : summary,
      start.wallClock.slice(0, 10),
      isHtml(description) ? htmlToText(description).text : description,
    ].join('\n'),
  );
  return scan(atlas, text, today);
}

/** The legs of a calendar event: those that its text lists with times, or else one from DTSTART to DTEND. */
export function readEvent(
  atlas: Atlas,
  event: CalendarEvent,
  scanned: Scan,
  today: CalendarDate,
): Draft[] {
  if (ANCILLARY_EVENT.test(event.summary)) return [];
  const listedLegs = scanned.tokens.some(isTime) ? readLegs(atlas, scanned, today) : [];
  if (listedLegs.some((leg) => agreesWithEvent(leg, event)))
    return markDisconnectedEnds(listedLegs, event.summary);

  const leg = readUntimedLeg(atlas, scanned);
  return leg ? [applyEventTimes(leg, event)] : [];
}

function readUntimedLeg(atlas: Atlas, scanned: Scan): Draft | undefined {
  const type = createTransportFinder(atlas, scanned.tokens)(0);
  const route = type && findRoute(atlas, scanned, type);
  if (!route) return undefined;
  // The atlas has every airport, so any other name beside a flight is not one of its ends.
  if (type === 'flight' && [route.from, route.to].some(({ code, point }) => !code && !point))
    return undefined;

  const leg = describeRoute(type, route, scanned.tokens);
  // A meeting's description may also say "take the train from A to B".
  const isTypeInSummary = scanned.tokens.some((token) => token.line === 0 && means(token, type));
  return (leg.carrier ?? leg.number) || (isTypeInSummary && route.knownEndCount > 0)
    ? leg
    : undefined;
}

/** One matching time is enough: an event may start at check-in, or span several legs. */
function agreesWithEvent(leg: Draft, event: CalendarEvent): boolean {
  if (leg.arrive.minutes === undefined) return false;
  const { depart, arrive } = applyEventTimes(leg, event);
  if (depart.minutes === undefined) return true;
  return (
    depart.date === leg.depart.date &&
    (depart.minutes === leg.depart.minutes || arrive.minutes === leg.arrive.minutes)
  );
}

/** One event is one journey, so an end that does not connect to the rest of it may be misread. */
function markDisconnectedEnds(legs: Draft[], summary: string): Draft[] {
  const destinationName = toPlainText(summary).split(' → ')[1];
  return legs.map((leg, index) => {
    const doubtful = [...leg.doubtful];
    const startsAtDestination = index === 0 && leg.from.name === destinationName;
    if (startsAtDestination || areInDifferentCities(legs[index - 1]?.to, leg.from))
      doubtful.push('fromName', 'departTz');
    if (areInDifferentCities(leg.to, legs[index + 1]?.from)) doubtful.push('toName', 'arriveTz');
    return { ...leg, doubtful };
  });
}

function areInDifferentCities(first?: End, second?: End): boolean {
  if (!first?.point || !second?.point) return false;
  return distanceKm(first.point, second.point) > SAME_CITY_KM;
}

/** Replaces the times of `leg` with the event's, converted to the zone of each end. */
function applyEventTimes(leg: Draft, { start, end, durationSeconds }: CalendarEvent): Draft {
  const isAllDay = !start.wallClock.includes('T');
  if (isAllDay) return { ...leg, depart: { date: start.wallClock }, arrive: {} };

  const draft = withSharedZone({
    ...leg,
    from: addEventZone(leg.from, start),
    to: addEventZone(leg.to, end),
  });
  const departure = toLocalTime(start, draft.from);
  const arrival = end
    ? toLocalTime(end, draft.to)
    : durationSeconds && draft.to.zone
      ? departure?.plus({ seconds: durationSeconds }).setZone(draft.to.zone)
      : undefined;
  // Some carriers repeat DTSTART as DTEND when they have no arrival time.
  const hasArrival = end?.wallClock !== start.wallClock || end.zone?.name !== start.zone?.name;
  return {
    ...draft,
    depart: toMoment(departure),
    arrive: hasArrival ? toMoment(arrival) : {},
    doubtful:
      start.hasUnknownZone || end?.hasUnknownZone
        ? [...leg.doubtful, 'departAt', 'arriveAt']
        : leg.doubtful,
  };
}

/** A stop that the atlas lacks takes the TZID of its time, as a guess. */
function addEventZone(end: End, time?: EventTime): End {
  const zone = time?.zone?.name ?? '';
  return !end.zone && REGIONAL_ZONE.test(zone) ? { ...end, zone, isGuess: true } : end;
}

/** A floating time is already local. Any other is undefined while the zone of its end is unknown. */
function toLocalTime(time: EventTime, { zone }: End): DateTime | undefined {
  if (!time.zone) return DateTime.fromISO(time.wallClock, { zone: zone ?? 'UTC' });
  return zone ? DateTime.fromISO(time.wallClock, { zone: time.zone }).setZone(zone) : undefined;
}

function toMoment(time?: DateTime): Moment {
  const { data: date } = calendarDateSchema.safeParse(time?.toISODate());
  return time && date ? { date, minutes: time.hour * 60 + time.minute } : {};
}
