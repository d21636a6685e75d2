import { distanceKm } from '@daymark/core/geo/point';
import { groupBy } from '@daymark/core/groupBy';
import type { Place } from '@daymark/core/places/place';

import type { Guide, Hub } from '../guides/guide';
import { wordsOf } from '../search/nameKeys';
import type { ListedTerminal } from '../travel/terminalIndex';
import type { Airport } from './readAirports';

/** A guide lists its hubs with the most used first. */
const HUB_POINTS = { first: 2.5, shareOfPrevious: 0.7 };

type GuideHub = Hub & { place: Place; importance: number };

/** The airports and the guides' hubs as one list, the most important first. */
export function listTerminals(airports: Airport[], guides: Guide[]): ListedTerminal[] {
  const hubs = guides.flatMap(({ place, hubs }) =>
    hubs.map((hub, rank) => ({
      ...hub,
      place,
      importance: HUB_POINTS.first * HUB_POINTS.shareOfPrevious ** rank,
    })),
  );
  // A hub that two guides share belongs to the nearer.
  hubs.sort((one, other) => distanceKm(one, one.place) - distanceKm(other, other.place));
  const sameHubs = groupBy(hubs, ({ kind, code, name, lat, lng }) =>
    kind === 'airport' && code ? code : [name, Math.round(lat), Math.round(lng)].join(),
  );
  const codes = new Set(airports.map(({ code }) => code));

  return [
    ...airports.map((airport) => listAirport(airport, sameHubs.get(airport.code)?.[0])),
    ...[...sameHubs].flatMap(([key, [hub]]) => (hub && !codes.has(key) ? listHub(hub) : [])),
  ].sort((one, other) => other.importance - one.importance);
}

function listAirport(airport: Airport, hub: GuideHub | undefined): ListedTerminal {
  const { code, lat, lng, timeZone, serves } = airport;
  const name = hub?.name ?? airport.name;
  const { countryName } = serves.locale;
  return {
    terminal: {
      kind: 'airport',
      name,
      code,
      townName: serves.name,
      countryName,
      lat,
      lng,
      timeZone,
    },
    words: toWords([
      name,
      code,
      serves.name,
      airport.name,
      ...airport.otherNames,
      ...(hub ? namesOf(hub) : []),
    ]),
    serves: { lat: serves.lat, lng: serves.lng },
    importance: airport.importance + (hub?.importance ?? 0),
  };
}

function listHub(hub: GuideHub): ListedTerminal {
  const { kind, name, code = null, lat, lng, place, importance } = hub;
  const { countryName, timeZone } = place;
  return {
    terminal: { kind, name, code, townName: place.name, countryName, lat, lng, timeZone },
    words: toWords(namesOf(hub)),
    serves: { lat: place.lat, lng: place.lng },
    importance,
  };
}

function namesOf({ name, aliases, code = '', place }: GuideHub): string[] {
  return [name, ...aliases, code, place.name];
}

function toWords(names: string[]): string {
  return [...new Set(names.flatMap(wordsOf))].map((word) => ` ${word}`).join('');
}
