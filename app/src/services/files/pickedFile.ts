import type { Bytes } from '@daymark/core/api/binary';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { limitPixelCount } from './imageScale';
import type { JpegOptions, PickedFile } from './types';

export function getByteLength({ uri }: PickedFile): number {
  return new File(uri).size;
}

export function readBytes({ uri }: PickedFile): Promise<Bytes> {
  return new File(uri).bytes();
}

/** The manipulator applies the EXIF orientation while decoding, so the result is upright. */
export async function convertToJpeg(
  { uri }: PickedFile,
  { maxPixelCount, quality }: JpegOptions,
): Promise<Bytes> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const resized = await context.resize(limitPixelCount(original, maxPixelCount)).renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  // Bitmaps are native memory, which the garbage collector frees too late for a batch of photos.
  for (const nativeObject of [context, original, resized]) nativeObject.release();

  const file = new File(result.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
