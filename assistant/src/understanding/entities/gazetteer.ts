import { type Guide, venuesOf } from '@daymark/atlas/guides/guide';
import type { Venue } from '@daymark/core/places/venue';
import { everyItem } from '@daymark/core/plan/day';
import { type PlanItem, venueIdOf } from '@daymark/core/plan/item';

import type { Situation } from '../../situation';
import type { Anchor } from '../../tools/arguments';
import { tokenise } from '../text/tokens';
import type { NameType } from './entity';

/** Something with a name. */
export type Entry = {
  type: NameType;
  anchor: Anchor;
  /** Each of its names, without spaces, so that "Senso-ji" and "sensoji" are one. The first is its own. */
  keys: string[];
  /** Every word of those names. */
  words: Set<string>;
  /** Restaurants and stations are so often named after other things that part of a name is too little. */
  needsWholeName: boolean;
};

/** The names that mean something on one trip. */
export type Gazetteer = {
  byKey: Map<string, Entry[]>;
  byWord: Map<string, Entry[]>;
  dishes: Map<string, true>;
  words: Set<string>;
};

const ARTICLES = new Set(['the', 'le', 'la', 'les', 'el', 'il', 'a']);
const entriesOfGuides = new WeakMap<Guide, Entry[]>();

export function gazetteerOf({ atlas, trip }: Situation): Gazetteer {
  const guides = trip.stops.flatMap(({ place }) => atlas.findGuide(place.id) ?? []);
  const items = everyItem(trip);
  const guided = guides.flatMap(guideEntries);
  const guidedIds = new Set(guided.map(({ anchor }) => anchor.is === 'venue' && anchor.venueId));
  // The trip may also carry the venues of nearby towns, and "Brighton" must not mean Brighton Beach.
  const plannedIds = new Set(items.map(venueIdOf));
  const entries = [
    ...[
      ...guided,
      ...Object.values(trip.venues)
        .filter(({ id }) => plannedIds.has(id) && !guidedIds.has(id))
        .map(venueEntry),
    ].flatMap((each) => asPlanned(each, items)),
    ...items
      .filter(isKnownByTitle)
      .map((item) => entry('item', { is: 'item', itemId: item.id }, [item.title])),
    ...trip.stops.map(({ place }) =>
      entry('here', { is: 'place', placeId: place.id }, [place.name], true),
    ),
    ...trip.stays.map(({ hotelName }) => entry('stay', { is: 'stay' }, [hotelName], true)),
  ];
  const byWord = indexBy(entries, ({ words }) => words);
  const dishes = guides.flatMap((guide) => guide.dishes).map(({ name }) => nameWords(name));
  return {
    byKey: indexBy(entries, ({ keys }) => new Set(keys)),
    byWord,
    dishes: new Map(dishes.map((words) => [words.join(' '), true])),
    words: new Set([...byWord.keys(), ...dishes.flat()]),
  };
}

export function isNameWord(word: string): boolean {
  return /^[\p{L}\d]/u.test(word);
}

function guideEntries(guide: Guide): Entry[] {
  const namesOf = ({ name, aliases }: { name: string; aliases: string[] }): string[] => [
    name,
    ...aliases,
  ];
  const entries = entriesOfGuides.get(guide) ?? [
    entry('here', { is: 'place', placeId: guide.place.id }, guide.aliases, true),
    ...venuesOf(guide).map(venueEntry),
    ...guide.dayTrips.map((outing) =>
      entry('outing', { is: 'area', areaId: outing.id }, namesOf(outing)),
    ),
    ...guide.areas.map((area) => entry('area', { is: 'area', areaId: area.id }, namesOf(area))),
    ...guide.hubs.map((hub) =>
      entry(
        'hub',
        { is: 'hub', name: hub.name },
        [...namesOf(hub), ...(hub.code ? [hub.code] : [])],
        true,
      ),
    ),
  ];
  entriesOfGuides.set(guide, entries);
  return entries;
}

function venueEntry(venue: Venue): Entry {
  const made = entry(
    'venue',
    { is: 'venue', venueId: venue.id },
    [venue.name, ...venue.aliases],
    venue.kind === 'eatery',
  );
  if (venue.kind === 'sight') made.words.add(venue.category);
  return made;
}

/** A venue that is in the plan stands for its items. */
function asPlanned(venue: Entry, items: PlanItem[]): Entry[] {
  const { anchor } = venue;
  const planned =
    anchor.is === 'venue' ? items.filter((item) => venueIdOf(item) === anchor.venueId) : [];
  return planned.length === 0
    ? [venue]
    : planned.map(({ id }) => ({ ...venue, type: 'item', anchor: { is: 'item', itemId: id } }));
}

/** The traveller's own items, and those of a place with no guide. */
function isKnownByTitle(item: PlanItem): boolean {
  return (
    !venueIdOf(item) &&
    (item.kind === 'sight' ||
      (item.origin === 'traveller' && item.kind !== 'booking' && item.role !== 'free'))
  );
}

function entry(type: NameType, anchor: Anchor, names: string[], needsWholeName = false): Entry {
  const spellings = names
    .map(nameWords)
    .flatMap((words) =>
      words.length > 1 && ARTICLES.has(words[0] ?? '') ? [words, words.slice(1)] : [words],
    );
  return {
    type,
    anchor,
    keys: spellings.map((words) => words.join('')),
    words: new Set(spellings.flat()),
    needsWholeName,
  };
}

function nameWords(name: string): string[] {
  const words = tokenise(name)
    .map(({ word }) => word)
    .filter(isNameWord);
  return words[0] === 'the' ? words.slice(1) : words;
}

function indexBy(
  entries: Entry[],
  keysOf: (entry: Entry) => Iterable<string>,
): Map<string, Entry[]> {
  const index = new Map<string, Entry[]>();
  for (const each of entries) {
    for (const key of keysOf(each)) {
      if (!index.get(key)?.push(each)) index.set(key, [each]);
    }
  }
  return index;
}
