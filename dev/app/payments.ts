import type { PaymentSession } from '@daymark/core/hotels/checkout';

import type { CardDetails } from '@/lib/checkoutForm';

/** The card number that was submitted for each client secret. */
export const submittedCards = new Map<string, string>();

/** Metro puts this in place of the app's Hyperswitch request when DAYMARK_STAND_INS names `payments`. */
export async function submitCard(session: PaymentSession, card: CardDetails): Promise<void> {
  submittedCards.set(session.clientSecret, card.number);
}
