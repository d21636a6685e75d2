export const WIDTH = 600;
export const HEIGHT = 400;

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** A rectangle with a semicircular top. */
export function drawArch(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): string {
  const radius = width / 2;
  return drawPath(
    `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}z`,
    fill,
  );
}

export function drawTranslucent(opacity: number, shapes: string): string {
  return `<g opacity="${opacity}">${shapes}</g>`;
}

/** Draws `shapes`, whose coordinates are relative to (x, y). */
export function drawAt(x: number, y: number, shapes: string[], scale = 1): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`;
}

export function drawRepeated(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}
