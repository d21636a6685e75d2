import { packStrings } from '../places/packedStrings';
import { type PlaceTable, STEPS_A_DEGREE } from '../places/placeTable';
import type { Entry } from './entry';

export function buildPlaceTable(entries: Entry[]): PlaceTable {
  const locales = [...new Set(entries.map(({ locale }) => locale))];
  const localeNumbers = new Map(locales.map((locale, number) => [locale, number]));
  const byRow = <Value>(valueOf: (entry: Entry) => Value | undefined): Map<number, Value> =>
    new Map(
      entries.flatMap((entry, row) => {
        const value = valueOf(entry);
        return value === undefined ? [] : [[row, value] as const];
      }),
    );

  return {
    geonameIds: new Uint32Array(entries.map(({ geonameId }) => geonameId ?? 0)),
    names: packStrings(entries.map(({ name }) => name)),
    lats: new Int32Array(entries.map(({ lat }) => Math.round(lat * STEPS_A_DEGREE))),
    lngs: new Int32Array(entries.map(({ lng }) => Math.round(lng * STEPS_A_DEGREE))),
    townPopulations: new Uint32Array(entries.map((entry) => (entry.isTown ? entry.population : 0))),
    localeNumbers: new Uint16Array(entries.map(({ locale }) => localeNumbers.get(locale) ?? 0)),
    locales,
    landmarkIds: byRow(({ landmarkId }) => landmarkId),
    guides: byRow(({ guide }) => guide),
  };
}
