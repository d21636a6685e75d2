import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import type { Log } from '../log';
import { StartupError } from '../startupError';
import { connectPool } from './connectPool';
import type { Connection, Transaction } from './database';

const CONNECT_TIMEOUT_MS = 10_000;
/** A server that vanishes in mid-transaction holds its row locks no longer than this. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export async function openPostgres(
  url: string,
  migrationsFolder: string,
  log: Log,
): Promise<Connection> {
  const config = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  await migrateAlone(config, migrationsFolder);

  return connectPool(
    { ...config, idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS },
    log,
  );
}

/** Exempts `tx` from IDLE_TRANSACTION_TIMEOUT_MS, so that it can stay open while files are copied. */
export async function disableIdleTimeout(tx: Transaction): Promise<void> {
  await tx.execute(sql`set local idle_in_transaction_session_timeout = 0`);
}

/** Servers that start together take turns. The lock ends with the connection. */
async function migrateAlone(config: pg.ClientConfig, migrationsFolder: string): Promise<void> {
  const client = await connect(config);
  try {
    await client.query("select pg_advisory_lock(hashtext('daymark migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

async function connect(config: pg.ClientConfig): Promise<pg.Client> {
  try {
    const client = new pg.Client(config);
    await client.connect();
    return client;
  } catch (error) {
    throw new StartupError(`The database in DATABASE_URL cannot be reached. ${String(error)}`);
  }
}
