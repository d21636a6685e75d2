import type { DestinationCategory, Region } from '@daymark/core/places/destination';

import { counted, spoken } from './grammar';

export const exploreWords = {
  title: 'Explore',
  subtitle: 'Where to next?',
  region: 'Region',
  allRegions: 'All regions',
  regions: {
    europe: 'Europe',
    asia: 'Asia',
    'middle-east': 'Middle East',
    africa: 'Africa',
    'north-america': 'North America',
    'latin-america': 'Latin America',
    oceania: 'Oceania',
  } satisfies Record<Region, string>,
  categories: {
    beach: 'Beach',
    city: 'City',
    adventure: 'Adventure',
    'hidden-gems': 'Hidden gems',
  } satisfies Record<DestinationCategory, string>,
  atTheirBest: (month: string) => `At their best in ${month}`,
  more: 'More to explore',
  noMatch: {
    title: 'Nothing matches',
    message: 'Try another region or kind of trip.',
    action: 'Show everywhere',
  },
};

export const destinationWords = {
  planHere: 'Plan a trip here',
  howLong: 'How long',
  nights: ([fewest, most]: [number, number]) =>
    fewest === most ? counted(most, 'night') : `${fewest}–${most} nights`,
  bestMonths: 'Best months',
  highlights: 'Highlights',
  topSights: 'Top sights',
  whenToGo: 'When to go',
  averageTemperatures: 'Average high and low',
  rainyDays: 'Days with rain',
  monthClimate: (month: string, high: string, low: string, rainDays: number, isBest: boolean) =>
    spoken(
      month,
      `high ${high}`,
      `low ${low}`,
      `${counted(rainDays, 'day')} with rain`,
      isBest && 'one of the best months',
    ),
  expect: 'What to expect',
  missing: {
    title: 'No guide here',
    message: 'This link names a place that has no guide in Daymark.',
    action: 'Explore',
  },
};
