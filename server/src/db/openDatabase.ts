import { join } from 'node:path';

import type { Log } from '../log';
import type { Settings } from '../settings';
import type { Connection } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export function openDatabase(settings: Settings, distDir: string, log: Log): Promise<Connection> {
  const migrations = join(distDir, 'server', 'migrations');
  return settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, migrations, log)
    : openEmbedded(settings.DATA_DIR, migrations, log);
}
