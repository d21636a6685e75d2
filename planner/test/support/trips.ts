import { randomUUID } from 'node:crypto';

import type { Atlas } from '@daymark/atlas/atlas';
import { BOOKED_ELSEWHERE, type Stay } from '@daymark/core/bookings/stay';
import type { TransportBooking, TransportType } from '@daymark/core/bookings/transport';
import type { Point } from '@daymark/core/geo/point';
import { TAXI_TRANSPORT } from '@daymark/core/geo/travel';
import { addDays } from '@daymark/core/time/dates';
import { instantAt } from '@daymark/core/time/zones';
import { type Preferences, preferencesSchema } from '@daymark/core/trips/preferences';
import type { TripDetail } from '@daymark/core/trips/trip';

import type { Brief, PlanOptions } from '../../src/brief';
import { planTrip } from '../../src/planTrip';
import { createSetting } from '../../src/setting/setting';

/** A Tuesday with no holiday in any of the guides' countries that week. */
export const START = '2027-04-13';

export type Wish = Partial<Omit<Brief, 'stops' | 'preferences'> & Preferences> & {
  /** Each stop as it would be typed, with its nights. */
  stops: [place: string, nights: number][];
};

export function briefFor(atlas: Atlas, { stops, startDate = START, ...rest }: Wish): Brief {
  const { adults = 2, children = 0, pickedSights = [], ownSights = [] } = rest;
  const nights = stops.reduce((sum, [, each]) => sum + each, 0);
  return {
    id: randomUUID(),
    startDate,
    endDate: addDays(startDate, nights),
    adults,
    children,
    pickedSights,
    ownSights,
    bookings: rest.bookings ?? [],
    stays: rest.stays ?? [],
    preferences: preferencesSchema.parse(rest),
    stops: stops.map(([name, nights]) => {
      const place = atlas.findPlace(name) ?? atlas.searchPlaces(name)[0]!;
      return { place, nights, transport: atlas.findGuide(place.id)?.transport ?? TAXI_TRANSPORT };
    }),
  };
}

/** A planned trip as the server would hand it back. */
export function tripFor(atlas: Atlas, wish: Wish, options?: PlanOptions): TripDetail {
  const brief = briefFor(atlas, wish);
  const places = brief.stops.map(({ place }) => place);
  return {
    ...brief,
    ...planTrip(atlas, brief, options),
    venues: createSetting(atlas, brief).surroundings.venues,
    ownerId: randomUUID(),
    title: places[0]!.name,
    destinationId: null,
    placeName: places[0]!.name,
    timeZone: places[0]!.timeZone,
    places,
    datesReason: null,
    status: 'ready',
    stage: null,
    generationFailed: false,
    revision: 1,
    cachedOffline: false,
    createdAt: '',
    updatedAt: '',
  };
}

type End = [name: string, localTime: string, zone: string, code?: string];

export function booking(type: TransportType, from: End, to: End): TransportBooking {
  const instant = ([, local, zone]: End) =>
    instantAt({ date: local.slice(0, 10), time: local.slice(11) }, zone);
  return {
    id: randomUUID(),
    tripId: randomUUID(),
    type,
    carrier: '',
    number: '',
    fromName: from[0],
    fromCode: from[3] ?? '',
    departAt: instant(from),
    departTz: from[2],
    toName: to[0],
    toCode: to[3] ?? '',
    arriveAt: instant(to),
    arriveTz: to[2],
    reference: '',
    source: 'typed',
  };
}

export function stay(hotelName: string, checkIn: string, checkOut: string, at?: Point): Stay {
  return {
    id: randomUUID(),
    tripId: null,
    hotelName,
    checkIn,
    checkOut,
    lat: at?.lat ?? null,
    lng: at?.lng ?? null,
    ...BOOKED_ELSEWHERE,
  };
}
