import type { Bytes } from '@daymark/core/api/binary';
import { MAX_ATTACHMENT_BYTES } from '@daymark/core/attachments/attachment';
import { type AttachmentMime, detectMime } from '@daymark/core/attachments/fileType';

import { convertToJpeg, getByteLength, readBytes } from '@/services/files/pickedFile';
import type { PickedFile } from '@/services/files/types';
import { ticketWords } from '@/words/tickets';

import { TicketError } from './ticket';

/** A larger file is rejected without being read into memory. */
const MAX_SOURCE_BYTES = 8 * MAX_ATTACHMENT_BYTES;
const JPEG_OPTIONS = { maxPixelCount: 12_500_000, quality: 0.85 };

export type PreparedFile = { name: string; mime: AttachmentMime; bytes: Bytes };

/**
 * A supported file within the size limit is kept byte for byte, so its barcode stays sharp. Any
 * other image is converted to JPEG before the limit is checked.
 */
export async function prepareFile(picked: PickedFile): Promise<PreparedFile> {
  const { name } = picked;
  if (getByteLength(picked) > MAX_SOURCE_BYTES) throw new TicketError(ticketWords.tooLarge(name));

  const bytes = await readBytes(picked);
  const mime = detectMime(bytes);
  if (mime && bytes.length <= MAX_ATTACHMENT_BYTES) return { name, mime, bytes };
  if (mime === 'application/pdf') throw new TicketError(ticketWords.tooLarge(name));

  const jpeg = await convertToJpeg(picked, JPEG_OPTIONS).catch((cause: unknown) => {
    throw new TicketError(ticketWords.unreadable(name), { cause });
  });
  if (jpeg.length > MAX_ATTACHMENT_BYTES) throw new TicketError(ticketWords.tooLarge(name));
  return { name: `${name.replace(/\.\w+$/, '')}.jpg`, mime: 'image/jpeg', bytes: jpeg };
}
