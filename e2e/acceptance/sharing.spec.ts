import { expect } from '@playwright/test';

import { createAccountWithTrip } from '../support/apiTrips';
import { test } from '../support/fixtures';
import { button } from '../support/traveller';

test('acceptance 11: a shared trip opens without the app until its link is revoked', async ({
  page,
  browser,
}) => {
  const trip = await createAccountWithTrip(page, 'free');
  const sight = trip.days[0]!.items.find(({ kind }) => kind === 'sight')!;
  await page.goto(`/app/trips/${trip.id}`);
  await button(page, 'Share').tap();
  await button(page, 'Share link').tap();
  const url = await page.getByText(/\/shared\//).innerText();

  const recipientPage = await browser.newPage({ javaScriptEnabled: false });
  await recipientPage.goto(url);
  await expect(
    recipientPage.getByRole('heading', { name: sight.title, exact: true }),
  ).toBeVisible();
  await expect(recipientPage.getByRole('button')).toHaveCount(0);

  await button(page, 'Stop sharing Lisbon').tap();
  await expect(page.getByText('That link no longer works')).toBeVisible();
  await recipientPage.reload();
  await expect(recipientPage.getByRole('heading')).toHaveText('Link no longer available');
  await recipientPage.close();
});
