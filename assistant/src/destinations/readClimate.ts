import { filterMentions, type Mention } from './mentions';
import { addMonths, toLocalMonths } from './months';
import type { Mood, Season, Weather } from './mood';

const NORTHERN_MONTHS: Record<Season, number[]> = {
  spring: [3, 4, 5],
  summer: [6, 7, 8],
  autumn: [9, 10, 11],
  winter: [12, 1, 2],
};

const NEGATED_WEATHER: Record<Weather, Weather[]> = {
  hot: ['not hot'],
  warm: ['cool'],
  mild: [],
  'not hot': [],
  cool: ['warm'],
  cold: ['warm'],
  dry: [],
  'not humid': [],
};

const SEASON_WEATHER: Partial<Record<Season, Weather>> = { summer: 'warm', winter: 'cold' };

type Context = {
  currentMonth: number;
  /** The latitude at which a season's name is read. */
  latitude: number;
};

export function readClimate(
  mentions: Mention[],
  context: Context,
): Pick<Mood, 'months' | 'weather'> {
  const namedMonths = [
    ...filterMentions(mentions, 'month')
      .filter(({ scope }) => scope !== 'negated' && scope !== 'background')
      .map(({ month }) => month),
    ...filterMentions(mentions, 'relative-month').map(({ offset }) =>
      addMonths(context.currentMonth, offset),
    ),
  ];
  const seasons = filterMentions(mentions, 'season').filter(({ scope }) => scope !== 'background');
  const seasonMonths = seasons.flatMap(({ season }) =>
    toLocalMonths(NORTHERN_MONTHS[season], context.latitude),
  );
  const months = namedMonths.length > 0 ? namedMonths : seasonMonths;

  // A season is a kind of weather in "escape the winter" and in "Christmas in summer".
  const isOutOfSeason = !months.some((month) => seasonMonths.includes(month));
  const seasonWeather = seasons.flatMap(({ season, scope }) => {
    const weather = SEASON_WEATHER[season];
    return weather && (isOutOfSeason || scope === 'negated') ? [{ weather, scope }] : [];
  });
  const weather = [...listWeatherMentions(mentions, months), ...seasonWeather].flatMap((mention) =>
    mention.scope === 'negated' ? NEGATED_WEATHER[mention.weather] : [mention.weather],
  );
  if (filterMentions(mentions, 'rain').some(({ scope }) => scope === 'negated'))
    weather.push('dry');

  return { months: [...new Set(months)], weather: dropComplaints([...new Set(weather)]) };
}

/** Named weather overrides inferred. Beside a theme and with no month, "cool" means fashionable. */
function listWeatherMentions(
  mentions: Mention[],
  months: number[],
): Extract<Mention, { type: 'weather' }>[] {
  const isCoolFigurative = months.length === 0 && filterMentions(mentions, 'theme').length > 0;
  const weatherMentions = filterMentions(mentions, 'weather').filter(
    ({ text }) => !(text === 'cool' && isCoolFigurative),
  );
  const namedMentions = weatherMentions.filter(({ probability }) => probability === undefined);
  return namedMentions.length > 0 ? namedMentions : weatherMentions;
}

/** In "it's freezing, I need sun", the cold is the weather at home. */
function dropComplaints(weather: Weather[]): Weather[] {
  const wantsWarmth = weather.includes('warm') || weather.includes('hot');
  const wantsRelief = weather.includes('cool') || weather.includes('not hot');
  return weather.filter(
    (kind) => !(wantsWarmth && kind === 'cold') && !(wantsRelief && kind === 'hot'),
  );
}
