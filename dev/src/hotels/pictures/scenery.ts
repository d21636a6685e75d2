import { CREAM, DARK_LEAF, LEAF, type PictureStyle, SKY_FILL, WOOD } from './palettes';
import {
  drawAt,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
  drawTranslucent,
  HEIGHT,
  WIDTH,
} from './shapes';

export function drawSky({ sky, random }: PictureStyle): string {
  const cloud = [drawRect(0, 0, 96, 16, CREAM, 8), drawRect(22, -12, 48, 22, CREAM, 11)];
  return [
    drawRect(0, 0, WIDTH, HEIGHT, SKY_FILL),
    drawCircle(random.pick([80, 120, 490, 530]), 90 + random.below(30), 30, sky.sun),
    drawTranslucent(
      0.55,
      drawRepeated(3, (index) =>
        drawAt(index * 220 + random.below(60), 56 + random.below(70), cloud),
      ),
    ),
  ].join('');
}

export function drawSkyline({ sky, random }: PictureStyle, baseY: number): string {
  return drawRepeated(13, (index) => {
    const x = index * 48 - 6;
    const top = baseY - 50 - random.below(80);
    const roof = random.chance(0.4) ? drawPath(`M${x} ${top + 1}l25 -24l25 24z`, sky.distant) : '';
    return drawRect(x, top, 50, baseY - top, sky.distant) + roof;
  });
}

export function drawHills({ sky }: PictureStyle): string {
  return drawPath('M0 220Q90 130 200 200T400 190T600 170V400H0z', sky.distant);
}

export function drawTree(x: number, baseY: number): string {
  return drawAt(x, baseY, [
    drawRect(-4, -60, 8, 60, WOOD),
    drawCircle(-18, -72, 28, DARK_LEAF),
    drawCircle(18, -76, 30, LEAF),
    drawCircle(-2, -104, 30, LEAF),
  ]);
}

export function drawPalm(x: number, baseY: number, scale: number): string {
  const shapes = [
    drawLine('M0 0Q14 -80 0 -150', WOOD, 9),
    drawPath('M0 -150q-50 -26 -78 22q40 -22 78 -22q50 -26 78 22q-40 -22 -78 -22z', DARK_LEAF),
    drawPath('M0 -150q-22 -50 -62 -32q36 6 62 32q22 -50 62 -32q-36 6 -62 32z', LEAF),
    drawPath('M0 -150q-42 6 -44 54q16 -34 44 -54q42 6 44 54q-16 -34 -44 -54z', LEAF),
  ];
  return drawAt(x, baseY, shapes, scale);
}

export function drawPottedPlant(x: number, baseY: number, potFill: string, scale = 1): string {
  const shapes = [
    drawPath('M0 -34q-44 -20 -38 -66q32 18 38 66q44 -20 38 -66q-32 18 -38 66z', DARK_LEAF),
    drawPath('M0 -34q-24 -46 0 -92q24 46 0 92z', LEAF),
    drawPath('M-20 -38h40l-6 38h-28z', potFill),
  ];
  return drawAt(x, baseY, shapes, scale);
}
