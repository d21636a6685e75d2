import { newEmail, requestMail, startTrial } from '../support/accounts';
import { button } from '../support/traveller';
import { FAILS_REQUESTS, test } from './fixtures';
import { closeSheet } from './states';

test('Guest account', FAILS_REQUESTS, async ({ page, context, capture }) => {
  await page.goto('/app/account');
  await capture('account-guest');
  await button(page, 'Credits').tap();
  await capture('account-credits');
  await button(page, 'Back').tap();
  await button(page, 'Sign in').tap();
  await capture('sign-in');
  await context.setOffline(true);
  await capture('sign-in-offline');
});

test('Member account', FAILS_REQUESTS, async ({ page, capture }) => {
  await page.goto('/app/sign-in');
  const { link } = await requestMail(page, newEmail());
  const linkPath = new URL(link).pathname;
  await capture('sign-in-code');
  await page.goto(linkPath);
  await capture('sign-in-link');
  await button(page, 'Yes, sign me in').tap();

  await page.getByRole('tab', { name: 'Account' }).tap();
  await button(page, /^Get Premium/).tap();
  await capture('paywall');
  await startTrial(page);
  await capture('account-premium');
  const sheetButtons = {
    'account-home-zone': /^Home time zone/,
    'account-links-empty': /^Shared links/,
    'account-sign-out': 'Sign out',
    'account-delete': 'Delete account',
  };
  for (const [name, label] of Object.entries(sheetButtons)) {
    await button(page, label).tap();
    await capture(name);
    await closeSheet(page);
  }
  await page.goto(linkPath);
  await capture('sign-in-link-expired');
});
