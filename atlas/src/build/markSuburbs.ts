import type { Entry } from './entry';
import type { Grid } from './grid';

const SMALLEST_TOWN = 1000;
const SMALLEST_WITH_SUBURBS = 10_000;
/** A town's reach grows with the root of its population: 7 km at 100,000 and 17 km at a million. */
const REACH = { leastKm: 3, kmARoot: 0.014, mostKm: 32 };
/** A well-known place, such as Versailles, is worth an outing unless it is this deep in the city. */
const INNER_CITY_SHARE = 0.5;

/** GeoNames lists most suburbs as towns, so they are told by lying within a greater town's reach. */
export function markSuburbs(entries: Entry[], grid: Grid): void {
  const cities = entries
    .filter(({ population }) => population >= SMALLEST_WITH_SUBURBS)
    .sort((one, other) => other.prominence - one.prominence);

  for (const city of cities) {
    if (!city.isTown) continue;
    const km = Math.min(REACH.leastKm + REACH.kmARoot * Math.sqrt(city.population), REACH.mostKm);
    const suburbs = [
      ...grid(city, km).filter((entry) => !isWellKnown(entry)),
      ...(isWellKnown(city) ? grid(city, km * INNER_CITY_SHARE) : []),
    ];
    for (const suburb of suburbs) {
      if (suburb.prominence < city.prominence && suburb.locale.country === city.locale.country)
        suburb.isTown = false;
    }
  }
  for (const entry of entries) {
    if (entry.population < SMALLEST_TOWN && !isWellKnown(entry)) entry.isTown = false;
  }
}

function isWellKnown({ listing, guide }: Entry): boolean {
  return listing !== undefined || guide !== undefined;
}
