import type { Atlas } from '@daymark/atlas/atlas';
import type { TransportBooking, TransportType } from '@daymark/core/bookings/transport';
import type { Terminal } from '@daymark/core/places/terminal';

export type TerminalSearch = { text: string; type: TransportType; terminals: Terminal[] };

/** Runs on the main thread, so that no planner thread loads its own 40 MB of search index. */
export function searchBookedTerminals(
  atlas: Atlas,
  bookings: TransportBooking[],
): TerminalSearch[] {
  return bookings.flatMap(({ type, fromName, toName }) =>
    [fromName, toName].map((text) => ({
      text,
      type,
      terminals: atlas.searchTerminals(text, type),
    })),
  );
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
