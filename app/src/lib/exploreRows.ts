import type { Destination, DestinationCategory, Region } from '@daymark/core/places/destination';

import { exploreWords } from '@/words/explore';

import { destinations } from './destinations';
import { monthName } from './format';
import { matchesSearch } from './search';

const MONTH_COUNT = 12;

/** The number of posters in each row, repeating. */
const ROW_SIZES = [1, 2, 2];

export type ExploreFilter = { region: Region | 'all'; category: DestinationCategory | null };

export type ExploreRow = {
  key: string;
  heading?: string;
  destinations: Destination[];
  month: number;
};

/** Leads with the places that are at their best this month or, failing any, in the soonest month that has some. */
export function listFilteredRows(
  { region, category }: ExploreFilter,
  currentMonth: number,
): ExploreRow[] {
  const matches = destinations.filter(
    (destination) =>
      (region === 'all' || destination.region === region) &&
      (!category || destination.categories.includes(category)),
  );
  const upcomingMonths = Array.from(
    { length: MONTH_COUNT },
    (_, offset) => ((currentMonth - 1 + offset) % MONTH_COUNT) + 1,
  );
  const featuredMonth =
    upcomingMonths.find((month) => matches.some(({ bestMonths }) => bestMonths.includes(month))) ??
    currentMonth;
  const featured = matches.filter(({ bestMonths }) => bestMonths.includes(featuredMonth));
  const others = matches.filter((destination) => !featured.includes(destination));
  return [
    ...splitIntoRows(featured, featuredMonth, exploreWords.atTheirBest(monthName(featuredMonth))),
    ...splitIntoRows(others, currentMonth, exploreWords.more),
  ];
}

/** Destinations whose name or country matches, then those whose tagline or one highlight does. */
export function searchDestinations(query: string): Destination[] {
  const byName = destinations.filter(({ name }) => matchesSearch(query, [name]));
  const byCountry = destinations.filter(({ name, countryName }) =>
    matchesSearch(query, [name, countryName]),
  );
  const byDescription = destinations.filter(({ tagline, highlights }) =>
    [tagline, ...highlights].some((text) => matchesSearch(query, [text])),
  );
  return [...new Set([...byName, ...byCountry, ...byDescription])];
}

export function splitIntoRows(
  section: Destination[],
  month: number,
  heading?: string,
): ExploreRow[] {
  const remaining = [...section];
  const rows: ExploreRow[] = [];
  while (remaining[0]) {
    rows.push({
      key: remaining[0].id,
      heading: rows.length === 0 ? heading : undefined,
      destinations: remaining.splice(0, ROW_SIZES[rows.length % ROW_SIZES.length]),
      month,
    });
  }
  return rows;
}
