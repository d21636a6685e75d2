const MONTH_COUNT = 12;

/** Months run from 1 to 12, and wrap around. */
export function addMonths(month: number, offset: number): number {
  return ((month - 1 + offset) % MONTH_COUNT) + 1;
}

/** The months that have the same season at `latitude` as `northernMonths` have in the north. */
export function toLocalMonths(northernMonths: number[], latitude: number): number[] {
  return northernMonths.map((month) => addMonths(month, latitude < 0 ? MONTH_COUNT / 2 : 0));
}
