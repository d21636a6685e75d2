import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { getDatabaseFiles } from '../../src/db/openDatabase';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
export const DIST = join(ROOT, 'dist');
export const DATABASE_FILES = getDatabaseFiles(DIST);
export const MIGRATIONS = DATABASE_FILES.migrationsDirectory;
