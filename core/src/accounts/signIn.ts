import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFE_MINUTES = 15;

export const APP_SCHEME = 'daymark';
/** Where the browser comes back to the app after a visit to Apple or Google. */
export const RETURN_PATH = 'app/signed-in';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_HINT = 'Enter an e-mail address such as name@example.com';

export const providerSchema = z.enum(['apple', 'google']);

/** Case, spaces and the unseen marks that come with pasted text make no difference. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s\p{Cf}]/gu, ''))
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: EMAIL_HINT, abort: true })
  .regex(z.regexes.html5Email, { error: EMAIL_HINT, abort: true })
  .regex(/@.+\../, EMAIL_HINT);

export const signInCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s\p{Cf}\p{P}]/gu, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the e-mail`);

export type Provider = z.infer<typeof providerSchema>;
