import type { Country, EntryPolicy } from '@daymark/core/places/country';
import type { Place } from '@daymark/core/places/place';
import { LRUCache } from 'lru-cache';

import type { Atlas } from '../atlas';
import type { Guide } from '../guides/guide';
import { lazy } from '../lazy';
import {
  getEntryPoliciesPath,
  getGuidePath,
  listGuideIds,
  readAdditionFile,
} from './additionFiles';
import { mergeEntryPolicies } from './mergeEntryPolicies';

const GUIDE_CACHE_SIZE = 40;

/**
 * Overlays an operator's imports and the model's drafts on `atlas`. Imports are listed once, here.
 * Drafts are looked up on each cache miss, because another thread may have just written one.
 */
export function extendAtlas(atlas: Atlas, additionsDirectory: string): Atlas {
  const importedIds = new Set(listGuideIds(additionsDirectory, 'imported'));
  const guideCache = new LRUCache<string, Guide>({ max: GUIDE_CACHE_SIZE });
  const getCountries = lazy(() => applyImportedPolicies(atlas.listCountries(), additionsDirectory));

  const markImported = (place: Place): Place =>
    !place.guide && importedIds.has(place.id) ? { ...place, guide: 'short' } : place;

  const findPlace = (placeId: string): Place | undefined => {
    const place = atlas.findPlace(placeId);
    return place && markImported(place);
  };

  const findAddedGuide = (placeId: string): Guide | undefined => {
    // The lookup also guarantees that `placeId` is safe to use as a file name.
    if (atlas.findPlace(placeId)?.id !== placeId) return undefined;
    const origin = importedIds.has(placeId) ? 'imported' : 'drafted';
    const guide =
      guideCache.get(placeId) ??
      (readAdditionFile(getGuidePath(additionsDirectory, origin, placeId)) as Guide | undefined);
    guideCache.set(placeId, guide);
    return guide;
  };

  return {
    ...atlas,
    findPlace,
    findGuide: (placeId) => atlas.findGuide(placeId) ?? findAddedGuide(placeId),
    searchPlaces: (text) => atlas.searchPlaces(text).map(markImported),
    listImportedPlaces: lazy(() =>
      [...importedIds].flatMap((id) => findPlace(id) ?? []).filter(({ id }) => importedIds.has(id)),
    ),
    findCountry: (code) => getCountries().get(code),
    listCountries: () => [...getCountries().values()],
  };
}

function applyImportedPolicies(
  countries: Country[],
  additionsDirectory: string,
): Map<string, Country> {
  const policies = (readAdditionFile(getEntryPoliciesPath(additionsDirectory)) ??
    []) as EntryPolicy[];
  return new Map(
    countries.map((country) => {
      const imported = policies.find((policy) => policy.country === country.code);
      const entryPolicy = imported
        ? mergeEntryPolicies(country.entryPolicy, imported)
        : country.entryPolicy;
      return [country.code, { ...country, entryPolicy }];
    }),
  );
}
