import { wordsOf } from '@daymark/atlas/search/nameKeys';
import { HUB_KIND_BY_TRANSPORT } from '@daymark/atlas/travel/hubKinds';
import type { TransportType } from '@daymark/core/bookings/transport';
import { distanceKm, type Point } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import type { Terminal } from '@daymark/core/places/terminal';
import { foldText } from '@daymark/core/text';

import type { Situation } from '../../situation';
import { FIT, isMisspelling, type Reading, tellingWords } from '../places/locate';
import type { Stop } from '../places/stop';

const NEAR_TRIP_KM = 400;
const POINTS = { nearTrip: 1, inGuide: 1.2, otherKind: -0.8 };

type Known = { terminal: Terminal; names: string[] };

export function asTerminal({ name, countryName, lat, lng, timeZone }: Place): Terminal {
  return { kind: 'town', name, code: null, townName: name, countryName, lat, lng, timeZone };
}

function kmFromTrip({ trip }: Situation, point: Point): number {
  return Math.min(...trip.places.map((place) => distanceKm(place, point)));
}

/** What a name means to someone on this trip: the guide's own places first, then those near, then the rest. */
export function readOnTrip(
  situation: Situation,
  type: TransportType,
  { name, phrase, readings: inAtlas }: Stop,
): Reading[] {
  const town = inAtlas.find(
    ({ terminal, fit }) => terminal?.kind === 'town' && fit >= FIT.sure,
  )?.terminal;
  const inGuides = knownPlaces(situation).flatMap(({ terminal, names }): Reading[] => {
    const suits = terminal.kind === HUB_KIND_BY_TRANSPORT[type];
    const fit = Math.max(
      ...names.map((each) =>
        fitOfName(
          name,
          each,
          terminal,
          town !== undefined &&
            (terminal.kind === 'town' || town.countryName === terminal.countryName),
        ),
      ),
    );
    const isStrayWord = name !== phrase.text && terminal.kind === 'town' && fit < FIT.terminal;
    if (fit === 0 || isStrayWord || (type === 'flight' && !suits)) return [];
    return [
      {
        terminal,
        fit: fit + POINTS.inGuide + (suits || terminal.kind === 'town' ? 0 : POINTS.otherKind),
        isExact: suits,
        isMisspelt: fit === FIT.misspelt,
      },
    ];
  });
  const favoured = inAtlas.map((reading) => {
    const isNear =
      reading.terminal &&
      reading.fit >= FIT.partly &&
      kmFromTrip(situation, reading.terminal) < NEAR_TRIP_KM;
    return isNear ? { ...reading, fit: reading.fit + POINTS.nearTrip } : reading;
  });
  return [...inGuides, ...favoured].sort((one, other) => other.fit - one.fit);
}

function knownPlaces({ atlas, trip }: Situation): Known[] {
  return trip.places.flatMap((place) => {
    const { hubs = [], areas = [], dayTrips = [] } = atlas.findGuide(place.id) ?? {};
    return [...hubs, ...areas, ...dayTrips].map((each): Known => {
      const { name, aliases, lat, lng } = each;
      const hub = 'kind' in each ? { kind: each.kind, code: each.code ?? null } : {};
      return {
        terminal: { ...asTerminal(place), name, lat, lng, ...hub },
        names: [name, ...aliases],
      };
    });
  });
}

/** People shorten names: "Termini", "Kawaguchiko". But "Lyon" is not short for "Gare de Lyon". */
function fitOfName(
  typed: string,
  name: string,
  { kind, townName }: Terminal,
  isTownsName: boolean,
): number {
  if (foldText(typed) === foldText(name)) return FIT.terminal;
  const town = wordsOf(townName);
  const [words, own] = [typed, name].map((text) =>
    tellingWords(wordsOf(text)).filter((word) => !town.includes(word)),
  );
  if (!words?.length || !own || (isTownsName && (kind === 'station' || kind === 'town'))) return 0;
  if (words.every((word) => own.includes(word))) return FIT.sure;
  return words.every((word) => own.some((each) => isMisspelling(word, each))) && !isTownsName
    ? FIT.misspelt
    : 0;
}
