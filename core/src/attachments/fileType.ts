import { z } from 'zod';

/** The formats that iOS, Android and every browser can display. HEIC is not one of them. */
export const attachmentMimeSchema = z.enum([
  'image/jpeg',
  'image/png',
  'image/webp',
  'application/pdf',
]);

export type AttachmentMime = z.infer<typeof attachmentMimeSchema>;

export const FILE_EXTENSIONS: Record<AttachmentMime, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'application/pdf': 'pdf',
};

/** PDF readers accept the signature anywhere in the first 1024 bytes. */
const HEADER_LENGTH = 1024;

/** Detects the format from the file signature. Returns undefined for an unsupported format. */
export function detectMime(bytes: Uint8Array): AttachmentMime | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
  if (header.startsWith('\xff\xd8\xff')) return 'image/jpeg';
  if (header.startsWith('\x89PNG\r\n\x1a\n')) return 'image/png';
  if (header.startsWith('RIFF') && header.startsWith('WEBP', 8)) return 'image/webp';
  if (header.includes('%PDF-')) return 'application/pdf';
  return undefined;
}
