import { buildAtlas } from '@daymark/atlas/build/buildAtlas';
import { DataFileError } from '@daymark/atlas/dataFileError';

import { DESTINATIONS_FILE } from '../paths';

const [outDir] = process.argv.slice(2);
if (!outDir) throw new Error('Name the folder to write the atlas to');

try {
  await buildAtlas({ outDir, destinationsFile: DESTINATIONS_FILE });
} catch (error) {
  if (!(error instanceof DataFileError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
