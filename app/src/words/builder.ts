import { MAX_NIGHTS } from '@daymark/core/trips/limits';
import type { Stage } from '@daymark/core/trips/trip';
import { formatCount, joinWithAnd } from '@daymark/core/wording/grammar';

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
  totalNights: 'Nights in all',
  adults: 'Adults',
  children: 'Children',
  childAge: (childNumber: number) => `Age of child ${childNumber}`,
  age: (years: number) => (years === 0 ? 'Under 1' : formatCount(years, 'year')),
  ageNotGiven: 'Not given',
  picksNeedPremium: 'Your picks need Premium. Clear them to build without it.',
  clearPicks: 'Clear picks',
  errorSummary: {
    message: (labels: string[]) => `Check your ${joinWithAnd(labels)}.`,
    fields: {
      place: 'destination',
      laterStops: 'stops',
      dates: 'dates',
      month: 'month',
      nights: 'nights',
      adults: 'number of adults',
      children: 'number of children',
      selection: 'picks',
      bookings: 'bookings',
      departureTime: 'times under Stay and arrival',
    },
  },
  datesPassed: 'These dates have passed. Choose new ones',
  monthPassed: 'That month has passed. Choose another',
  outlineOnly: (name: string) =>
    `Daymark has no guide to ${name} yet, so you'll get an outline of each day rather than named sights.`,
  dayTripsTo: (names: string[]) =>
    `Day trips can use the ${names.length === 1 ? 'guide' : 'guides'} to ${joinWithAnd(names)}.`,
  build: 'Build my trip',
  offlineAdvice: 'Your answers are kept until you can build the trip.',
  stops: {
    add: 'Add a stop',
    summary: (stopCount: number, nights: number) =>
      `${formatCount(stopCount, 'stop')} · ${formatCount(nights, 'night')}`,
    position: (stopNumber: number, stopCount: number) => `Stop ${stopNumber} of ${stopCount}`,
    nightsIn: (name: string) => `Nights in ${name}`,
    nightUnit: (nights: number) => (nights === 1 ? 'night' : 'nights'),
    edit: 'Edit',
    earlier: 'Go earlier',
    later: 'Go later',
    remove: 'Remove',
    tooFewNights: (stopCount: number) =>
      `${stopCount} stops need at least ${stopCount} nights. Stay longer, or remove a stop`,
  },
  bookings: {
    title: 'Bookings I already have',
    listTitle: 'Your bookings',
    subtitle: 'The days fit around these',
    remove: (title: string) => `Remove ${title}`,
    removed: (title: string) => `Removed ${title}`,
    extend: {
      message: (dates: string) => `A booking is outside your dates. Extend the trip to ${dates}?`,
      action: 'Extend',
    },
    useDates: {
      message: (dates: string) => `Your bookings cover ${dates}.`,
      action: 'Use these dates',
    },
    tooFarApart: `A trip can last up to ${MAX_NIGHTS} nights, so check the dates of your bookings.`,
  },
  quota: {
    guest: "You've used your guest plan. A free account has more.",
    member: (date: string) => `You've used this month's plans. They come back on ${date}.`,
    actions: { guest: 'Sign in', free: 'Get Premium' },
  },
  search: {
    label: 'Search for a city or town',
    suggestions: 'With a full guide',
    nearest: (name: string) => `Guides nearest ${name}`,
    hasGuide: 'Guide',
    route: (areaName: string) => `${areaName} in one trip`,
    routeLength: (stopCount: number, nightCount: number) =>
      `${formatCount(stopCount, 'stop')}, ${formatCount(nightCount, 'night')}`,
    singlePlace: 'Or stay in one place',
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

export const regenerateWords = {
  label: 'Regenerate plan',
  title: 'Make a different plan?',
  kept: { label: 'What stays', text: 'Your dates, bookings, stays and picks.' },
  replaced: {
    label: 'What changes',
    text: 'Every day is planned afresh, so your own edits to the days are replaced.',
  },
  cost: {
    label: 'What it costs',
    text: (left: number | undefined) =>
      left === undefined ? 'One plan.' : `One plan. You have ${left === 0 ? 'none' : left} left.`,
  },
  confirm: 'Regenerate',
  offlineAdvice: 'Connect to make a new plan.',
};
