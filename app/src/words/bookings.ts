import type { TransportType } from '@daymark/core/bookings/transport';
import { formatCount } from '@daymark/core/wording/grammar';

type ByType<Value> = Record<TransportType, Value>;

export const bookingWords = {
  tab: 'Bookings',
  add: 'Add booking',
  findHotel: 'Find hotel',
  offlineAdvice: 'Your bookings still open. Adding or changing one needs a connection.',
  types: {
    flight: 'Flight',
    train: 'Train',
    bus: 'Bus',
    ferry: 'Ferry',
    cruise: 'Cruise',
    stay: 'Stay',
  },
  route: (from: string, to: string) => `${from} → ${to}`,
  left: (when: string) => `Left ${when}`,
  arrives: (when: string) => `Arrives ${when}`,
  reference: (code: string) => `Ref\u00a0${code}`,
  checkIn: 'Check in',
  bagDrop: 'Drop bags',
  checkOut: 'Check out',
  confirmed: 'Confirmed',
  outsideTrip: "Outside the trip's dates",
  empty: {
    title: 'No bookings yet',
    message: 'Add your flights, trains and stays, and the plan fits itself around them.',
  },
  next: {
    title: 'Next',
    underWay: 'On the way',
    inTime: (duration: string) => `in ${duration}`,
    inDays: (days: number) => `in ${formatCount(days, 'day')}`,
  },
  details: {
    edit: 'Edit',
    showInPlan: 'See in plan',
    delete: 'Delete',
  },
};

export const bookingFormWords = {
  editTitle: 'Edit booking',
  type: 'Type of booking',
  saveChanges: 'Save changes',
  departure: {
    name: 'From',
    date: 'Leaves on',
    time: 'Leaves at',
  },
  arrival: { name: 'To', date: 'Arrives on', time: 'Arrives at' },
  localTime: (city: string) => `${city} time`,
  timeZone: 'Time zone',
  timeZoneSearch: 'Choose a town nearby',
  duration: (duration: string) => `Takes ${duration}`,
  days: (days: number) => formatCount(days, 'day'),
  number: {
    flight: { label: 'Flight number', placeholder: 'Such as TP 1351' },
    train: { label: 'Train number', placeholder: 'Optional' },
    bus: { label: 'Bus number', placeholder: 'Optional' },
    ferry: { label: 'Ship or sailing', placeholder: 'Optional' },
    cruise: { label: 'Ship or voyage', placeholder: 'Optional' },
  } satisfies ByType<{ label: string; placeholder: string }>,
  carrier: {
    flight: 'Airline',
    train: 'Train company',
    bus: 'Bus company',
    ferry: 'Ferry company',
    cruise: 'Cruise line',
  } satisfies ByType<string>,
  reference: 'Reference',
  optional: 'Optional',
  search: {
    label: {
      flight: 'Airport, code or city',
      train: 'Station or city',
      bus: 'Bus station or city',
      ferry: 'Port or city',
      cruise: 'Port or city',
    } satisfies ByType<string>,
    hint: 'Its code and time zone fill themselves in.',
    useTyped: (text: string) => `Use “${text}”`,
    useTypedDetail: "You'll choose its time zone",
    offlineAdvice: 'Searching needs a connection.',
  },
  stay: {
    name: 'Name',
    namePlaceholder: 'Hotel, flat or a friend’s place',
    dates: 'Nights',
    area: 'Neighbourhood',
    unknownArea: 'Not sure',
    overlaps: (hotelName: string) => `You already have ${hotelName} for some of these nights.`,
  },
  errors: {
    summary: 'Check the fields marked in red',
    date: 'Choose the date',
    time: 'Choose the time',
    timeZone: 'Choose the time zone',
    skippedTime: 'The clocks go forward over this time. Check your ticket',
    nights: 'Choose your check-in and check-out',
  },
  ticketsAfterBuild: 'Once your trip is built, add them in its Bookings tab',
  duplicate: 'This looks like a booking that you already have.',
  offlineAdvice: 'Saving a booking needs a connection.',
};

