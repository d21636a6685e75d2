import { PLAN_LIMITS } from '@daymark/core/accounts/quota';

import type { Leads } from '@/lib/gates';
import type { Offer } from '@/services/billing/types';

const leads: Leads = {
  usual: {
    title: 'More trips, your way',
    message: 'Plan more often, around the sights that you choose.',
  },
  quota: {
    title: "You've used this month's plans",
    message: `Premium has ${PLAN_LIMITS.premium} a month, so you can keep planning today.`,
  },
  picks: {
    title: 'Choose your own sights',
    message: 'Pick what to see, and every day is planned around your list.',
  },
  paste: {
    title: 'Paste it, skip the typing',
    message: 'Paste a confirmation, and its times and reference fill themselves in.',
  },
};

export const paywallWords = {
  title: 'Daymark Premium',
  leads,
  compare: 'What you get',
  tiers: { free: 'Free', premium: 'Premium' },
  included: 'included',
  notIncluded: 'not included',
  benefits: {
    plans: 'Trip plans a month',
    picks: 'Pick what to see',
    paste: 'Paste confirmations',
    rates: 'Hotel rates',
    assistant: 'Trip Assistant',
    offline: 'Offline tickets',
  },
  rates: { free: 'Member', premium: 'Lowest' },
  orWait: (date: string) => `Or wait: your free plans come back on ${date}.`,
  price: ({ price, period }: Offer) => `${price} a ${period}`,
  trial: ({ trialDays }: Offer) => `after ${trialDays} days free`,
  buy: ({ trialDays }: Offer) =>
    trialDays > 0 ? `Start ${trialDays}-day free trial` : 'Subscribe',
  renewal: ({ price, period, trialDays, storeName }: Offer) =>
    `You pay ${price} through ${storeName} ${trialDays > 0 ? 'when the trial ends' : 'now'}, then every ${period} until you cancel there, at least 24 hours before a payment. Your trips stay if you do.`,
  restore: 'Restore purchases',
  outcomes: {
    cancelled: 'The purchase was cancelled, and you have not been charged.',
    pending: 'Your purchase is waiting for approval. Premium starts when the store confirms it.',
    'none-found': 'The store has no current subscription for you.',
  },
  storeFailed: "The store couldn't finish that. Try again.",
  unconfirmed: "Your purchase is safe, but Daymark couldn't confirm it yet. Tap Restore purchases.",
  unavailable:
    'Purchases are unavailable here. Premium from the App Store or Google Play works wherever you sign in.',
  offlineAdvice: 'Connect to get Premium.',
};
