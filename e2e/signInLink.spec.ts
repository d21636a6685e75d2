import { expect } from '@playwright/test';

import { newEmail, requestMail } from './support/accounts';
import { test } from './support/fixtures';
import { button } from './support/traveller';

test('F19: a mail scanner that runs the page does not spend the sign-in link', async ({
  page,
  browser,
}) => {
  const email = newEmail();
  await page.goto('/app/sign-in');
  const { link } = await requestMail(page, email);

  const scanner = await browser.newPage();
  await scanner.request.head(link);
  await scanner.goto(link);
  await expect(button(scanner, 'Yes, sign me in')).toBeVisible();
  expect(JSON.stringify(await scanner.context().storageState())).not.toContain(email);
  await scanner.close();

  await page.goto(link);
  await button(page, 'Yes, sign me in').tap();
  await page.getByRole('tab', { name: 'Account' }).tap();
  await expect(page.getByText(`Free member · ${email}`)).toBeVisible();
});
