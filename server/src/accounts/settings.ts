import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { serviceAccountSchema } from '../features/billing/playApi';
import { httpUrlSetting, listSetting } from '../settingSchemas';

/** The file is read at the start, so that a wrong one is found before any traveller needs it. */
function fileOf<Contents>(
  what: string,
  parse: (bytes: Buffer) => Contents,
): z.ZodOptional<z.ZodType<Contents>> {
  return z
    .string()
    .transform((path, context) => {
      try {
        return parse(readFileSync(path));
      } catch {
        context.addIssue(`must be the path of ${what}`);
        return z.NEVER;
      }
    })
    .optional();
}

export const accountSettings = {
  PUBLIC_URL: httpUrlSetting
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must begin with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  TERMS_URL: httpUrlSetting.optional(),
  PRIVACY_URL: httpUrlSetting.optional(),

  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_ISSUER: httpUrlSetting.default('https://accounts.google.com'),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: fileOf('a .p8 private key', (bytes) => createPrivateKey(bytes)),
  APPLE_ISSUER: httpUrlSetting.default('https://appleid.apple.com'),

  DAYMARK_APP_ID: z.string().default('app.daymark'),
  ANDROID_FINGERPRINTS: listSetting.default([]),
  PREMIUM_PRODUCT_IDS: listSetting.default(['premium']),
  APP_STORE_ROOT_FILE: fileOf("Apple's root certificate", (bytes) => new X509Certificate(bytes)),
  APP_STORE_SANDBOX: z.stringbool('must be true or false').default(false),
  PLAY_ACCOUNT_FILE: fileOf("a service account's JSON key", (bytes) =>
    serviceAccountSchema.parse(JSON.parse(bytes.toString())),
  ),
  PLAY_API_URL: httpUrlSetting.default('https://androidpublisher.googleapis.com'),
};
