import type { DestinationCategory, Region } from '@daymark/core/places/destination';
import { formatCount } from '@daymark/core/wording/grammar';

import { spoken } from './grammar';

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
  /** Non-breaking spaces keep a line from starting with the dot. */
  countryAndHigh: (country: string, high: string) => `${country}\u00a0·\u00a0${high}`,
  more: 'More to explore',
  noMatch: {
    title: 'Nothing matches',
    message: 'Try another region or kind of trip.',
    action: 'Show everywhere',
  },
  search: {
    open: 'Search',
    close: 'Close search',
    label: 'Search places and sights',
    elsewhere: 'More places',
    offlineAdvice: 'Only places with a full guide can be found.',
    noMatch: {
      title: 'No place found',
      message: 'Check the spelling, or describe the trip you have in mind.',
    },
  },
};

export const helpMeChooseWords = {
  title: 'Help me choose',
  placeholder: 'Somewhere warm and slow, with great food…',
  inputLabel: 'What kind of trip are you after?',
  submit: 'Suggest places',
  examplesHeading: 'Or start from one of these',
  examples: [
    'Somewhere warm and slow, with great food',
    'Big mountains and long hikes in September',
    'A cheap city break in Europe, without the crowds',
    'Wildlife and beaches with the kids',
    'Romantic, but not Paris or Venice',
  ],
  resultCount: (count: number) => `${formatCount(count, 'place')} for you`,
  fallbackHeading: 'In season',
  offlineAdvice: 'Suggestions need a connection. You can still browse Explore.',
};

export const destinationWords = {
  planHere: 'Plan a trip here',
  howLong: 'How long',
  nights: ([fewest, most]: [number, number]) =>
    fewest === most ? formatCount(most, 'night') : `${fewest}–${most} nights`,
  bestMonths: 'Best months',
  highlights: 'Highlights',
  topSights: 'Top sights',
  sightsOfflineAdvice: 'Sights and their hours need a connection.',
  offlineAdvice: "This guide will open when you're back online.",
  whenToGo: 'When to go',
  averageTemperatures: 'Average high and low',
  rainyDays: 'Days with rain',
  monthClimate: (month: string, high: string, low: string, rainDays: number, isBest: boolean) =>
    spoken(
      month,
      `high ${high}`,
      `low ${low}`,
      `${formatCount(rainDays, 'day')} with rain`,
      isBest && 'one of the best months',
    ),
  expect: 'What to expect',
  missing: {
    title: 'No guide here',
    message: 'This link names a place that has no guide in Daymark.',
  },
};
