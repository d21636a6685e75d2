import { everyItem, type Plan } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';

import { findVenue, type Scene } from '../dialogue/scene';

type Exists = (value: string, scene: Scene) => boolean;

const ITEM_FIELD = /itemIds?$/i;

/** What each field that refers to something must name. */
const REFERENCES: [field: RegExp, exists: Exists][] = [
  [ITEM_FIELD, (id, { trip }) => findByShortId(trip, id) !== undefined],
  [/venueIds?$/i, (id, scene) => findVenue(id, scene) !== undefined],
  [/^sightIds$/, (id, scene) => findVenue(id, scene)?.kind === 'sight'],
  [
    /^dayTripId$/,
    (id, { guides }) => guides.some(({ dayTrips }) => dayTrips.some((each) => each.id === id)),
  ],
  [
    /^areaId$/,
    (id, { guides }) =>
      guides.some(({ areas, dayTrips }) => [...areas, ...dayTrips].some((each) => each.id === id)),
  ],
  [/placeId$/i, (id, { atlas }) => atlas.findPlace(id) !== undefined],
  [/country$/i, (code, { atlas }) => atlas.findCountry(code) !== undefined],
  [/dates?$/i, (date, { calendar }) => calendar.all.includes(date)],
];

/** Small models garble long ids, so they know an item by its number in the plan. */
export function shortIdOf(plan: Plan, item: PlanItem): string {
  return `i${everyItem(plan).indexOf(item) + 1}`;
}

/** The ids and dates in a tool's input that name nothing on this trip. */
export function findInventions(input: unknown, scene: Scene): string[] {
  const invented: string[] = [];
  mapStrings(input, (value, field) => {
    if (REFERENCES.some(([pattern, exists]) => pattern.test(field) && !exists(value, scene)))
      invented.push(value);
    return value;
  });
  return invented;
}

export function withRealValues(
  input: unknown,
  { trip }: Scene,
  reveal: (text: string) => string,
): unknown {
  return mapStrings(input, (value, field) =>
    ITEM_FIELD.test(field) ? findByShortId(trip, value)?.id : reveal(value),
  );
}

function findByShortId(plan: Plan, shortId: string): PlanItem | undefined {
  return /^i\d+$/.test(shortId) ? everyItem(plan)[Number(shortId.slice(1)) - 1] : undefined;
}

function mapStrings(
  value: unknown,
  change: (text: string, field: string) => unknown,
  field = '',
): unknown {
  if (typeof value === 'string') return change(value, field);
  if (Array.isArray(value)) return value.map((each) => mapStrings(each, change, field));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, each]) => [name, mapStrings(each, change, name)]),
  );
}
