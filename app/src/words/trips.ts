import { counted, spoken } from './grammar';

export const tripsWords = {
  title: 'Trips',
  subtitle: 'Coming up and looking back',
  newTrip: 'New trip',
  upcoming: 'Upcoming',
  past: 'Past',
  underWay: 'Happening now',
  building: 'Building',
  failed: "Couldn't be built",
  cached: 'Saved offline',
  party: (adults: number, children: number) =>
    spoken(counted(adults, 'adult'), children > 0 && counted(children, 'child', 'children')),
  options: (title: string) => `Options for ${title}`,
  sections: 'Trip sections',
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
