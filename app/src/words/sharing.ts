import { LINK_UNAVAILABLE_MESSAGE, type ShareLink } from '@daymark/core/sharing/shareLink';
import { formatCount } from '@daymark/core/wording/grammar';

type ByTarget = Record<ShareLink['targetType'], string>;

export const shareWords = {
  share: 'Share',
  titles: { trip: 'Share trip', hotel: 'Share hotel', stay: 'Share stay' } satisfies ByTarget,
  targetTypes: { trip: 'Trip', hotel: 'Hotel', stay: 'Stay' } satisfies ByTarget,
  visible: 'Anyone with the link can see',
  visibleContent: {
    trip: 'The plan as it changes, where you stay, and the times and routes of your travel. They don’t need the app.',
    hotel: 'The hotel, its photos and its amenities. They don’t need the app.',
    stay: 'The hotel, your dates and your rooms. They don’t need the app.',
  } satisfies ByTarget,
  hidden: 'Kept private',
  hiddenContent: {
    trip: 'Your notes, references, tickets, prices, chat and e-mail address.',
    hotel: 'Your dates, rates and e-mail address.',
    stay: 'Guests’ names, the price, the confirmation number and your e-mail address.',
  } satisfies ByTarget,
  send: 'Share link',
  createdOn: (date: string) => `Shared ${date}`,
  revoke: 'Stop sharing',
  revokeNamed: (title: string) => `Stop sharing ${title}`,
  revoked: 'That link no longer works. Sharing again makes a new one.',
  copied: 'Link copied. Paste it into a message.',
  copyYourself: 'Copy the link to send it.',
  offlineAdvice: 'Sharing needs a connection.',
  list: {
    title: 'Shared links',
    empty: {
      title: 'Nothing is shared',
      message: 'Use the Share button on a trip, a hotel or a stay to make a link.',
    },
  },
};

export const exportWords = {
  calendar: 'Export to calendar',
  print: 'Print or save as PDF',
  printDetail: 'With your notes and references',
  preparing: 'Preparing…',
};

export const sharedViewWords = {
  titles: { trip: 'Shared trip', hotel: 'Shared hotel', stay: 'Shared stay' } satisfies ByTarget,
  readOnly: 'View only',
  copy: 'Copy to my trips',
  copyDetail: 'Copying is free. Bookings aren’t copied.',
  travelAndStays: 'Travel and stays',
  seeHotel: 'See rooms and prices',
  cancelled: 'This stay was cancelled.',
  rating: (rating: number, reviewCount: number) =>
    `${rating.toFixed(1)} from ${formatCount(reviewCount, 'review')}`,
  unavailable: {
    title: LINK_UNAVAILABLE_MESSAGE,
    message: 'Ask the person who sent it for a new link.',
  },
  notLoaded: "This link couldn't be opened",
  offlineMessage: "This link will open when you're back online.",
};
