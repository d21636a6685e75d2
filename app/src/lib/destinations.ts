import { type Destination, destinationSchema } from '@daymark/core/places/destination';
import { z } from 'zod';

import bundled from '../generated/destinations.json';

export const destinations: Destination[] = z.array(destinationSchema).parse(bundled);

export function findDestination(id: string): Destination | undefined {
  return destinations.find((destination) => destination.id === id);
}
