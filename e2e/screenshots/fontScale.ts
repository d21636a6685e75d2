// Emulates a phone's font scale, which react-native-web does not implement. As on a phone, it
// multiplies font sizes and line heights but no other length, obeys `maxFontSizeMultiplier`, and is
// reported by `useWindowDimensions().fontScale`.
import { expect, type Page } from '@playwright/test';

declare global {
  var emulatedFontScale: number | undefined;
}

const BUNDLE_URL = '**/_expo/static/js/web/index-*.js';
const CONSTANT_FONT_SCALE = '{fontScale:1,';
const VARIABLE_FONT_SCALE = '{fontScale:globalThis.emulatedFontScale??1,';

/** Serves the bundle with a variable in place of the constant `fontScale` of `Dimensions`. */
export async function installFontScale(page: Page) {
  let body: string | undefined;
  await page.route(BUNDLE_URL, async (route) => {
    if (body === undefined) {
      const bundle = await (await route.fetch()).text();
      expect(bundle.includes(CONSTANT_FONT_SCALE), `bundle has ${CONSTANT_FONT_SCALE}`).toBe(true);
      body = bundle.replaceAll(CONSTANT_FONT_SCALE, VARIABLE_FONT_SCALE);
    }
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}

export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate(applyFontScale, fontScale);
  await page.evaluate(applyMaxFontScales);
}

/** Runs in the page. */
async function applyFontScale(fontScale: number) {
  if (fontScale === (globalThis.emulatedFontScale ?? 1)) return;
  globalThis.emulatedFontScale = fontScale;

  const maxLengthPx = 64;
  const multiplier = `min(${fontScale}, var(--max-font-scale, ${fontScale}))`;
  const appRules = ['font-size', 'line-height'].flatMap((property) =>
    Array.from(
      { length: maxLengthPx },
      (_, px) =>
        `[style*="${property}: ${px}px"] { ${property}: calc(${px}px * ${multiplier}) !important }`,
    ),
  );
  // The server's pages size their text in rem, which follows the browser's own setting.
  const serverPageRule = `html { font-size: ${fontScale * 100}% }`;
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(document.querySelector('#root') ? appRules.join('\n') : serverPageRule);
  document.adoptedStyleSheets = fontScale === 1 ? [] : [styleSheet];

  // `Dimensions` reads the scale again on a resize, and React then renders.
  visualViewport?.dispatchEvent(new Event('resize'));
  await scheduler.postTask(() => undefined, { priority: 'background' });
}

type Fiber = {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
};

/** Runs in the page. `maxFontSizeMultiplier` does not reach the DOM, so it is read from React's tree. */
function applyMaxFontScales() {
  for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    let fiber = (entry?.[1] as Fiber | undefined)?.return;
    while (fiber && !(fiber.stateNode instanceof Element)) {
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) element.style.setProperty('--max-font-scale', String(maxScale));
      fiber = fiber.return;
    }
  }
}
