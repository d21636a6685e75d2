import { z } from 'zod';

export const httpUrlSetting = z.url({
  protocol: /^https?$/,
  error: 'must be an address such as https://example.com',
  // Later refinements pass the value to `new URL`, which throws on an invalid one.
  abort: true,
});

export const listSetting = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));

export function createIntegerSetting(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);
}
