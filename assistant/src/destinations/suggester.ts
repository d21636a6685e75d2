import type { Atlas } from '@daymark/atlas/atlas';
import type { GuideProfile } from '@daymark/atlas/search/guideIndex';
import type { SuggestionResult } from '@daymark/core/places/suggestion';
import { DateTime } from 'luxon';

import { findHomeCity } from '../info/home';
import type { Traveller } from '../situation';
import type { Vocabulary } from '../understanding/model/vocabulary';
import { type Interest, listInterests } from './interests';
import { listCriteria } from './listCriteria';
import type { Mood } from './mood';
import { createMoodParser } from './parseMood';
import { getClimate, getWeatherMisfit, type ScoredGuide, scoreGuide } from './scoreGuide';
import {
  filterByLocation,
  MIN_SUGGESTIONS,
  selectFallbackGuides,
  selectVariedGuides,
} from './selectGuides';
import { writeReason } from './writeReason';

/** "Go only if you must". */
const MIN_UNSAFE_ADVISORY = 3;
const MIN_GOOD_INTEREST_FIT = 0.2;
const MAX_GOOD_WEATHER_MISFIT = 0.6;

const CAVEATS = {
  notUnderstood:
    "I couldn't tell what you're after, so here are some favourites that are in season. Try a feeling, a month or something you love doing.",
  advisory: 'Governments advise against travel there, so these are other places to consider.',
  fewGuides: 'I have few guides there, so I have added others from further afield.',
  poorFit: 'Nowhere that I know fits all of that. These come closest.',
};

export type SuggestionRequest = Pick<Traveller, 'homeTimeZone' | 'units'> & {
  text: string;
  now: Date;
  excludedPlaceIds?: string[];
};

export type SuggestDestinations = (request: SuggestionRequest) => SuggestionResult;

/** Loads the guide index and builds the lexicon at once, so that no request has to. */
export function createDestinationSuggester(
  atlas: Atlas,
  vocabulary: Vocabulary,
): SuggestDestinations {
  const index = atlas.getGuideIndex();
  const parseMood = createMoodParser(atlas, vocabulary);
  const isSafe = ({ place }: Pick<GuideProfile, 'place'>): boolean =>
    (atlas.findCountry(place.country)?.facts?.advisory.score ?? 0) < MIN_UNSAFE_ADVISORY;
  const safeProfiles = index.profiles.filter(isSafe);

  return ({ text, now, homeTimeZone, units, excludedPlaceIds = [] }) => {
    const currentMonth = DateTime.fromJSDate(now, { zone: homeTimeZone }).month;
    const mood = parseMood(text, { currentMonth, homeCity: findHomeCity(atlas, homeTimeZone) });
    const interests = listInterests(index, mood);
    const candidates = safeProfiles
      .filter(
        (profile) => !excludedPlaceIds.includes(profile.place.id) && !isExcluded(profile, mood),
      )
      .map((profile) => scoreGuide(profile, mood, interests, currentMonth));

    const located = new Set(filterByLocation(index.profiles, mood));
    const selected = selectVariedGuides(candidates.filter(({ profile }) => located.has(profile)));
    const criteria = listCriteria(mood, interests.likes);
    let caveat: string | null = null;

    if (selected.length < MIN_SUGGESTIONS) {
      const [area] = mood.includedAreas;
      const centre =
        [...located][0]?.place ??
        (area ? atlas.searchPlaces(area.name)[0] : mood.flightLimit?.origin);
      const others = candidates.filter(({ profile }) => !located.has(profile));
      selected.push(...selectFallbackGuides(others, centre, MIN_SUGGESTIONS - selected.length));
      caveat = centre && !isSafe({ place: centre }) ? CAVEATS.advisory : CAVEATS.fewGuides;
    } else if (criteria.length === 0) {
      caveat = CAVEATS.notUnderstood;
    } else if (!selected.some((guide) => isGoodFit(guide, mood, interests.likes))) {
      caveat = CAVEATS.poorFit;
    }

    const suggestions = selected.map((guide) => ({
      ...guide.profile.place,
      reason: writeReason(guide, { mood, likes: interests.likes, units }),
    }));
    return { suggestions, criteria, caveat };
  };
}

function isExcluded(profile: GuideProfile, { excludedAreas, exampleAreas }: Mood): boolean {
  return [...excludedAreas, ...exampleAreas].some((area) => area.contains(profile));
}

function isGoodFit(
  { profile, month, interestFit }: ScoredGuide,
  mood: Mood,
  likes: Interest[],
): boolean {
  const climate = getClimate(profile, month);
  return (
    (likes.length === 0 || interestFit >= MIN_GOOD_INTEREST_FIT) &&
    mood.weather.every((weather) => getWeatherMisfit(weather, climate) <= MAX_GOOD_WEATHER_MISFIT)
  );
}
