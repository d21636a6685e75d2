import { z } from 'zod';

export const amenitySchema = z.enum([
  'wifi',
  'air-conditioning',
  'pool',
  'gym',
  'spa',
  'restaurant',
  'bar',
  'parking',
  'kitchen',
  'laundry',
  'pets',
  'step-free',
]);

export type Amenity = z.infer<typeof amenitySchema>;

/** Shared by the app and the server-rendered pages. */
export const AMENITY_NAMES: Record<Amenity, string> = {
  wifi: 'Free Wi-Fi',
  'air-conditioning': 'Air conditioning',
  pool: 'Pool',
  gym: 'Gym',
  spa: 'Spa',
  restaurant: 'Restaurant',
  bar: 'Bar',
  parking: 'Parking',
  kitchen: 'Kitchen',
  laundry: 'Laundry',
  pets: 'Pets welcome',
  'step-free': 'Step-free access',
};
