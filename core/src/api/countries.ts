import { z } from 'zod';

import { countryCodeSchema, countrySchema, entrySchema } from '../places/country';
import type { Endpoints } from './endpoint';

export const countryEndpoints = {
  getCountry: {
    summary: "A country's facts, and what a tourist with some passport needs to enter it",
    method: 'GET',
    path: '/countries/:code',
    access: 'guest',
    params: z.object({ code: countryCodeSchema }),
    query: z.object({ passport: countryCodeSchema.optional() }),
    reply: countrySchema.extend(entrySchema.shape),
  },
} as const satisfies Endpoints;
