import { DataFileError } from '@daymark/atlas/dataFileError';
import { readGuide } from '@daymark/atlas/guides/readGuide';

for (const path of process.argv.slice(2)) {
  try {
    const { place, sights, eateries, dayTrips } = readGuide(path);
    console.log(
      `${place.name}: ${sights.length} sights, ${eateries.length} places to eat, ${dayTrips.length} day trips`,
    );
  } catch (error) {
    if (!(error instanceof DataFileError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
