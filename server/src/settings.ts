import { availableParallelism } from 'node:os';

import { z } from 'zod';

import { accountSettings } from './accounts/settings';
import { attachmentSettings } from './features/attachments/settings';
import { hotelSettings } from './features/hotels/settings';
import { createIntegerSetting, httpUrlSetting, listSetting } from './settingSchemas';
import { StartupError } from './startupError';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

function isOrigin(text: string): boolean {
  return URL.canParse(text) && new URL(text).origin === text;
}

function isNetwork(text: string): boolean {
  return z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(text).success;
}

const settingsSchema = z.object({
  HOST: z
    .string()
    .regex(/^[\w.:-]+$/, 'must be an address such as 127.0.0.1')
    .default('127.0.0.1'),
  PORT: createIntegerSetting(0, 65_535).default(3000),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
    .optional(),
  CORS_ORIGINS: listSetting
    .refine((origins) => origins.every(isOrigin), 'must list origins such as https://example.com')
    .default([]),
  TRUSTED_PROXIES: listSetting
    .refine((proxies) => proxies.every(isNetwork), 'must list addresses such as 10.0.0.0/8')
    .default([]),
  RATE_LIMIT_SCALE: createIntegerSetting(1, 1_000_000).default(1),
  PLANNER_THREADS: createIntegerSetting(1, 64).default(availableParallelism() > 2 ? 2 : 1),
  MODEL_URL: httpUrlSetting.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_MS: createIntegerSetting(100, 12_000).default(8000),
  METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  ...accountSettings,
  ...hotelSettings,
  ...attachmentSettings,
});

export type Settings = z.infer<typeof settingsSchema>;

/** A blank setting counts as unset. A fault names the setting but not its value, which may be secret. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new StartupError(
    error.issues
      .map(({ path, message }) => `The setting ${String(path[0])} ${message}.`)
      .join('\n'),
  );
}

/** Returns the setting `name`, which is mandatory because `requiredBy` is set. */
export function requireSetting<Name extends keyof Settings>(
  settings: Settings,
  name: Name,
  requiredBy: keyof Settings,
): NonNullable<Settings[Name]> {
  const value = settings[name];
  if (!value) throw new StartupError(`The setting ${name} must be given with ${requiredBy}.`);
  return value;
}
