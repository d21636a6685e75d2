import { openSpansOn } from '@daymark/core/places/hours';
import type { Sight } from '@daymark/core/places/venue';

import type { DayTrip, Dish, Guide } from '../guides/guide';
import type { Facet, Passage } from '../search/guideIndex';

const WEIGHTS = { highlight: 3, overview: 1.5, dayTrip: 1.5, dish: 1 };
const SIGHT_WEIGHTS_BY_FAME = [0, 0.4, 0.7, 1.2, 2, 3];
const DAY_TRIP_SIGHT_FACTOR = 0.5;

/** Seven consecutive dates in each month. The year is arbitrary. */
const SAMPLE_WEEKS = Array.from({ length: 12 }, (_, index) => ({
  month: index + 1,
  dates: [12, 13, 14, 15, 16, 17, 18].map(
    (day) => `2027-${String(index + 1).padStart(2, '0')}-${day}`,
  ),
}));

/** A passage before it is indexed. `text` is all that a search can match. */
export type PassageSource = Pick<Passage, 'kind' | 'quote' | 'weight'> & {
  text: string;
  facets?: Facet[];
  closedMonths?: number[];
};

export function listPassages(guide: Guide): PassageSource[] {
  const overviewSentences = guide.expect.split(/(?<=[a-z]{3}\.) (?=[A-Z])/);
  return [
    ...[...guide.highlights, guide.tagline].map((text) => toTextPassage('highlight', text)),
    ...overviewSentences.map((text) => toTextPassage('overview', text)),
    ...guide.sights.map(toSightPassage),
    ...guide.dayTrips.flatMap(toDayTripPassages),
    ...guide.dishes.map(toDishPassage),
  ];
}

function toTextPassage(kind: 'highlight' | 'overview', text: string): PassageSource {
  return { kind, quote: text, text, weight: WEIGHTS[kind] };
}

function toSightPassage(sight: Sight): PassageSource {
  const facets: Facet[] = [
    `category:${sight.category}`,
    ...sight.tags.map((tag) => `tag:${tag}` as const),
  ];
  if (sight.children === 'great') facets.push('children:great');
  return {
    kind: 'sight',
    quote: `${sight.name}: ${sight.why}`,
    text: [sight.name, ...sight.aliases, sight.why, sight.about].join(' '),
    weight: SIGHT_WEIGHTS_BY_FAME[sight.fame] ?? 0,
    facets,
    closedMonths: listClosedMonths(sight),
  };
}

function toDayTripPassages({ name, about, sights }: DayTrip): PassageSource[] {
  const sightPassages = sights.map((sight): PassageSource => {
    const passage = toSightPassage(sight);
    return {
      ...passage,
      kind: 'day-trip',
      quote: `${sight.name}, on a day trip: ${sight.why}`,
      weight: passage.weight * DAY_TRIP_SIGHT_FACTOR,
    };
  });
  const quote = `${name}, on a day trip: ${about}`;
  return [
    { kind: 'day-trip', quote, text: `${name} ${about}`, weight: WEIGHTS.dayTrip },
    ...sightPassages,
  ];
}

function toDishPassage({ name, about }: Dish): PassageSource {
  const text = `${name}: ${about}`;
  return { kind: 'dish', quote: text, text, weight: WEIGHTS.dish, facets: ['dish'] };
}

function listClosedMonths({ hours }: Sight): number[] {
  return SAMPLE_WEEKS.filter(({ dates }) =>
    dates.every((date) => openSpansOn(hours, date).length === 0),
  ).map(({ month }) => month);
}
