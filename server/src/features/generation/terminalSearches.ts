import type { Atlas } from '@daymark/atlas/atlas';
import type { TransportType } from '@daymark/core/bookings/transport';
import type { Terminal } from '@daymark/core/places/terminal';
import type { TripDetail } from '@daymark/core/trips/trip';
import { getBookingEnds, needsTerminalSearch } from '@daymark/planner/travel/gateways';

export type TerminalSearch = { text: string; type: TransportType; terminals: Terminal[] };

/** Runs on the main thread, so that no planner thread loads its own 40 MB of search index. */
export function searchBookedTerminals(
  atlas: Atlas,
  { bookings, places }: Pick<TripDetail, 'bookings' | 'places'>,
): TerminalSearch[] {
  return bookings
    .flatMap(getBookingEnds)
    .filter((end) => needsTerminalSearch(atlas, places, end))
    .map(({ name, type }) => ({ text: name, type, terminals: atlas.searchTerminals(name, type) }));
}

/** An atlas that answers from `searches` where it can. */
export function reuseTerminalSearches(atlas: Atlas, searches: TerminalSearch[]): Atlas {
  return {
    ...atlas,
    searchTerminals: (text, type) =>
      searches.find((search) => search.text === text && search.type === type)?.terminals ??
      atlas.searchTerminals(text, type),
  };
}
