import type { Atlas } from '@daymark/atlas/atlas';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';

import { createCalendar } from '../calendar';
import type { Draft } from '../draft';
import { typeMeant } from '../tokens/findServices';
import { type Scan, scan } from '../tokens/scan';
import { isDate, isTime, means, splitBy, type TimeToken, type Token } from '../tokens/token';
import { describeRoute, type ExplicitRoute, findRoute } from './findRoute';
import { createTransportFinder } from './transportAt';

/** "NDLS-AGC", "NDLS TO AGC", or "From: NDLS" above "To: AGC". */
const CODE_ROUTE =
  /^(?:(?:route|from|frm|origin):? )?([a-z]{2,4})(?:\s(?:to|destination):? | ?[-→] ?)([a-z]{2,4})$/im;
const MIN_TOWN_NAME_LENGTH = 4;
const CANCELLATION = /\bcancell?ed\b/i;

/** Reads a message from `splitFieldLists`. Undefined unless it has one leg's route, date and reference. */
export function readFieldList(
  atlas: Atlas,
  message: string,
  today: CalendarDate,
): Draft | undefined {
  if (CANCELLATION.test(message)) return undefined;
  const scanned = scan(atlas, message, today);
  const { tokens } = scanned;
  const fields = splitBy('line', tokens);
  const vehicleLabels = fields.flatMap(getLabel).filter((token) => !means(token, 'detail'));
  const type =
    typeMeant(vehicleLabels.flatMap(({ meanings }) => meanings)) ??
    createTransportFinder(atlas, tokens)(0);
  if (!type) return undefined;

  const namedRoute = findRoute(atlas, scanned, type);
  const route = (type === 'flight' ? undefined : findCodeRoute(message, namedRoute)) ?? namedRoute;
  const schedule = route && readSchedule(scanned, fields.flatMap(listTravelTimes), today, route);
  if (!schedule) return undefined;

  // A station's code may also be a carrier's name, as "BLS" is.
  const leg = describeRoute(
    type,
    route,
    tokens.filter(({ text }) => text !== route.from.code && text !== route.to.code),
  );
  if (!leg.reference) return undefined;
  const draft = { ...leg, ...schedule };
  return hasUnusedLaterTime(tokens, draft)
    ? { ...draft, doubtful: [...draft.doubtful, 'departAt'] }
    : draft;
}

/** A later time under an unknown label, such as "Revised time", may be the real departure. */
function hasUnusedLaterTime(tokens: Token[], { depart, arrive }: Draft): boolean {
  return tokens
    .filter(isTime)
    .filter(({ role, time }) => role !== 'aside' && time.style !== '.')
    .some(
      ({ time }) => time.minutes > (depart.minutes ?? Infinity) && time.minutes !== arrive.minutes,
    );
}

/** The tokens of `field` before its colon. */
function getLabel(field: Token[]): Token[] {
  const valueIndex = field.findIndex(({ lead }, index) => index > 0 && lead.includes(':'));
  return field.slice(0, Math.max(0, valueIndex));
}

/** The atlas has no station codes, and would match many of them to a distant village. */
function findCodeRoute(message: string, namedRoute?: ExplicitRoute): ExplicitRoute | undefined {
  const codes = CODE_ROUTE.exec(message)?.slice(1) ?? [];
  const areNames =
    codes.some((code) => /^[A-Z][a-z]/.test(code)) ||
    (namedRoute?.knownEndCount === 2 &&
      [namedRoute.from, namedRoute.to].every(
        ({ name = '' }) => name.length >= MIN_TOWN_NAME_LENGTH,
      ));
  const [from, to] = codes.map((code) => ({ name: code.toUpperCase(), code: code.toUpperCase() }));
  return from && to && !areNames ? { from, to, knownEndCount: 0 } : undefined;
}

/** Excludes times under any other label ("Rep Time: 20:45") and amounts ("Fare: 11.24"). */
function listTravelTimes(field: Token[]): TimeToken[] {
  const times = field.filter(isTime).filter(({ role }) => role !== 'aside');
  if (field.some((token) => means(token, 'depart', 'arrive', 'from', 'to'))) return times;
  const isNeutral = field.some(isDate) || getLabel(field).every((token) => means(token, 'plain'));
  return isNeutral ? times.filter(({ time }) => time.style !== '.') : [];
}

/** Undefined if there is no departure date, or if the dates or times are those of several legs. */
function readSchedule(
  scanned: Scan,
  travelTimes: TimeToken[],
  today: CalendarDate,
  { originCountry }: ExplicitRoute,
): Pick<Draft, 'depart' | 'arrive' | 'otherDate'> | undefined {
  const times = assignRoles(travelTimes);
  const dates = assignRoles(scanned.tokens.filter(isDate).filter(({ role }) => role !== 'aside'));
  if (!times || !dates?.depart) return undefined;

  const calendar = createCalendar(scanned, today, originCountry === 'United States');
  const { date, otherDate } = calendar(dates.depart) ?? {};
  const daysLater = times.arrive?.time.daysLater;
  const offsetDate = date && daysLater ? addDays(date, daysLater) : undefined;
  return {
    depart: { date, minutes: times.depart?.time.minutes },
    arrive: {
      date: dates.arrive ? calendar(dates.arrive)?.date : offsetDate,
      minutes: times.arrive?.time.minutes,
    },
    otherDate,
  };
}

/** The departure may be unlabelled. Undefined if `values` has two departures or two arrivals. */
function assignRoles<Value extends Token>(
  values: Value[],
): { depart?: Value; arrive?: Value } | undefined {
  const labelled = values.filter(({ role }) => role === 'depart');
  const departures =
    labelled.length > 0 ? labelled : values.filter(({ role }) => role !== 'arrive');
  const arrivals = values.filter(({ role }) => role === 'arrive');
  if (departures.length > 1 || arrivals.length > 1) return undefined;
  return { depart: departures[0], arrive: arrivals[0] };
}
