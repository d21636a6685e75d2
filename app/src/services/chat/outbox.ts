import { z } from 'zod';

/** A message that has had no reply yet. Its key makes it safe to send again. */
export const unsentSchema = z.object({ key: z.uuid(), text: z.string() });

export type Unsent = z.infer<typeof unsentSchema>;
