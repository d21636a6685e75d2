import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('Help me choose leads from a mood to the builder', async ({ page }) => {
  await page.goto('/app/explore');
  await page.getByRole('button', { name: 'Help me choose' }).click();
  await page.getByRole('textbox').fill('vineyards in France, not Paris');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: /^Bordeaux, France/ }).click();
  await page.getByRole('button', { name: 'Plan a trip here' }).click();
  await expect(page.getByRole('button', { name: /Bordeaux.*change/i })).toBeVisible();
});

test('a route through a country fills the stops of the builder', async ({ page }) => {
  await page.goto('/app/plan');
  await page.getByRole('button', { name: 'Where to?' }).click();
  await page.getByRole('searchbox').fill('Japan');
  await page.getByRole('button', { name: /^Japan in one trip/ }).click();
  await expect(page.getByText(/^\d stops · \d+ nights$/)).toBeVisible();
});
