import type { Destination } from '@daymark/core/places/destination';

import bundled from '../generated/destinations.json';

/** The full guides, the most popular first. The atlas build validated them, so start-up does not. */
export const destinations = bundled as Destination[];

export function findDestination(id: string): Destination | undefined {
  return destinations.find((destination) => destination.id === id);
}
