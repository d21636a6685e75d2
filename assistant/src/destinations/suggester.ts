import type { Atlas } from '@daymark/atlas/atlas';
import type { GuideProfile } from '@daymark/atlas/search/guideIndex';
import { MIN_UNSAFE_ADVISORY_SCORE } from '@daymark/core/places/country';
import type { Place } from '@daymark/core/places/place';
import type { SuggestionResult } from '@daymark/core/places/suggestion';
import { DateTime } from 'luxon';

import type { Traveller } from '../situation';
import type { Interest } from './interests/interest';
import { createInterestLister } from './interests/listInterests';
import { listCriteria } from './listCriteria';
import type { Mood } from './mood';
import { createMoodParser, type ParserModels } from './parseMood';
import { locateArea } from './readAreas';
import { getClimate, getWeatherMisfit, type ScoredGuide, scoreGuide } from './scoreGuide';
import {
  filterByLocation,
  MIN_SUGGESTIONS,
  selectFallbackGuides,
  selectVariedGuides,
} from './selectGuides';
import { getTheme } from './themes/themes';
import { writeReason } from './writeReason';

const MIN_GOOD_INTEREST_FIT = 0.2;
const MAX_GOOD_WEATHER_MISFIT = 0.6;

const CAVEATS = {
  notUnderstood:
    "I couldn't tell what you're after, so here are some favourites that are in season. Try a feeling, a month or something you love doing.",
  guessed: "I'm guessing at what you mean. Name something you love doing for better ideas.",
  advisory:
    'Governments advise against travel to the best match, so here are other places to consider.',
  fewGuides: 'I have few guides there, so I have added others from further afield.',
  fewSpecialists:
    'Few places are known for that, so I have added others in the same part of the world.',
  poorFit: 'Nowhere that I know fits all of that. These come closest.',
};

type Selection = { guides: ScoredGuide[]; caveat: string | null };

export type SuggestionRequest = Pick<Traveller, 'homeTimeZone' | 'units'> & {
  text: string;
  now: Date;
  excludedPlaceIds?: string[];
};

export type SuggestDestinations = (request: SuggestionRequest) => SuggestionResult;

/** Loads the guide index and builds the lexicon at once, so that no request has to. */
export function createDestinationSuggester(
  atlas: Atlas,
  models: ParserModels,
): SuggestDestinations {
  const index = atlas.getGuideIndex();
  const parseMood = createMoodParser(atlas, models);
  const listInterests = createInterestLister(index);
  const safeProfiles = index.profiles.filter(({ place }) => isSafe(atlas, place));

  return ({ text, now, homeTimeZone, units, excludedPlaceIds = [] }) => {
    const currentMonth = DateTime.fromJSDate(now, { zone: homeTimeZone }).month;
    const mood = parseMood(text, { currentMonth, homeTimeZone });
    const interests = listInterests(mood);
    const criteria = listCriteria(mood, interests.likes);
    const scoredGuides = safeProfiles
      .filter(({ place }) => !excludedPlaceIds.includes(place.id))
      .map((profile) => scoreGuide(profile, mood, interests, currentMonth));

    const { guides, caveat } = selectGuides(atlas, scoredGuides, mood, interests.likes);
    const suggestions = guides.map((guide) => ({
      ...guide.profile.place,
      reason: writeReason(guide, { mood, likes: interests.likes, units }),
    }));
    return { suggestions, criteria, caveat: getReadingCaveat(criteria, interests.likes) ?? caveat };
  };
}

function getReadingCaveat(criteria: string[], likes: Interest[]): string | undefined {
  if (criteria.length === 0) return CAVEATS.notUnderstood;
  const hintCount = likes.filter(({ isHint, label }) => isHint && label).length;
  return hintCount === criteria.length ? CAVEATS.guessed : undefined;
}

/** Relaxes the mood's locations if they leave too few guides, and says so in the caveat. */
function selectGuides(
  atlas: Atlas,
  scoredGuides: ScoredGuide[],
  mood: Mood,
  likes: Interest[],
): Selection {
  const candidates = scoredGuides.filter(({ profile }) => !isExcluded(profile, mood));
  if (candidates.length < MIN_SUGGESTIONS)
    return { guides: selectVariedGuides(scoredGuides), caveat: CAVEATS.poorFit };

  const inLocation = filterByLocation(atlas.getGuideIndex().profiles, mood);
  const guides = selectVariedGuides(
    candidates.filter(({ profile }) => inLocation.includes(profile)),
  );
  if (guides.length >= MIN_SUGGESTIONS) {
    const hasGoodFit = guides.some((guide) => isGoodFit(guide, mood, likes));
    const fitCaveat = hasGoodFit ? null : CAVEATS.poorFit;
    return { guides, caveat: getSpecialityCaveat(atlas, guides, mood) ?? fitCaveat };
  }

  const centre = locateArea(atlas, mood.includedAreas[0]) ?? mood.flightLimit?.origin;
  const others = candidates.filter((guide) => !guides.includes(guide));
  return {
    guides: [...guides, ...selectFallbackGuides(others, centre, MIN_SUGGESTIONS - guides.length)],
    caveat: centre && !isSafe(atlas, centre) ? CAVEATS.advisory : getFewGuidesCaveat(mood),
  };
}

/** Someone who asks "Lisbon or Porto?" needs no apology for a third idea. */
function getFewGuidesCaveat({ includedAreas }: Mood): string | null {
  return includedAreas.some(({ kind }) => kind === 'destination') ? null : CAVEATS.fewGuides;
}

function getSpecialityCaveat(atlas: Atlas, guides: ScoredGuide[], mood: Mood): string | null {
  const specialistIds = [...mood.likedThemes.keys()].flatMap((id) => getTheme(id).guideIds ?? []);
  const bestPlace = atlas.destinations.find(({ id }) => id === specialistIds[0]);
  if (!bestPlace) return null;
  if (!isSafe(atlas, bestPlace)) return CAVEATS.advisory;
  const areAllSpecialists = guides.every(({ profile }) => specialistIds.includes(profile.place.id));
  return areAllSpecialists || mood.likedThemes.size > 1 ? null : CAVEATS.fewSpecialists;
}

function isSafe(atlas: Atlas, { country }: Place): boolean {
  return (atlas.findCountry(country)?.facts?.advisory.score ?? 0) < MIN_UNSAFE_ADVISORY_SCORE;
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
    (likes.every(({ isHint }) => isHint) || interestFit >= MIN_GOOD_INTEREST_FIT) &&
    mood.weather.every((weather) => getWeatherMisfit(weather, climate) <= MAX_GOOD_WEATHER_MISFIT)
  );
}
