import { type Attachment, attachmentSchema } from '@daymark/core/attachments/attachment';
import { FILE_EXTENSIONS } from '@daymark/core/attachments/fileType';
import { z } from 'zod';

/** The device's record of an attachment. */
export const ticketRecordSchema = attachmentSchema.extend({
  // Unvalidated, so that a name that the server rejects does not make the record unreadable.
  name: z.string(),
  /** Null until the booking has been saved. */
  tripId: z.uuid().nullable(),
  addedAtMs: z.number(),
  isUploaded: z.boolean(),
  /** The server's message, if it rejected the upload permanently. */
  uploadError: z.string().optional(),
  /** Removed by the user, but not yet deleted on the server. */
  isRemoved: z.boolean(),
});

export type TicketRecord = z.infer<typeof ticketRecordSchema>;

export type Ticket = TicketRecord & {
  /** Relative to the device's file store, since iOS moves an app's directories when it is updated. */
  localPath: string;
  isOnDevice: boolean;
};

/** An error whose message is written for the user. */
export class TicketError extends Error {}

export function getFileName({ id, mime }: Pick<Attachment, 'id' | 'mime'>): string {
  return `${id}.${FILE_EXTENSIONS[mime]}`;
}
