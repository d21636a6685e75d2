import { z } from 'zod';

import { isLoopback } from '../../http/loopback';
import { httpUrlSetting } from '../../settingSchemas';

/** API keys, guest details and cards are sent to these, so plain HTTP is allowed only on loopback. */
const baseUrlSetting = httpUrlSetting
  .refine(
    (url) => new URL(url).protocol === 'https:' || isLoopback(new URL(url)),
    'must begin with https://',
  )
  .transform((url) => url.replace(/\/+$/, ''));

export const hotelSettings = {
  HOTEL_SUPPLIER_URL: baseUrlSetting.optional(),
  HOTEL_SUPPLIER_KEY: z.string().optional(),
  HYPERSWITCH_URL: baseUrlSetting.optional(),
  HYPERSWITCH_API_KEY: z.string().optional(),
  // It is sent to every app, so the secret key must not be accepted here by mistake.
  HYPERSWITCH_PUBLISHABLE_KEY: z.string().startsWith('pk_', 'must begin with pk_').optional(),
  HYPERSWITCH_PROFILE_ID: z.string().optional(),
};
