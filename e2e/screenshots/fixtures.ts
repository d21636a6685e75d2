import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type ViewportSize } from '@playwright/test';

import { test as base } from '../support/fixtures';
import { installFontScale, setFontScale } from './fontScale';
import { checkTextOverflow } from './textOverflow';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../.screenshots', import.meta.url));

/** Tags a test that makes requests fail. Chromium logs each failed request as a console error. */
export const FAILS_REQUESTS = { tag: '@fails-requests' };

type ColorScheme = 'light' | 'dark';
type Variant = { name: string; viewport: ViewportSize; fontScale?: number };

const DESKTOP = { width: 1280, height: 800 };
const SMALL_PHONE = { width: 320, height: 640 };
const PHONE = { width: 390, height: 844 };

// The last scheme and its last variant are the defaults, so a capture restores the page.
const COLOR_SCHEMES: ColorScheme[] = ['dark', 'light'];
const VARIANTS: Record<ColorScheme, Variant[]> = {
  dark: [
    { name: 'phone-dark', viewport: PHONE },
    { name: 'desktop-dark', viewport: DESKTOP },
    { name: 'small-dark', viewport: SMALL_PHONE },
  ],
  light: [
    { name: 'small-light', viewport: SMALL_PHONE },
    { name: 'desktop-light', viewport: DESKTOP },
    { name: 'large-text', viewport: { width: 360, height: 740 }, fontScale: 2 },
    // Shows the content that large text pushes below the first screen.
    { name: 'large-text-tall', viewport: { width: 360, height: 2000 }, fontScale: 2 },
    { name: 'phone-light', viewport: PHONE },
  ],
};
const LAYOUT_DELAY_MS = 400;
const RENDER_TIMEOUT_MS = 3000;
const SCHEME_TIMEOUT_MS = 30_000;

type Capture = (name: string, options?: { isLoading?: boolean }) => Promise<void>;

export const test = base.extend<{ capture: Capture }>({
  page: async ({ page }, use, { tags }) => {
    const consoleErrors: string[] = [];
    page.on('console', (message) => {
      const isExpected =
        tags.includes(FAILS_REQUESTS.tag) && message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isExpected)
        consoleErrors.push(`${message.text()} (${message.location().url})`);
    });
    await installFontScale(page);
    await use(page);
    expect(consoleErrors).toEqual([]);
  },
  capture: ({ page }, use) =>
    use(async (name, { isLoading = false } = {}) => {
      await (isLoading ? page.getByRole('progressbar').last().waitFor() : waitForContent(page));
      for (const colorScheme of COLOR_SCHEMES) {
        await setColorScheme(page, colorScheme);
        for (const variant of VARIANTS[colorScheme]) {
          await saveScreenshot(page, name, variant);
          await checkTextOverflow(page, `${name} (${variant.name})`);
        }
        await checkAccessibility(page, `${name} (${colorScheme})`);
      }
    }),
});

/** Waits until no skeleton is shown and transitions have ended. */
export async function waitForContent(page: Page) {
  await page.locator('main, [role=main]').first().waitFor({ state: 'attached' });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await waitUntilIdle(page);
}

async function saveScreenshot(page: Page, stateName: string, variant: Variant) {
  await page.setViewportSize(variant.viewport);
  await setFontScale(page, variant.fontScale ?? 1);
  await waitForLayout(page);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, variant.name, `${stateName}.png`) });
}

/** Waits until a resize has been rendered and every sheet has stopped moving. */
async function waitForLayout(page: Page) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await waitUntilIdle(page);
  for (const sheet of await page.getByRole('dialog').elementHandles())
    await sheet.waitForElementState('stable');
}

async function checkAccessibility(page: Page, description: string) {
  // Legacy mode does not open a second page, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `axe findings in ${description}`).toEqual([]);
}

async function setColorScheme(page: Page, colorScheme: ColorScheme) {
  // A switch during a render can leave text in the old colors, so the switch is retried.
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'light' ? 'dark' : 'light' });
    await waitUntilIdle(page);
    const staleText = page.locator(`[style*="color: ${await getSecondaryColor(page)}"]`);
    await page.emulateMedia({ colorScheme });
    await waitUntilIdle(page);
    await expect(staleText).toHaveCount(0, { timeout: RENDER_TIMEOUT_MS });
  }).toPass({ timeout: SCHEME_TIMEOUT_MS });
}

async function getSecondaryColor(page: Page) {
  const channels = await page.evaluate(() =>
    getComputedStyle(document.body).getPropertyValue('--secondary'),
  );
  return `rgb(${channels.trim().split(' ').join(', ')})`;
}

/** Waits for React to render. It uses no timers, which `page.clock` replaces. */
function waitUntilIdle(page: Page) {
  return page.evaluate(async () => {
    await document.body.animate([], { duration: 50 }).finished;
    await scheduler.postTask(() => undefined, { priority: 'background' });
  });
}
