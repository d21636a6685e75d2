import { z } from 'zod';

import { pointSchema } from '../geo/point';
import { clockTimeSchema } from '../time/clock';
import { timeZoneSchema } from '../time/zones';
import { amenitySchema } from './amenities';
import { priceSchema } from './rates';

export const HOTEL_PHOTOS_PATH = '/hotel-photos';

const MAX_NAME_LENGTH = 120;
const SANDBOX_SUFFIX = ' (Sandbox)';

/** The id of a hotel or a photo, which is used as a URL path segment. */
export const supplierIdSchema = z.string().regex(/^[\w~-]{1,100}$/);

export const hotelSummarySchema = z.object({
  id: supplierIdSchema,
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  stars: z.number().min(0).max(5).describe('0 if unclassified'),
  rating: z
    .number()
    .min(0)
    .max(10)
    .nullable()
    .describe('The mean guest rating, null if there are no reviews'),
  reviewCount: z.int().min(0),
  areaName: z.string(),
  ...pointSchema.shape,
  photoId: supplierIdSchema.nullable(),
  amenities: z.array(amenitySchema),
  isSandbox: z.boolean().describe('True for test inventory, which the app labels "Sandbox"'),
});

export const reviewSchema = z.object({
  author: z.string(),
  date: z.iso.date(),
  rating: z.number().min(0).max(10),
  text: z.string(),
});

export const hotelSchema = hotelSummarySchema.extend({
  address: z.string(),
  description: z.string(),
  timeZone: timeZoneSchema,
  checkInTime: clockTimeSchema,
  checkOutTime: clockTimeSchema,
  photos: z.array(z.object({ id: supplierIdSchema, caption: z.string() })).max(50),
  reviews: z.array(reviewSchema).max(50),
});

/** A hotel's lowest rate for all the requested rooms. */
export const lowestRateSchema = z.object({
  price: priceSchema,
  hasFreeCancellation: z.boolean(),
  hasBreakfast: z.boolean(),
});

export const hotelResultSchema = hotelSummarySchema.extend({
  ...lowestRateSchema.shape,
  centreKm: z.number(),
  /** Null without a trip, or if its plan has no sights at this place on these dates. */
  planDistance: z
    .object({ meanMinutes: z.int(), walkableCount: z.int(), sightCount: z.int() })
    .nullable(),
});

export type HotelSummary = z.infer<typeof hotelSummarySchema>;
export type Review = z.infer<typeof reviewSchema>;
export type Hotel = z.infer<typeof hotelSchema>;
export type HotelResult = z.infer<typeof hotelResultSchema>;

export function getHotelPhotoPath(photoId: string): string {
  return `${HOTEL_PHOTOS_PATH}/${photoId}`;
}

/** The name for contexts that show no "Sandbox" label of their own: plans, calendars and e-mails. */
export function getLabelledName({ name, isSandbox }: HotelSummary): string {
  return isSandbox
    ? `${name.slice(0, MAX_NAME_LENGTH - SANDBOX_SUFFIX.length)}${SANDBOX_SUFFIX}`
    : name;
}
