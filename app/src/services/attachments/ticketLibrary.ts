import { MAX_ATTACHMENTS_PER_BOOKING } from '@daymark/core/attachments/attachment';
import { MS_PER_DAY } from '@daymark/core/time/units';
import type { TripDetail } from '@daymark/core/trips/trip';
import { randomUUID } from 'expo-crypto';

import { openFileStore } from '@/services/files/fileStore';
import { commonWords } from '@/words/common';
import { ticketWords } from '@/words/tickets';

import type { PreparedFile } from './prepareFile';
import { type Ticket, TicketError, type TicketRecord } from './ticket';
import { createTicketCache } from './ticketCache';
import { createTicketSync, type TicketSyncOptions } from './ticketSync';

/** How long a ticket is kept if its booking is never saved. */
const DRAFT_RETENTION_MS = 7 * MS_PER_DAY;

type Options = Pick<TicketSyncOptions, 'api' | 'onTrip' | 'onUploadRefused'> & {
  userId: string;
  findTripId: (bookingId: string) => string | undefined;
  onChange: () => void;
};

export type TicketLibrary = {
  list: () => Ticket[];
  /** Stores the file, and uploads it once a cached trip has `bookingId`. Rejects with a `TicketError`. */
  add: (bookingId: string, file: PreparedFile) => Promise<void>;
  /** Hides the ticket, and deletes it after `undoTimeoutMs`. */
  remove: (ticketId: string, undoTimeoutMs: number) => void;
  undoRemove: (ticketId: string) => void;
  getUri: (ticket: Ticket) => Promise<string>;
  openExternally: (ticket: Ticket) => Promise<void>;
  /** Returns false if the trip's ticket records could not be persisted. */
  acceptTrip: (trip: TripDetail) => boolean;
  eraseTrip: (tripId: string) => void;
  sync: () => Promise<void>;
  close: () => void;
};

/** One user's tickets on this device, synchronised with the server. */
export function createTicketLibrary({
  userId,
  findTripId,
  onChange,
  ...options
}: Options): TicketLibrary {
  const files = openFileStore();
  const cache = createTicketCache(userId, files, onChange);
  const undoTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const sync = createTicketSync({
    ...options,
    cache,
    files,
    isUndoable: (id) => undoTimers.has(id),
  });

  async function add(bookingId: string, { name, mime, bytes }: PreparedFile): Promise<void> {
    const siblings = cache
      .list()
      .filter((other) => other.bookingId === bookingId && !other.isRemoved);
    if (siblings.length >= MAX_ATTACHMENTS_PER_BOOKING) throw new TicketError(ticketWords.tooMany);

    const record: TicketRecord = {
      id: randomUUID(),
      bookingId,
      tripId: null,
      kind: 'ticket',
      name,
      mime,
      byteLength: bytes.length,
      addedAtMs: Date.now(),
      isUploaded: false,
      isRemoved: false,
    };
    await cache.writeFile(record, bytes).catch((cause: unknown) => {
      throw new TicketError(commonWords.notSaved, { cause });
    });
    // The booking may have been saved during the write, so its trip is looked up afterwards.
    if (!cache.save({ ...record, tripId: findTripId(bookingId) ?? null })) {
      cache.erase(record);
      throw new TicketError(commonWords.notSaved);
    }
    void sync.run();
  }

  /** Deletes abandoned drafts, and retries refused uploads, since the user may have freed quota. */
  function resume(): void {
    for (const ticket of cache.list()) {
      const isExpired = Date.now() - ticket.addedAtMs > DRAFT_RETENTION_MS;
      if (ticket.tripId === null && isExpired) cache.erase(ticket);
      else if (ticket.uploadError) cache.update(ticket.id, { uploadError: undefined });
    }
    void sync.run();
  }

  void cache.ready.then(resume);
  return {
    list: cache.list,
    add,
    remove: (ticketId, undoTimeoutMs) => {
      const commitRemoval = (): void => {
        undoTimers.delete(ticketId);
        void sync.run();
      };
      undoTimers.set(ticketId, setTimeout(commitRemoval, undoTimeoutMs));
      cache.update(ticketId, { isRemoved: true });
    },
    undoRemove: (ticketId) => {
      clearTimeout(undoTimers.get(ticketId));
      if (undoTimers.delete(ticketId)) cache.update(ticketId, { isRemoved: false });
      void sync.run();
    },
    getUri: (ticket) => files.getUri(ticket.localPath),
    openExternally: (ticket) => files.openExternally(ticket.localPath, ticket.mime),
    acceptTrip: (trip) => {
      const isPersisted = cache.acceptTrip(trip);
      void sync.run();
      return isPersisted;
    },
    eraseTrip: (tripId) => {
      for (const ticket of cache.list()) if (ticket.tripId === tripId) cache.erase(ticket);
    },
    sync: sync.run,
    close: () => {
      sync.stop();
      undoTimers.forEach((timer) => clearTimeout(timer));
    },
  };
}
