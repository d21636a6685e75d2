import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { instantAt } from '@daymark/core/time/zones';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { sendMessage } from '../support/chat';
import { button, fillBuilder } from '../support/traveller';
import { OUTPUT_DIRECTORY, test, waitForContent } from './fixtures';
import { createBookedTrip, DAYS_UNTIL_TRIP, openTab } from './states';

const SCALE = 2;
const WIDTH = 390 * SCALE;
const HEIGHT = 844 * SCALE;
const GAP = 20 * SCALE;
const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${40 * SCALE}"/></svg>`,
);
const IMAGE_DELAY_MS = 1000;
const BUILDER_TRIP = { inDays: DAYS_UNTIL_TRIP, nights: 4 };

async function takeScreenshot(page: Page) {
  await waitForContent(page);
  await page.waitForTimeout(IMAGE_DELAY_MS);
  return sharp(await page.screenshot())
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

async function saveRow(fileName: string, screenshots: Buffer[]) {
  const width = screenshots.length * (WIDTH + GAP) + GAP;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width, height: HEIGHT + 2 * GAP, channels: 3, background: '#c9ccd8' } })
    .composite(
      screenshots.map((input, index) => ({ input, top: GAP, left: GAP + index * (WIDTH + GAP) })),
    )
    .webp({ quality: 82, smartSubsample: true })
    .toFile(join(OUTPUT_DIRECTORY, fileName));
}

test.use({ deviceScaleFactor: SCALE });

test.beforeEach(async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 32, bottom: 24 } });
});

test('README image, light', async ({ page }) => {
  const trip = await createBookedTrip(page);
  await page.goto('/app/explore');
  const explore = await takeScreenshot(page);
  await fillBuilder(page, BUILDER_TRIP);
  const builder = await takeScreenshot(page);
  await page.goto(`/app/trips/${trip.id}?day=${trip.days[1]!.date}`);
  const plan = await takeScreenshot(page);
  await openTab(page, 'Assistant');
  await sendMessage(page, 'Swap the Gulbenkian Museum for the Oceanarium');
  const assistant = await takeScreenshot(page);
  await openTab(page, 'Bookings');
  const bookings = await takeScreenshot(page);
  await saveRow('light.webp', [explore, builder, plan, assistant, bookings]);
});

test('README image, dark', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const trip = await createBookedTrip(page);
  await page.goto('/app/explore/kyoto');
  const destination = await takeScreenshot(page);
  await fillBuilder(page, BUILDER_TRIP);
  await button(page, 'Pick what to see').tap();
  for (const index of [0, 1, 3])
    await page
      .getByRole('checkbox', { name: /^Pick / })
      .nth(index)
      .tap();
  const picker = await takeScreenshot(page);
  await page.goto(
    `/app/hotels?tripId=${trip.id}&checkIn=${trip.startDate}&checkOut=${trip.endDate}`,
  );
  const hotels = await takeScreenshot(page);
  await page.goto(`/app/trips/${trip.id}?tab=info`);
  const info = await takeScreenshot(page);
  const { date, timeZone } = trip.days[1]!;
  await page.clock.setSystemTime(instantAt({ date, time: '09:00' }, timeZone));
  await page.goto(`/app/trips/${trip.id}`);
  const today = await takeScreenshot(page);
  await saveRow('dark.webp', [destination, picker, today, hotels, info]);
});
