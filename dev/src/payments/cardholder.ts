import type { PaymentSession } from '@daymark/core/hotels/checkout';

/** Sends a test card to the sandbox, as the app does. */
export async function submitTestCard(session: PaymentSession, cardNumber: string): Promise<void> {
  const response = await fetch(session.confirmUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'api-key': session.publishableKey },
    body: JSON.stringify({
      client_secret: session.clientSecret,
      payment_method: 'card',
      payment_method_data: {
        card: {
          card_number: cardNumber,
          card_exp_month: '12',
          card_exp_year: '40',
          card_holder_name: 'Ada Lovelace',
          card_cvc: '123',
        },
      },
    }),
  });
  await response.body?.cancel();
}

/** Submits the sandbox bank's 3-D Secure form. */
export async function answerChallenge(
  challengeUrl: string,
  decision: 'approve' | 'reject',
): Promise<void> {
  const response = await fetch(challengeUrl, {
    method: 'POST',
    body: new URLSearchParams({ decision }),
    redirect: 'manual',
  });
  await response.body?.cancel();
}
