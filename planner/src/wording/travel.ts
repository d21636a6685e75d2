import type { Journey } from '@daymark/atlas/guides/guide';
import type { TransportBooking } from '@daymark/core/bookings/transport';
import type { Spot } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import { wallClockAt } from '@daymark/core/time/zones';
import { joinDetails } from '@daymark/core/wording/grammar';

import { type Entry, positionOf } from '../draft';
import type { Outing } from '../setting/locale';
import { atLodging, type Lodging } from '../setting/lodging';
import type { EstimatedJourney } from '../travel/estimateJourney';
import type { Gateway } from '../travel/gateways';
import { timeOfDay } from '../travel/tripClock';
import { DAY } from '../tuning';
import { capitalise, lengthInWords, midSentence } from './phrases';

const LONGEST_DIRECTIONS = 100;

export function bookingEntry(booking: TransportBooking): Entry {
  const { id, type, number, fromName, toName } = booking;
  const departs = wallClockAt(booking.departAt, booking.departTz);
  const arrives = wallClockAt(booking.arriveAt, booking.arriveTz);
  // The row's own times are on one clock and within one date, so they may not be the ticket's.
  const isAsTicketed =
    departs.date === arrives.date &&
    wallClockAt(booking.arriveAt, booking.departTz).time === arrives.time;
  return {
    kind: 'booking',
    title: [capitalise(type), number, 'to', toName].filter(Boolean).join(' '),
    placeName: `${fromName} to ${toName}`,
    hint: isAsTicketed ? '' : `Leaves ${departs.time}, arrives ${arrives.time}, local times`,
    bookingId: id,
  };
}

export function wayOutEntry(
  { name, point, journey }: Gateway,
  earlyMinutes: number,
  setsOutAt: number,
): Entry {
  return {
    kind: 'transit',
    role: 'transfer',
    title: `To ${name}`,
    placeName: point ? name : '',
    hint: joinDetails(
      nightAdvice(setsOutAt) ?? (journey && byMode(journey)),
      `Be there ${lengthInWords(earlyMinutes)} early`,
    ),
    ...positionOf(point),
  };
}

export function wayInEntry(
  { name, locale, journey }: Gateway,
  { stay, spot }: Lodging,
  setsOutAt: number,
): Entry {
  const destination = stay?.hotelName ?? locale.place.name;
  return {
    kind: 'transit',
    role: 'transfer',
    title: `From ${name} ${stay ? 'to your hotel' : 'into town'}`,
    placeName: destination,
    hint: nightAdvice(setsOutAt) ?? (journey ? directions(journey) : ''),
    ...positionOf(spot),
  };
}

export function journeyEntry({ mode }: EstimatedJourney, to: Place, clockChange: number): Entry {
  return {
    kind: 'transit',
    role: 'journey',
    title: `${vehicleOf(mode)} to ${to.name}`,
    placeName: to.name,
    hint: joinDetails(
      'Estimated, door to door',
      clockChange !== 0 &&
        `Clocks go ${clockChange > 0 ? 'forward' : 'back'} ${lengthInWords(Math.abs(clockChange))}`,
    ),
  };
}

export function roughTimeEntry(title: string): Entry {
  return { kind: 'transit', role: 'journey', title, hint: 'Add your booking for exact times' };
}

/** Time spent between bookings, in a place that the trip does not plan. */
export function awayEntry({ id, toName }: TransportBooking): Entry {
  return {
    kind: 'rest',
    role: 'free',
    title: `Time in ${toName}`,
    placeName: toName,
    servesId: id,
  };
}

export function outingEntries(outing: Outing, home: Place, base: Spot): [out: Entry, back: Entry] {
  const { journey, name, centre } = outing;
  const shared = { kind: 'transit', role: 'outing', dayTrip: true } as const;
  // With no directions from a guide, even the mode is a guess.
  const isKnown = journey.how !== '';
  return [
    {
      ...shared,
      title: `${isKnown ? vehicleOf(journey.mode) : 'Travel'} to ${midSentence(name)}`,
      placeName: name,
      hint: isKnown ? directions(journey) : 'An estimate: check how to get there',
      ...positionOf(centre),
    },
    {
      ...shared,
      title: `Back to ${home.name}`,
      placeName: home.name,
      hint: joinDetails(isKnown && byMode(journey), 'Check the times before you set out'),
      ...positionOf(base),
    },
  ];
}

export function checkInEntry(lodging: Lodging, isRoomReady: boolean): Entry {
  return atLodging(lodging, {
    role: 'check-in',
    title: `${isRoomReady ? 'Check in' : 'Drop your bags'} at ${lodging.name}`,
    hint: isRoomReady ? '' : 'Check in now, or later if the room is not ready',
  });
}

export function checkOutEntry(lodging: Lodging, leavesBags: boolean): Entry {
  return atLodging(lodging, {
    role: 'check-out',
    title: `Check out of ${lodging.name}`,
    hint: leavesBags ? 'Ask them to hold your bags' : '',
  });
}

export function bagsEntry(lodging: Lodging): Entry {
  return atLodging(lodging, { role: 'bags', title: 'Collect your bags' });
}

export function wayHomeEntry(lodging: Lodging): Entry {
  return atLodging(lodging, {
    role: 'bags',
    title: 'Collect your bags and head home',
    hint: 'Add your booking to fit the day around it',
  });
}

function nightAdvice(setsOutAt: number): string | undefined {
  const time = timeOfDay(setsOutAt);
  return time < DAY.firstRide || time > DAY.lastRide ? 'Take a taxi at this hour' : undefined;
}

function vehicleOf(mode: EstimatedJourney['mode']): string {
  return mode === 'car' ? 'Drive' : capitalise(mode.replace('-', ' '));
}

function byMode({ mode }: Journey): string {
  return mode === 'walk' ? 'On foot' : `By ${mode.replace('-', ' ')}`;
}

function directions(journey: Journey): string {
  const [sentence = ''] = journey.how.split(/\.(?: (?=\p{Lu})|$)/u);
  return sentence.length <= LONGEST_DIRECTIONS ? sentence : byMode(journey);
}
