import type { Bytes } from '@daymark/core/api/binary';

import { limitPixelCount } from './imageScale';
import type { JpegOptions, PickedFile } from './types';

export function getByteLength(picked: PickedFile): number {
  return getBlob(picked).size;
}

export async function readBytes(picked: PickedFile): Promise<Bytes> {
  return new Uint8Array(await getBlob(picked).arrayBuffer());
}

/** `createImageBitmap` applies the EXIF orientation, and rejects a format that it cannot decode. */
export async function convertToJpeg(
  picked: PickedFile,
  { maxPixelCount, quality }: JpegOptions,
): Promise<Bytes> {
  const bitmap = await createImageBitmap(getBlob(picked));
  const { width, height } = limitPixelCount(bitmap, maxPixelCount);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  // JPEG has no alpha channel, and transparent pixels would turn black behind a black barcode.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}

function getBlob({ file }: PickedFile): Blob {
  if (!file) throw new Error('The picker result has no `file`');
  return file;
}
