import { fileURLToPath } from 'node:url';

import { instantAt } from '@daymark/core/time/zones';
import { expect, type Page } from '@playwright/test';

import { createAccountWithTrip } from '../support/apiTrips';
import { test } from '../support/fixtures';
import { startTcpProxy } from '../support/tcpProxy';
import { button, dateIn, planRows } from '../support/traveller';

const TICKET_PATH = fileURLToPath(new URL('../../app/assets/brand/icon.png', import.meta.url));

test.use({ serviceWorkers: 'allow' });

/** Signs the browser in to a new account with a trip to Lisbon that ends with a flight. */
function createTripWithFlight(page: Page) {
  const endDate = dateIn(8);
  const flight = {
    type: 'flight',
    fromName: 'Lisbon',
    toName: 'London',
    departAt: `${endDate}T17:00:00Z`,
    departTz: 'Europe/Lisbon',
    arriveAt: `${endDate}T19:40:00Z`,
    arriveTz: 'Europe/London',
  } as const;
  return createAccountWithTrip(page, 'free', { startDate: dateIn(5), endDate, bookings: [flight] });
}

async function attachTicket(page: Page) {
  await page.getByTestId('booking-row').tap();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').tap();
  await (await chooser).setFiles(TICKET_PATH);
  await expect(button(page, 'Open ticket icon.png, Saved offline')).toBeVisible();
}

const countStoredFiles = (page: Page) =>
  page.evaluate(async () => {
    const awaitResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitResult(indexedDB.open('daymark'));
    return awaitResult(database.transaction('attachments').objectStore('attachments').count());
  });

const waitForServiceWorker = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

test('acceptance 6: a trip and its ticket open from a cold start with no network', async ({
  page,
  context,
  baseURL,
}) => {
  const trip = await createTripWithFlight(page);
  const proxy = await startTcpProxy(baseURL!);
  await page.goto(`${proxy.url}/app/trips/${trip.id}?tab=bookings`);
  await attachTicket(page);
  await waitForServiceWorker(page);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();

  proxy.close();
  await context.setOffline(true);
  const offlinePage = await context.newPage();
  await offlinePage.goto(`${proxy.url}/app/trips`);
  await button(offlinePage, /^Lisbon,.*Saved offline/).tap();
  await expect(planRows(offlinePage)).toHaveCount(trip.days[0]!.items.length);

  await offlinePage.getByRole('tab', { name: 'Info' }).tap();
  await expect(offlinePage.getByRole('heading', { name: 'Packing' })).toBeAttached();

  await offlinePage.getByRole('tab', { name: 'Bookings' }).tap();
  await button(offlinePage, 'Open ticket icon.png').tap();
  await expect(offlinePage.getByRole('img', { name: 'icon.png' })).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
  await button(offlinePage, 'Close').tap();

  await button(offlinePage, 'Find hotel').tap();
  await expect(offlinePage).toHaveURL(/hotels/);
  await expect(offlinePage.getByText("You're offline").last()).toBeVisible();
});

test('acceptance 7: a trip in progress opens on today with the next item pinned', async ({
  page,
}) => {
  const trip = await createTripWithFlight(page);
  const today = trip.days[1]!;
  const getInstant = (time: string) => instantAt({ date: today.date, time }, today.timeZone);
  const findItemAfter = (time: string) => today.items.find(({ startTime }) => startTime > time)!;
  const nextItem = findItemAfter('13:00');

  await page.clock.install({ time: getInstant('13:00') });
  await page.goto(`/app/trips/${trip.id}`);
  await expect(page.getByRole('tab', { name: /^Day 2,/, selected: true })).toBeVisible();
  await expect(button(page, /^Next,/)).toContainText(nextItem.title);

  await page.clock.pauseAt(getInstant(nextItem.startTime));
  await page.clock.resume();
  await expect(button(page, /^Next,/)).toContainText(findItemAfter(nextItem.startTime).title);
});

test('acceptance 12: deleting a trip cancels its reminders and removes its files', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  const trip = await createTripWithFlight(page);
  await page.goto(`/app/trips/${trip.id}?tab=bookings`);
  await attachTicket(page);
  await page.goto('/app/account');
  await expect(page.getByText('Lisbon · Day 1')).toBeVisible();
  expect(await countStoredFiles(page)).toBe(1);

  await page.getByRole('tab', { name: 'Trips' }).tap();
  await button(page, 'Options for Lisbon').tap();
  await button(page, /^Delete trip/).tap();
  await expect(page.getByText('No trips yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).tap();
  await expect(page.getByText('Morning reminders', { exact: true })).toBeVisible();
  await expect(page.getByText('Next reminder')).toBeHidden();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(trip.id);
});

test('the service worker does not handle API requests or shared pages', async ({ page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  for (const path of ['/health', '/shared/unknown-token']) {
    expect((await page.goto(path))?.fromServiceWorker()).toBe(false);
  }
});

test('the service worker serves a new release on the next load', async ({ page, context }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  await context.route('/', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<title>Next release</title>' }),
  );
  await page.goto('/');
  await expect(page).toHaveTitle('Next release');
});
