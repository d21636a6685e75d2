type Size = { width: number; height: number };

/** Scales a size down, never up, to at most `maxPixelCount` pixels. */
export function limitPixelCount({ width, height }: Size, maxPixelCount: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return { width: Math.floor(width * scale), height: Math.floor(height * scale) };
}
