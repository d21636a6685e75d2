import type { StayQuery } from '@daymark/core/hotels/criteria';
import type { HotelResult } from '@daymark/core/hotels/hotel';
import type { Place } from '@daymark/core/places/place';
import type { TripDetail } from '@daymark/core/trips/trip';

import type { Traveller } from '../../situation';

export type HotelSearch = {
  traveller: Pick<Traveller, 'tier' | 'passport'>;
  place: Place;
  query: StayQuery;
  /** The trip whose plan the results are measured against. */
  trip?: TripDetail;
};

/** Supplied by the server. Rejects if the supplier is unavailable. */
export type SearchHotels = (search: HotelSearch) => Promise<HotelResult[]>;
