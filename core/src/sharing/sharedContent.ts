// These schemas are the allow-list for share links: parsing strips every field that they do not name.
import { z } from 'zod';

import { roomChoiceSchema, staySchema } from '../bookings/stay';
import { transportBookingSchema, transportTypeSchema } from '../bookings/transport';
import { hotelSchema } from '../hotels/hotel';
import { placeSchema } from '../places/place';
import { daySchema } from '../plan/day';
import { planItemSchema } from '../plan/item';
import { tripSchema } from '../trips/trip';

/** Excludes `notes`, where users keep references and door codes. */
const sharedItemSchema = planItemSchema
  .pick({
    kind: true,
    role: true,
    title: true,
    startTime: true,
    endTime: true,
    afterMidnight: true,
    placeName: true,
    hint: true,
  })
  .extend({ transportType: transportTypeSchema.nullable().default(null) });

const sharedDaySchema = daySchema
  .pick({ date: true, summary: true, placeName: true, timeZone: true })
  .extend({ items: z.array(sharedItemSchema) });

const sharedBookingSchema = transportBookingSchema.pick({
  type: true,
  fromName: true,
  toName: true,
  departAt: true,
  departTz: true,
  arriveAt: true,
  arriveTz: true,
});

const stayNightsSchema = staySchema.pick({ hotelName: true, checkIn: true, checkOut: true });

/** Excludes `info`, which reveals the owner's passport, and `preferences`. */
export const sharedTripSchema = tripSchema
  .pick({ title: true, startDate: true, endDate: true, adults: true, children: true })
  .extend({
    places: z.array(placeSchema),
    days: z.array(sharedDaySchema),
    departure: sharedDaySchema.optional(),
    bookings: z.array(sharedBookingSchema),
    stays: z.array(stayNightsSchema),
  });

export const sharedHotelSchema = hotelSchema
  .pick({
    id: true,
    name: true,
    stars: true,
    rating: true,
    reviewCount: true,
    areaName: true,
    address: true,
    description: true,
    photoId: true,
    photos: true,
    amenities: true,
    checkInTime: true,
    checkOutTime: true,
    isSandbox: true,
  })
  .partial({ description: true, photos: true });

export const sharedStaySchema = stayNightsSchema.extend({
  status: staySchema.shape.status,
  rooms: z.array(roomChoiceSchema.pick({ name: true, beds: true })),
  /** Null for a stay that was booked elsewhere. */
  hotel: sharedHotelSchema.nullable().default(null),
});

export const sharedContentSchema = z.discriminatedUnion('targetType', [
  z.object({ targetType: z.literal('trip'), trip: sharedTripSchema }),
  z.object({ targetType: z.literal('hotel'), hotel: sharedHotelSchema }),
  z.object({ targetType: z.literal('stay'), stay: sharedStaySchema }),
]);

export type SharedItem = z.infer<typeof sharedItemSchema>;
export type SharedDay = z.infer<typeof sharedDaySchema>;
export type SharedBooking = z.infer<typeof sharedBookingSchema>;
export type SharedTrip = z.infer<typeof sharedTripSchema>;
export type SharedHotel = z.infer<typeof sharedHotelSchema>;
export type SharedStay = z.infer<typeof sharedStaySchema>;
export type SharedContent = z.infer<typeof sharedContentSchema>;

export function getSharedTitle(content: SharedContent): string {
  switch (content.targetType) {
    case 'trip':
      return content.trip.title;
    case 'hotel':
      return content.hotel.name;
    case 'stay':
      return content.stay.hotelName;
  }
}
