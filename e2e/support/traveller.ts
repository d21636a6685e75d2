import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

const LIFT_TIMEOUT_MS = 3000;
const DRAG_STEPS = 20;

export const dateIn = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();

export const planRows = (page: Page) => page.getByTestId('plan-item');

/** The open day's rows, as a screen reader would say them. */
export const readPlan = (page: Page) =>
  planRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel ?? ''));

/** Taps `date` in the open calendar, paging forward to its month if needed. */
export async function tapDate(page: Page, date: string) {
  const nextMonth = button(page, 'Next month');
  const day = page.getByTestId(`date-${date}`);
  await nextMonth.waitFor();
  while (!(await day.isVisible())) await nextMonth.tap();
  await day.tap();
}

/** Enters a destination and dates in the open builder. */
export async function enterTrip(page: Page, { place = 'Lisbon', inDays = 5, nights = 3 } = {}) {
  const [placeName] = place.split(',');
  await button(page, /^(Where to\?|Destination: )/).tap();
  const search = page.getByRole('dialog', { name: 'Where to?' });
  await search.getByRole('searchbox').fill(place);
  await search
    .getByRole('button', { name: `${placeName},` })
    .first()
    .tap();
  await button(page, /^Dates/).tap();
  await tapDate(page, dateIn(inDays));
  await tapDate(page, dateIn(inDays + nights));
  await button(page, 'Done').tap();
}

export async function fillBuilder(page: Page, trip?: Parameters<typeof enterTrip>[1]) {
  await page.goto('/app/plan');
  await enterTrip(page, trip);
}

export async function buildTrip(page: Page, trip?: Parameters<typeof fillBuilder>[1]) {
  await fillBuilder(page, trip);
  await button(page, 'Build my trip').tap();
  await expect(planRows(page).first()).toBeVisible();
}

async function measureRow(row: Locator) {
  const { x, y, width, height } = (await row.boundingBox())!;
  return { centre: { x: x + width / 2, y: y + height / 2 }, width };
}

/** Long-presses `row` until it scales up. It retries, since the list ignores touches until it has measured its rows. */
async function liftRow(screen: CDPSession, row: Locator) {
  await expect(async () => {
    const { centre, width } = await measureRow(row);
    await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [centre] });
    try {
      await expect
        .poll(async () => (await measureRow(row)).width, { timeout: LIFT_TIMEOUT_MS })
        .toBeGreaterThan(width + 1);
    } catch (error) {
      await screen.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
      throw error;
    }
  }).toPass();
}

/** Drags the row at `fromIndex` to `toIndex` with touch events. */
export async function dragRow(page: Page, fromIndex: number, toIndex: number) {
  const screen = await page.context().newCDPSession(page);
  await liftRow(screen, planRows(page).nth(fromIndex));
  const { centre: from } = await measureRow(planRows(page).nth(fromIndex));
  const { centre: to } = await measureRow(planRows(page).nth(toIndex));
  for (let step = 1; step <= DRAG_STEPS; step += 1) {
    const y = from.y + ((to.y - from.y) * step) / DRAG_STEPS;
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: from.x, y }],
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
