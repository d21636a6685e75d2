import { stat } from 'node:fs/promises';

import { openAtlas } from '@daymark/atlas/openAtlas';
import { monthKeySchema } from '@daymark/core/time/dates';

import { StartupError } from '../startupError';
import type { CommandContext } from './commandContext';

const PROGRESS_STEP_PERCENT = 5;
const RESTART_NOTICE = 'Restart the server to use them.';

// The importers are loaded on demand, so that their parsers do not slow `daymark serve` down.

export async function runWikivoyageImport(
  path: string,
  { atlasDirectory, additionsDirectory }: CommandContext,
): Promise<string> {
  const { importWikivoyage } = await import('@daymark/atlas/importers/wikivoyage/importWikivoyage');
  let reportedPercent = 0;
  const counts = await importWikivoyage(path, {
    atlas: openAtlas(atlasDirectory),
    additionsDirectory,
    onWarning: console.error,
    onProgress(fraction) {
      const percent = Math.floor((100 * fraction) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
      if (percent > reportedPercent) console.error(`Read ${percent}% of ${path}`);
      reportedPercent = percent;
    },
  });
  return [
    `Articles read: ${counts.pages}`,
    `Skipped because no listing has coordinates: ${counts.pagesWithoutListings}`,
    `Skipped because the place has a guide: ${counts.pagesWithShippedGuide}`,
    `Skipped because the place is not in the atlas: ${counts.unmatchedPages}`,
    `Guides imported: ${counts.guides}. ${counts.guides > 0 ? RESTART_NOTICE : ''}`,
  ].join('\n');
}

/** `asOf` defaults to the month in which the file was last modified. */
export async function runVisaImport(
  path: string,
  asOf: string | undefined,
  { additionsDirectory }: CommandContext,
): Promise<string> {
  const month = asOf ?? (await stat(path)).mtime.toISOString().slice(0, 'YYYY-MM'.length);
  if (!monthKeySchema.safeParse(month).success)
    throw new StartupError(`--as-of must be a month such as 2027-01, not "${month}".`);
  const { importVisas } = await import('@daymark/atlas/importers/importVisas');
  console.error(`Reading ${path}`);
  const { ruleCount, countryCount } = await importVisas(path, month, additionsDirectory);
  return `Entry rules imported: ${ruleCount}, for ${countryCount} countries, as of ${month}. ${RESTART_NOTICE}`;
}
