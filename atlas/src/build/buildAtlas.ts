import { atlasFilePath, type AtlasFiles, encodeAtlasFile } from '../atlasFiles';
import { holidayRegionKey, type HolidayRegions } from '../countries/holidays';
import { readCountries } from '../facts/readCountries';
import { toDestination } from '../guides/guide';
import { readGuide } from '../guides/readGuide';
import { shippedGuideFiles } from '../guides/shippedGuideFiles';
import { writeFileAtomically } from '../writeFileAtomically';
import { listAreas } from './areas';
import { buildGuideIndex } from './buildGuideIndex';
import { buildLand } from './buildLand';
import { buildPlaceTable } from './buildPlaceTable';
import { buildSearchIndex } from './buildSearchIndex';
import { createGrid } from './grid';
import { listTerminals } from './listTerminals';
import { markSuburbs } from './markSuburbs';
import { placeGuide } from './placeGuide';
import { readAirlines } from './readAirlines';
import { readAirports } from './readAirports';
import { readGeoNames } from './readGeoNames';
import { readRegions, type Region } from './regions';
import { markWellKnownTowns, readLandmarks } from './wellKnown';

export type BuildOptions = {
  /** The folder that `openAtlas` will read. */
  outDir: string;
  /** Where the summaries that the app bundles go. */
  destinationsFile: string;
  /** The guides to compile, if not those in atlas/guides. */
  guideFiles?: string[];
};

/** Compiles the guides and indexes the world's places. A fault in any data file stops it before it writes. */
export async function buildAtlas({
  outDir,
  destinationsFile,
  guideFiles = shippedGuideFiles(),
}: BuildOptions): Promise<void> {
  const writtenGuides = guideFiles.map(readGuide);
  const countries = readCountries();
  const regions = readRegions();
  const towns = readGeoNames(regions);
  markWellKnownTowns(towns);
  const entries = towns.concat(readLandmarks(createGrid(towns)));
  const grid = createGrid(entries);
  const guides = writtenGuides.map((guide) => placeGuide(guide, entries, grid));
  markSuburbs(entries, grid);
  const airports = await readAirports(grid);
  const airlines = readAirlines();
  const areas = listAreas(entries, regions);
  const guideIndex = buildGuideIndex(guides);

  const write = <Name extends keyof AtlasFiles>(name: Name, contents: AtlasFiles[Name]): void =>
    writeFileAtomically(atlasFilePath(outDir, name), encodeAtlasFile(contents));
  for (const guide of guides) write(`guides/${guide.place.id}`, guide);
  write('search', buildSearchIndex(entries, areas, airports));
  write('guideIndex', guideIndex);
  write('places', buildPlaceTable(entries));
  write('terminals', listTerminals(airports, guides));
  write('airlines', airlines);
  write('countries', new Map(countries.map((country) => [country.code, country])));
  write('land', buildLand());
  write('holidayRegions', toHolidayRegions(regions));
  // An atlas opens by this file, so it comes after all that it refers to.
  write(
    'destinations',
    guides.map(({ place }) => place),
  );
  const summaries = guideIndex.profiles
    .flatMap((profile) => guides.find(({ place }) => place.id === profile.place.id) ?? [])
    .filter(({ place }) => place.guide === 'full')
    .map(toDestination);
  writeFileAtomically(destinationsFile, JSON.stringify(summaries));
}

function toHolidayRegions(regions: Region[]): HolidayRegions {
  return new Map(
    regions.flatMap(({ country, name, code }) =>
      code ? [[holidayRegionKey(country, name), code] as const] : [],
    ),
  );
}
