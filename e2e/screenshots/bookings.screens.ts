import { fileURLToPath } from 'node:url';

import { addDays } from '@daymark/core/time/dates';

import { createAccountWithTrip } from '../support/apiTrips';
import { applyThroughApi } from '../support/chat';
import { button, tapDate } from '../support/traveller';
import { FAILS_REQUESTS, test } from './fixtures';
import { closeSheet, createBookedTrip } from './states';

const TICKET_PATH = fileURLToPath(new URL('../../app/assets/brand/icon.png', import.meta.url));
const PDF_TICKET = {
  name: 'Boarding pass.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};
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
  await page.getByTestId('booking-row').last().tap();
  await capture('booking-stay-details');
  await button(page, 'Delete').tap();
  await capture('booking-delete');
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

test('PDF ticket', async ({ page, capture }) => {
  const trip = await createBookedTrip(page);
  await page.goto(`/app/trips/${trip.id}?tab=bookings`);
  await page.getByTestId('booking-row').first().tap();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').tap();
  await (await chooser).setFiles(PDF_TICKET);
  await button(page, `Open ticket ${PDF_TICKET.name}, Saved offline`).tap();
  await capture('booking-ticket-pdf');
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
  await button(page, /^Leaves on/).tap();
  await capture('booking-date');
  await closeSheet(page);
  await button(page, 'Save').tap();
  await capture('booking-form-invalid');
  await page.getByRole('radio', { name: 'Stay' }).tap();
  await capture('booking-form-stay');
  await page.getByRole('textbox', { name: 'Name' }).fill('Casa do Rio');
  await button(page, /^Nights/).tap();
  await tapDate(page, addDays(trip.endDate, 1));
  await tapDate(page, addDays(trip.endDate, 2));
  await button(page, 'Done').tap();
  await button(page, 'Save').tap();
  await button(page, 'Extend trip').waitFor();
  await capture('booking-extend-trip');
  await closeSheet(page);
  await button(page, 'Close').tap();
  await capture('booking-form-discard');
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

test('Booking with no way back', async ({ page, capture }) => {
  const trip = await createAccountWithTrip(page, 'free');
  await applyThroughApi(page, trip, 'I booked train 131 to Porto on day 2 at 9:39');
  await page.goto(`/app/trips/${trip.id}?tab=bookings`);
  await capture('bookings-train');
  await button(page, /^No way back/).tap();
  await button(page, /^Plan the remaining days/).tap();
  await capture('booking-relocate');
});
