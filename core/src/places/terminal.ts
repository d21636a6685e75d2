import { z } from 'zod';

import { pointSchema } from '../geo/point';

/** Where a booked journey can start or end. */
export const terminalSchema = z.object({
  kind: z.enum(['airport', 'station', 'coach', 'port', 'town']),
  name: z.string(),
  code: z.string().nullable(),
  townName: z.string(),
  countryName: z.string(),
  ...pointSchema.shape,
  timeZone: z.string(),
});

export type Terminal = z.infer<typeof terminalSchema>;
