import type { ApiClient } from '@daymark/core/api/endpoints';
import { ticketTimesOf } from '@daymark/core/bookings/dates';
import type { ParsedLeg } from '@daymark/core/bookings/parsedLeg';
import { BOOKED_ELSEWHERE } from '@daymark/core/bookings/stay';
import { type TripChange, tripChangeSchema } from '@daymark/core/bookings/tripChange';
import type { Terminal } from '@daymark/core/places/terminal';
import { everyDay, everyItem, toPlan } from '@daymark/core/plan/day';
import { applyEdits, type PlanEdit } from '@daymark/core/plan/edits';
import { createItem } from '@daymark/core/plan/item';
import { proposeEdits } from '@daymark/core/plan/proposal';
import { addDays } from '@daymark/core/time/dates';
import type { TripDetail } from '@daymark/core/trips/trip';
import { randomUUID } from 'expo-crypto';

import { matchesSearch } from '@/lib/search';

import { saveTrip } from './fakeTrips';
import { found, type World } from './world';

const TERMINALS: Terminal[] = [
  {
    kind: 'airport',
    name: 'Heathrow Airport',
    code: 'LHR',
    townName: 'London',
    countryName: 'United Kingdom',
    lat: 51.47,
    lng: -0.45,
    timeZone: 'Europe/London',
  },
  {
    kind: 'airport',
    name: 'Lisbon Airport',
    code: 'LIS',
    townName: 'Lisbon',
    countryName: 'Portugal',
    lat: 38.77,
    lng: -9.13,
    timeZone: 'Europe/Lisbon',
  },
];

/** Parsed from any text that contains the word "flight". */
const PARSED_FLIGHT: ParsedLeg = {
  type: 'flight',
  number: 'TP1351',
  fromName: 'London',
  fromCode: 'LHR',
  departAt: '2027-05-10T06:00:00+01:00',
  departTz: 'Europe/London',
  toName: 'Lisbon',
  toCode: 'LIS',
  arriveAt: '2027-05-10T08:45:00+01:00',
  arriveTz: 'Europe/Lisbon',
  reference: 'K7Q2MD',
  doubtful: ['reference'],
};

/** Stores changes without a planner: a booking adds one item and shifts none. */
export function createFakeBookings(world: World): Partial<ApiClient> {
  return {
    searchTerminals: async ({ query }) => ({
      terminals: TERMINALS.filter(({ name, code, townName }) =>
        matchesSearch(query.q, [name, code ?? '', townName]),
      ),
    }),
    findAirline: async ({ params }) => ({ name: params.code === 'TP' ? 'TAP Air Portugal' : null }),
    parseConfirmation: async ({ body }) => ({
      legs: /flight/i.test(body.text) ? [PARSED_FLIGHT] : [],
    }),

    previewTripChange: async ({ params, body }) => {
      const trip = found(world.trips.get(params.id));
      const changedTrip = mergeChange(trip, tripChangeSchema.parse(body));
      const droppedDays = everyDay(trip).slice(everyDay(changedTrip).length);
      return {
        stops: changedTrip.stops,
        plan: changedTrip,
        change: proposeEdits(changedTrip, listBookingEdits(changedTrip), {}),
        leftOut: droppedDays.flatMap(({ items }) => items.map((item) => ({ item, offer: null }))),
      };
    },
    changeTrip: async ({ params, body }) => {
      const trip = mergeChange(found(world.trips.get(params.id)), tripChangeSchema.parse(body));
      return saveTrip(world, applyEdits(trip, listBookingEdits(trip)).plan);
    },
    updateTrip: async ({ params, body }) => {
      const trip = found(world.trips.get(params.id));
      const { title = trip.title, isArchived = trip.status === 'archived' } = body;
      return saveTrip(world, { ...trip, title, status: isArchived ? 'archived' : 'ready' });
    },
  };
}

function mergeChange(trip: TripDetail, change: TripChange): TripDetail {
  const { bookings = [], stays = [], removeId } = change;
  const { startDate, endDate } = change.dates ?? trip;
  const changedIds = [removeId, ...[...bookings, ...stays].map(({ id }) => id)];
  const isUnchanged = ({ id }: { id: string }): boolean => !changedIds.includes(id);
  const days = everyDay(trip)
    .map((day, index) => ({ ...day, date: addDays(startDate, index) }))
    .filter(({ date }) => date <= endDate);
  return {
    ...trip,
    departure: undefined,
    ...toPlan(days),
    startDate,
    endDate,
    bookings: [
      ...trip.bookings.filter(isUnchanged),
      ...bookings.map((booking) => ({ ...booking, tripId: trip.id })),
    ],
    stays: [
      ...trip.stays.filter(isUnchanged),
      ...stays.map((stay) => ({ ...BOOKED_ELSEWHERE, ...stay, tripId: trip.id })),
    ],
  };
}

function listBookingEdits(trip: TripDetail): PlanEdit[] {
  const removals = everyItem(trip)
    .filter(({ kind }) => kind === 'booking')
    .map(({ id }): PlanEdit => ({ op: 'remove', itemId: id }));
  const additions = trip.bookings.flatMap((booking): PlanEdit[] => {
    const { date, time } = ticketTimesOf(booking).departs;
    const day = everyDay(trip).find((tripDay) => tripDay.date === date);
    if (!day) return [];
    const item = createItem({
      id: randomUUID(),
      dayId: day.id,
      kind: 'booking',
      origin: 'planner',
      bookingId: booking.id,
      title: `To ${booking.toName}`,
      startTime: time,
    });
    return [{ op: 'add', item }];
  });
  return [...removals, ...additions];
}
