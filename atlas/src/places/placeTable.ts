import { distanceKm, type Point } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';

import { type PackedStrings, stringAt } from './packedStrings';

export const KM_A_DEGREE = 111;
/** Coordinates are stored as whole numbers of these steps, each about a metre. */
export const STEPS_A_DEGREE = 100_000;

const GEONAMES_ID = /^geo-([1-9]\d*)$/;

/** What neighbouring places have in common, stored once. */
export type Locale = Pick<Place, 'country' | 'countryName' | 'regionName' | 'timeZone'> & {
  /** GeoNames' code for the state or province, such as US.TX. */
  regionId: string;
  /** Its code for the county, in the countries where people go by counties. */
  countyId?: string;
};

/** Every place in the world, a column for each field. */
export type PlaceTable = {
  /** 0 where the place is not from GeoNames. */
  geonameIds: Uint32Array;
  names: PackedStrings;
  lats: Int32Array;
  lngs: Int32Array;
  /** 0 for anything but a town in its own right. */
  townPopulations: Uint32Array;
  localeNumbers: Uint16Array;
  locales: Locale[];
  landmarkIds: Map<number, string>;
  /** The rows that a guide has taken over. */
  guides: Map<number, Place>;
};

export function pointAt({ lats, lngs }: PlaceTable, row: number): Point {
  return { lat: (lats[row] ?? 0) / STEPS_A_DEGREE, lng: (lngs[row] ?? 0) / STEPS_A_DEGREE };
}

export function localeAt({ locales, localeNumbers }: PlaceTable, row: number): Locale {
  const locale = locales[localeNumbers[row] ?? -1];
  if (!locale) throw new RangeError(`The atlas has no place in row ${row}`);
  return locale;
}

export function placeAt(table: PlaceTable, row: number): Place {
  const { regionId, countyId, ...locale } = localeAt(table, row);
  return (
    table.guides.get(row) ?? {
      id: table.landmarkIds.get(row) ?? `geo-${table.geonameIds[row]}`,
      name: stringAt(table.names, row),
      ...locale,
      ...pointAt(table, row),
      guide: null,
    }
  );
}

export function findRow(table: PlaceTable, placeId: string): number | undefined {
  const geonameId = GEONAMES_ID.exec(placeId)?.[1];
  if (!geonameId) return [...table.landmarkIds].find(([, id]) => id === placeId)?.[0];
  const row = table.geonameIds.indexOf(Number(geonameId));
  return row < 0 ? undefined : row;
}

export function rowsNear(table: PlaceTable, point: Point, km: number): number[] {
  const south = (point.lat - km / KM_A_DEGREE) * STEPS_A_DEGREE;
  const north = (point.lat + km / KM_A_DEGREE) * STEPS_A_DEGREE;
  const rows: number[] = [];
  table.lats.forEach((lat, row) => {
    if (lat >= south && lat <= north && distanceKm(point, pointAt(table, row)) <= km)
      rows.push(row);
  });
  return rows;
}
