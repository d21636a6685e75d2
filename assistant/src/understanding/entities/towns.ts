import type { Atlas } from '@daymark/atlas/atlas';
import { distanceKm } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import { foldText } from '@daymark/core/text';

import type { Situation } from '../../situation';
import type { Vocabulary } from '../model/vocabulary';
import { phrases } from '../text/phrases';
import { isCapitalised, isWord } from '../text/tokens';
import type { Cursor, Finder } from './cursor';

const MOST_WORDS = 3;
const MOST_SEARCHES = 6;
const MAX_NEARBY_KM = 250;
/** A commoner word than this is not looked up as a nearby town. */
const MIN_TOWN_RANK = 5000;
const LEADS = phrases('in, to, from, for, at, of, near, around, visit, visiting, see, and, about');
const NAME_OPENERS = phrases(
  'new, saint, mount, san, los, las, la, le, el, cape, fort, port, lake, long, south, north, west, east, salt',
);

/** A word whose vector lies this close to one of these is a place's name. */
const SAMPLE_PLACES = phrases(
  'lyon, chicago, florence, osaka, texas, bangkok, nairobi, lima, oxford, munich, sacramento, sydney, bali, london, dubai',
);
const PLACE_LIKENESS = 0.52;
/** A word rarer than this means nothing else, so it may be a town that the vectors know little of. */
const RARE_RANK = 25_000;

/** Finds places that are not the trip's own. So many hamlets are named like words that a name must also look like one. */
export function townFinder(atlas: Atlas, vocabulary: Vocabulary): Finder {
  let searches = 0;
  const soundsLikePlace = (word: string): boolean =>
    !vocabulary.familiar.has(word) &&
    SAMPLE_PLACES.some((place) => vocabulary.likeness(word, place) > PLACE_LIKENESS);

  const couldBeName = (cursor: Cursor, words: string[]): boolean => {
    const tokens = cursor.tokens.slice(cursor.at, cursor.at + words.length);
    const isLedTo = LEADS.includes(cursor.peek(-1));
    if (!words.every(isWord)) return false;
    if (isLedTo && tokens.every((token) => isCapitalised(token) && /\p{Ll}/u.test(token.typed)))
      return true;
    const [first = '', ...rest] = words;
    if (rest.length === 0)
      return (
        soundsLikePlace(first) ||
        (isLedTo && !vocabulary.familiar.has(first) && vocabulary.rankOf(first) > RARE_RANK)
      );
    const isStrange = (word: string): boolean => !vocabulary.familiar.has(word);
    return (
      (isStrange(first) || NAME_OPENERS.includes(first)) &&
      rest.every((word) => isStrange(word) || ['city', 'town', 'beach', 'lake'].includes(word))
    );
  };

  return (cursor) => {
    for (
      let length = Math.min(MOST_WORDS, cursor.tokens.length - cursor.at);
      length > 0;
      length--
    ) {
      const words = cursor.ahead(length);
      if (!couldBeName(cursor, words) || ++searches > MOST_SEARCHES) continue;
      const name = words.join(' ');
      const places = atlas.searchPlaces(name);
      const place =
        words.every(soundsLikePlace) && length === 1
          ? places[0]
          : places.find((each) => [name, `${name} city`].includes(foldText(each.name)));
      if (!place) continue;
      cursor.at += length;
      return {
        type: 'town',
        anchors: [
          place,
          ...places.filter((each) => each !== place && each.name === place.name),
        ].map(({ id }) => ({ is: 'place', placeId: id })),
      };
    }
    return undefined;
  };
}

/** Finds a town within a day's reach of the trip, though its name has no capital or preposition. */
export function createNearbyTownFinder({ atlas, trip }: Situation, vocabulary: Vocabulary): Finder {
  let searchCount = 0;
  return (cursor) => {
    const word = cursor.peek();
    const isCandidate =
      isWord(word) &&
      word.length > 3 &&
      !vocabulary.familiar.has(word) &&
      vocabulary.rankOf(word) > MIN_TOWN_RANK;
    if (!isCandidate || ++searchCount > MOST_SEARCHES) return undefined;
    const [place] = atlas.searchPlaces(word);
    if (!place || foldText(place.name) !== word || !isWithinDayTripRange(place, trip.places))
      return undefined;
    cursor.at += 1;
    return { type: 'town', anchors: [{ is: 'place', placeId: place.id }] };
  };
}

export function isWithinDayTripRange(place: Place, stops: Place[]): boolean {
  return (
    stops.every(({ id }) => id !== place.id) &&
    stops.some((stop) => distanceKm(stop, place) < MAX_NEARBY_KM)
  );
}
