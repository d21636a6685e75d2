import { TEST_CARDS } from '@daymark/dev/payments/testCards';

import { createAccountWithTrip } from '../support/apiTrips';
import { fillCheckout } from '../support/checkout';
import { button } from '../support/traveller';
import { FAILS_REQUESTS, test } from './fixtures';
import { closeSheet, failRequests, stallRequests, TRIP_DATES } from './states';

test('Hotel search', async ({ page, capture }) => {
  const trip = await createAccountWithTrip(page, 'free', TRIP_DATES);
  await page.goto(`/app/hotels?tripId=${trip.id}`);
  await capture('hotels');
  const sheetButtons = { 'hotels-filters': 'Filters', 'hotels-criteria': / 1 room$/ };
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
  await page.goto(`/app/hotels?tripId=${trip.id}`);
  await page.getByTestId('hotel-result').first().tap();
  await button(page, 'Book').tap();
  await capture('checkout');

  await page.getByRole('textbox', { name: 'E-mail' }).fill('ada@example.com');
  await fillCheckout(page, { cardNumber: TEST_CARDS.declined });
  await button(page, /^Pay /).tap();
  await page.getByRole('alert').waitFor();
  await capture('checkout-declined');
  await fillCheckout(page);
  await button(page, /^Pay /).tap();
  await page.getByRole('heading', { name: "You're booked" }).waitFor();
  await capture('checkout-confirmation');

  await button(page, 'View stay').tap();
  await capture('stay');
  await button(page, 'Cancel stay').tap();
  await capture('stay-cancel');
  await page.goto('/app/stays');
  await capture('stays');
});
