import type { GuideProfile } from '@daymark/atlas/search/guideIndex';
import { distanceKm } from '@daymark/core/geo/point';
import type { MonthClimate } from '@daymark/core/places/place';

import type { Interest, Interests } from './interests/interest';
import { addMonths, toLocalMonths } from './months';
import type { Budget, Mood, Weather } from './mood';

/** What each part adds to or takes from a score. A perfect match of the interests adds 1. */
const WEIGHTS = {
  dislike: 0.8,
  weather: 0.9,
  namedSeason: 0.14,
  currentSeason: 0.03,
  popularity: 0.1,
  relevance: 0.4,
};

const PENALTY_PER_KM = 0.4 / 10_000;

/** By cost level, from 1 to 5. */
const BUDGET_PENALTIES: Record<Budget, number[]> = {
  low: [0, 0.03, 0.25, 0.6, 0.9],
  high: [0.2, 0.15, 0.1, 0.03, 0],
};

const HIGH_RANGES_C: Record<Exclude<Weather, 'dry' | 'not humid'>, [min: number, max: number]> = {
  hot: [28, 37],
  warm: [25, 33],
  mild: [17, 25],
  'not hot': [-30, 23],
  cool: [8, 21],
  cold: [-30, 4],
};
/** This far outside a range of highs, a place does not fit at all. */
const TOLERANCE_C = 8;
const MAX_DRY_AIR_LOW_C = 17;
const RAIN_DAYS = { dry: 5, wet: 17 };
/** How much rain matters to someone who asked only for sun or a beach. */
const IMPLIED_RAIN_FACTOR = 0.3;
const OUT_OF_SEASON_FACTOR = 0.15;
/** Below 1, so that a missing interest costs more than its share. */
const FIT_EXPONENT = 0.6;
const FULL_RELEVANCE_FIT = 0.3;

export type ScoredGuide = {
  profile: GuideProfile;
  score: number;
  /** How well it matches the interests, from 0 to 1. */
  interestFit: number;
  /** The month that it was scored for. */
  month: number;
};

/** Scores a guide for the best of the months asked for. */
export function scoreGuide(
  profile: GuideProfile,
  mood: Mood,
  { likes, dislikes }: Interests,
  currentMonth: number,
): ScoredGuide {
  const hasMonths = mood.months.length > 0;
  const dislikeFit = sum(dislikes.map((dislike) => dislike.weight * dislike.getStrength(profile)));
  const budgetPenalty = mood.budget
    ? (BUDGET_PENALTIES[mood.budget][profile.costLevel - 1] ?? 0)
    : 0;
  const distancePenalty = mood.origin ? PENALTY_PER_KM * distanceKm(mood.origin, profile.place) : 0;
  const penalty = WEIGHTS.dislike * dislikeFit + budgetPenalty + distancePenalty;
  const isOpenEnded = likes.length === 0 && mood.includedAreas.length === 0 && !mood.flightLimit;
  const seasonWeight = hasMonths || isOpenEnded ? WEIGHTS.namedSeason : WEIGHTS.currentSeason;

  function scoreMonth(month: number): ScoredGuide {
    const interestFit = getInterestFit(likes, profile, hasMonths ? month : undefined);
    const weatherMisfit = sum(
      mood.weather.map((weather) => getWeatherMisfit(weather, getClimate(profile, month))),
    );
    const seasonBonus = profile.bestMonths.includes(month) ? seasonWeight : 0;
    // Fame, a good season and low prices only choose among places that have what was asked for.
    const relevance = likes.length === 0 ? 1 : clampToUnit(interestFit / FULL_RELEVANCE_FIT);
    const prior =
      relevance * (WEIGHTS.relevance + seasonBonus + WEIGHTS.popularity * profile.popularity);
    const score = interestFit + prior - penalty - WEIGHTS.weather * weatherMisfit;
    return { profile, score, interestFit, month };
  }

  const months = hasMonths ? mood.months : [getDefaultMonth(profile, mood, currentMonth)];
  return months.map(scoreMonth).reduce((best, next) => (next.score > best.score ? next : best));
}

/** Next month or, for someone who avoids heat, the place's hottest. */
function getDefaultMonth(
  { climate }: GuideProfile,
  { weather }: Mood,
  currentMonth: number,
): number {
  const avoidsHeat =
    weather.includes('cool') || (weather.includes('not hot') && !weather.includes('warm'));
  if (!avoidsHeat) return addMonths(currentMonth, 1);
  const highs = climate.map(({ highC }) => highC);
  return highs.indexOf(Math.max(...highs)) + 1;
}

/** A weighted power mean of the strengths, so that having all the interests beats excelling at one. */
function getInterestFit(
  likes: Interest[],
  profile: GuideProfile,
  month: number | undefined,
): number {
  const totalWeight = sum(likes.map(({ weight }) => weight));
  if (totalWeight === 0) return 0;
  const terms = likes.map((like) => {
    const availability = month === undefined ? 1 : getAvailability(like, profile, month);
    return like.weight * (like.getStrength(profile) * availability) ** FIT_EXPONENT;
  });
  return Math.min(1, totalWeight) * (sum(terms) / totalWeight) ** (1 / FIT_EXPONENT);
}

export function getClimate({ place, climate }: GuideProfile, month: number): MonthClimate {
  const monthClimate = climate[month - 1];
  if (!monthClimate) throw new RangeError(`Guide "${place.id}" has no climate for month ${month}`);
  return monthClimate;
}

/** How far an interest can be enjoyed at a place in a month, from 0 to 1. */
export function getAvailability(
  { season, minHighC }: Interest,
  profile: GuideProfile,
  month: number,
): number {
  if (season && !toLocalMonths(season, profile.place.lat).includes(month))
    return OUT_OF_SEASON_FACTOR;
  if (minHighC === undefined) return 1;
  const climate = getClimate(profile, month);
  const warmth = 1 - clampToUnit((minHighC - climate.highC) / TOLERANCE_C);
  return warmth * (1 - IMPLIED_RAIN_FACTOR * getWetness(climate));
}

export function getWeatherMisfit(weather: Weather, climate: MonthClimate): number {
  if (weather === 'dry') return getWetness(climate);
  if (weather === 'not humid') return getHumidity(climate);
  const [minC, maxC] = HIGH_RANGES_C[weather];
  const misfit = Math.max(0, minC - climate.highC, climate.highC - maxC) / TOLERANCE_C;
  const wantsSun = weather === 'hot' || weather === 'warm';
  return misfit + (wantsSun ? IMPLIED_RAIN_FACTOR * getWetness(climate) : 0);
}

function getWetness({ rainDays }: MonthClimate): number {
  return clampToUnit((rainDays - RAIN_DAYS.dry) / (RAIN_DAYS.wet - RAIN_DAYS.dry));
}

/** The guides have no humidity, but only humid air keeps the nights warm. */
function getHumidity({ lowC }: MonthClimate): number {
  return clampToUnit((lowC - MAX_DRY_AIR_LOW_C) / TOLERANCE_C);
}

function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
