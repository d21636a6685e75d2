import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { tripLibraryAtom, tripsSnapshotAtom } from '@/atoms/trips';
import type { Ticket } from '@/services/attachments/ticket';

/** The tickets of a transport booking or a stay, including those that are not uploaded yet. */
export function useTickets(bookingId: string): Ticket[] {
  const { tickets } = useAtomValue(tripsSnapshotAtom);
  return tickets.filter((ticket) => ticket.bookingId === bookingId && !ticket.isRemoved);
}

/** The URI of the ticket's local file. It stays pending until the file is on the device. */
export function useTicketUri(ticket: Ticket): UseQueryResult<string> {
  const library = useAtomValue(tripLibraryAtom);
  return useQuery({
    queryKey: ['ticket-uri', ticket.id],
    queryFn: library && ticket.isOnDevice ? () => library.tickets.getUri(ticket) : skipToken,
    // By default, a query is paused while offline.
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}
