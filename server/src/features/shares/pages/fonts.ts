import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { type Html, html } from '../../../html';

const { resolve } = createRequire(import.meta.url);

type Font = { family: string; urlPath: string; bytes: Buffer };

/** The Latin subsets. Other scripts fall back to the system's fonts. */
export const FONTS: Font[] = ['nunito', 'inter'].map((family) => ({
  family,
  urlPath: `/shared-fonts/${family}.woff2`,
  bytes: readFileSync(
    resolve(`@fontsource-variable/${family}/files/${family}-latin-wght-normal.woff2`),
  ),
}));

export function renderFontFaces(source: 'linked' | 'embedded'): Html[] {
  return FONTS.map(({ family, urlPath, bytes }) => {
    const url =
      source === 'linked' ? urlPath : `data:font/woff2;base64,${bytes.toString('base64')}`;
    return html`<style>
      @font-face {
        font-family: ${family};
        font-weight: 200 900;
        font-display: swap;
        src: url(${url});
      }
    </style>`;
  });
}
