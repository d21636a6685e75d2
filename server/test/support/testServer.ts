import { join } from 'node:path';

import { openAssistant } from '@daymark/assistant/assistant';
import type { SuggestDestinations } from '@daymark/assistant/destinations/suggester';
import { lazy } from '@daymark/atlas/lazy';
import { openAtlas } from '@daymark/atlas/openAtlas';
import type { Tier } from '@daymark/core/accounts/user';
import { afterAll, afterEach, vi } from 'vitest';

import { accountParts } from '../../src/accounts/parts';
import { type AppParts, createApp } from '../../src/app';
import { createDiskStore } from '../../src/features/attachments/diskStore';
import { openSession } from '../../src/features/sessions/store';
import type { NewUser } from '../../src/features/users/store';
import { createLog } from '../../src/log';
import { readSettings } from '../../src/settings';
import { createClient, type Send, signedIn, type Traveller } from './client';
import { DIST } from './paths';
import { createScriptedAssistant } from './scriptedAssistant';
import { createScriptedPlanner } from './scriptedPlanner';
import { createStorage, scratchFolder, type Storage } from './storage';

export const atlas = openAtlas(join(DIST, 'atlas'));

const getAssistant = lazy(() => openAssistant(join(DIST, 'assistant')));
const suggestDestinations: SuggestDestinations = (request) =>
  getAssistant().getDestinationSuggester(atlas)(request);

export const PUBLIC_URL = 'https://daymark.test';

export const accountsWith = (settings: NodeJS.ProcessEnv = {}) =>
  accountParts(readSettings({ PUBLIC_URL, RATE_LIMIT_SCALE: '1000', ...settings }));

/** The whole app on a database of its own, for the tests of one file. No port is opened. */
export async function useTestServer(options: Partial<AppParts> = {}, existingStorage?: Storage) {
  const storage = existingStorage ?? (await createStorage());
  const planner = createScriptedPlanner(atlas);
  const assistant = createScriptedAssistant();
  const logged: string[] = [];
  const log = createLog('info', { write: (line) => logged.push(line) });
  const parts = {
    atlas,
    planner,
    assistant,
    suggestDestinations,
    log,
    accounts: accountsWith(),
    blobs: createDiskStore(await scratchFolder()),
    corsOrigins: [],
    proxies: [],
    posterDirectory: join(DIST, 'server', 'posters'),
    webDir: await scratchFolder(),
    ...options,
  };

  async function open() {
    const connection = await storage.connect(log);
    const app = await createApp({ ...parts, db: connection.db });
    return { app, db: connection.db, close: () => app.close().then(connection.close) };
  }
  let running = await open();
  const send: Send = (request) => running.app.http.inject(request);

  afterEach(() => {
    vi.useRealTimers();
    Object.assign(planner, { fails: false, gate: Promise.resolve(), tasks: [] });
  });
  afterAll(() => running.close().then(storage.drop));

  return {
    planner,
    assistant,
    logged,
    send,
    /** Another server on the same database. */
    openTwin: open,
    stranger: createClient(send),
    get app() {
      return running.app;
    },
    get db() {
      return running.db;
    },
    async restart() {
      await running.close();
      running = await open();
    },
    async login(tier: Tier, user?: Partial<NewUser>) {
      const premiumUntil = tier === 'premium' ? new Date('2099-01-01') : null;
      const fields = { isGuest: tier === 'guest', homeTimeZone: 'UTC', premiumUntil, ...user };
      return signedIn(send, await running.app.sessions.startForNewUser(fields));
    },
    async refresh({ refreshSession, refreshToken }: Traveller) {
      return signedIn(send, await refreshSession({ body: { refreshToken } }));
    },
    secondPhoneOf: ({ user }: Traveller) =>
      running.db.transaction(async (tx) => signedIn(send, await openSession(tx, user))),
  };
}
