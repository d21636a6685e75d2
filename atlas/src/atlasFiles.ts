import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, Serializer } from 'node:v8';

import type { Country } from '@daymark/core/places/country';
import type { Place } from '@daymark/core/places/place';

import type { HolidayRegions } from './countries/holidays';
import type { Guide } from './guides/guide';
import type { Land } from './places/land';
import type { PlaceTable } from './places/placeTable';
import type { GuideIndex } from './search/guideIndex';
import type { SearchIndex } from './search/searchIndex';
import type { ListedTerminal } from './travel/terminalIndex';

/** The files of a built atlas. They are in V8's own format, which loads typed arrays unparsed. */
export type AtlasFiles = {
  destinations: Place[];
  places: PlaceTable;
  search: SearchIndex;
  guideIndex: GuideIndex;
  terminals: ListedTerminal[];
  airlines: Map<string, string>;
  countries: Map<string, Country>;
  land: Land;
  holidayRegions: HolidayRegions;
  [guide: `guides/${string}`]: Guide;
};

export function atlasFilePath(dir: string, name: keyof AtlasFiles): string {
  return join(dir, `${name}.bin`);
}

/** `v8.serialize` would load typed arrays as views of the file, which keeps all of it in memory. */
export function encodeAtlasFile(contents: AtlasFiles[keyof AtlasFiles]): Buffer {
  const serializer = new Serializer();
  serializer.writeHeader();
  serializer.writeValue(contents);
  return serializer.releaseBuffer();
}

export function readAtlasFile<Name extends keyof AtlasFiles>(
  dir: string,
  name: Name,
): AtlasFiles[Name] {
  return deserialize(readFileSync(atlasFilePath(dir, name)));
}
