import { expect } from '@playwright/test';

import { createAccountWithTrip } from '../support/apiTrips';
import { test } from '../support/fixtures';
import { button, planRows } from '../support/traveller';

const CONFIRMATION = `Booking reference: K7Q2MD
Flight TP1351, Tuesday 6 May 2031
Departs London Heathrow (LHR) 07:10
Arrives Lisbon (LIS) 09:55`;

test.use({ timezoneId: 'Pacific/Auckland' });

test('acceptance 4: Paste confirmation opens Paywall for a free user', async ({ page }) => {
  const trip = await createAccountWithTrip(page, 'free');
  await page.goto(`/app/trips/${trip.id}?tab=bookings`);
  await button(page, 'Add booking').tap();
  await button(page, 'Paste confirmation').tap();
  await expect(button(page, 'Start 7-day free trial')).toBeVisible();
});

test('acceptance 4: a pasted booking is reviewed, then appears in Bookings and the plan', async ({
  page,
}) => {
  const trip = await createAccountWithTrip(page, 'premium');
  await page.goto(`/app/trips/${trip.id}?tab=bookings`);
  await button(page, 'Add booking').tap();
  await button(page, 'Paste confirmation').tap();
  await page.getByLabel('Confirmation text').fill(CONFIRMATION);
  await button(page, 'Read confirmation').tap();

  await expect(page.getByLabel('Reference')).toHaveValue('K7Q2MD');
  await expect(button(page, 'Leaves on, Tue 6 May')).toBeVisible();
  await expect(page.getByText('Takes 2 h 45')).toBeVisible();
  await button(page, 'Save').tap();
  await button(page, 'Save and update plan').tap();

  await expect(page.getByTestId('booking-row')).toHaveAccessibleName(
    /→ Lisbon, 07:10, TP1351 · Arrives 09:55/,
  );
  await page.getByRole('tab', { name: 'Plan' }).tap();
  await expect(planRows(page).first()).toHaveAccessibleName(/^Flight TP1351 to Lisbon, 07:10/);
});

test('acceptance 5: a night without a stay appears under To sort', async ({ page }) => {
  const stay = { hotelName: 'Casa do Rio', checkIn: '2031-05-06', checkOut: '2031-05-08' };
  const trip = await createAccountWithTrip(page, 'free', { stays: [stay] });
  await page.goto(`/app/trips/${trip.id}`);
  await page.getByRole('tab', { name: 'Bookings' }).tap();
  await expect(page.getByRole('heading', { name: 'To sort' })).toBeVisible();
  await expect(page.getByText(/^No stay for/)).toHaveText('No stay for night 3');
});
