import { DEV_SERVER_PATH, startServerProcess } from '@daymark/dev/serverProcess';
import { expect } from '@playwright/test';

import { createAccountWithTrip } from './support/apiTrips';
import { fetchTrip, latestReply, openChat, sendMessage } from './support/chat';
import { test as base } from './support/fixtures';
import { button } from './support/traveller';

/** 13:00 in Lisbon on the second day of the default trip. */
const NOW = '2031-05-07T13:00+01:00';
const NODE_ARGUMENTS = [
  '--import',
  'tsx',
  '--import',
  './e2e/support/shiftClock.ts',
  DEV_SERVER_PATH,
];

const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const server = await startServerProcess(
        { DATABASE_URL: undefined, CLOCK_START: NOW },
        NODE_ARGUMENTS,
      );
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

test('running an hour late at 13:00 changes only the rest of today', async ({ page }) => {
  await page.clock.setSystemTime(NOW);
  const trip = await createAccountWithTrip(page, 'free', { pace: 'full' });
  const finishedItems = trip.days[1]!.items.filter(({ endTime }) => endTime && endTime < '13:00');
  await openChat(page, trip);

  await sendMessage(page, "we're running an hour late");
  await expect(latestReply(page)).toContainText("I've allowed for a delay of 1 hour");
  await button(page, 'Apply').tap();
  await expect(button(page, 'Undo')).toBeVisible();

  const { days } = await fetchTrip(page, trip);
  expect(days[1]!.items).not.toEqual(trip.days[1]!.items);
  expect(days[1]!.items.slice(0, finishedItems.length)).toEqual(finishedItems);
  expect(days.toSpliced(1, 1)).toEqual(trip.days.toSpliced(1, 1));
});
