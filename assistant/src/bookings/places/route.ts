import type { TransportType } from '@daymark/core/bookings/transport';
import { distanceKm } from '@daymark/core/geo/point';
import { foldText } from '@daymark/core/text';

import type { End } from '../draft';
import { tidyName } from '../text/tidyName';
import { MANY_AIRPORT_CITIES } from '../words/townNames';
import { FIT, type Reading } from './locate';
import { SAME_CITY_KM } from './stop';

const LONGEST_KM: Record<TransportType, number> = {
  flight: Infinity,
  train: 3600,
  bus: 2500,
  ferry: 1400,
  cruise: 20_000,
};
const COST = { longest: 2.5, beyondLongest: 8, sameCity: 8, sameTown: 3 };
const SAME_TOWN_KM = 4;
const UNKNOWN: Reading = { fit: 0 };

export type Route = { from: Reading; to: Reading; fit: number; km?: number };

/** Settles namesakes together: a ferry from Newcastle to Amsterdam does not leave from Australia. */
export function chooseRoute(type: TransportType, froms: Reading[], tos: Reading[]): Route {
  let best: Route = { from: UNKNOWN, to: UNKNOWN, fit: -Infinity };
  for (const from of orUnknown(froms)) {
    for (const to of orUnknown(tos)) {
      const km = from.terminal && to.terminal && distanceKm(from.terminal, to.terminal);
      const areTwoAirports =
        from.isExact && to.isExact && from.terminal?.townName !== to.terminal?.townName;
      const fit =
        from.fit +
        to.fit -
        (km === undefined ? 0 : costOfDistance(type, km, areTwoAirports ?? false));
      if (fit > best.fit) best = { from, to, fit, km };
    }
  }
  // "Madrid (MAD)" is one place, though there is a Madrid in Colombia.
  const isOneAirport =
    type === 'flight' && froms[0]?.terminal && froms[0].terminal.code === tos[0]?.terminal?.code;
  return isOneAirport ? { ...best, fit: best.fit - COST.sameCity } : best;
}

/** An end keeps the name that the ticket prints, which is the one on the signs. */
export function toEnd(
  type: TransportType,
  written: { name: string; code?: string },
  { terminal, fit, isExact }: Reading,
): End {
  const name = tidyName(written.name);
  if (!terminal)
    return {
      name: written.name.toUpperCase() === written.code ? written.code : name,
      code: written.code,
    };
  const printedCode = type === 'flight' && written.code?.length !== 3 ? undefined : written.code;
  const isGuess = fit < FIT.partly;
  const isCodeSure =
    isExact ??
    (!isGuess &&
      written.code?.length !== 3 &&
      !MANY_AIRPORT_CITIES.has(foldText(terminal.townName)));
  return {
    name: written.name.toUpperCase() === terminal.code ? terminal.townName : name,
    code: type === 'flight' && isCodeSure ? (terminal.code ?? undefined) : printedCode,
    zone: terminal.timeZone,
    point: { lat: terminal.lat, lng: terminal.lng },
    isGuess,
  };
}

/** A name that fits in full is that place. One that fits in part may be somewhere that the atlas lacks. */
function orUnknown(readings: Reading[]): Reading[] {
  return readings[0]?.isExact ? readings : [...readings, UNKNOWN];
}

function costOfDistance(type: TransportType, km: number, areTwoAirports: boolean): number {
  if (type === 'flight') return km < SAME_CITY_KM && !areTwoAirports ? COST.sameCity : 0;
  if (km > LONGEST_KM[type]) return COST.beyondLongest;
  return km < SAME_TOWN_KM && type !== 'cruise'
    ? COST.sameTown
    : COST.longest * Math.sqrt(km / LONGEST_KM[type]);
}
