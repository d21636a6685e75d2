import { createRandom, getCyclic } from '../seededRandom';
import { drawPool, drawTerrace, drawTower, drawTownhouse, drawVilla } from './exteriors';
import { drawDoubleRoom, drawLounge, drawTwinRoom } from './interiors';
import { PALETTES, SKIES } from './palettes';
import { HEIGHT, WIDTH } from './shapes';

const SCENES = {
  townhouse: drawTownhouse,
  tower: drawTower,
  villa: drawVilla,
  pool: drawPool,
  terrace: drawTerrace,
  double: drawDoubleRoom,
  twin: drawTwinRoom,
  lounge: drawLounge,
};

export type Scene = keyof typeof SCENES;

/** Pictures with the same `variant` share a palette. */
export function getPictureId(scene: Scene, variant: number): string {
  return `${scene}-${variant}`;
}

/** Returns an SVG document, or undefined if `pictureId` is not one from `getPictureId`. */
export function drawPicture(pictureId: string): string | undefined {
  const [, scene = '', variant] = /^([a-z]+)-(\d{1,3})$/.exec(pictureId) ?? [];
  if (!isScene(scene)) return undefined;

  const random = createRandom(pictureId);
  const sky = random.pick(SKIES);
  const shapes = SCENES[scene]({ sky, palette: getCyclic(PALETTES, Number(variant)), random });
  const mirror = random.chance(0.5) ? ` transform="matrix(-1 0 0 1 ${WIDTH} 0)"` : '';
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">`,
    `<defs><linearGradient id="sky" x2="0" y2="1"><stop offset="0" stop-color="${sky.top}"/><stop offset="0.75" stop-color="${sky.bottom}"/></linearGradient></defs>`,
    `<g${mirror}>${shapes.join('')}</g></svg>`,
  ].join('');
}

function isScene(name: string): name is Scene {
  return Object.hasOwn(SCENES, name);
}
