import type { ReservationEntry } from '@daymark/dev/hotels/supplier';
import type { PaymentEntry } from '@daymark/dev/payments/processor';
import { TEST_CARDS } from '@daymark/dev/payments/testCards';
import { expect, type Page } from '@playwright/test';

import { becomeMember } from '../support/accounts';
import { type CheckoutValues, fillCheckout } from '../support/checkout';
import { test } from '../support/fixtures';
import { countTrips, spendPlans } from '../support/quota';
import { buildTrip, button } from '../support/traveller';

async function payForFirstHotel(page: Page, values: CheckoutValues) {
  await page.goto('/app/explore/lisbon');
  await button(page, 'Hotels').tap();
  const firstHotel = page.getByTestId('hotel-result').first();
  await expect(firstHotel.locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);
  await firstHotel.tap();
  await button(page, 'Book').tap();

  await fillCheckout(page, values);
  await button(page, /^Pay /).tap();
}

async function getPaymentStatus(page: Page, email: string) {
  const response = await page.request.get('/dev/hotels.json');
  const ledgers: { reservations: ReservationEntry[]; payments: PaymentEntry[] } =
    await response.json();
  const reservation = ledgers.reservations.find(({ guestEmail }) => guestEmail === email);
  return ledgers.payments.find(({ reference }) => reference === reservation?.reference)?.status;
}

test('acceptance 3: a confirmed hotel raises the quota to 3 of 5, and a new trip can be built', async ({
  page,
}) => {
  await becomeMember(page);
  await spendPlans(page, 3);

  await payForFirstHotel(page, { cardNumber: TEST_CARDS.challenged });
  const [bankPage] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, 'Verify with your bank').tap(),
  ]);
  await bankPage.getByRole('button', { name: 'Approve' }).click({ noWaitAfter: true });
  await expect(page.getByRole('heading', { name: "You're booked" })).toBeVisible();

  await button(page, 'Done').tap();
  await button(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Account' }).tap();
  await expect(page.getByText('3 of 5 used')).toBeVisible();
  await buildTrip(page);
  expect(await countTrips(page)).toBe(4);
});

test('acceptance 10: a rejected reservation voids the payment, fails the stay and shows an error', async ({
  page,
}) => {
  const email = await becomeMember(page);
  await payForFirstHotel(page, { lastName: 'Refused' });

  await expect(page.getByRole('alert')).toContainText("The hotel couldn't confirm this room");
  expect(await getPaymentStatus(page, email)).toBe('cancelled');
  await page.goto('/app/stays');
  await expect(button(page, /, Failed$/)).toBeVisible();
});
