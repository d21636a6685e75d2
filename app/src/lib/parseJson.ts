import type { z } from 'zod';

/** Undefined unless the text is JSON of the right shape. */
export function parseJson<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (!text) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
