import { TAXI_TRANSPORT } from '@daymark/core/geo/travel';
import type { Place } from '@daymark/core/places/place';
import type { Venue } from '@daymark/core/places/venue';
import { type Day, toPlan } from '@daymark/core/plan/day';
import { createItem } from '@daymark/core/plan/item';
import type { ClockTime } from '@daymark/core/time/clock';
import { addDays, type CalendarDate, listDates } from '@daymark/core/time/dates';
import { preferencesSchema } from '@daymark/core/trips/preferences';
import { requestedNights, type TripRequest } from '@daymark/core/trips/request';
import type { TripDetail } from '@daymark/core/trips/trip';
import { randomUUID } from 'expo-crypto';

import { castle, cathedral, tavern, viewpoint } from './sampleGuide';
import { sampleInfo } from './sampleInfo';

/** A trip as it is before its plan is built. */
export function queuedTrip(request: TripRequest, place: Place, ownerId: string): TripDetail {
  const startDate = request.startDate ?? `${request.month}-07`;
  const nights = requestedNights(request);
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    ownerId,
    title: place.name,
    destinationId: place.guide ? place.id : null,
    placeName: place.name,
    timeZone: place.timeZone,
    places: [place],
    startDate,
    endDate: addDays(startDate, nights),
    datesReason: request.month ? 'These dates have the fewest closures.' : null,
    adults: request.adults,
    children: request.children,
    pickedSights: request.pickedSights,
    status: 'generating',
    stage: 'queued',
    generationFailed: false,
    revision: 1,
    cachedOffline: false,
    createdAt: now,
    updatedAt: now,
    stops: [{ place, nights, transport: TAXI_TRANSPORT }],
    preferences: preferencesSchema.parse(request),
    ownSights: request.ownSights,
    days: [],
    bookings: [],
    stays: [],
    attachments: [],
    unplaced: [],
    venues: {},
  };
}

/** The same day in Alfama, on every date and wherever the trip goes. */
export function withSamplePlan(trip: TripDetail): TripDetail {
  return {
    ...trip,
    ...toPlan(listDates(trip.startDate, trip.endDate).map((date) => sampleDay(trip, date))),
    status: 'ready',
    stage: null,
    generationFailed: false,
    info: sampleInfo(trip),
    venues: Object.fromEntries(
      [castle, viewpoint, tavern, cathedral].map((venue) => [venue.id, venue]),
    ),
  };
}

function sampleDay(trip: TripDetail, date: CalendarDate): Day {
  const id = randomUUID();
  const visits: [Venue, ClockTime, ClockTime][] = [
    [castle, '09:30', '11:00'],
    [viewpoint, '11:15', '11:45'],
    [tavern, '12:45', '14:00'],
    [cathedral, '14:30', '15:15'],
  ];
  const items = visits.map(([venue, startTime, endTime], sortOrder) =>
    createItem({
      id: randomUUID(),
      dayId: id,
      origin: 'planner',
      startTime,
      endTime,
      sortOrder,
      placeName: venue.name,
      lat: venue.lat,
      lng: venue.lng,
      areaId: venue.areaId,
      hint: venue.why,
      ...(venue.kind === 'sight'
        ? { kind: 'sight', title: venue.name, sightId: venue.id }
        : { kind: 'meal', title: `Lunch at ${venue.name}`, meal: 'lunch', eateryId: venue.id }),
    }),
  );
  return {
    id,
    tripId: trip.id,
    date,
    summary: 'Alfama and the castle',
    placeId: trip.places[0]?.id ?? '',
    placeName: trip.placeName,
    timeZone: trip.timeZone,
    daylight: [390, 1238],
    climate: { highC: 22, lowC: 14, rainDays: 6 },
    holiday: null,
    items,
  };
}
