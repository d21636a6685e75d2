import { expect } from '@playwright/test';

import { endTrial, signIn, startTrial } from './support/accounts';
import { test } from './support/fixtures';
import { countTrips, spendPlans } from './support/quota';
import { buildTrip, button, enterTrip, planRows, readPlan } from './support/traveller';

test('a guest becomes a member, tries Premium, and keeps everything when it ends', async ({
  page,
}) => {
  await test.step('build a trip as a guest', async () => {
    await buildTrip(page, { place: 'Kyoto', nights: 1 });
    await button(page, 'Back').tap();
  });

  const email = await test.step('sign in for a second trip, and find the first', async () => {
    await button(page, 'New trip').tap();
    const address = await signIn(page);
    await expect(page.getByText('3 of 3 plans left')).toBeVisible();
    await button(page, 'Close').tap();
    await expect(button(page, /^Kyoto/)).toBeVisible();
    return address;
  });

  await test.step('use three plans, and start the trial from Paywall', async () => {
    await spendPlans(page, 3);
    await button(page, 'New trip').tap();
    await startTrial(page);
    await expect(page.getByText('7 of 10 plans left')).toBeVisible();
  });

  const plan = await test.step('build a trip around a pick', async () => {
    await enterTrip(page, { place: 'Lisbon', nights: 0 });
    await button(page, 'Pick what to see').tap();
    await page.getByRole('searchbox').fill('oceanarium');
    await page.getByRole('checkbox', { name: 'Pick Lisbon Oceanarium' }).tap();
    await button(page, 'Done').tap();
    await button(page, 'Build my trip').tap();
    await expect(planRows(page).filter({ hasText: 'Lisbon Oceanarium' })).toBeVisible();
    return readPlan(page);
  });

  await test.step('end the trial', async () => {
    await endTrial(page, email);
    await page.reload();
    await expect.poll(() => readPlan(page)).toEqual(plan);
    await button(page, 'Back').tap();
    await page.getByRole('tab', { name: 'Account' }).tap();
    await expect(page.getByText(`Free member · ${email}`)).toBeVisible();
    expect(await countTrips(page)).toBe(5);
  });
});
