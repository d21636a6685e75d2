import { TEST_CARDS } from '@daymark/dev/payments/testCards';

import { createAccountWithTrip } from '../support/apiTrips';
import { button } from '../support/traveller';
import { FAILS_REQUESTS, test } from './fixtures';
import {
  closeSheet,
  failRequests,
  openCheckout,
  refuseRequests,
  stallRequests,
  submitCheckout,
  TRIP_DATES,
} from './states';

test('Hotel search', async ({ page, capture }) => {
  const trip = await createAccountWithTrip(page, 'free', TRIP_DATES);
  await page.goto(`/app/hotels?tripId=${trip.id}`);
  await capture('hotels');
  const sheetButtons = {
    'hotels-sort': 'Best match',
    'hotels-filters': 'Filters',
    'hotels-criteria': / 1 room$/,
  };
  for (const [name, label] of Object.entries(sheetButtons)) {
    await button(page, label).tap();
    await capture(name);
    await closeSheet(page);
  }
  await page.getByTestId('hotel-result').first().tap();
  await capture('hotel');
  await page.getByRole('radio').last().scrollIntoViewIfNeeded();
  await capture('hotel-rooms');
});

test('Hotel search without results', FAILS_REQUESTS, async ({ page, context, capture }) => {
  await stallRequests(page, '/hotels');
  await page.goto('/app/hotels?placeId=lisbon');
  await capture('hotels-loading', { isLoading: true });
  await failRequests(page, '/hotels');
  await page.reload();
  await capture('hotels-error');
  await context.setOffline(true);
  await capture('hotels-offline');
});

test('Checkout and stays', FAILS_REQUESTS, async ({ page, capture }) => {
  const trip = await createAccountWithTrip(page, 'free', TRIP_DATES);
  await page.goto('/app/stays');
  await capture('stays-empty');
  await openCheckout(page, `/app/hotels?tripId=${trip.id}`);
  await capture('checkout');

  await submitCheckout(page, { cardNumber: TEST_CARDS.declined });
  await page.getByRole('alert').waitFor();
  await capture('checkout-declined');
  await submitCheckout(page);
  await page.getByRole('heading', { name: "You're booked" }).waitFor();
  await capture('checkout-confirmation');

  await button(page, 'View stay').tap();
  await capture('stay');
  await button(page, /^Trip, /).tap();
  await capture('stay-link');
  await closeSheet(page);
  await button(page, /^Fit your days/).tap();
  await capture('stay-fit-days');
  await closeSheet(page);
  await page.goto('/app/stays');
  await capture('stays');
  await button(page, /, Confirmed$/).tap();
  await button(page, 'Cancel stay').tap();
  await capture('stay-cancel');
  await button(page, /^Cancel (and|with no) refund/).tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await capture('stay-cancelled');
});

test('Checkout with a 3-D Secure challenge', async ({ page, capture }) => {
  const trip = await createAccountWithTrip(page, 'free', TRIP_DATES);
  await openCheckout(page, `/app/hotels?tripId=${trip.id}`);
  await button(page, /^Pay /).tap();
  await capture('checkout-invalid');
  await page.getByRole('textbox', { name: 'First name' }).fill('Ada');
  await button(page, 'Back').tap();
  await capture('checkout-discard');
  await button(page, 'Keep editing').tap();
  await submitCheckout(page, { cardNumber: TEST_CARDS.challenged });
  await button(page, 'Verify with your bank').waitFor();
  await capture('checkout-challenge');

  const [bankPage] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, 'Verify with your bank').tap(),
  ]);
  await button(bankPage, 'Approve').waitFor();
  const bankUrl = bankPage.url();
  await bankPage.close();
  await page.goto(bankUrl);
  await capture('checkout-bank-page');
});

test('Checkout of a sold-out room', FAILS_REQUESTS, async ({ page, capture }) => {
  const trip = await createAccountWithTrip(page, 'free', TRIP_DATES);
  await refuseRequests(page, '/checkout/authorise', 'sold_out');
  await openCheckout(page, `/app/hotels?tripId=${trip.id}`);
  await submitCheckout(page);
  await page.getByRole('alert').waitFor();
  await capture('checkout-sold-out-at-payment');

  await refuseRequests(page, '/checkout/quote', 'sold_out');
  await page.reload();
  await capture('checkout-sold-out');
});

test('Checkout with a slow supplier', async ({ page, capture }) => {
  const trip = await createAccountWithTrip(page, 'free', TRIP_DATES);
  let isDelayed = false;
  await page.route('**/checkout/reserve', async (route) => {
    const reply = isDelayed ? await (await route.fetch()).json() : {};
    await route.fulfill({ json: { ...reply, status: 'processing' } });
  });
  await openCheckout(page, `/app/hotels?tripId=${trip.id}`);
  await submitCheckout(page);
  await page.getByRole('heading', { name: 'Confirming your stay' }).waitFor();
  await capture('checkout-confirming');

  isDelayed = true;
  await button(page, 'View stay').waitFor();
  await capture('checkout-delayed');
  await page.unrouteAll({ behavior: 'wait' });
});

test('Hotel links without a target', async ({ page, capture }) => {
  await createAccountWithTrip(page, 'free');
  const paths = {
    'hotels-missing': '/app/hotels',
    'checkout-missing': '/app/checkout',
    'stay-missing': `/app/stays/${crypto.randomUUID()}`,
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(path);
    await capture(name);
  }
});
