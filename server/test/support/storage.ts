import { randomUUID } from 'node:crypto';
import { cp, mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';

import pg from 'pg';
import { inject } from 'vitest';

import { openEmbedded } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';
import type { Log } from '../../src/log';
import { DATABASE_FILES, MIGRATIONS } from './paths';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export type Storage = Awaited<ReturnType<typeof createStorage>>;

export const scratchFolder = () => mkdtemp(join(inject('scratchDir'), 'folder-'));

/** An empty database: on the PostgreSQL server of TEST_DATABASE_URL if that is set, or else embedded. */
export function createStorage() {
  return POSTGRES_URL ? createPostgresStorage(POSTGRES_URL) : createEmbeddedStorage();
}

/** Like `createStorage`, but without the embedded template's migrations. */
export async function createUnmigratedStorage() {
  return POSTGRES_URL
    ? createPostgresStorage(POSTGRES_URL)
    : describeEmbeddedStorage(await scratchFolder());
}

export async function createEmbeddedStorage() {
  const dataDir = await scratchFolder();
  await cp(join(inject('scratchDir'), 'template'), dataDir, { recursive: true });
  return describeEmbeddedStorage(dataDir);
}

function describeEmbeddedStorage(dataDir: string) {
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: '' },
    connect: (log: Log) => openEmbedded(dataDir, DATABASE_FILES, log),
    drop: async () => {},
  };
}

async function createPostgresStorage(serverUrl: string) {
  const administer = async (statement: string) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  const name = `daymark_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return {
    env: { DATABASE_URL: url },
    connect: (log: Log) => openPostgres(url, MIGRATIONS, log),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
