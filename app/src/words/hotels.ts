import type { RateTier } from '@daymark/core/hotels/rates';
import type { HotelSort } from '@daymark/core/hotels/refine';
import { formatCount } from '@daymark/core/wording/grammar';

const TIER_NAMES: Record<RateTier, string> = {
  standard: 'Standard',
  member: 'Member',
  premium: 'Premium',
};

export const hotelWords = {
  sandbox: 'Sandbox',
  tierNames: TIER_NAMES,
  stars: (count: number) => formatCount(count, 'star'),
  rating: (rating: number) => `Rated ${rating.toFixed(1)} out of 10`,
  shortRating: (rating: number) => `Rated ${rating.toFixed(1)}`,
  reviewCount: (count: number) =>
    `${count.toLocaleString('en')} ${count === 1 ? 'review' : 'reviews'}`,
  roomCount: (count: number) => formatCount(count, 'room'),
  guestCount: (count: number) => formatCount(count, 'guest'),
  planDistance: (minutes: number) => `${minutes} min from your plan`,
  walkable: (count: number, total: number) =>
    `Walk to ${count} of its ${formatCount(total, 'sight')}`,
  centreDistance: (distance: string) => `${distance} from the centre`,
  anchorDistance: (distance: string, name: string) => `${distance} from ${name}`,
  saving: (tier: RateTier, percent: number) => `${TIER_NAMES[tier]} rate · ${percent}% off`,
  perNight: 'a night',
  total: (price: string) => `${price} in total`,
  freeCancellation: 'Free cancellation',
  breakfast: 'Breakfast included',
  seeAll: 'See all hotels',
  offlineAdvice: 'Connect to see hotels and their prices.',
  unavailable: {
    title: 'Hotel search is unavailable',
    message: 'Try again later. If you book elsewhere, you can add the stay to your trip.',
  },
  failed: "That couldn't be loaded",
  criteria: {
    title: 'Dates and guests',
    change: 'Change',
    dates: 'Dates',
    rooms: 'Rooms',
    confirm: 'Update prices',
    assumedAges: (age: number) =>
      `Prices assume that children are ${age}. Set their ages before you book.`,
    agesNeeded: "Hotels need each child's age",
    setAges: 'Set ages',
  },
};

export const hotelSearchWords = {
  title: 'Hotels',
  titleFor: (placeName: string) => `Hotels in ${placeName}`,
  summary: (count: number) =>
    `${formatCount(count, 'hotel')} · Prices include taxes, except any paid at the hotel`,
  stops: 'Stops',
  missing: { title: 'Where to?', message: 'Open a trip or a destination to find its hotels.' },
  noRooms: {
    title: 'No rooms found',
    message: 'Try other dates, or spread your party over more rooms.',
    action: 'Change search',
  },
  noMatch: { title: 'No hotel matches', message: 'Try fewer filters.' },
  upsell: {
    guest: { message: 'Members save up to 25% on hotels.', action: 'Sign in' },
    free: { message: 'You have member rates. Premium gets the lowest.', action: 'See Premium' },
  },
  sort: {
    title: 'Sort by',
    names: {
      recommended: 'Best match',
      distance: 'Closest',
      price: 'Lowest price',
      rating: 'Guest rating',
      luxury: 'Most stars',
    } satisfies Record<HotelSort, string>,
  },
  filters: {
    title: 'Filters',
    withCount: (count: number) => `Filters · ${count}`,
    maxPrice: (currency: string) => `Most you'd pay a night, in ${currency}`,
    anyPrice: 'Any price',
    invalidPrice: 'Enter an amount, such as 150',
    stars: 'Stars',
    rating: 'Guest rating',
    any: 'Any',
    minStars: (count: number) => (count < 5 ? `${count} stars or more` : '5 stars'),
    minRating: (rating: number) => `${rating} or higher`,
    amenities: 'Amenities',
    confirm: 'Show hotels',
    clear: 'Clear filters',
  },
};

export const hotelDetailWords = {
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  photoIndex: (number: number, count: number) => `${number} of ${count}`,
  times: (checkIn: string, checkOut: string) => `Check in from ${checkIn}, out by ${checkOut}`,
  amenities: 'Amenities',
  reviews: 'Guest reviews',
  moreReviews: 'More reviews',
  chooseRoom: 'Choose your room',
  roomNumber: (number: number) => `Room ${number}`,
  beds: 'Beds',
  rates: 'Rates',
  sleeps: (count: number) => `Sleeps ${count}`,
  tooSmall: (sleeps: number, guestCount: number) => `Sleeps ${sleeps}, too small for ${guestCount}`,
  soldOut: 'None left on these dates',
  fewLeft: (count: number) => `${count} left`,
  fromPrice: (price: string) => `From ${price} a night`,
  roomOnly: 'Room only',
  freeCancellationUntil: (deadline: string) => `Free cancellation until ${deadline}`,
  noFreeCancellation: 'No free cancellation',
  noFit: 'No room that is left fits these guests. Try more rooms or other dates.',
  fullyBooked: 'This hotel is full on these dates. Try other dates or another hotel.',
  book: 'Book',
  offlineAdvice: 'Connect to book.',
};
