import { instantAt } from '@daymark/core/time/zones';

import { createAccountWithTrip } from '../support/apiTrips';
import { callApi } from '../support/chat';
import { button, dateIn, planRows, tapDate } from '../support/traveller';
import { FAILS_REQUESTS, test } from './fixtures';
import {
  closeSheet,
  createBookedTrip,
  disableLongTimers,
  failRequests,
  openTab,
  stallRequests,
} from './states';

const LUDLOW_ID = 'geo-2643425';
const JAPAN_TRIP = {
  placeId: 'tokyo',
  laterStops: [
    { placeId: 'kyoto', nights: 4 },
    { placeId: 'osaka', nights: 2 },
  ],
  startDate: dateIn(80),
  endDate: dateIn(90),
  children: 2,
  childAges: [5, 9],
};

test('Trips', FAILS_REQUESTS, async ({ page, context, capture }) => {
  await page.goto('/app/trips');
  await capture('trips-empty');
  await createAccountWithTrip(page, 'free', JAPAN_TRIP);
  await page.reload();
  const pastTrip = { placeId: 'rome', startDate: dateIn(-40), endDate: dateIn(-38), adults: 2 };
  await callApi(page, 'POST', '/trips/generate', pastTrip);
  await page.reload();
  await capture('trips');
  await context.setOffline(true);
  await capture('trips-offline');
  await button(page, /^Tokyo/).tap();
  await openTab(page, /^Day 5,/);
  await capture('plan-offline');
});

test('Trip without a plan', FAILS_REQUESTS, async ({ page, capture }) => {
  const { id } = await createAccountWithTrip(page, 'free');
  await stallRequests(page, `/trips/${id}`);
  await page.goto(`/app/trips/${id}`);
  await capture('trip-loading', { isLoading: true });
  await failRequests(page, `/trips/${id}`);
  await page.reload();
  await capture('trip-error');
  await page.goto(`/app/trips/${crypto.randomUUID()}`);
  await capture('trip-missing');
});

test('Plan', async ({ page, capture }) => {
  const trip = await createBookedTrip(page);
  await page.goto(`/app/trips/${trip.id}`);
  await capture('plan-arrival');
  await planRows(page).first().tap();
  await capture('plan-booking');
  await closeSheet(page);
  await openTab(page, /^Day 2,/);
  await button(page, 'Add to this day').tap();
  await capture('plan-add');
  await button(page, /^Add your own/).tap();
  await capture('plan-add-own');
  await closeSheet(page);
  await planRows(page).first().tap();
  await button(page, 'Change day').tap();
  await capture('plan-move');
  await closeSheet(page);
  await planRows(page).first().tap();
  await capture('plan-item');
  await button(page, 'Edit').tap();
  await capture('plan-item-form');

  const { date, timeZone } = trip.days[1]!;
  await page.clock.setSystemTime(instantAt({ date, time: '13:00' }, timeZone));
  await page.reload();
  await capture('plan-today');
  await openTab(page, /^Day 3,/);
  await capture('plan-tomorrow');
  await planRows(page).first().tap();
  await disableLongTimers(page);
  await button(page, 'Delete').tap();
  await capture('plan-undo');
  await page.goto('/app/explore');
  await capture('explore-during-trip');
});

test('A town with no guide', async ({ page, capture }) => {
  const trip = await createAccountWithTrip(page, 'free', { placeId: LUDLOW_ID });
  await page.goto(`/app/trips/${trip.id}`);
  await capture('plan-outline');
  await button(page, 'Add to this day').tap();
  await capture('plan-outline-add');
  await closeSheet(page);
  await planRows(page).filter({ hasText: 'Lunch' }).tap();
  await button(page, 'Find somewhere to eat').waitFor();
  await capture('plan-outline-item');
});

test('Trip options', async ({ page, capture }) => {
  const trip = await createBookedTrip(page);
  await page.goto(`/app/trips/${trip.id}`);
  const sheetButtons = {
    'trip-rename': 'Rename trip',
    'trip-dates': 'Change dates',
    'trip-regenerate': 'Regenerate plan',
  };
  for (const [name, label] of Object.entries(sheetButtons)) {
    await button(page, 'Options for Lisbon').tap();
    await button(page, label).tap();
    await capture(name);
    await closeSheet(page);
  }
  await button(page, 'Options for Lisbon').tap();
  await capture('trip-options');
  await button(page, 'Change dates').tap();
  await button(page, /^Dates/).tap();
  await tapDate(page, trip.days[1]!.date);
  await tapDate(page, trip.days[3]!.date);
  await button(page, 'Done').tap();
  await button(page, 'Review changes').tap();
  await capture('trip-dates-review');
});

test('Info', async ({ page, capture }) => {
  const trip = await createAccountWithTrip(page, 'free', JAPAN_TRIP);
  await page.goto(`/app/trips/${trip.id}?tab=info`);
  await capture('info');
  const sectionButtons = {
    'info-packing': 'Packing',
    'info-entry': 'Visa and entry',
    'info-safety': 'Safety',
    'info-customs': 'Local customs',
    'info-phrases': 'Phrases',
  };
  for (const [name, label] of Object.entries(sectionButtons)) {
    await button(page, label).tap();
    await capture(name);
  }
  await button(page, /^Your passport/).tap();
  await capture('info-passport');
});

test('Picks that do not fit', async ({ page, capture }) => {
  await createAccountWithTrip(page, 'premium');
  const { sights } = await (await callApi(page, 'GET', '/places/lisbon/sights')).json();
  const pickedSights = sights.slice(0, 12).map(({ id }: { id: string }) => id);
  const dates = { startDate: dateIn(60), endDate: dateIn(61) };
  const request = { placeId: 'lisbon', adults: 2, ...dates, pickedSights };
  const trip = await (await callApi(page, 'POST', '/trips/generate', request)).json();
  await page.goto(`/app/trips/${trip.id}`);
  await button(page, 'Add a night').waitFor();
  await capture('plan-unplaced-picks');
  await button(page, 'Add a night').tap();
  await capture('plan-extra-night');
});
