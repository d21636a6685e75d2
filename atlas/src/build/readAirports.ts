import { latitudeSchema, longitudeSchema, type Point } from '@daymark/core/geo/point';
import { timeZoneSchema } from '@daymark/core/time/zones';
import aircodes from 'aircodes';
import airportData from 'airport-data-js';
import { z } from 'zod';

import { keysOfName } from '../search/nameKeys';
import { PROMINENCE } from '../search/searchIndex';
import { type Entry, mostProminent, sharesKey } from './entry';
import { type Grid, nearestIn } from './grid';
import { nameListSchema, readDataFile } from './readDataFile';

const SIZE_POINTS: Record<string, number> = { large_airport: 3, medium_airport: 1.5 };
const MAIN_AIRPORT_IMPORTANCE = 7.2;
const RUNWAY = { feetAPoint: 5000, longestThatCounts: 13_000 };
const FURTHEST_SERVED_KM = 120;
const NEXT_DOOR_KM = 25;
/** How aircodes names a code such as LON, which stands for all of a city's airports. */
const CITY_CODE_NAME = /^metropolitan area/i;

const correctionsSchema = z.strictObject({ main: nameListSchema, unscheduled: nameListSchema });

/** A row that is a real airport with flights. The data also lists heliports and stations as airports. */
const airportSchema = z.object({
  iata: z.string().regex(/^[A-Z]{3}$/),
  icao: z.string().regex(/^[A-Z]{4}$/),
  airport: z.string().refine((name) => !/heli(port|pad)|\b(bus|rail\w*|train) station/i.test(name)),
  country_code: z.string(),
  time: z.string(),
  latitude: z.coerce.number().pipe(latitudeSchema),
  longitude: z.coerce.number().pipe(longitudeSchema),
  type: z.string().endsWith('airport'),
  scheduled_service: z.literal('TRUE'),
  runway_length: z.coerce.number().catch(0),
});

export type Airport = Point & {
  code: string;
  name: string;
  otherNames: string[];
  timeZone: string;
  isLarge: boolean;
  importance: number;
  serves: Entry;
};

/** Every airport with scheduled flights, and the place that it serves. */
export async function readAirports(grid: Grid): Promise<Airport[]> {
  const { main, unscheduled } = readDataFile('airports.yaml', correctionsSchema);
  const listings = new Map(aircodes.findAirport('').map((listing) => [listing.iata, listing]));
  const rows = (await airportData.findAirports()).flatMap(
    (row) => airportSchema.safeParse(row).data ?? [],
  );
  const zones = [...new Set(rows.map(({ time }) => time))];
  const validZones = new Set(zones.filter((zone) => timeZoneSchema.safeParse(zone).success));

  return rows.flatMap((row) => {
    const { name = '', city = '' } = listings.get(row.iata) ?? {};
    const point = { lat: row.latitude, lng: row.longitude };
    const serves = findServed(grid, point, row.country_code, city);
    if (!serves || CITY_CODE_NAME.test(name) || unscheduled.includes(row.iata)) return [];
    return {
      ...point,
      code: row.iata,
      name: row.airport,
      otherNames: [name, city],
      timeZone: validZones.has(row.time) ? row.time : serves.locale.timeZone,
      isLarge: row.type === 'large_airport',
      importance: main.includes(row.iata) ? MAIN_AIRPORT_IMPORTANCE : importanceBySize(row),
      serves,
    };
  });
}

/** The place that each airport's code, and each whole city's, stands for. */
export function placesByCode(airports: Airport[], entries: Entry[]): Map<string, Entry> {
  const places = new Map(airports.map(({ code, serves }) => [code, serves]));
  const famous = entries.filter(({ prominence }) => prominence >= PROMINENCE.famous);
  for (const { iata, name, city } of aircodes.findAirport('')) {
    const place = CITY_CODE_NAME.test(name) && findNamed(famous, city);
    if (place) places.set(iata, place);
  }
  return places;
}

function importanceBySize({ type, runway_length }: z.output<typeof airportSchema>): number {
  const feet = Math.min(runway_length, RUNWAY.longestThatCounts);
  return (SIZE_POINTS[type] ?? 0) + feet / RUNWAY.feetAPoint;
}

function findServed(grid: Grid, point: Point, country: string, cities: string): Entry | undefined {
  const isCompatriot = ({ locale }: Entry): boolean => locale.country === country;
  return (
    findNamed(grid(point, FURTHEST_SERVED_KM), cities) ??
    mostProminent(grid(point, NEXT_DOOR_KM).filter(isCompatriot)) ??
    nearestIn(grid, point, country)
  );
}

/** The first that can be found of a list such as "Milan / Bergamo" or "Denpasar (Bali)". */
function findNamed(entries: Entry[], cities: string): Entry | undefined {
  for (const keys of cities.split(/[/(,]/).map(keysOfName)) {
    const entry =
      mostProminent(entries.filter(({ mainKeys }) => sharesKey(keys, mainKeys))) ??
      mostProminent(entries.filter(({ otherKeys }) => sharesKey(keys, otherKeys)));
    if (entry) return entry;
  }
  return undefined;
}
