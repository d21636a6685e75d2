import { type BookedStay, bookedStaySchema } from '@daymark/core/hotels/checkout';
import { type Trip, type TripDetail, tripDetailSchema, tripSchema } from '@daymark/core/trips/trip';
import { z } from 'zod';

import { type Settings, settingsSchema } from '@/lib/settings';
import { type TripDraft, tripDraftSchema } from '@/lib/tripDraft';
import { type TicketRecord, ticketRecordSchema } from '@/services/attachments/ticket';
import { type QueuedChange, queuedChangeSchema } from '@/services/trips/changes';

import type { StoreFormat } from './store';

export const tripListFormat: StoreFormat<Trip> = { name: 'trip-list', schema: tripSchema };

export const tripFormat: StoreFormat<TripDetail> = { name: 'trips', schema: tripDetailSchema };

export const bookedStaysFormat: StoreFormat<BookedStay[]> = {
  name: 'booked-stays',
  schema: z.array(bookedStaySchema),
};

export const editQueueFormat: StoreFormat<QueuedChange> = {
  name: 'edit-queue',
  schema: queuedChangeSchema,
};

export const ticketFormat: StoreFormat<TicketRecord> = {
  name: 'tickets',
  schema: ticketRecordSchema,
};

export const reminderFlagsFormat: StoreFormat<boolean> = { name: 'reminders', schema: z.boolean() };

export const settingsFormat: StoreFormat<Partial<Settings>> = {
  name: 'settings',
  schema: settingsSchema.partial(),
};

export const draftFormat: StoreFormat<TripDraft> = { name: 'trip-draft', schema: tripDraftSchema };
