import type { Bytes } from '@daymark/core/api/binary';
import type { TripDetail } from '@daymark/core/trips/trip';

import { crashReports } from '@/services/crashReports/crashReports';
import type { FileStore } from '@/services/files/types';
import { ticketFormat } from '@/storage/formats';
import { openStore } from '@/storage/store';

import { getFileName, type Ticket, type TicketRecord } from './ticket';

export type TicketCache = {
  /** Resolves once the stored files have been listed. Until then, `isOnDevice` is false. */
  ready: Promise<void>;
  list: () => Ticket[];
  find: (id: string) => TicketRecord | undefined;
  /** Returns false if the record could not be persisted. It then lasts until the app closes. */
  save: (record: TicketRecord) => boolean;
  update: (id: string, changes: Partial<TicketRecord>) => void;
  writeFile: (record: TicketRecord, bytes: Bytes) => Promise<void>;
  /** Deletes the record and its file. */
  erase: (record: TicketRecord) => void;
  /** Reconciles the records with the newest copy of a trip. Returns false if one was not persisted. */
  acceptTrip: (trip: TripDetail) => boolean;
};

/** One user's ticket records and their files. */
export function createTicketCache(
  userId: string,
  files: FileStore,
  onChange: () => void,
): TicketCache {
  const store = openStore(ticketFormat, userId);
  const storedRecords = store.readAll().sort((left, right) => left.addedAtMs - right.addedAtMs);
  const records = new Map(storedRecords.map((record) => [record.id, record]));
  const fileNames = new Set<string>();

  async function loadFileNames(): Promise<void> {
    if (records.size === 0) return;
    for (const name of await files.listNames()) fileNames.add(name);
    onChange();
  }

  function save(record: TicketRecord): boolean {
    records.set(record.id, record);
    const isPersisted = store.write(record.id, record);
    onChange();
    return isPersisted;
  }

  function erase(record: TicketRecord): void {
    files.remove(getFileName(record)).catch(crashReports.record);
    fileNames.delete(getFileName(record));
    records.delete(record.id);
    store.remove(record.id);
    onChange();
  }

  function acceptTrip(trip: TripDetail): boolean {
    const bookingIds = new Set([...trip.bookings, ...trip.stays].map(({ id }) => id));
    const attachmentIds = new Set(trip.attachments.map(({ id }) => id));
    for (const record of [...records.values()]) {
      const hasBooking = bookingIds.has(record.bookingId);
      const isObsolete = record.isUploaded ? !attachmentIds.has(record.id) : !hasBooking;
      if (record.tripId === null && hasBooking) save({ ...record, tripId: trip.id });
      else if (record.tripId === trip.id && isObsolete) erase(record);
    }

    const results = trip.attachments.map((attachment) => {
      const { addedAtMs = Date.now(), isRemoved = false } = records.get(attachment.id) ?? {};
      return save({ ...attachment, tripId: trip.id, addedAtMs, isRemoved, isUploaded: true });
    });
    return results.every(Boolean);
  }

  return {
    ready: loadFileNames().catch(crashReports.record),
    list: () =>
      [...records.values()].map((record) => ({
        ...record,
        localPath: getFileName(record),
        isOnDevice: fileNames.has(getFileName(record)),
      })),
    find: (id) => records.get(id),
    save,
    update: (id, changes) => {
      const record = records.get(id);
      if (record) save({ ...record, ...changes });
    },
    writeFile: async (record, bytes) => {
      await files.write(getFileName(record), bytes, record.mime);
      fileNames.add(getFileName(record));
      onChange();
    },
    erase,
    acceptTrip,
  };
}
