import { type Trip, type TripDetail, tripDetailSchema, tripSchema } from '@daymark/core/trips/trip';

import { type Settings, settingsSchema } from '@/lib/settings';
import { EMPTY_DRAFT, type TripDraft, tripDraftSchema } from '@/lib/tripDraft';
import { type QueuedChange, queuedChangeSchema } from '@/services/trips/changes';

import type { StoreFormat } from './store';

export const tripListFormat: StoreFormat<Trip> = { name: 'trip-list', schema: tripSchema };

export const tripFormat: StoreFormat<TripDetail> = { name: 'trips', schema: tripDetailSchema };

export const editQueueFormat: StoreFormat<QueuedChange> = {
  name: 'edit-queue',
  schema: queuedChangeSchema,
};

export const settingsFormat: StoreFormat<Partial<Settings>> = {
  name: 'settings',
  schema: settingsSchema.partial(),
};

export const draftFormat: StoreFormat<TripDraft> = {
  name: 'trip-draft',
  schema: tripDraftSchema,
  // Version 2 adds stops, preferences, picks and bookings.
  migrations: [(version1) => Object.assign({}, EMPTY_DRAFT, version1)],
};
