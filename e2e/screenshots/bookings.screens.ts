import { fileURLToPath } from 'node:url';

import { createAccountWithTrip } from '../support/apiTrips';
import { button } from '../support/traveller';
import { FAILS_REQUESTS, test } from './fixtures';
import { closeSheet, createBookedTrip } from './states';

const TICKET_PATH = fileURLToPath(new URL('../../app/assets/brand/icon.png', import.meta.url));
const CONFIRMATION = `Booking reference: K7Q2MD
Flight TP1351, Tuesday 6 May 2031
Departs London Heathrow (LHR) 11:10
Arrives Lisbon (LIS) 13:55`;

test('Bookings', FAILS_REQUESTS, async ({ page, context, capture }) => {
  const trip = await createBookedTrip(page);
  await page.goto(`/app/trips/${trip.id}?tab=bookings`);
  await capture('bookings');
  await button(page, /^No stay for/).tap();
  await capture('bookings-task');
  await closeSheet(page);

  await page.getByTestId('booking-row').first().tap();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').tap();
  await (await chooser).setFiles(TICKET_PATH);
  const ticket = button(page, 'Open ticket icon.png, Saved offline');
  await ticket.waitFor();
  await capture('booking-details');
  await closeSheet(page);
  await context.setOffline(true);
  await capture('bookings-offline');
  await button(page, 'Open ticket icon.png').tap();
  await capture('booking-ticket');
});

test('Booking form', async ({ page, capture }) => {
  const trip = await createAccountWithTrip(page, 'free');
  await page.goto(`/app/trips/${trip.id}?tab=bookings`);
  await capture('bookings-empty');
  await button(page, 'Add booking').tap();
  await capture('booking-form');
  await button(page, /^From/).tap();
  await page.getByRole('searchbox').fill('London');
  await capture('booking-terminal-search');
  await closeSheet(page);
  await button(page, 'Save').tap();
  await capture('booking-form-invalid');
  await page.getByRole('radio', { name: 'Stay' }).tap();
  await capture('booking-form-stay');
});

test('Paste confirmation', async ({ page, capture }) => {
  const trip = await createAccountWithTrip(page, 'premium');
  await page.goto(`/app/trips/${trip.id}?tab=bookings`);
  await button(page, 'Add booking').tap();
  await button(page, 'Paste confirmation').tap();
  await page.getByLabel('Confirmation text').fill(CONFIRMATION);
  await capture('booking-paste');
  await button(page, 'Read confirmation').tap();
  await page.getByLabel('Reference').waitFor();
  await capture('booking-paste-review');
  await button(page, 'Save').tap();
  await button(page, 'Save and update plan').waitFor();
  await capture('booking-plan-changes');
});
