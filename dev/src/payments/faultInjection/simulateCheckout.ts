import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { APP_SCHEME } from '@daymark/core/accounts/signIn';
import type { ApiClient } from '@daymark/core/api/endpoints';
import { type CheckoutStatus, PAYMENT_RETURN_PATH } from '@daymark/core/hotels/checkout';
import type { StaySelection } from '@daymark/core/hotels/rooms';
import type { Money } from '@daymark/core/money/money';
import { addDays } from '@daymark/core/time/dates';
import type { Random } from '@daymark/planner/solver/random';

import { answerChallenge, submitTestCard } from '../cardholder';
import { TEST_CARDS } from '../testCards';

const POLL_INTERVAL_MS = 100;
const HOTEL_COUNT = 60;

/** `shownRefund` is set if the traveller cancelled the stay. */
export type CheckoutResult = { email: string; outcome: string; shownRefund?: Money };

/** Books one stay as a traveller who may use a bad card, abandon the payment, void it or cancel afterwards. */
export async function simulateCheckout(
  api: ApiClient,
  email: string,
  random: Random,
): Promise<CheckoutResult> {
  const selection = createSelection(random);
  const cardNumber = random.chance(0.6)
    ? TEST_CARDS.authorised
    : random.pick(Object.values(TEST_CARDS));
  const behaviour = random.chance(0.6)
    ? 'keep'
    : random.pick(['abandon', 'void', 'cancel', 'cancel']);
  const checkoutId = randomUUID();

  const { quoteDigest } = await api.quoteStay({ body: selection });
  const guest = { firstName: 'Ada', lastName: 'Lovelace', email, phone: '+442079460958' };
  if (random.chance(0.1)) guest.lastName = 'Refused';
  const returnUrl = `${APP_SCHEME}://${PAYMENT_RETURN_PATH}`;
  const { session } = await api.authoriseCheckout({
    body: { checkoutId, selection, quoteDigest, guest, returnUrl },
  });
  if (session) await submitTestCard(session, cardNumber).catch(() => undefined);
  if (behaviour === 'abandon') return { email, outcome: 'app closed' };

  const [checkout] = await Promise.all([
    pollCheckout(api, checkoutId, random),
    behaviour === 'void' &&
      sleep(random.below(POLL_INTERVAL_MS)).then(() => api.voidCheckout({ body: { checkoutId } })),
  ]);
  if (checkout.status === 'failed') return { email, outcome: checkout.failure };
  if (behaviour !== 'cancel') return { email, outcome: 'confirmed' };

  const params = { id: checkout.stay.id };
  const { refund } = await api.previewCancellation({ params });
  await api.cancelStay({ params, body: { expectedRefund: refund } });
  return { email, outcome: 'cancelled', shownRefund: refund };
}

async function pollCheckout(
  api: ApiClient,
  checkoutId: string,
  random: Random,
): Promise<Extract<CheckoutStatus, { status: 'confirmed' | 'failed' }>> {
  const body = { checkoutId };
  for (;;) {
    const checkout = await api.reserveCheckout({ body });
    if (checkout.status === 'confirmed' || checkout.status === 'failed') return checkout;
    if (checkout.status === 'needs_card') await api.voidCheckout({ body });
    if (checkout.status === 'needs_challenge') {
      await answerChallenge(checkout.challengeUrl, random.chance(0.8) ? 'approve' : 'reject').catch(
        () => undefined,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

function createSelection(random: Random): StaySelection {
  const checkIn = addDays(new Date().toISOString().slice(0, 10), 10 + random.below(300));
  return {
    hotelId: `${random.pick(['lisbon', 'kyoto'])}~${random.below(HOTEL_COUNT)}`,
    checkIn,
    checkOut: addDays(checkIn, 1 + random.below(5)),
    rooms: [{ adults: 2, childAges: [], roomId: 'classic', rateId: 'breakfast', bedId: 'twin' }],
  };
}
