import { groupBy } from '@daymark/core/groupBy';

import { keysOfName, wordsOf } from '../search/nameKeys';
import { PROMINENCE } from '../search/searchIndex';
import { EVERYDAY_NAMES, isFiller, STOP_WORDS } from '../search/vocabulary';
import type { Area } from './areas';
import type { Entry } from './entry';
import type { Airport } from './readAirports';

/** The shares of a score that each kind of name earns when it is typed in full, and in part. */
const SHARES = {
  mainName: { whole: 1, part: 1 },
  nickname: { whole: 1, part: 0.9 },
  areaName: { whole: 1, part: 0.84 },
  otherName: { whole: 0.84, part: 0.75 },
  looseName: { whole: 0.65, part: 0.6 },
};
const SHORTEST_LOOSE_NAME = 4;
/** An area's later places fall away, which leaves room in the list for namesakes. */
const RANK_STEP = { whole: 0.08, part: 0.3 };
const JUST_BELOW = 0.95;

/** One name of one place, with its scores when typed in full and in part. */
export type Filing = { key: string; entry: Entry; whole: number; part: number; isAreaName?: true };

/** The places in one country that mainly go by each name. */
type Owners = Map<string, { prominence: number }[]>;

export function filePlaceNames(entries: Entry[], airports: Airport[]): Filing[] {
  const airportsByPlace = groupBy(
    airports.filter(({ isLarge }) => isLarge),
    ({ serves }) => serves,
  );
  return [...groupBy(entries, ({ locale }) => locale.country).values()].flatMap((compatriots) => {
    const owners = groupBy(
      compatriots.flatMap(({ mainKeys, prominence }) =>
        mainKeys.map((key) => ({ key, prominence })),
      ),
      ({ key }) => key,
    );
    return compatriots.flatMap((entry) =>
      filePlace(entry, airportsByPlace.get(entry) ?? [], owners),
    );
  });
}

export function fileAreaNames({ mainKeys, otherKeys, score, best }: Area): Filing[] {
  return [...new Set([...mainKeys, ...otherKeys])].flatMap((key) => {
    const shares = mainKeys.includes(key) ? SHARES.areaName : SHARES.otherName;
    return best.map((entry, rank) => ({
      key,
      entry,
      whole: Math.max(0, score * shares.whole - rank ** 2 * RANK_STEP.whole),
      part: Math.max(0, score * shares.part - rank ** 2 * RANK_STEP.part),
      isAreaName: true,
    }));
  });
}

function filePlace(entry: Entry, airports: Airport[], owners: Owners): Filing[] {
  const filings = new Map<string, Filing>();
  const file = (keys: string[], score: number, shares: typeof SHARES.mainName): void => {
    for (const key of keys.filter((each) => !filings.has(each))) {
      const most = ceilingOf(entry, key, owners);
      const whole = Math.min(score * shares.whole, most);
      filings.set(key, { key, entry, whole, part: Math.min(score * shares.part, most) });
    }
  };
  // Fame lifts a small town's other names too, but no great city's forgotten ones.
  const standing = Math.max(entry.size, Math.min(entry.prominence, PROMINENCE.famous));
  file(keysOfName(entry.name), entry.prominence, SHARES.mainName);
  file(entry.mainKeys, entry.prominence, SHARES.nickname);
  file(entry.otherKeys, standing, SHARES.otherName);
  if (entry.prominence >= PROMINENCE.notable)
    file(looseKeysOf(entry, airports), standing, SHARES.looseName);
  return [...filings.values()];
}

/** Dayton was once called Venice, but a name belongs first to the places that bear it now. */
function ceilingOf(entry: Entry, key: string, owners: Owners): number {
  const rivals = owners.get(key)?.map(({ prominence }) => prominence);
  if (!rivals || entry.mainKeys.includes(key)) return Infinity;
  if (entry.prominence < PROMINENCE.famous) return Math.min(...rivals) * JUST_BELOW;
  // A famous place gives way to a town, but not to a village.
  const greatest = Math.max(...rivals);
  return greatest >= PROMINENCE.town ? greatest * JUST_BELOW : Infinity;
}

/** The ends of a name ("Krumlov", but not "City") and the names of a town's airports ("Gatwick"). */
function looseKeysOf({ name, mainKeys }: Entry, airports: Airport[]): string[] {
  const words = wordsOf(name);
  const isTelling = (word: string): boolean =>
    !words.includes(word) && !mainKeys.includes(word) && !STOP_WORDS.has(word);
  return [
    ...words.map((_, start) => words.slice(start)),
    ...airports.map((airport) => wordsOf(airport.name).filter(isTelling)),
  ]
    .filter((phrase) => !phrase.every((word) => isFiller(word) || EVERYDAY_NAMES.has(word)))
    .map((phrase) => phrase.join(''))
    .filter((key) => key.length >= SHORTEST_LOOSE_NAME);
}
