import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { button, dragRow, fillBuilder, planRows, readPlan } from './support/traveller';

const titlesOf = (rows: string[]) => rows.map((row) => row.split(/, \d/)[0]);

test('a guest plans Lisbon, drags an item, and finds it all after a restart', async ({
  page,
  server,
}) => {
  await fillBuilder(page, { place: 'Lisbon, Portugal', nights: 3 });
  await Promise.all([
    page.getByRole('progressbar', { name: 'Building your trip' }).waitFor(),
    button(page, 'Build my trip').tap(),
  ]);

  await expect(planRows(page).first()).toBeVisible();
  await expect(page.getByText('2 adults').last()).toBeVisible();
  await expect(page.getByRole('tab', { name: /Day \d/ })).toHaveCount(3);
  const [first, second, ...rest] = titlesOf(await readPlan(page));

  const saved = page.waitForResponse((reply) => reply.url().endsWith('/edits') && reply.ok());
  await dragRow(page, 0, 1);
  const request = (await saved).request();
  const dragged = await readPlan(page);
  expect(titlesOf(dragged)).toEqual([second, first, ...rest]);

  await server.restart();
  await page.reload();
  await expect.poll(() => readPlan(page)).toEqual(dragged);

  const stored = await page.request.get(request.url().replace('/edits', ''), {
    headers: { authorization: request.headers().authorization! },
  });
  expect((await stored.json()).days[0].items.slice(0, 2)).toMatchObject([
    { title: second },
    { title: first },
  ]);
});
