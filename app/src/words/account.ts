import type { Tier } from '@daymark/core/accounts/user';

import { counted } from './grammar';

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
      left === 0 ? 'No plans left' : `${left} of ${counted(allowed, 'plan')} left`,
    guest: 'Your first plan is free, with no account.',
    resets: (date: string) => `Plans come back on ${date}.`,
    offlineAdvice: "Your plans will show when you're back online.",
  },
  preferences: 'Preferences',
  clock: { label: 'Clock', names: { '12': '12-hour', '24': '24-hour' } },
  units: { label: 'Units', names: { metric: '°C, km', imperial: '°F, mi' } },
  dateOrder: { label: 'Dates', names: { 'day-first': '14 May', 'month-first': 'May 14' } },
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
      title: 'Type',
      text: 'Nunito by the Nunito Project Authors and Inter by the Inter Project Authors, under the SIL Open Font License 1.1.',
    },
    { title: 'Icons', text: 'Lucide (lucide.dev), under the ISC licence.' },
  ],
};
