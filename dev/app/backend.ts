import { type EndpointName, endpoints } from '@daymark/core/api/endpoints';
import { ERROR_STATUS, type ErrorCode } from '@daymark/core/api/errors';
import { z } from 'zod';

import type { Connect } from '@/services/api/client';

import { createFakeApi } from './fakeApi';

const USUAL_DELAY_MS = 150;

const failuresSchema = z.partialRecord(
  z.enum(Object.keys(endpoints) as EndpointName[]),
  z.enum([...(Object.keys(ERROR_STATUS) as ErrorCode[]), 'timeout', 'lost-reply']),
);

const failures: string = process.env.EXPO_PUBLIC_FAKE_FAILURES ?? '';

const fake = createFakeApi();
fake.delayMs = Number(process.env.EXPO_PUBLIC_FAKE_DELAY_MS ?? USUAL_DELAY_MS);
fake.failures = failuresSchema.parse(
  Object.fromEntries(
    failures
      .split(',')
      .filter(Boolean)
      .map((pair) => pair.trim().split(':')),
  ),
);

/** Metro puts this in place of the app's own backend when DAYMARK_STAND_INS names `api`. */
export const connect: Connect = fake.connect;
