import type { GuideProfile } from '@daymark/atlas/search/guideIndex';
import { wordsOf } from '@daymark/atlas/search/nameKeys';

import { NATIONALITIES } from '../understanding/entities/countries';
import { addScaled, dot, getNorm } from '../understanding/model/algebra';
import { DIMENSIONS, type Vocabulary } from '../understanding/model/vocabulary';

/** A word that is no nearer than this to any place, such as "sunrise", belongs to none. */
const MIN_BEST_COSINE = 0.39;

/** From 0 to 1 for each guide. */
export type PlaceAffinities = Map<GuideProfile, number>;

export type PlaceMatcher = (word: string) => PlaceAffinities | undefined;

/** Returns a function that finds the places that a word brings to mind, as "outback" does Australia. */
export function createPlaceMatcher(profiles: GuideProfile[], vocabulary: Vocabulary): PlaceMatcher {
  const places = profiles.map((profile) => ({ profile, vector: embedPlace(profile, vocabulary) }));
  // Subtracting the mean removes what all place names have in common.
  const mean = new Float32Array(DIMENSIONS);
  for (const { vector } of places) addScaled(mean, 0, vector, 0, DIMENSIONS, 1 / places.length);
  for (const place of places) {
    addScaled(place.vector, 0, mean, 0, DIMENSIONS, -1);
    place.vector = normaliseVector(place.vector);
  }

  return (word) => {
    const wordVector = vocabulary.vectorOf([word]);
    const matches = places.map(({ profile, vector }) => ({
      profile,
      cosine: Math.max(0, dot(wordVector, 0, vector, 0, DIMENSIONS)),
    }));
    const bestCosine = Math.max(...matches.map(({ cosine }) => cosine));
    if (bestCosine < MIN_BEST_COSINE) return undefined;
    return new Map(matches.map(({ profile, cosine }) => [profile, (cosine / bestCosine) ** 2]));
  };
}

function embedPlace({ place }: GuideProfile, vocabulary: Vocabulary): Float32Array {
  const { name, regionName, country, countryName } = place;
  const [nationality] = [...NATIONALITIES].find(([, code]) => code === country) ?? [];
  const sum = new Float32Array(DIMENSIONS);
  for (const text of [name, regionName ?? name, countryName, nationality ?? countryName])
    addScaled(sum, 0, vocabulary.vectorOf(wordsOf(text)), 0, DIMENSIONS, 1);
  return normaliseVector(sum);
}

function normaliseVector(vector: Float32Array): Float32Array {
  const norm = getNorm(vector) || 1;
  return vector.map((value) => value / norm);
}
