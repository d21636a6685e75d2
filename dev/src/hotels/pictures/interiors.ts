import { CREAM, INK, LAMPLIGHT, type PictureStyle, SKY_FILL, WOOD } from './palettes';
import { drawPottedPlant } from './scenery';
import {
  drawArch,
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

export function drawDoubleRoom(style: PictureStyle): string[] {
  return [
    ...drawEmptyRoom(style),
    drawPainting(style, 296),
    drawPainting(style, 376),
    drawBedsideLamp(214),
    drawBedsideLamp(522),
    drawBed(style, 256, 2),
  ];
}

export function drawTwinRoom(style: PictureStyle): string[] {
  return [
    ...drawEmptyRoom(style),
    drawPainting(style, 236),
    drawPainting(style, 450),
    drawBedsideLamp(375),
    drawBed(style, 206, 1),
    drawBed(style, 420, 1),
  ];
}

export function drawLounge(style: PictureStyle): string[] {
  const { accent, second } = style.palette;
  const pendantLamp = [
    drawLine('M0 0V86', INK, 2),
    drawCircle(0, 110, 9, LAMPLIGHT),
    drawArch(-24, 84, 48, 26, second),
  ];
  const sofa = [
    drawLine('M20 100v18M240 100v18', INK, 6),
    drawRect(12, 0, 236, 80, accent, 22),
    drawRect(-6, 44, 272, 60, accent, 18),
    drawTranslucent(
      0.25,
      drawRect(24, 58, 104, 24, CREAM, 10) + drawRect(132, 58, 104, 24, CREAM, 10),
    ),
    drawRect(32, 20, 44, 40, CREAM, 10),
    drawRect(184, 20, 44, 40, second, 10),
  ];
  const table = [
    drawLine('M16 6l-8 34M114 6l8 34', WOOD, 6),
    drawRect(0, 0, 130, 11, WOOD, 5),
    drawRect(24, -9, 40, 9, second, 2),
    drawRect(86, -15, 16, 15, CREAM, 4),
  ];
  return [
    ...drawEmptyRoom(style),
    drawAt(250, 0, pendantLamp),
    drawAt(450, 0, pendantLamp),
    drawPainting(style, 318),
    drawAt(220, 200, sofa),
    drawAt(285, 314, table),
    drawPottedPlant(544, 322, CREAM, 1.15),
  ];
}

function drawEmptyRoom({ palette, sky, random }: PictureStyle): string[] {
  const stripes = drawRepeated(15, (index) => drawRect(index * 42, 0, 16, 296, palette.shade));
  const panelling = drawRect(0, 196, WIDTH, 100, palette.shade);
  return [
    drawRect(0, 0, WIDTH, HEIGHT, palette.wall),
    random.pick([
      drawTranslucent(0.4, stripes),
      panelling,
      drawRect(186, 0, 414, 296, palette.shade),
    ]),
    drawRect(0, 296, WIDTH, 104, '#c99a6e'),
    drawRect(0, 290, WIDTH, 8, CREAM),
    drawTranslucent(0.6, drawPath('M190 322H550L590 378H150z', CREAM)),
    drawArch(36, 62, 118, 196, CREAM),
    drawArch(44, 70, 102, 180, SKY_FILL),
    drawCircle(118, 130, 14, sky.sun),
    drawPath('M44 250V206h20v-20l12 -14l12 14v30h18v-22h22v14h18V250z', sky.distant),
    drawLine('M95 70V250M44 160H146', CREAM, 4),
    drawPath(
      'M18 52H58Q56 150 34 196L42 282H18zM172 52H132Q134 150 156 196L148 282H172z',
      palette.second,
    ),
    drawLine('M12 52H178', INK, 4),
  ];
}

function drawBed({ palette }: PictureStyle, left: number, pillowCount: number): string {
  const width = 24 + pillowCount * 100;
  return drawAt(left, 176, [
    drawRect(0, 0, width, 110, palette.accent, 20),
    drawRepeated(pillowCount, (index) => drawRect(20 + index * 100, 38, 84, 40, '#ffffff', 14)),
    drawRepeated(pillowCount, (index) => drawRect(42 + index * 100, 54, 40, 28, palette.second, 8)),
    drawLine(`M4 150v24M${width - 4} 150v24`, INK, 7),
    drawPath(`M2 76h${width - 4}l18 44v40h${-width - 32}v-40z`, CREAM),
    drawPath(`M-11 108h${width + 22}l5 12v26h${-width - 32}v-26z`, palette.accent),
  ]);
}

function drawBedsideLamp(x: number): string {
  return drawAt(x, 256, [
    drawTranslucent(0.35, drawCircle(0, -44, 36, LAMPLIGHT)),
    drawLine('M0 0V-30', INK, 4),
    drawPath('M-12 -60h24l8 32h-40z', LAMPLIGHT),
    drawRect(-24, 0, 48, 52, WOOD, 5),
    drawCircle(0, 18, 3, CREAM),
  ]);
}

function drawPainting({ palette, random }: PictureStyle, left: number): string {
  return drawAt(left, 78, [
    drawRect(0, 0, 64, 78, WOOD, 3),
    drawRect(4, 4, 56, 70, CREAM),
    drawCircle(20 + random.below(24), 26, 10, palette.second),
    drawPath(`M10 68L${22 + random.below(20)} 36L54 68z`, palette.accent),
  ]);
}
