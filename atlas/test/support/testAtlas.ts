import { inject } from 'vitest';

import { openAtlas } from '../../src/openAtlas';

export const atlasDir = inject('atlasDir');
export const atlas = openAtlas(atlasDir);

export function place(text: string) {
  const [first] = atlas.searchPlaces(text);
  if (!first) throw new Error(`Nothing matches "${text}"`);
  return first;
}

export function namesOf(things: { name: string }[]) {
  return things.map(({ name }) => name);
}
