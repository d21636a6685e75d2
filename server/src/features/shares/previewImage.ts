export const PREVIEW_IMAGE_SIZE = { width: 1200, height: 630 };

/** Converts a poster or photo to JPEG, because link previews do not display SVG. */
export async function renderPreviewImage(image: Buffer): Promise<Buffer> {
  // Imported on first use, to keep the native library out of the server's start-up.
  const { default: sharp } = await import('sharp');
  return sharp(image).resize(PREVIEW_IMAGE_SIZE).jpeg({ quality: 85 }).toBuffer();
}
