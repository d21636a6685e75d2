import type { Atlas } from '@daymark/atlas/atlas';
import type { User } from '@daymark/core/accounts/user';
import type { Place } from '@daymark/core/places/place';
import { wallClockAt } from '@daymark/core/time/zones';
import { preferencesSchema } from '@daymark/core/trips/preferences';
import {
  type DateSuggestionRequest,
  requestedNights,
  type TripRequest,
} from '@daymark/core/trips/request';
import { joinWithAnd } from '@daymark/core/wording/grammar';
import { pickDates, type PickedDates } from '@daymark/planner/pickDates';

import { fieldError } from '../../http/apiError';
import type { NewTrip } from '../trips/store';
import { withTransport } from '../trips/surroundings';
import type { StoredStops } from '../trips/tables';
import { checkBookings, checkPicks, checkStays } from './requestChecks';

const MAX_NAMES_IN_TITLE = 3;

type Dates = Pick<NewTrip, 'startDate' | 'endDate' | 'datesReason'>;
type Itinerary = Pick<TripRequest, keyof DateSuggestionRequest | 'startDate' | 'endDate'>;

/** Turns the builder's request into a trip, refusing what only the atlas or the final dates can fault. */
export function draftTrip(atlas: Atlas, user: User, request: TripRequest): Omit<NewTrip, 'status'> {
  const stops = findStops(atlas, request);
  const places = stops.map(({ place }) => place);
  const dates = resolveDates(atlas, user, request);
  checkPicks(atlas, request, places);
  checkBookings(request.bookings, dates);
  checkStays(request.stays, dates);
  return {
    ownerId: user.id,
    title: titleOf(places),
    stops,
    ...dates,
    adults: request.adults,
    children: request.children,
    preferences: preferencesSchema.parse(request),
    pickedSights: [...new Set(request.pickedSights)],
    ownSights: request.ownSights,
  };
}

function findStops(atlas: Atlas, request: Itinerary): StoredStops {
  const find = (placeId: string, field: string): Place => {
    const place = atlas.findPlace(placeId);
    if (!place) throw fieldError(field, 'That place was not found. Search for it again');
    return place;
  };
  const first = find(request.placeId, 'placeId');
  const later = request.laterStops.map(({ placeId, nights }, index) => ({
    place: find(placeId, `laterStops.${index}.placeId`),
    nights,
  }));
  const nights = later.reduce((left, stop) => left - stop.nights, requestedNights(request));
  return [{ place: first, nights }, ...later];
}

function resolveDates(atlas: Atlas, user: User, request: TripRequest): Dates {
  const { startDate, endDate } = request;
  if (startDate && endDate) return { startDate, endDate };
  const { reason, ...dates } = suggestDates(atlas, user, request);
  return { ...dates, datesReason: reason };
}

export function suggestDates(atlas: Atlas, user: User, request: Itinerary): PickedDates {
  const { month } = request;
  const stops = findStops(atlas, request);
  // A date that has passed at either end of the journey is no use.
  const atHome = wallClockAt(new Date(), user.homeTimeZone).date;
  const there = wallClockAt(new Date(), stops[0].place.timeZone).date;
  const picked =
    month &&
    pickDates(atlas, {
      stops: withTransport(atlas, stops),
      month,
      nights: requestedNights(request),
      pickedSights: request.pickedSights,
      today: atHome > there ? atHome : there,
    });
  if (!picked) throw fieldError('month', 'Too few days are left in that month. Choose a later one');
  return picked;
}

export function titleOf(places: Place[]): string {
  const names = [...new Set(places.map(({ name }) => name))];
  if (names.length <= MAX_NAMES_IN_TITLE) return joinWithAnd(names);
  const shown = names.slice(0, MAX_NAMES_IN_TITLE - 1);
  return joinWithAnd([...shown, `${names.length - shown.length} more`]);
}
