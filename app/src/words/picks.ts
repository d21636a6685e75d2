import { MAX_OWN_SIGHTS, MAX_PICKS } from '@daymark/core/trips/limits';
import type { Unplaced } from '@daymark/core/trips/picks';

import { counted } from './grammar';

export const pickWords = {
  title: 'Pick what to see',
  subtitle: 'Your days are planned around these',
  propose: 'Plan around these picks',
  proposing: 'Planning your days',
  search: (name: string) => `Search ${name}, or add your own`,
  stops: 'Stops',
  kinds: 'Kinds of sight',
  filters: {
    best: 'Must-see',
    museums: 'Museums',
    views: 'Views',
    parks: 'Parks',
    beaches: 'Beaches',
    landmarks: 'Landmarks',
    streets: 'Streets and markets',
    fun: 'Things to do',
    children: 'With kids',
    all: 'All',
    picked: 'Picked',
  },
  seeAll: (count: number) => `See all ${counted(count, 'sight')}`,
  pick: (name: string) => `Pick ${name}`,
  add: 'Add to my picks',
  remove: 'Remove from my picks',
  clear: 'Clear all picks',
  count: (count: number) => (count === 0 ? 'None picked' : `${count} picked`),
  full: `A trip can have ${MAX_PICKS} picks, and ${MAX_OWN_SIGHTS} of your own.`,
  closedThroughout: 'Closed on your dates',
  openOnly: (days: string) => `${days} only`,
  openSomeDays: 'Some days only',
  hoursVary: 'Varies by day',
  nonePicked: 'Nothing is picked here yet.',
  noMatch: 'The guide has nothing by that name, but you can add it yourself.',
  noGuide: (name: string) =>
    `Daymark has no guide to ${name} yet. Add what you want to see, and your days will make room.`,
  nearbyOnly: (name: string) =>
    `Daymark has no guide to ${name} yet. These sights are a day trip away, and you can add your own.`,
  offlineAdvice: 'Your picks stay here until you connect.',
  fit: {
    label: 'How full your days are',
    empty: (days: number) => `${counted(days, 'day')} to fill`,
    easy: (days: number) => `Fits easily in ${counted(days, 'day')}`,
    nearlyFull: (days: number) => `Fills most of ${counted(days, 'day')}`,
    over: (missing: number) => `Needs about ${counted(missing, 'more night')}`,
    undated: (needed: number) =>
      needed === 0 ? 'No dates chosen yet' : `About ${counted(needed, 'day')} of sights`,
    closed: (count: number) => `${counted(count, 'pick is', 'picks are')} closed on your dates`,
  },
  own: {
    add: 'Add a sight of your own',
    addNamed: (name: string) => `Add “${name}”`,
    detail: 'A shop, a tour, a friend to visit',
    title: 'Your own sight',
    badge: 'Your own',
    name: 'Name',
    length: 'Time there',
    area: 'Neighbourhood',
    anyArea: 'Not sure',
  },
  unplaced: {
    title: (count: number) => `${counted(count, 'pick')} didn't fit`,
    explanation: ({ reason, remedy }: Unplaced) => `${reason}. ${remedy}.`,
    showAll: 'Show all',
    showFewer: 'Show fewer',
    change: 'Change picks',
  },
};
