import { CREAM, DARK_LEAF, INK, LAMPLIGHT, LEAF, type PictureStyle, WOOD } from './palettes';
import { drawHills, drawPalm, drawPottedPlant, drawSky, drawSkyline, drawTree } from './scenery';
import {
  drawArch,
  drawAt,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
  drawTranslucent,
  WIDTH,
} from './shapes';

const GLASS = '#4a6492';
const WATER = '#37b3cf';
const STREET = drawRect(0, 338, WIDTH, 14, '#d9d2c7') + drawRect(0, 352, WIDTH, 48, '#565d7d');

export function drawTownhouse(style: PictureStyle): string[] {
  const { palette, random } = style;
  const columnCount = random.pick([3, 5]);
  const width = columnCount * 56 + 30;
  const left = (WIDTH - width) / 2;
  const drawWindow = (index: number): string =>
    drawAt(left + 29 + (index % columnCount) * 56, 126 + Math.floor(index / columnCount) * 68, [
      drawArch(-3, -3, 34, 52, CREAM),
      drawArch(0, 0, 28, 46, random.chance(0.5) ? LAMPLIGHT : GLASS),
      drawLine('M-6 34h40v14h-40zM4 34v14M14 34v14M24 34v14', INK, 2),
    ]);
  return [
    drawSky(style),
    drawSkyline(style, 290),
    drawRect(0, 280, WIDTH, 60, style.sky.distant),
    drawRect(left - 90, 178, width + 180, 162, palette.shade),
    drawRect(left - 96, 170, width + 192, 10, palette.second),
    drawRepeated(4, (index) =>
      drawRect(index % 2 ? left - 60 : left + width + 34, index < 2 ? 202 : 266, 26, 40, CREAM, 3),
    ),
    drawRect(left, 106, width, 234, palette.wall),
    drawPath(`M${left - 10} 106l26 -40h${width - 32}l26 40z`, palette.accent),
    drawRect(left - 12, 102, width + 24, 8, CREAM),
    drawRepeated(columnCount * 2, drawWindow),
    drawRect(left + 16, 284, width - 32, 42, LAMPLIGHT),
    drawRect(272, 278, 56, 62, CREAM),
    drawRect(279, 284, 42, 56, palette.second),
    drawRepeated(columnCount * 2 + 1, (index) =>
      drawPath(
        `M${left + 1 + index * 28} 258h28v16a14 12 0 0 1 -28 0z`,
        index % 2 ? CREAM : palette.accent,
      ),
    ),
    STREET,
    drawTree(44, 344),
    drawTree(560, 344),
    drawPottedPlant(252, 344, palette.accent, 0.4),
    drawPottedPlant(348, 344, palette.accent, 0.4),
  ];
}

export function drawTower(style: PictureStyle): string[] {
  const { palette, random } = style;
  const wingLeft = random.pick([112, 380]);
  const drawWindows = (left: number, top: number, columnCount: number, rowCount: number): string =>
    drawRepeated(columnCount * rowCount, (index) =>
      drawRect(
        left + (index % columnCount) * 30,
        top + Math.floor(index / columnCount) * 34,
        24,
        22,
        random.chance(0.4) ? LAMPLIGHT : GLASS,
        2,
      ),
    );
  return [
    drawSky(style),
    drawSkyline(style, 280),
    drawRect(0, 270, WIDTH, 70, style.sky.distant),
    drawRect(wingLeft, 146, 108, 194, palette.accent),
    drawWindows(wingLeft + 12, 160, 3, 4),
    drawRect(244, 52, 112, 18, palette.second, 4),
    drawRect(214, 66, 172, 274, palette.wall, 6),
    drawWindows(228, 82, 5, 6),
    drawRect(100, 292, 400, 48, palette.shade),
    drawRepeated(8, (index) => drawRect(114 + index * 47, 302, 42, 38, LAMPLIGHT)),
    drawRect(88, 284, 424, 12, INK, 6),
    STREET,
    drawTree(48, 344),
    drawTree(556, 344),
  ];
}

