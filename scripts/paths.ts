import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const DIST = join(ROOT, 'dist');
export const APP = join(ROOT, 'app');
export const DESTINATIONS_FILE = join(APP, 'src/generated/destinations.json');
