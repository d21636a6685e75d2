/** In characters. It is well beyond the distance over which any stage relates two tokens. */
const MAX_DISTANCE = 2000;
/** Matches within any clock time, year or alphanumeric code. */
const BOOKING_DATA = /\d[:.]\d\d|\d ?(?:[ap]\.?m|h|uhr)\b|\d{4}|[a-z]\d|\d[a-z]/i;

/** Drops the lines that are over `MAX_DISTANCE` from the start and from every line with booking data. */
export function dropDistantLines(text: string): string {
  const lines = text.split('\n');
  const distancesFromPrevious = measureDistances(lines, 0);
  const distancesToNext = measureDistances(lines.toReversed(), Infinity).reverse();
  return lines
    .filter(
      (_, index) =>
        Math.min(distancesFromPrevious[index] ?? 0, distancesToNext[index] ?? 0) <= MAX_DISTANCE,
    )
    .join('\n');
}

/** For each line, the number of characters since the last line with booking data. */
function measureDistances(lines: string[], initialDistance: number): number[] {
  let distance = initialDistance;
  return lines.map((line) => {
    distance = BOOKING_DATA.test(line) ? 0 : distance + line.length;
    return distance;
  });
}
