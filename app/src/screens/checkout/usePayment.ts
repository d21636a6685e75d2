import {
  type BookedStay,
  type CheckoutFailure,
  type CheckoutStatus,
  PAYMENT_RETURN_PATH,
} from '@daymark/core/hotels/checkout';
import type { StaySelection } from '@daymark/core/hotels/rooms';
import type { Money } from '@daymark/core/money/money';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { QuoteReply } from '@/components/hotels/hotelQueries';
import type { CheckoutFormOutput } from '@/lib/checkoutForm';
import { useApi } from '@/providers/ServicesProvider';
import { describeError, isRefusal } from '@/services/api/problem';
import { getReturnUrl } from '@/services/authBrowser';
import { submitCard } from '@/services/payments/submitCard';
import { showErrorToast } from '@/services/toasts';

const POLL_INTERVAL_MS = 2500;
const PAY_MUTATION_KEY = ['pay'];

type PaymentInput = CheckoutFormOutput & QuoteReply;

export type Payment = {
  isSubmitting: boolean;
  /** The card has been sent, and the checkout has not failed. */
  isInProgress: boolean;
  /** Why the last attempt stopped before its card was sent. */
  submitError: unknown;
  statusError: unknown;
  /** The total that the last attempt accepted. */
  acceptedTotal: Money | undefined;
  challengeUrl: string | undefined;
  failure: CheckoutFailure | undefined;
  /** Set while the server waits for the supplier, which it does even if the app stops polling. */
  pendingStay: BookedStay | undefined;
  confirmedStay: BookedStay | undefined;
  startPayment: (input: PaymentInput) => void;
  refreshStatus: () => void;
  abandonPayment: () => void;
};

/** Runs one checkout per attempt: authorise, send the card, then poll the reservation until it has an outcome. */
export function usePayment(
  selection: StaySelection,
  tripId: string | undefined,
  refetchQuote: () => Promise<unknown>,
): Payment {
  const api = useApi();
  const queryClient = useQueryClient();

  const payMutation = useMutation({
    mutationKey: PAY_MUTATION_KEY,
    mutationFn: async ({ guest, card, quoteDigest }: PaymentInput) => {
      const checkoutId = randomUUID();
      const returnUrl = getReturnUrl(PAYMENT_RETURN_PATH);
      const { session } = await api.authoriseCheckout({
        body: { checkoutId, selection, quoteDigest, guest, tripId, returnUrl },
      });
      if (session) await submitCard(session, card);
      return { checkoutId };
    },
    onError: (error) => (isRefusal(error, 'price_changed') ? refetchQuote() : undefined),
    // The variables hold the card, so they must not stay in the cache.
    gcTime: 0,
  });
  const checkoutKey = payMutation.data;

  const statusQuery = useQuery({
    queryKey: ['checkout', checkoutKey],
    queryFn: checkoutKey
      ? async () => {
          const reply = await api.reserveCheckout({ body: checkoutKey });
          // The card never arrived. Voiding stops a delayed request from placing a hold.
          return reply.status === 'needs_card' ? api.voidCheckout({ body: checkoutKey }) : reply;
        }
      : skipToken,
    refetchInterval: ({ state }) =>
      hasOutcome(state.data) || isRefusal(state.error) ? false : POLL_INTERVAL_MS,
    gcTime: 0,
  });

  const voidMutation = useMutation({
    mutationFn: async () => checkoutKey && api.voidCheckout({ body: checkoutKey }),
    onSuccess: () => statusQuery.refetch(),
    onError: (error) => showErrorToast(describeError(error)),
  });

  const checkout = statusQuery.data;
  return {
    isSubmitting: payMutation.isPending,
    isInProgress: checkoutKey !== undefined && checkout?.status !== 'failed',
    submitError: payMutation.error,
    statusError: statusQuery.error,
    acceptedTotal: payMutation.variables?.quote.total,
    challengeUrl: checkout?.status === 'needs_challenge' ? checkout.challengeUrl : undefined,
    failure: checkout?.status === 'failed' ? checkout.failure : undefined,
    pendingStay: checkout?.status === 'processing' ? checkout.stay : undefined,
    confirmedStay: checkout?.status === 'confirmed' ? checkout.stay : undefined,
    startPayment(input) {
      // Reads the cache, because a double tap arrives before `isPending` is rendered.
      if (queryClient.isMutating({ mutationKey: PAY_MUTATION_KEY }) === 0)
        payMutation.mutate(input);
    },
    refreshStatus: () => void statusQuery.refetch(),
    abandonPayment: () => voidMutation.mutate(),
  };
}

function hasOutcome(checkout: CheckoutStatus | undefined): boolean {
  return checkout?.status === 'confirmed' || checkout?.status === 'failed';
}
