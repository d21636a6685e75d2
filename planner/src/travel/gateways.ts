import type { Atlas } from '@daymark/atlas/atlas';
import type { Hub } from '@daymark/atlas/guides/guide';
import { HUB_KIND_BY_TRANSPORT } from '@daymark/atlas/travel/hubKinds';
import type { TransportBooking, TransportType } from '@daymark/core/bookings/transport';
import { distanceKm, type Point, type Spot } from '@daymark/core/geo/point';
import { estimateLeg, TAXI_TRANSPORT } from '@daymark/core/geo/travel';
import type { Place } from '@daymark/core/places/place';
import type { Terminal } from '@daymark/core/places/terminal';
import { foldText } from '@daymark/core/text';
import { roundUpToFive } from '@daymark/core/time/clock';

import { bestOf } from '../collections';
import type { Ground, Locale } from '../setting/locale';
import type { Setting } from '../setting/setting';
import { TERMINALS } from '../tuning';

const UNNAMED: Record<Hub['kind'], string> = {
  airport: 'the airport',
  station: 'the station',
  coach: 'the bus station',
  port: 'the port',
};

const LEAST_TRANSFER_MINUTES = 10;

/** The airport, station or port by which a booking meets one of the trip's stops. */
export type Gateway = {
  locale: Locale;
  name: string;
  point?: Point;
  /** From the centre of town. */
  minutes: number;
  journey?: Hub['journey'];
};

export type BookingEnd = { type: TransportType; name: string; code: string };

export function getBookingEnds(booking: TransportBooking): [from: BookingEnd, to: BookingEnd] {
  const { type, fromName, fromCode, toName, toCode } = booking;
  return [
    { type, name: fromName, code: fromCode },
    { type, name: toName, code: toCode },
  ];
}

/** Undefined when that end of the booking is at none of the stops. */
export function findGateway(setting: Setting, end: BookingEnd): Gateway | undefined {
  const locales = setting.stops.map(({ locale }) => locale);
  for (const locale of locales) {
    const hub = hubsOf(locale, end).find((each) => isExactly(each, end));
    if (hub) return throughHub(locale, hub);
  }
  const named = bestOf(
    locales,
    ({ town }) => longestMention([town.name, ...town.aliases], end.name) || -Infinity,
  );
  if (named && isTownName(named.town, end)) return gatewayOf(setting, named, end, undefined);
  const terminal = findTerminal(setting, end);
  const locale =
    named ??
    bestOf(locales, ({ place }) =>
      terminal && serves(terminal, place) ? -distanceKm(terminal, place) : -Infinity,
    );
  return locale && gatewayOf(setting, locale, end, terminal);
}

/** False if `findGateway` resolves `end` from a code, a hub or a stop's name, with no text search. */
export function needsTerminalSearch(atlas: Atlas, places: Place[], end: BookingEnd): boolean {
  const isResolvedAt = ({ id, name }: Place): boolean => {
    const guide = atlas.findGuide(id);
    return (
      hubsOf({ guide }, end).some((hub) => isExactly(hub, end)) ||
      isTownName({ name, aliases: guide?.aliases ?? [] }, end)
    );
  };
  return !places.some(isResolvedAt) && !findAirportByCode(atlas, end);
}

/** The guide's time is from the centre, so a lodging that is further off or nearer changes it. */
export function transferMinutes(setting: Setting, gateway: Gateway, lodging: Spot): number {
  const { point, locale, minutes } = gateway;
  const { travelMinutes } = setting;
  const further = point
    ? travelMinutes(point, lodging) - travelMinutes(point, locale.town.centre)
    : 0;
  return roundUpToFive(Math.max(LEAST_TRANSFER_MINUTES, minutes + further));
}

function gatewayOf(
  { atlas }: Setting,
  locale: Locale,
  end: BookingEnd,
  found: Terminal | undefined,
): Gateway {
  const { place, town } = locale;
  const hubs = hubsOf(locale, end);
  const terminal =
    found && found.kind !== 'town' && serves(found, place) && !isTownName(town, end)
      ? found
      : undefined;
  const hub =
    bestOf(hubs, (each) => longestMention(namesOf(each), end.name) || -Infinity) ??
    (terminal
      ? hubs.find((each) => isExactly(each, { name: terminal.name, code: terminal.code ?? '' }))
      : usualHub(hubs));
  if (hub) return throughHub(locale, hub);

  const [airport] =
    end.type === 'flight' ? atlas.airportsNear(place, TERMINALS.airportWithinKm) : [];
  const point = terminal ?? airport;
  if (!point)
    return {
      locale,
      name: UNNAMED[HUB_KIND_BY_TRANSPORT[end.type]],
      minutes: TERMINALS.transfer[end.type],
    };
  const { minutes } = estimateLeg(point, place, { transport: TAXI_TRANSPORT, lessWalking: true });
  return { locale, name: point.name, point, minutes };
}

/** Most flights use a city's main airport, but which station serves depends on where the train goes. */
function usualHub(hubs: Hub[]): Hub | undefined {
  return hubs.length === 1 || hubs[0]?.kind === 'airport' ? hubs[0] : undefined;
}

function throughHub(locale: Locale, hub: Hub): Gateway {
  return { locale, name: hub.name, point: hub, minutes: hub.journey.minutes, journey: hub.journey };
}

function hubsOf({ guide }: Pick<Locale, 'guide'>, { type }: BookingEnd): Hub[] {
  return guide?.hubs.filter(({ kind }) => kind === HUB_KIND_BY_TRANSPORT[type]) ?? [];
}

function namesOf({ name, aliases, code }: Hub): string[] {
  return code ? [name, ...aliases, code] : [name, ...aliases];
}

function isExactly(hub: Hub, { name, code }: Omit<BookingEnd, 'type'>): boolean {
  if (code && hub.code) return code.toUpperCase() === hub.code;
  return namesOf(hub).some((each) => foldText(each) === foldText(name));
}

/** True if `end` names only the town, and none of its terminals. */
function isTownName(town: Pick<Ground, 'name' | 'aliases'>, { name, code }: BookingEnd): boolean {
  return !code && [town.name, ...town.aliases].map(foldText).includes(foldText(name));
}

/** The length of the longest name that the text holds as whole words, or 0. */
export function longestMention(names: string[], text: string): number {
  const words = ` ${foldText(text)} `;
  const mentioned = names.filter((name) => words.includes(` ${foldText(name)} `));
  return Math.max(0, ...mentioned.map(({ length }) => length));
}

function findTerminal({ atlas }: Setting, end: BookingEnd): Terminal | undefined {
  return findAirportByCode(atlas, end) ?? atlas.searchTerminals(end.name, end.type)[0];
}

function findAirportByCode(atlas: Atlas, { type, name, code }: BookingEnd): Terminal | undefined {
  return type === 'flight' ? atlas.findAirport((code || name).toUpperCase()) : undefined;
}

function serves(terminal: Terminal, place: Point): boolean {
  const { airportWithinKm, stationWithinKm } = TERMINALS;
  const reach = terminal.kind === 'airport' ? airportWithinKm : stationWithinKm;
  return distanceKm(terminal, place) <= reach;
}
