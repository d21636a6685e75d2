import type { Venue } from '../places/venue';
import type { TripDetail } from '../trips/trip';
import { type PlanItem, venueIdOf } from './item';

/** What a trip carries so that its days can be checked and re-timed with no network. */
export type Surroundings = Pick<TripDetail, 'stops' | 'venues' | 'preferences'>;

export function venueOf(
  item: PlanItem,
  { venues }: Pick<Surroundings, 'venues'>,
): Venue | undefined {
  const id = venueIdOf(item);
  return id && Object.hasOwn(venues, id) ? venues[id] : undefined;
}
