import { z } from 'zod';

export type Bytes = Uint8Array<ArrayBuffer>;

export const BINARY_MIME = 'application/octet-stream';
export const BINARY_BODY_REQUIRED = `Send the file itself, as ${BINARY_MIME}`;

/** As an endpoint's `body`, the request carries raw bytes instead of JSON. */
export const bytesSchema = z
  .custom<Bytes>((value) => ArrayBuffer.isView(value), BINARY_BODY_REQUIRED)
  .meta({ type: 'string', format: 'binary' });

/** As an endpoint's `reply`, the response body is `bytes`. `name` and `mime` set its headers. */
export const fileReplySchema = z.object({
  bytes: bytesSchema,
  name: z.string().optional(),
  mime: z.string().optional(),
});

export type FileReply = z.infer<typeof fileReplySchema>;