export const pasteWords = {
  open: 'Paste confirmation',
  premium: 'Premium',
  label: 'Confirmation text',
  placeholder: 'Paste the e-mail or message for a flight, train, bus, ferry or cruise',
  fromClipboard: 'Paste from clipboard',
  read: 'Read confirmation',
  typeInstead: 'Type it instead',
  emptyText: 'Paste your confirmation first.',
  tooLong: 'That is too long. Paste only the part with the journey.',
  clipboardFailed: 'Nothing could be pasted. Hold your finger in the box and choose Paste.',
  nothingFound:
    'No flight, train, bus, ferry or cruise was found in this text. Check that it has the places and times, or type the booking instead.',
  found: (count: number) => (count === 1 ? 'Check the details' : `Check these ${count} journeys`),
  journeys: 'Journeys',
  journey: (number: number) => `Journey ${number}`,
  nextJourney: 'Next journey',
  removeJourney: 'Leave this journey out',
  addAll: (count: number) => `Add ${count} bookings`,
  doubtful: 'Check this against your ticket',
  whichDate: 'Which day do you leave?',
  whichDateDetail: 'The date in your confirmation can be read two ways.',
  chooseDate: 'Choose one of the two days',
  replacesExisting: 'You already have this booking. Saving updates it.',
};

export const toSortWords = {
  title: 'To sort',
  showAll: (count: number) => `Show ${count} more`,
  allSorted: 'Nothing left to sort',
  noStay: (firstNight: number, lastNight: number) =>
    firstNight === lastNight
      ? `No stay for night\u00a0${firstNight}`
      : `No stay for nights ${firstNight}–${lastNight}`,
  addStay: 'Add a stay booked elsewhere',
  noTransport: (from: string, to: string) => `No transport from ${from} to ${to}`,
  noWayBack: (from: string) => `No way back from ${from}`,
  arrivesOn: (date: string) => `You arrive there on ${date}`,
  addTransport: 'Add',
  addWayBack: 'Add the way back',
  relocate: (place: string) => `Plan the remaining days in ${place}`,
  relocationPlace: 'Remaining days in',
  bookAhead: (sight: string) => `Book ${sight}`,
  findTickets: 'Look for tickets',
  ticketSearch: (sight: string, place: string) => `${sight} ${place} official tickets`,
  beforeLeaving: (country: string) => `${country}, before you leave`,
  markDone: 'Mark done',
  markedDone: (title: string) => `Ticked off: ${title}`,
  officialSite: 'Open the official site',
  entryRules: 'See the entry rules',
};

export const tripChangeWords = {
  extend: {
    title: 'Extend your trip?',
    message: (current: string, extended: string) =>
      `This booking is outside your trip, which runs ${current}. Daymark can make it ${extended} and plan the new days.`,
    tooLong: (current: string, reason: string) =>
      `This booking is too far outside your trip, which runs ${current}. ${reason}.`,
    tooLongTitle: "Check the booking's dates",
    checkDates: 'Back to the booking',
    accept: 'Extend trip',
    decline: 'Save without extending',
  },
  reviewTitle: 'Review changes',
  unchanged: 'Nothing else in your plan changes.',
  leftOut: 'No longer fits',
  moveTo: (date: string) => `Move to ${date}`,
  willBeRemoved: 'Will be removed',
  noOtherDay: (count: number) =>
    count === 1
      ? "This can't move to another day, so it will be removed"
      : `These ${count} can't move to another day, so they will be removed`,
  hasNote: (note: string) => `Your note: ${note}`,
  confirm: 'Update plan',
  confirmDelete: 'Delete booking',
  deleteTitle: 'Delete this booking?',
  deleteWarning: "Its tickets are deleted with it. This doesn't cancel anything with the company.",
  bookingSubtitle: 'How your plan adapts',
  confirmBooking: 'Save and update plan',
  offlineAdvice: 'This change needs a connection.',
};
