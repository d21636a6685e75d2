import type { Destination, DestinationCategory, Region } from '@daymark/core/places/destination';

import { exploreWords } from '@/words/explore';

import { monthName } from './format';

const MONTHS_A_YEAR = 12;

/** Posters a row, over and over: a wide one, then two pairs. */
const RHYTHM = [1, 2, 2];

export type ExploreFilter = { region: Region | 'all'; category: DestinationCategory | null };

export type ExploreRow = {
  key: string;
  heading?: string;
  destinations: Destination[];
  month: number;
};

/** Leads with the places that are at their best this month or, failing any, in the soonest month that has some. */
export function exploreRowsOf(shown: Destination[], thisMonth: number): ExploreRow[] {
  const comingMonths = Array.from(
    { length: MONTHS_A_YEAR },
    (_, ahead) => ((thisMonth - 1 + ahead) % MONTHS_A_YEAR) + 1,
  );
  const month =
    comingMonths.find((each) => shown.some(({ bestMonths }) => bestMonths.includes(each))) ??
    thisMonth;
  const best = shown.filter(({ bestMonths }) => bestMonths.includes(month));
  const others = shown.filter((destination) => !best.includes(destination));
  return [
    ...layOut(exploreWords.atTheirBest(monthName(month)), best, month),
    ...layOut(exploreWords.more, others, thisMonth),
  ];
}

function layOut(heading: string, section: Destination[], month: number): ExploreRow[] {
  const waiting = [...section];
  const rows: ExploreRow[] = [];
  while (waiting[0]) {
    const key = waiting[0].id;
    const destinations = waiting.splice(0, RHYTHM[rows.length % RHYTHM.length]);
    rows.push({ key, heading: rows.length === 0 ? heading : undefined, destinations, month });
  }
  return rows;
}
