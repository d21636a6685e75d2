import type { Random } from '@daymark/planner/solver/random';

export const CREAM = '#fff8ec';
export const INK = '#2b3252';
export const WOOD = '#a9714b';
export const LAMPLIGHT = '#ffd98a';
export const LEAF = '#3f8f68';
export const DARK_LEAF = '#2a6b55';
/** The gradient that `drawPicture` defines from the sky's two colours. */
export const SKY_FILL = 'url(#sky)';

export const SKIES = [
  { top: '#6db7f2', bottom: '#dff2fb', sun: '#fff6d6', distant: '#a9cbe6' },
  { top: '#f58f7c', bottom: '#ffe0a8', sun: '#fff3cf', distant: '#e2a08f' },
  { top: '#3b3f8f', bottom: '#f0a48a', sun: '#ffe9b8', distant: '#7a6aa6' },
  { top: '#4fc1c9', bottom: '#f3f6d8', sun: '#fffbe6', distant: '#9ed0c4' },
  { top: '#16204f', bottom: '#4d62a8', sun: '#f4f1de', distant: '#34427e' },
];

export const PALETTES = [
  { wall: '#f3d9b8', shade: '#e3bd92', accent: '#c8553d', second: '#2f6f73' },
  { wall: '#cfe0dc', shade: '#a9c7c2', accent: '#1f6f78', second: '#eaa94b' },
  { wall: '#f4cfc6', shade: '#e4aca3', accent: '#8d3b53', second: '#41628f' },
  { wall: '#f6e3a1', shade: '#e8c873', accent: '#2f5d9e', second: '#d9694a' },
  { wall: '#dcd9ee', shade: '#bcb8dc', accent: '#51489b', second: '#e58f65' },
  { wall: '#efe9df', shade: '#d8cdbb', accent: '#4b7551', second: '#c9803c' },
  { wall: '#cddff2', shade: '#a6c1e0', accent: '#24457a', second: '#e0705a' },
];

export type PictureStyle = {
  sky: (typeof SKIES)[number];
  palette: (typeof PALETTES)[number];
  random: Random;
};
