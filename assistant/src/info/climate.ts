import type { MonthClimate } from '@daymark/core/places/place';
import { sumOf } from '@daymark/planner/collections';

const DAYS_A_MONTH = 30;

/** Each word holds from its average high, or its rainy days a month, upwards. */
const WARMTH: [highC: number, word: string][] = [
  [34, 'Very hot'],
  [28, 'Hot'],
  [22, 'Warm'],
  [15, 'Mild'],
  [9, 'Cool'],
  [2, 'Cold'],
];
const WETNESS: [rainDays: number, words: string][] = [
  [16, ', with rain on most days'],
  [10, ', with frequent showers'],
  [4, ', with the odd shower'],
];

export function averageClimate(climates: MonthClimate[]): MonthClimate | null {
  if (climates.length === 0) return null;
  const mean = (figure: keyof MonthClimate): number =>
    Math.round(sumOf(climates, (climate) => climate[figure]) / climates.length);
  return { highC: mean('highC'), lowC: mean('lowC'), rainDays: mean('rainDays') };
}

export function sayOutlook({ highC, rainDays }: MonthClimate): string {
  const warmth = WARMTH.find(([least]) => highC >= least)?.[1] ?? 'Freezing';
  return warmth + (WETNESS.find(([least]) => rainDays >= least)?.[1] ?? ' and mostly dry');
}

/** How often it rains, to follow "it rains": "about one day in 3". */
export function sayRainOdds({ rainDays }: MonthClimate): string {
  if (rainDays <= 1) return 'hardly at all';
  if (rainDays > DAYS_A_MONTH * 0.6) return 'on most days';
  return `about one day in ${Math.round(DAYS_A_MONTH / rainDays)}`;
}
