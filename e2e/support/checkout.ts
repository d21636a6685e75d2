import { TEST_CARDS } from '@daymark/dev/payments/testCards';
import type { Page } from '@playwright/test';

export type CheckoutValues = { lastName?: string; cardNumber?: string };

/** Fills the guest and card fields of the open Checkout screen. */
export async function fillCheckout(
  page: Page,
  { lastName = 'Lovelace', cardNumber = TEST_CARDS.authorised }: CheckoutValues = {},
) {
  const values = {
    'First name': 'Ada',
    'Last name': lastName,
    Phone: '+44 20 7946 0958',
    'Card number': cardNumber,
    Expiry: '1235',
    'Security code': '123',
    'Name on card': 'Ada Lovelace',
  };
  for (const [name, text] of Object.entries(values))
    await page.getByRole('textbox', { name }).fill(text);
}
