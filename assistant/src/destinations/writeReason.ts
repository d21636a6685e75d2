import type { GuideProfile, Passage } from '@daymark/atlas/search/guideIndex';

import type { Traveller } from '../situation';
import { MONTH_NAMES } from '../wording/days';
import { sayTemperature } from '../wording/measures';
import { type Part, sayCount, sayList, sentences } from '../wording/sentences';
import type { Interest } from './interests';
import type { Mood } from './mood';
import { getAvailability, getClimate, type ScoredGuide } from './scoreGuide';

const MAX_LABELS = 3;
const MAX_QUOTES = 2;
const MIN_QUOTED_STRENGTH = 0.2;
const MIN_AVAILABILITY = 0.4;
/** Only a guide that is listed for a theme reaches this strength. */
const MIN_REPUTED_STRENGTH = 0.5;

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
    .filter((like) => !hasMonths || getAvailability(like, profile, month) >= MIN_AVAILABILITY);

  const reputed = matches
    .filter((like) => like.kind === 'theme' && like.getStrength(profile) >= MIN_REPUTED_STRENGTH)
    .toSorted((left, right) => right.weight - left.weight)
    .slice(0, MAX_LABELS);

  const quoted: Passage[] = [];
  for (const like of matches) {
    const evidence = like
      .getEvidence(profile)
      .quotablePassages.filter(({ closedMonths }) => !hasMonths || !closedMonths.includes(month));
    const isCovered = evidence.some((passage) => quoted.includes(passage));
    if (evidence[0] && !isCovered && quoted.length < MAX_QUOTES) quoted.push(evidence[0]);
  }

  return sentences(
    describeThemes(
      'Good for',
      reputed.filter(({ isExcursion }) => !isExcursion),
    ),
    describeThemes(
      'A starting point for',
      reputed.filter(({ isExcursion }) => isExcursion),
    ),
    ...(quoted.length > 0 ? quoted.map(({ quote }) => quote) : [profile.tagline]),
    (hasMonths || mood.weather.length > 0) && describeClimate(profile, month, { mood, units }),
    mood.budget === 'low' && COST_DESCRIPTIONS[profile.costLevel - 1],
  );
}

function describeThemes(prefix: string, themes: Interest[]): Part {
  return themes.length > 0 && `${prefix} ${sayList(themes.map(({ label }) => label))}`;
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
