import type { Atlas } from '@daymark/atlas/atlas';
import type { Country } from '@daymark/core/places/country';
import type { Place } from '@daymark/core/places/place';
import { getZoneCity } from '@daymark/core/time/zones';
import { IANAZone } from 'luxon';

import type { Traveller } from '../situation';

export type Origin = Pick<Traveller, 'passport' | 'homeTimeZone'>;

/** The city that a time zone is named after. */
export function findHomeCity(atlas: Atlas, homeTimeZone: string): Place | undefined {
  // "UTC" names no city.
  if (!homeTimeZone.includes('/')) return undefined;
  return atlas
    .searchPlaces(getZoneCity(homeTimeZone))
    .find(({ timeZone }) => isSameZone(timeZone, homeTimeZone));
}

/** Where they live, and so whose plugs they own. Their clock says it better than their passport. */
export function homeCountryOf(
  atlas: Atlas,
  { passport, homeTimeZone }: Origin,
): Country | undefined {
  const code = findHomeCity(atlas, homeTimeZone)?.country ?? passport;
  return code ? atlas.findCountry(code) : undefined;
}

/** How far one zone's clocks are ahead of another's at an instant. */
export function minutesAhead(zone: string, otherZone: string, instant: Date): number {
  const offsetIn = (name: string): number => IANAZone.create(name).offset(instant.getTime());
  return offsetIn(zone) - offsetIn(otherZone);
}

/** Phones still report old names, such as Asia/Calcutta for Asia/Kolkata. */
function isSameZone(left: string, right: string): boolean {
  return left === right || getCanonicalZone(left) === getCanonicalZone(right);
}

function getCanonicalZone(timeZone: string): string {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}
