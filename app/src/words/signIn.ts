import { PLAN_LIMITS } from '@daymark/core/accounts/quota';
import { CODE_LENGTH, CODE_LIFE_MINUTES, type Provider } from '@daymark/core/accounts/signIn';

import type { Leads } from '@/lib/gates';

const leads: Leads = {
  usual: {
    title: 'Sign in to Daymark',
    message: `Keep your trips on every device, and get ${PLAN_LIMITS.free} new plans a month, free.`,
  },
  'second-trip': {
    title: 'Sign in to plan another trip',
    message: `A free account has ${PLAN_LIMITS.free} new plans a month, and your first trip comes with you.`,
  },
  assistant: {
    title: 'Sign in to ask the Assistant',
    message: 'It knows your whole trip, and comes with every free account.',
  },
  'add-booking': {
    title: 'Sign in to add a booking',
    message: 'Flights, trains and stays fit into your days, and their tickets open offline.',
  },
  share: { title: 'Sign in to share', message: 'Send a link that opens with or without the app.' },
  'copy-trip': {
    title: 'Sign in to copy this trip',
    message: "The copy is yours to change, and it doesn't use one of your plans.",
  },
  'book-hotel': {
    title: 'Sign in to book',
    message: 'An account is free, and gets you member rates.',
  },
  premium: {
    title: 'Sign in to get Premium',
    message: 'Premium belongs to your account, so it works on all your devices.',
  },
  'session-ended': {
    title: 'Sign in again',
    message: 'Your session has ended. Your trips and edits are safe on this device.',
  },
};

export const signInWords = {
  title: 'Sign in',
  leads,
  providers: { apple: 'Continue with Apple', google: 'Continue with Google' } satisfies Record<
    Provider,
    string
  >,
  or: 'or',
  email: { label: 'E-mail', placeholder: 'name@example.com', send: 'E-mail me a link' },
  noPassword: 'No password needed. If you are new, this makes your account.',
  noWay: 'Sign-in has not been set up on this server. Your trip stays on this device.',
  offlineAdvice: 'Connect to sign in.',
  code: {
    title: 'Check your e-mail',
    message: (email: string) => `Tap the link that we sent to ${email}, or type its code here.`,
    label: `${CODE_LENGTH}-digit code`,
    placeholder: '·'.repeat(CODE_LENGTH),
    life: `It works for ${CODE_LIFE_MINUTES} minutes. Not there? Look in spam.`,
    resend: 'Send a new e-mail',
    resent: 'A new e-mail is on its way.',
    changeEmail: 'Use another address',
  },
  link: {
    title: 'Is this you?',
    message: (email: string) => `This link signs you in as ${email}.`,
    confirm: 'Yes, sign me in',
    replaces: (email: string) => `This device will be signed out of ${email}.`,
    spent: {
      title: 'This link no longer works',
      message: `A link works once, for ${CODE_LIFE_MINUTES} minutes.`,
    },
    again: 'Get a new link',
    toTrips: 'Go to my trips',
  },
  terms: 'Terms of use',
  privacy: 'Privacy',
};
