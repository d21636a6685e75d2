import type { Guide } from '@daymark/atlas/guides/guide';

import type { Situation } from '../../situation';
import { MONTH_NAMES } from '../../wording/days';
import { bullets, lines } from '../../wording/sentences';
import type { Said } from './answer';
import type { CallOf } from './answerCall';
import { stemsOf } from './cues';

const SUGGESTIONS = 3;
const LEAST_NOTED_FAME = 4;
const NEGATIONS = ['not', 'no', 'without', 'except', 'outside', 'hate', 'avoid'];
const NEGATION_REACH = 3;

/** What a guide is counts for more than any one sight in it. */
const TRAIT_WEIGHT = 8;

export function chooseDestination(
  { atlas, trip }: Situation,
  { mood }: CallOf<'chooseDestination'>,
): Said {
  const ranked = atlas.destinations
    .filter(({ id, guide }) => guide === 'full' && !trip.places.some((place) => place.id === id))
    .flatMap(({ id }) => atlas.findGuide(id) ?? [])
    .map((guide) => ({ guide, fit: fitOf(guide, stemsOf(mood)) }))
    .sort((one, other) => other.fit - one.fit);
  const fitting = ranked.filter(({ fit }) => fit > 0);
  const shown = (fitting.length > 0 ? fitting : ranked.filter(({ fit }) => fit === 0)).slice(
    0,
    SUGGESTIONS,
  );
  if (shown.length === 0)
    return { text: 'I have no other guide that fits. Explore shows them all.', opens: 'explore' };

  return {
    text: lines(
      fitting.length > 0
        ? 'Of the places I have guides for, these come closest:'
        : 'A few ideas for another trip:',
      bullets(
        shown.map(
          ({ guide: { place, tagline } }) => `${place.name}, ${place.countryName}: ${tagline}`,
        ),
      ),
      'Explore has more on each, with the best months to go.',
    ),
    opens: 'explore',
  };
}

function fitOf({ place, region, categories, bestMonths, sights }: Guide, words: string[]): number {
  const months = bestMonths.map((month) => MONTH_NAMES[month - 1]);
  const traits = stemsOf([place.countryName, region, ...categories, ...months].join(' '));
  const noted = sights.filter(({ fame }) => fame >= LEAST_NOTED_FAME);
  const draws = stemsOf(noted.flatMap(({ category, tags }) => [category, ...tags]).join(' '));
  return words.reduce((fit, word, index) => {
    const before = words.slice(Math.max(0, index - NEGATION_REACH), index);
    const weight =
      (traits.includes(word) ? TRAIT_WEIGHT : 0) + draws.filter((draw) => draw === word).length;
    return (
      fit + (before.some((each) => NEGATIONS.includes(each)) ? -TRAIT_WEIGHT * weight : weight)
    );
  }, 0);
}
