import { latitudeSchema, longitudeSchema } from '@daymark/core/geo/point';
import { groupBy } from '@daymark/core/groupBy';
import { z } from 'zod';

import { DataFileError } from '../dataFileError';
import { keysOfName, wordsOf } from '../search/nameKeys';
import { PROMINENCE } from '../search/searchIndex';
import { type Entry, mostProminent, sharesKey } from './entry';
import { type Grid, nearestIn } from './grid';
import { nameListSchema, readDataFile } from './readDataFile';

const FAME_POINTS = 1;
/** A country's best towns rise a little further, however small they are. */
const LISTING_POINTS = { first: 0.6, shareOfPrevious: 0.85 };
/** An island comes before its chief town of the same name. */
const LANDMARK_PROMINENCE = PROMINENCE.famous + 0.3;
const NO_REGION = 'none';

const landmarksSchema = z.record(
  z.string(),
  z.record(z.string(), z.tuple([latitudeSchema, longitudeSchema], z.string())),
);

/** Gives the towns of towns.yaml their English names, their nicknames and their fame. */
export function markWellKnownTowns(entries: Entry[]): void {
  const written = readDataFile('towns.yaml', z.record(z.string(), nameListSchema));
  const byCountry = groupBy(entries, ({ locale }) => locale.country);
  const faults: string[] = [];

  for (const [country, towns] of Object.entries(written)) {
    towns.forEach((town, listing) => {
      const [nameList = '', regionName] = town.split(' @ ');
      const names = nameList.split('/');
      const keys = names.flatMap(keysOfName);
      const entry = findTown(byCountry.get(country) ?? [], keys, regionName);
      if (!entry) {
        faults.push(`towns.yaml: ${country}: GeoNames has no ${town}`);
        return;
      }
      entry.name = names[0] ?? entry.name;
      entry.mainKeys.push(...keys);
      entry.listing = listing;
      entry.prominence = Math.max(
        entry.size + FAME_POINTS,
        PROMINENCE.famous + LISTING_POINTS.first * LISTING_POINTS.shareOfPrevious ** listing,
      );
    });
  }
  if (faults.length > 0) throw new DataFileError(faults);
}

/** The islands, regions and wonders of landmarks.yaml. Each takes the nearest town's region and zone. */
export function readLandmarks(towns: Grid): Entry[] {
  const written = readDataFile('landmarks.yaml', landmarksSchema);
  return Object.entries(written).flatMap(([country, landmarks]) =>
    Object.entries(landmarks).map(([label, [lat, lng, ...otherNames]], listing) => {
      const [name = '', regionName] = label.split(' @ ');
      const hasNoRegion = regionName === NO_REGION;
      const neighbour = nearestIn(
        towns,
        { lat, lng },
        country,
        hasNoRegion ? undefined : regionName,
      );
      if (!neighbour) throw new DataFileError([`landmarks.yaml: ${label} is not in ${country}`]);
      return {
        landmarkId: ['area', ...wordsOf(`${country} ${name}`)].join('-'),
        name,
        mainKeys: [name, ...otherNames].flatMap(keysOfName),
        otherKeys: [],
        lat,
        lng,
        locale: hasNoRegion ? { ...neighbour.locale, regionName: null } : neighbour.locale,
        population: 0,
        isTown: false,
        size: PROMINENCE.famous,
        prominence: LANDMARK_PROMINENCE,
        listing,
      };
    }),
  );
}

function findTown(entries: Entry[], keys: string[], regionName?: string): Entry | undefined {
  const candidates = regionName
    ? entries.filter(({ locale }) => locale.regionName === regionName)
    : entries;
  return (
    mostProminent(candidates.filter(({ mainKeys }) => sharesKey(keys, mainKeys))) ??
    mostProminent(candidates.filter(({ otherKeys }) => sharesKey(keys, otherKeys)))
  );
}
