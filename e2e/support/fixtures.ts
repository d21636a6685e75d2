import { type ServerProcess, startServerProcess } from '@daymark/dev/serverProcess';
import { expect, test as base } from '@playwright/test';

export const test = base.extend<object, { server: ServerProcess }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startServerProcess({ DATABASE_URL: undefined });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  // E2E_URL points the tests at an app that is already running.
  baseURL: process.env.E2E_URL ?? (({ server }, use) => use(server.url)),
  page: async ({ page }, use) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await use(page);
    expect(crashes).toEqual([]);
  },
});
