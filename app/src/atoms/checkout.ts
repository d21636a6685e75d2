import { atom } from 'jotai';

import type { CheckoutFormInput } from '@/lib/checkoutForm';

/** The lead guest of the last payment attempt, which prefills the next checkout. It is never stored. */
export const submittedGuestAtom = atom<CheckoutFormInput['guest'] | null>(null);
