import { expect } from '@playwright/test';

import { becomeMember } from '../support/accounts';
import { test } from '../support/fixtures';
import { countTrips, spendPlans } from '../support/quota';
import { buildTrip, button } from '../support/traveller';

test('acceptance 1: a guest gets a 3-day plan, and a second trip opens Sign-in', async ({
  page,
}) => {
  await buildTrip(page, { nights: 3 });
  await expect(page.getByText('2 adults').last()).toBeVisible();
  await expect(page.getByRole('tab', { name: /^Day \d/ })).toHaveCount(3);

  await button(page, 'Back').tap();
  await button(page, 'New trip').tap();
  await expect(page.getByRole('heading', { name: 'Sign in to plan another trip' })).toBeVisible();
});

test('acceptance 2: with 3 plans used, New trip opens Paywall and creates no trip', async ({
  page,
}) => {
  await becomeMember(page);
  await spendPlans(page, 3);

  await page.getByRole('tab', { name: 'Trips' }).tap();
  await button(page, 'New trip').tap();
  await expect(page.getByRole('heading', { name: "You've used this month's plans" })).toBeVisible();
  expect(await countTrips(page)).toBe(3);
});
