import { formatCount } from '@daymark/core/wording/grammar';

import { preventLineBreaks, spoken } from './grammar';

export const tripsWords = {
  title: 'Trips',
  subtitle: 'Coming up and looking back',
  newTrip: 'New trip',
  upcoming: 'Upcoming',
  past: 'Past',
  underWay: 'Happening now',
  todaysPlan: "Today's plan",
  building: 'Building',
  failed: "Couldn't be built",
  cached: 'Saved offline',
  party: (adults: number, children: number) =>
    spoken(
      preventLineBreaks(formatCount(adults, 'adult')),
      children > 0 && preventLineBreaks(formatCount(children, 'child', 'children')),
    ),
  options: (title: string) => `Options for ${title}`,
  sections: 'Trip sections',
  rename: 'Rename trip',
  name: 'Trip name',
  changeDates: {
    title: 'Change dates',
    dates: 'Dates',
    explanation:
      "Your days move with the trip, and you'll see anything that no longer fits first. It doesn't use a plan.",
    newDates: (dates: string) => `New dates: ${dates}`,
    outside: (count: number) =>
      `Bookings keep their own dates, so ${formatCount(count, 'booking')} will be outside the trip.`,
  },
  archive: 'Archive trip',
  archiveDetail: 'Puts it away and stops its reminders',
  archivedToast: (title: string) => `Archived ${title}`,
  restore: 'Bring back',
  restoreDetail: 'Returns it to your trips',
  archived: 'Archived',
  showArchived: (count: number) => `Show ${formatCount(count, 'archived trip')}`,
  delete: 'Delete trip',
  deleteDetail: "Deleting a trip doesn't give its plan back",
  deleted: (title: string) => `Deleted ${title}`,
  offlineAdvice: 'Saved trips still open.',
  empty: {
    title: 'No trips yet',
    message: 'Say where and when, and get a plan from morning to evening.',
    action: 'Plan a trip',
  },
  missing: {
    title: 'Trip not found',
    message: 'It may have been deleted, or belong to another account.',
    action: 'See my trips',
  },
  notOnDevice: "This trip isn't saved on this device. It will open when you're back online.",
  notLoaded: "This trip couldn't be loaded",
};
