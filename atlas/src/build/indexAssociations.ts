import { readdirSync } from 'node:fs';

import { z } from 'zod';

import type { Association, GuideProfile } from '../search/guideIndex';
import { getContentRoots } from '../search/stems';
import { nameListSchema, readDataFile } from './readDataFile';

const ASSOCIATIONS_DIRECTORY = new URL('../../data/associations', import.meta.url);

/** The phrases in atlas/data/associations, by guide id. */
export function readAssociations(): Map<string, string[]> {
  const schema = z.record(z.string(), nameListSchema);
  return new Map(
    readdirSync(ASSOCIATIONS_DIRECTORY)
      .filter((name) => name.endsWith('.yaml'))
      .flatMap((name) => Object.entries(readDataFile(`associations/${name}`, schema))),
  );
}

/** Lists each association of `profiles` under each of its content roots. */
export function indexAssociations(profiles: GuideProfile[]): Map<string, Association[]> {
  const textsByGuideId = readAssociations();
  const associationsByRoot = new Map<string, Association[]>();
  for (const profile of profiles) {
    for (const text of textsByGuideId.get(profile.place.id) ?? []) {
      const roots = getContentRoots(text);
      const association = { profile, text, rootCount: roots.length };
      for (const root of roots)
        associationsByRoot.set(root, [...(associationsByRoot.get(root) ?? []), association]);
    }
  }
  return associationsByRoot;
}
