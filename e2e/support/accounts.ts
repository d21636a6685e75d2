import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** With Sign-in open, asks for an e-mail and reads it from the inbox. */
export async function requestMail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'E-mail me a link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  const { mails } = await (await page.request.get('/dev/inbox.json')).json();
  const { text } = mails.find(({ to }: { to: string }) => to === email);
  return { link: /http\S+/.exec(text)![0], code: /code in the app: (\d+)/.exec(text)![1]! };
}

/** With Sign-in open, signs in, and waits until the screen behind it is back. Gives the address. */
export async function signIn(page: Page, email = newEmail()) {
  const { code } = await requestMail(page, email);
  const field = page.getByRole('textbox', { name: '6-digit code' });
  await field.fill(code);
  await expect(field).toBeHidden();
  return email;
}

/** With Paywall open for a member, starts the trial. */
export async function startTrial(page: Page) {
  await page.getByRole('button', { name: 'Start 7-day free trial' }).click();
  await expect(page.getByRole('heading', { name: 'What you get' })).toBeHidden();
}

/** Signs in to a new account from Account, bringing any guest trip. Gives the address. */
export async function becomeMember(page: Page) {
  await page.goto('/app/account');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  return signIn(page);
}

export async function endTrial(page: Page, email: string) {
  await expect(await page.request.post('/dev/store/end', { data: { email } })).toBeOK();
}
