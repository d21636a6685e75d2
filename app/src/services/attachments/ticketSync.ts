import type { ApiClient } from '@daymark/core/api/endpoints';
import type { TripDetail } from '@daymark/core/trips/trip';

import { getBackoffMs } from '@/lib/backoff';
import { ApiError, describeError, isRefusal } from '@/services/api/problem';
import type { FileStore } from '@/services/files/types';

import type { Ticket } from './ticket';
import type { TicketCache } from './ticketCache';

export type TicketSyncOptions = {
  api: ApiClient;
  cache: TicketCache;
  files: FileStore;
  /** True while the ticket's removal can be undone. */
  isUndoable: (ticketId: string) => boolean;
  onTrip: (trip: TripDetail) => void;
  onUploadRefused: (ticket: Ticket, reason: string) => void;
};

export type TicketSync = {
  /** Runs the outstanding transfers now, without waiting for a backoff. Never rejects. */
  run: () => Promise<void>;
  stop: () => void;
};

/** Uploads, downloads and deletes files one at a time. A failed transfer does not block the others. */
export function createTicketSync(options: TicketSyncOptions): TicketSync {
  const { api, cache, files, isUndoable, onTrip, onUploadRefused } = options;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isStopped = false;

  function needsTransfer(ticket: Ticket): boolean {
    if (ticket.isRemoved) return !isUndoable(ticket.id);
    if (ticket.isUploaded) return !ticket.isOnDevice;
    return ticket.isOnDevice && ticket.tripId !== null && ticket.uploadError === undefined;
  }

  async function uploadTicket(ticket: Ticket): Promise<void> {
    const { id, bookingId, name, kind } = ticket;
    const body = await files.read(ticket.localPath);
    const trip = await api.addAttachment({ query: { id, bookingId, name, kind }, body });
    if (isStopped) return;
    onTrip(trip);
    cache.update(id, { isUploaded: true });
  }

  async function downloadTicket(ticket: Ticket): Promise<void> {
    const { bytes } = await api.downloadAttachment({ params: { id: ticket.id } });
    // A captive portal answers 200 with its own page.
    if (bytes.length !== ticket.byteLength) throw new ApiError({ kind: 'bad-reply' });
    if (!isStopped && cache.find(ticket.id)) await cache.writeFile(ticket, bytes);
  }

  async function deleteTicket(ticket: Ticket): Promise<void> {
    // An upload whose response was lost is on the server although `isUploaded` is false.
    const trip = ticket.tripId && (await api.deleteAttachment({ params: { id: ticket.id } }));
    cache.erase(ticket);
    if (trip && !isStopped) onTrip(trip);
  }

  function handleRefusal(ticket: Ticket, error: unknown): void {
    if (ticket.isUploaded || ticket.isRemoved) {
      cache.erase(ticket);
      return;
    }
    cache.update(ticket.id, { uploadError: describeError(error) });
    onUploadRefused(ticket, describeError(error));
  }

  /** Returns false if the transfer must be retried. */
  async function transferTicket(ticket: Ticket): Promise<boolean> {
    try {
      if (ticket.isRemoved) await deleteTicket(ticket);
      else if (ticket.isUploaded) await downloadTicket(ticket);
      else await uploadTicket(ticket);
    } catch (error) {
      if (isStopped || !isRefusal(error)) return false;
      handleRefusal(ticket, error);
    }
    return true;
  }

  async function run(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    clearTimeout(retryTimer);
    await cache.ready;

    const failedIds = new Set<string>();
    while (!isStopped) {
      const next = cache
        .list()
        .find((ticket) => needsTransfer(ticket) && !failedIds.has(ticket.id));
      if (!next) break;
      if (!(await transferTicket(next))) failedIds.add(next.id);
    }

    isRunning = false;
    failureCount = failedIds.size > 0 ? failureCount + 1 : 0;
    if (failureCount > 0 && !isStopped) retryTimer = setTimeout(run, getBackoffMs(failureCount));
  }

  return {
    run,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
