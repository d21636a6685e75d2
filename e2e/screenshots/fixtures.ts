import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test as base } from '../support/fixtures';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../.screenshots', import.meta.url));

/** Tags a test that makes requests fail. Chromium logs each failed request as a console error. */
export const FAILS_REQUESTS = { tag: '@fails-requests' };

// The last scheme and the last viewport are the defaults, so a capture restores the page.
const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = {
  desktop: { width: 1280, height: 800 },
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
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
    await use(page);
    expect(consoleErrors).toEqual([]);
  },
  capture: ({ page }, use) =>
    use(async (name, { isLoading = false } = {}) => {
      await (isLoading ? page.getByRole('progressbar').last().waitFor() : waitForContent(page));
      await saveScreenshots(page, name);
      await checkAccessibility(page, name);
    }),
});

/** Waits until no skeleton is shown and transitions have ended. */
export async function waitForContent(page: Page) {
  await page.locator('main, [role=main]').first().waitFor({ state: 'attached' });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await waitUntilIdle(page);
}

async function saveScreenshots(page: Page, name: string) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      const path = join(OUTPUT_DIRECTORY, `${viewportName}-${colorScheme}`, `${name}.png`);
      await page.screenshot({ path });
    }
  }
}

async function checkAccessibility(page: Page, name: string) {
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    // Legacy mode does not open a second page, which only cross-origin frames need.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(findings, `axe findings in ${name} (${colorScheme})`).toEqual([]);
  }
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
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
