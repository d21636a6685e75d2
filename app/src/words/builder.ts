import type { Stage } from '@daymark/core/trips/trip';

export const builderWords = {
  title: 'Plan a trip',
  subtitle: 'Morning to evening, ready in seconds',
  whereTo: 'Where to?',
  anywhere: 'Any city or town in the world',
  change: 'Change',
  changeDestination: (name: string) => `Destination: ${name}. Change`,
  timing: 'When',
  timings: { dates: 'I have dates', flexible: 'Pick dates for me' },
  dates: 'Dates',
  month: 'Month',
  bestMonth: (name: string) => `${name} at its best`,
  nights: 'Nights',
  adults: 'Adults',
  children: 'Children',
  datesPassed: 'These dates have passed. Choose new ones',
  monthPassed: 'That month has passed. Choose another',
  outlineOnly: (name: string) =>
    `Daymark has no guide to ${name} yet, so you'll get an outline of each day rather than named sights.`,
  build: 'Build my trip',
  offlineAdvice: 'Your answers are kept until you can build the trip.',
  search: {
    label: 'Search for a city or town',
    suggestions: 'With a full guide',
    hasGuide: 'Guide',
    offlineAdvice: 'Only places with a full guide can be found.',
    noMatch: { title: 'No place found', message: 'Check the spelling, or try the nearest town.' },
  },
};

export const progressWords = {
  title: 'Building your trip',
  ready: 'Your trip is ready',
  stages: {
    queued: 'Getting started',
    choosing: 'Choosing what to see',
    routing: 'Fitting the days to opening hours',
    dining: 'Finding places to eat',
    checking: 'Checking every day can be done',
  } satisfies Record<Stage, string>,
  states: { done: 'done', current: 'in progress', waiting: 'to come' },
  offlineAdvice: "The trip is still being built, and will open when you're back online.",
  canLeave: 'You can leave. It will be waiting in Trips.',
  failed: {
    title: "This trip couldn't be built",
    message: "It cost you nothing: a plan that fails isn't counted.",
  },
  rebuildFailed: "A new plan couldn't be built, so this one stands. It cost you nothing.",
};
