import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The paths of the guides in atlas/guides, in alphabetical order. */
export function shippedGuideFiles(): string[] {
  const folder = fileURLToPath(new URL('../../guides', import.meta.url));
  return readdirSync(folder)
    .filter((name) => name.endsWith('.yaml') && !name.startsWith('.'))
    .sort()
    .map((name) => join(folder, name));
}
