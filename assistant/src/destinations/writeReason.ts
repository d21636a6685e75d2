import type { GuideProfile, Passage } from '@daymark/atlas/search/guideIndex';

import type { Traveller } from '../situation';
import { MONTH_NAMES } from '../wording/days';
import { sayTemperature } from '../wording/measures';
import { type Part, sayCount, sayList, sentences } from '../wording/sentences';
import type { Interest } from './interests/interest';
import type { Mood } from './mood';
import { getAvailability, getClimate, type ScoredGuide } from './scoreGuide';

const MAX_CLAIMS = 3;
const MAX_QUOTES = 2;
const MIN_QUOTED_STRENGTH = 0.2;
const MIN_AVAILABILITY = 0.4;

const COST_DESCRIPTIONS = [
  'Prices are very low',
  'Prices are low',
  'Prices are moderate',
  'Prices are high',
  'Prices are very high',
];

type Options = Pick<Traveller, 'units'> & { mood: Mood; likes: Interest[] };

/** Quotes the guide on what was asked for, then gives its climate and prices if they matter. */
export function writeReason(
  { profile, month }: ScoredGuide,
  { mood, likes, units }: Options,
): string {
  const hasMonths = mood.months.length > 0;
  const matches = likes
    .filter((like) => like.getStrength(profile) >= MIN_QUOTED_STRENGTH)
    .filter((like) => !hasMonths || getAvailability(like, profile, month) >= MIN_AVAILABILITY)
    .toSorted((left, right) => right.weight - left.weight);
  const themes = matches.filter(({ kind }) => kind === 'theme');

  const quoted: Passage[] = [];
  for (const like of matches) {
    const evidence = like
      .getEvidence(profile)
      .quotablePassages.filter(({ closedMonths }) => !hasMonths || !closedMonths.includes(month));
    const isCovered = evidence.some((passage) => quoted.includes(passage));
    if (evidence[0] && !isCovered && quoted.length < MAX_QUOTES) quoted.push(evidence[0]);
  }

  return sentences(
    describeClaims(
      'Good for',
      themes.filter(({ isExcursion }) => !isExcursion),
      profile,
    ),
    describeClaims(
      'A starting point for',
      themes.filter(({ isExcursion }) => isExcursion),
      profile,
    ),
    describeClaims(
      'Think',
      matches.filter(({ kind }) => kind === 'keyword'),
      profile,
    ),
    ...(quoted.length > 0 ? quoted.map(({ quote }) => quote) : [profile.tagline]),
    (hasMonths || mood.weather.length > 0) && describeClimate(profile, month, { mood, units }),
    mood.budget === 'low' && COST_DESCRIPTIONS[profile.costLevel - 1],
  );
}

function describeClaims(prefix: string, interests: Interest[], profile: GuideProfile): Part {
  const claims = interests.flatMap((interest) => interest.listClaims(profile));
  return claims.length > 0 && `${prefix} ${sayList(claims.slice(0, MAX_CLAIMS))}`;
}

function describeClimate(
  profile: GuideProfile,
  month: number,
  { mood, units }: Omit<Options, 'likes'>,
): string {
  const { highC, rainDays } = getClimate(profile, month);
  const rain = mood.weather.includes('dry')
    ? ` and ${sayCount(Math.round(rainDays), 'day')} of rain`
    : '';
  const season = profile.bestMonths.includes(month) ? ', one of its best months' : '';
  return `Highs of about ${sayTemperature(highC, { units })}${rain} in ${MONTH_NAMES[month - 1]}${season}`;
}
