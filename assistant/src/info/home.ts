import type { Atlas } from '@daymark/atlas/atlas';
import type { Country } from '@daymark/core/places/country';
import type { Place } from '@daymark/core/places/place';
import { IANAZone } from 'luxon';

import type { Traveller } from '../situation';

export type Origin = Pick<Traveller, 'passport' | 'homeTimeZone'>;

/** "New York" for America/New_York. */
export function cityOfZone(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** The city that a time zone is named after. */
export function findHomeCity(atlas: Atlas, homeTimeZone: string): Place | undefined {
  return atlas
    .searchPlaces(cityOfZone(homeTimeZone))
    .find(({ timeZone }) => canonicalZone(timeZone) === canonicalZone(homeTimeZone));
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
function canonicalZone(timeZone: string): string {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}
