import { z } from 'zod';

import { MAX_CONFIRMATION_LENGTH, parsedLegSchema } from '../bookings/parsedLeg';
import { stayInputSchema, stayPatchSchema, staySchema } from '../bookings/stay';
import {
  bookingInputSchema,
  bookingPatchSchema,
  transportBookingSchema,
  transportTypeSchema,
} from '../bookings/transport';
import { changePreviewSchema, leftOutAnswerSchema, tripChangeSchema } from '../bookings/tripChange';
import { terminalSchema } from '../places/terminal';
import { planItemSchema } from '../plan/item';
import { typedText } from '../text';
import { calendarDateSchema } from '../time/dates';
import { tripDetailSchema } from '../trips/trip';
import { type Endpoints, idParamsSchema } from './endpoint';

const extendField = { extendTrip: z.boolean().default(false) };
const placementFields = { tripId: z.uuid(), ...extendField };

/** The items that were taken out of the plan to make room. */
const leftOutField = { leftOut: z.array(planItemSchema) };

export const bookingEndpoints = {
  addBooking: {
    summary: 'Add a flight, train, bus, ferry or cruise, and fit the plan around it',
    method: 'POST',
    path: '/bookings',
    access: 'member',
    rate: 'costly',
    body: bookingInputSchema.safeExtend(placementFields),
    reply: transportBookingSchema.extend(leftOutField),
  },
  reviseBooking: {
    summary: 'Change a booking, and fit the plan around it',
    method: 'PATCH',
    path: '/bookings/:id',
    access: 'member',
    rate: 'costly',
    params: idParamsSchema,
    body: bookingPatchSchema.extend(extendField),
    reply: transportBookingSchema.extend(leftOutField),
  },
  deleteBooking: {
    summary: 'Delete a booking, and plan the time that it frees',
    method: 'DELETE',
    path: '/bookings/:id',
    access: 'member',
    rate: 'costly',
    params: idParamsSchema,
    reply: z.object(leftOutField),
  },
  addStay: {
    summary: 'Add a stay that was booked elsewhere',
    method: 'POST',
    path: '/stays',
    access: 'member',
    rate: 'costly',
    body: stayInputSchema.safeExtend(placementFields),
    reply: staySchema.extend(leftOutField),
  },
  reviseStay: {
    summary: 'Change a stay that was booked elsewhere',
    method: 'PATCH',
    path: '/stays/:id',
    access: 'member',
    rate: 'costly',
    params: idParamsSchema,
    body: stayPatchSchema.extend(extendField),
    reply: staySchema.extend(leftOutField),
  },
  deleteStay: {
    summary: 'Delete a stay that was booked elsewhere',
    method: 'DELETE',
    path: '/stays/:id',
    access: 'member',
    rate: 'costly',
    params: idParamsSchema,
    reply: z.object(leftOutField),
  },
  previewTripChange: {
    summary: "What a change of bookings, stays or dates would do to a trip's plan",
    method: 'POST',
    path: '/trips/:id/changes/preview',
    access: 'guest',
    rate: 'costly',
    params: idParamsSchema,
    body: tripChangeSchema,
    reply: changePreviewSchema,
  },
  changeTrip: {
    summary: 'Make such a change, with an answer for each item that it leaves out',
    method: 'POST',
    path: '/trips/:id/changes',
    access: 'guest',
    rate: 'costly',
    params: idParamsSchema,
    body: tripChangeSchema.extend({ answers: z.array(leftOutAnswerSchema).default([]) }),
    reply: tripDetailSchema,
  },
  parseConfirmation: {
    summary: 'Read the journeys in a pasted confirmation',
    method: 'POST',
    path: '/bookings/parse',
    access: 'premium',
    rate: 'costly',
    body: z.object({
      text: z
        .string()
        .max(MAX_CONFIRMATION_LENGTH, 'That is too long. Paste only the part with the journey'),
      today: calendarDateSchema.optional(),
    }),
    reply: z.object({ legs: z.array(parsedLegSchema) }),
  },
  searchTerminals: {
    summary: 'Find an airport, station, port or town as people type it, best first',
    method: 'GET',
    path: '/terminals',
    access: 'guest',
    query: z.object({ q: typedText(200), type: transportTypeSchema }),
    reply: z.object({ terminals: z.array(terminalSchema) }),
  },
  findAirline: {
    summary: "An airline's name by its two-character code, or null",
    method: 'GET',
    path: '/airlines/:code',
    access: 'guest',
    params: z.object({ code: z.string().regex(/^[A-Za-z\d]{2}$/) }),
    reply: z.object({ name: z.string().nullable() }),
  },
} as const satisfies Endpoints;
