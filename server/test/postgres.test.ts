import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { users } from '../src/features/users/tables';
import { createLog } from '../src/log';
import { signedIn, waitUntil } from './support/client';
import { createStorage, POSTGRES_URL } from './support/storage';
import { useTestServer } from './support/testServer';

const server = await useTestServer();

describe.runIf(POSTGRES_URL)('on PostgreSQL', () => {
  test('servers that start together migrate once', async () => {
    const storage = await createStorage();
    const connections = await Promise.all(
      [1, 2, 3].map(() => storage.connect(createLog('silent'))),
    );
    for (const { db, close } of connections) {
      expect(await db.$count(users)).toBe(0);
      await close();
    }
    await storage.drop();
  });

  test('two servers never overspend a quota or plan a trip twice', async () => {
    const twin = await server.openTwin();
    const here = await server.login('premium');
    const there = signedIn((request) => twin.app.http.inject(request), {
      accessToken: here.accessToken,
      refreshToken: here.refreshToken,
      user: here.user,
    });
    const results = await Promise.allSettled(
      Array.from({ length: 30 }, (_, index) => (index % 2 ? here : there).build()),
    );
    await twin.close();
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(10);
    expect(server.planner.tasks).toHaveLength(10);
    expect(await here.plansUsed()).toBe(10);
  });

  test('transactions that cannot begin do not use up the connections', async () => {
    for (let attempt = 0; attempt < 15; attempt += 1) {
      await expect(
        server.db.transaction(async () => {}, { accessMode: 'nonsense' as 'read only' }),
      ).rejects.toThrow('begin');
    }
    expect((await server.app.http.inject('/health')).statusCode).toBe(200);
  });

  test('the server carries on after its connections are cut, even in a transaction', async () => {
    const user = await server.login('free');
    const cut = server.db.transaction((tx) =>
      tx.execute(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() order by pid = pg_backend_pid()`),
    );
    await expect(cut).rejects.toThrow();
    await waitUntil(() => user.getUser({}));
    expect((await user.build()).status).toBe('ready');
  });
});
