import { z } from 'zod';

import { dateSuggestionRequestSchema, tripRequestSchema } from '../trips/request';
import { tripDetailSchema, tripSchema, tripUpdateSchema } from '../trips/trip';
import { emptySchema, type Endpoints, idParamsSchema } from './endpoint';

const generationSchema = tripSchema.pick({ id: true, status: true });

export const tripEndpoints = {
  generateTrip: {
    summary: 'Spend a plan and start building a trip',
    method: 'POST',
    path: '/trips/generate',
    access: 'guest',
    rate: 'costly',
    body: tripRequestSchema,
    reply: generationSchema,
  },
  suggestDates: {
    summary: 'The dates that a trip would get inside a month, and why. It spends no plan',
    method: 'POST',
    path: '/trips/suggest-dates',
    access: 'guest',
    rate: 'costly',
    body: dateSuggestionRequestSchema,
    reply: tripSchema.pick({ startDate: true, endDate: true }).extend({ reason: z.string() }),
  },
  regenerateTrip: {
    summary: 'Spend a plan on different days for a trip, or retry one that failed',
    method: 'POST',
    path: '/trips/:id/regenerate',
    access: 'guest',
    rate: 'costly',
    params: idParamsSchema,
    body: z.object({ requestKey: z.uuid().optional() }),
    reply: generationSchema,
  },
  listTrips: {
    summary: "The caller's trips",
    method: 'GET',
    path: '/trips',
    access: 'guest',
    reply: z.object({ trips: z.array(tripSchema) }),
  },
  getTrip: {
    summary: 'A trip with its plan',
    method: 'GET',
    path: '/trips/:id',
    access: 'guest',
    params: idParamsSchema,
    reply: tripDetailSchema,
  },
  updateTrip: {
    summary: 'Rename a trip, archive it or restore it',
    method: 'PATCH',
    path: '/trips/:id',
    access: 'guest',
    params: idParamsSchema,
    body: tripUpdateSchema,
    reply: tripDetailSchema,
  },
  deleteTrip: {
    summary: 'Delete a trip',
    method: 'DELETE',
    path: '/trips/:id',
    access: 'guest',
    params: idParamsSchema,
    reply: emptySchema,
  },
} as const satisfies Endpoints;
