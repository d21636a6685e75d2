import { BONUS_PLANS_A_STAY, PLAN_LIMITS } from '@daymark/core/accounts/quota';
import type { Subscription } from '@daymark/core/accounts/subscription';
import type { Tier } from '@daymark/core/accounts/user';
import { formatCount } from '@daymark/core/wording/grammar';

export const accountWords = {
  title: 'Account',
  tiers: { guest: 'Guest', free: 'Free member', premium: 'Premium member' } satisfies Record<
    Tier,
    string
  >,
  quota: {
    title: 'Trip plans',
    used: (used: number, allowed: number) => `${used} of ${allowed} used`,
    left: (left: number, allowed: number) =>
      left === 0 ? 'No plans left' : `${left} of ${formatCount(allowed, 'plan')} left`,
    guest: 'Your first plan is free, with no account.',
    resets: (date: string) => `Plans come back on ${date}.`,
    bonus: (bonus: number) =>
      bonus > 0
        ? `Includes ${formatCount(bonus, 'bonus plan')} for hotel bookings.`
        : `Each hotel that you book here adds ${BONUS_PLANS_A_STAY}.`,
    offlineAdvice: "Your plans will show when you're back online.",
  },
  upgrade: {
    title: 'Get Premium',
    message: `${PLAN_LIMITS.premium} plans a month, Pick what to see and pasted confirmations`,
  },
  subscription: {
    trial: 'Free trial',
    active: 'You have Premium',
    term: ({ isTrial, willRenew }: Subscription, date: string) =>
      willRenew
        ? `${isTrial ? 'First payment' : 'Renews'} on ${date}`
        : `Ends on ${date}. Your trips stay.`,
    manage: 'Manage subscription',
  },
  preferences: 'Preferences',
  homeZone: {
    label: 'Home time zone',
    purpose: 'Your plans come back on the 1st there',
    here: 'Where this device is now',
  },
  clock: { label: 'Clock', names: { '12': '12-hour', '24': '24-hour' } },
  units: { label: 'Units', names: { metric: '°C, km', imperial: '°F, mi' } },
  dateOrder: { label: 'Dates', names: { 'day-first': '14 May', 'month-first': 'May 14' } },
  yourData: 'Your data',
  dataExport: { label: 'Export my data', busy: 'Preparing', fileName: 'daymark-data.json' },
  signOut: {
    label: 'Sign out',
    question: 'Sign out?',
    message:
      'Your trips and tickets leave this device. They stay in your account for when you sign in again.',
    unsent: (count: number) =>
      `${formatCount(count, 'edit has', 'edits have')} not reached your account yet, and will be lost. Connect first to keep everything.`,
    done: 'Signed out',
    anyway: 'Sign out anyway',
  },
  deletion: {
    label: 'Delete account',
    guestLabel: 'Delete my data',
    message:
      'Every trip, booking, ticket and chat is deleted at once, but no hotel or journey is cancelled. This cannot be undone, so export your data first if you want a copy.',
    subscription:
      'This does not cancel a subscription. Cancel it in the store where you bought it.',
    offlineAdvice: 'Connect to delete your data.',
    done: 'Your data has been deleted',
    confirm: 'Delete for good',
    cancel: 'Keep everything',
  },
  about: 'About',
  credits: 'Credits',
  version: (version: string) => `Daymark ${version}`,
};

export const creditWords = {
  subtitle: 'What Daymark is made with',
  entries: [
    {
      title: 'Guides',
      text: 'The guides are model-written. Hours are usual hours, and weather is a long-run average, never a forecast.',
    },
    {
      title: 'Places',
      text: 'Names and positions of towns come from GeoNames (geonames.org), under the Creative Commons Attribution 4.0 licence.',
    },
    {
      title: 'Airports and airlines',
      text: 'airport-data-js by Aashish Vivekanand, under the Creative Commons Attribution 4.0 licence, and aircodes by Abiodoun Paraïso, under the MIT licence.',
    },
    {
      title: 'Countries and holidays',
      text: 'Holidays from date-holidays, under the Creative Commons Attribution-ShareAlike 4.0 licence. Names from countries-list, under the MIT licence. Coastlines from Natural Earth.',
    },
    {
      title: 'Type',
      text: 'Nunito by the Nunito Project Authors and Inter by the Inter Project Authors, under the SIL Open Font License 1.1.',
    },
    { title: 'Icons', text: 'Lucide (lucide.dev), under the ISC licence.' },
  ],
};