export function drawVilla(style: PictureStyle): string[] {
  const { palette, random } = style;
  const drawShutteredWindow = (index: number): string =>
    drawAt(208 + index * 70, 160, [
      drawRect(0, 0, 46, 42, palette.second, 2),
      drawRect(11, 0, 24, 42, LAMPLIGHT),
    ]);
  return [
    drawSky(style),
    drawHills(style),
    drawRect(0, 306, WIDTH, 94, '#79b374'),
    drawRect(186, 138, 228, 100, CREAM),
    drawPath('M168 142l52 -46h160l52 46z', palette.accent),
    drawRepeated(3, drawShutteredWindow),
    drawRect(126, 236, 348, 86, palette.wall),
    drawPath('M110 240l30 -24h320l30 24z', palette.accent),
    drawRepeated(5, (index) =>
      drawArch(146 + index * 66, 254, 44, 68, index === 2 ? palette.second : GLASS),
    ),
    drawPath('M278 322h44l50 78H228z', '#efe0c4'),
    drawRepeated(8, (index) =>
      drawCircle(136 + index * 34 + (index > 3 ? 90 : 0), 326, 17, index % 2 ? LEAF : DARK_LEAF),
    ),
    random.chance(0.5)
      ? drawPalm(66, 346, 1.15) + drawPalm(540, 340, 0.95)
      : drawTree(66, 340) + drawTree(536, 346),
  ];
}

export function drawPool(style: PictureStyle): string[] {
  const { palette, random } = style;
  const lounger = [
    drawLine('M22 0l-6 14M70 0l6 14', WOOD, 4),
    drawLine('M0 -26L22 -2H80', CREAM, 9),
  ];
  return [
    drawSky(style),
    drawHills(style),
    drawRepeated(16, (index) => drawCircle(index * 40, 232, 28, index % 2 ? LEAF : DARK_LEAF)),
    drawRect(0, 232, WIDTH, 168, palette.shade),
    drawPath('M40 278H560L640 400H-40z', CREAM),
    drawPath('M50 286H550L620 400H-20z', WATER),
    drawTranslucent(
      0.6,
      drawRepeated(7, (index) =>
        drawLine(`M${60 + index * 66} ${304 + random.below(70)}q12 -7 24 0t24 0`, CREAM, 3),
      ),
    ),
    drawParasol(300, 268, palette.accent),
    drawAt(190, 254, lounger),
    drawAt(330, 254, lounger),
    drawLine(
      `M${150 + random.below(240)} 330a28 11 0 1 0 56 0a28 11 0 1 0 -56 0`,
      palette.second,
      12,
    ),
    drawPalm(78, 268, 1.05),
    drawPalm(524, 266, 0.85),
  ];
}

export function drawTerrace(style: PictureStyle): string[] {
  const { palette } = style;
  const table = [
    drawLine('M-72 -74v74M-72 -34h28v34M72 -74v74M72 -34h-28v34', palette.second, 6),
    drawLine('M0 -54V0M-18 0h36', INK, 5),
    drawRect(-42, -62, 84, 9, CREAM, 4),
    drawRect(-20, -78, 12, 16, LAMPLIGHT, 3),
    drawRect(8, -90, 11, 28, palette.accent, 4),
  ];
  return [
    drawSky(style),
    drawSkyline(style, 290),
    drawRect(0, 290, WIDTH, 110, palette.shade),
    drawRepeated(25, (index) => drawRect(index * 25, 244, 8, 48, CREAM)),
    drawRect(0, 238, WIDTH, 9, CREAM),
    drawLine('M0 60Q300 150 600 60', INK, 2),
    // The bulbs follow the quadratic curve above.
    drawRepeated(11, (index) =>
      drawCircle(index * 60, 67 + 18 * index * (1 - index / 10), 7, LAMPLIGHT),
    ),
    drawParasol(410, 290, palette.accent),
    drawAt(190, 348, table),
    drawAt(410, 348, table),
    drawPottedPlant(46, 344, palette.accent),
    drawPottedPlant(556, 344, palette.accent),
  ];
}

function drawParasol(x: number, baseY: number, fill: string): string {
  return drawAt(x, baseY, [
    drawLine('M0 0V-100', INK, 4),
    drawPath('M-84 -92Q0 -170 84 -92z', fill),
    drawPath('M-30 -92Q0 -170 30 -92z', CREAM),
  ]);
}
