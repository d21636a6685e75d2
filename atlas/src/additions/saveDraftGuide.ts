import { distanceKm } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import { z } from 'zod';

import { DataFileError } from '../dataFileError';
import { compileGuide } from '../guides/compileGuide';
import { venuesOf } from '../guides/guide';
import { guideFileSchema } from '../guides/guideFile';
import { lintGuide } from '../guides/lintGuide';
import { getGuidePath, writeAdditionFile } from './additionFiles';

const MAX_AREA_DISTANCE_KM = 40;

/** The guide schema, without the fields that the atlas already knows and without day trips. */
export const draftGuideSchema = guideFileSchema.omit({
  name: true,
  depth: true,
  country: true,
  timeZone: true,
  at: true,
  dayTrips: true,
});

/** Validates `draft` like a shipped guide, marks its venues as unverified and stores it. Throws DataFileError. */
export function saveDraftGuide(additionsDirectory: string, place: Place, draft: unknown): void {
  const { data, error } = draftGuideSchema.safeParse(draft);
  if (error)
    throw new DataFileError(
      error.issues.map(({ path, message }) => `${z.core.toDotPath(path)}: ${message}`),
    );

  const { id, name, country, timeZone, lat, lng } = place;
  const guide = compileGuide(id, {
    ...data,
    name,
    country,
    timeZone,
    at: { lat, lng },
    depth: 'short',
    dayTrips: [],
  });
  const faults = [
    ...lintGuide(guide),
    ...guide.areas
      .filter((area) => distanceKm(area, place) > MAX_AREA_DISTANCE_KM)
      .map((area) => `areas: ${area.name} is over ${MAX_AREA_DISTANCE_KM} km from ${name}`),
  ];
  if (faults.length > 0) throw new DataFileError(faults);

  for (const venue of venuesOf(guide)) venue.source = { kind: 'draft' };
  writeAdditionFile(getGuidePath(additionsDirectory, 'drafted', id), guide);
}
