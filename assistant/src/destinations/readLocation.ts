import type { Atlas } from '@daymark/atlas/atlas';
import { wordsOf } from '@daymark/atlas/search/nameKeys';
import type { Place } from '@daymark/core/places/place';
import { foldText } from '@daymark/core/text';

import { findHomeCity } from '../info/home';
import { toCountryArea } from './lexicon';
import { filterMentions, type Mention } from './mentions';
import type { Mood } from './mood';
import { locateArea, readAreas } from './readAreas';
import type { ScopedPhrase } from './tagScopes';

type Location = Pick<
  Mood,
  'includedAreas' | 'excludedAreas' | 'exampleAreas' | 'origin' | 'flightLimit'
>;

/** Where the trip starts, and where it may and may not go. */
export function readLocation(
  atlas: Atlas,
  phrases: ScopedPhrase[],
  mentions: Mention[],
  homeTimeZone: string,
): Location {
  const { originArea, ...areas } = readAreas(mentions, atlas.getGuideIndex().profiles);
  const maxHours = filterMentions(mentions, 'flight-limit').at(-1)?.maxHours;
  const border = filterMentions(mentions, 'border').find(({ scope }) => scope !== 'negated');
  const namedOrigin = locateArea(atlas, originArea) ?? findOriginTown(atlas, phrases);
  const [hint] = filterMentions(mentions, 'home-country');
  const needsOrigin = Boolean(maxHours ?? border ?? hint);
  const origin =
    namedOrigin ??
    (needsOrigin ? findHomeCity(atlas, homeTimeZone) : undefined) ??
    locateArea(atlas, hint && toCountryArea(hint.country));

  if (origin && border?.isCrossed) areas.excludedAreas.push(toCountryArea(origin.country));
  if (origin && border?.isCrossed === false && areas.includedAreas.length === 0)
    areas.includedAreas.push(toCountryArea(origin.country));
  return { ...areas, origin, flightLimit: origin && maxHours ? { origin, maxHours } : undefined };
}

/** A town or airport that has no guide, as in "from Milton Keynes". */
function findOriginTown(atlas: Atlas, phrases: ScopedPhrase[]): Place | undefined {
  const index = phrases.findIndex(
    ({ scope, meanings }) => scope === 'origin' && meanings.length === 0,
  );
  if (index < 0) return undefined;
  const [previous, word = '', next] = [index - 1, index, index + 1].map(
    (each) => phrases[each]?.text,
  );
  const [town] = [`${previous} ${word}`, `${word} ${next}`, word].flatMap((name) =>
    atlas
      .searchPlaces(name)
      .slice(0, 1)
      .filter((place) => [place.name, place.regionName ?? ''].map(foldText).includes(name)),
  );
  return town ?? (isAirportName(atlas, word) ? atlas.searchPlaces(word)[0] : undefined);
}

function isAirportName(atlas: Atlas, word: string): boolean {
  const [terminal] = atlas.searchTerminals(word, 'flight');
  return (
    terminal?.kind === 'airport' && wordsOf(`${terminal.name} ${terminal.code}`).includes(word)
  );
}
