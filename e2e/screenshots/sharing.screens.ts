import { join } from 'node:path';

import { createAccountWithTrip } from '../support/apiTrips';
import { callApi } from '../support/chat';
import { button } from '../support/traveller';
import { FAILS_REQUESTS, OUTPUT_DIRECTORY, test } from './fixtures';
import {
  createBookedTrip,
  createShareLink,
  failRequests,
  openCheckout,
  stallRequests,
  submitCheckout,
  TRIP_DATES,
} from './states';

test('Sharing', FAILS_REQUESTS, async ({ page, capture }) => {
  const trip = await createBookedTrip(page);
  const link = await createShareLink(page, 'trip', trip.id);
  await page.goto('/app/account');
  await button(page, /^Shared links/).tap();
  await capture('account-links');
  await page.goto(`/app/trips/${trip.id}`);
  await button(page, 'Share').tap();
  await capture('share');
  await page.goto(`/app/shared/${link.token}`);
  await capture('shared-trip');
  await page.goto(`/shared/${link.token}`);
  await capture('shared-page');

  await callApi(page, 'DELETE', `/shares/${link.id}`);
  await page.reload();
  await capture('shared-page-revoked');
  await page.goto(`/app/shared/${link.token}`);
  await capture('shared-trip-revoked');
});

test('Printable plan', async ({ page, context }) => {
  const trip = await createBookedTrip(page);
  await openCheckout(page, `/app/hotels?tripId=${trip.id}`);
  await submitCheckout(page);
  await button(page, 'View stay').waitFor();
  const response = await callApi(page, 'GET', `/trips/${trip.id}/plan.html`);

  const printPage = await context.newPage();
  await printPage.setContent(await response.text());
  await printPage.pdf({ path: join(OUTPUT_DIRECTORY, 'printable-plan.pdf'), format: 'A4' });
});

test('Shared hotel and stay', async ({ page, capture }) => {
  const trip = await createAccountWithTrip(page, 'free', TRIP_DATES);
  await openCheckout(page, `/app/hotels?tripId=${trip.id}`);
  await submitCheckout(page);
  await button(page, 'View stay').tap();
  await button(page, 'Share').tap();
  await capture('share-stay');

  const { stays } = await (await callApi(page, 'GET', '/stays')).json();
  const targetIds = { hotel: stays[0].hotel.id, stay: stays[0].id };
  for (const [targetType, targetId] of Object.entries(targetIds)) {
    const { token } = await createShareLink(page, targetType, targetId);
    await page.goto(`/app/shared/${token}`);
    await capture(`shared-${targetType}`);
    await page.goto(`/shared/${token}`);
    await capture(`shared-${targetType}-page`);
  }
});

test('Shared link without content', FAILS_REQUESTS, async ({ page, context, capture }) => {
  const trip = await createAccountWithTrip(page, 'free');
  const { token } = await createShareLink(page, 'trip', trip.id);
  await stallRequests(page, `/shared/${token}`);
  await page.goto(`/app/shared/${token}`);
  await capture('shared-loading', { isLoading: true });
  await failRequests(page, `/shared/${token}`);
  await page.reload();
  await capture('shared-error');
  await context.setOffline(true);
  await capture('shared-offline');
});
