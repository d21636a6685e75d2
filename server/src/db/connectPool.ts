import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import type { Log } from '../log';
import type { Connection, Database } from './database';

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function connectPool(config: pg.PoolConfig, log: Log): Connection {
  const pool = new pg.Pool(config);
  // With no listener, a connection that breaks, idle or in use, would end the process.
  const logError = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', logError).on('connect', (client) => client.on('error', logError));

  const db = drizzle(pool, DRIZZLE_OPTIONS);
  const databasesByClient = new WeakMap<pg.PoolClient, Database>();
  // Drizzle 0.45 never releases a connection on which BEGIN fails, so outages would empty the pool.
  db.transaction = async (callback, options) => {
    const client = await pool.connect();
    const clientDatabase = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    databasesByClient.set(client, clientDatabase);
    try {
      return await clientDatabase.transaction(callback, options);
    } finally {
      client.release();
    }
  };
  return { db, close: () => pool.end() };
}
