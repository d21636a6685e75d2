import { z } from 'zod';

import { typedText } from '../text';
import { attachmentMimeSchema } from './fileType';

export const MAX_ATTACHMENT_MB = 10;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MB * 2 ** 20;
export const MAX_ATTACHMENTS_PER_BOOKING = 20;
export const STORAGE_LIMITS_MB = { guest: 30, free: 1000, premium: 1000 };
const MAX_FILE_NAME_LENGTH = 255;

export const attachmentSchema = z.object({
  id: z.uuid(),
  /** The id of a transport booking or of a stay. */
  bookingId: z.uuid(),
  kind: z.enum(['ticket', 'boardingPass', 'other']),
  name: typedText(MAX_FILE_NAME_LENGTH).min(1, 'Give the file a name'),
  mime: attachmentMimeSchema,
  byteLength: z.int(),
  /** The API path that serves the file. Set by the server. */
  remotePath: z.string().optional(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
