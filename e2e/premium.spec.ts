import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, onboard, openApp, openTab, playDrive, setOnline } from './support';
import { test } from './support/datedServer';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const rows = (page: Page) => page.getByTestId('drive-row').filter({ visible: true });
const prompt = (page: Page) => page.getByText('Older drives need Premium').filter({ visible: true });

/** Plays a drive and leaves its recap. Returns the trip's id. */
async function drive(page: Page, daysAgo: number) {
  await playDrive(page, 'commute', { daysAgo });
  await expect(page).toHaveURL(/recap\//);
  const tripId = page.url().split('/').at(-1);
  await press(page, 'Back');
  return tripId;
}

test('acceptance 12: a drive 10 days old is not listed on the free tier', async ({ page }) => {
  await onboard(page);
  const [tripId, oldestFreeId] = [await drive(page, 10), await drive(page, 6)];
  await openTab(page, 'Drives');
  await expect(prompt(page)).toBeVisible();
  await expect(rows(page)).toHaveCount(1);
  await rows(page).click();
  await expect(page).toHaveURL(new RegExp(`drive/${oldestFreeId}`));
  await press(page, 'Back');
  await press(page, 'See Premium');
  await expect(page.getByText(/No money is taken/)).toBeVisible();

  for (const link of [`/drive/${tripId}`, `/share?tripId=${tripId}`]) {
    await openApp(page, link);
    await expect(prompt(page)).toBeVisible();
  }
});

test('Premium is bought, used and lapses, and no drive is lost', async ({ page }) => {
  await onboard(page);
  const tripId = await drive(page, 10);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Satellite, Premium' }).click();

  await setOnline(page, false);
  await press(page, /Buy a month/);
  await expect(page.getByText(/your plan is unchanged/)).toBeVisible();
  await setOnline(page, true);
  const profile = page.waitForResponse((reply) => reply.request().postData()?.includes('"isPremium":true') ?? false);
  await press(page, /Buy a month/);
  expect(await (await profile).json()).toMatchObject({ streak: { freezeAvailable: true } });
  await press(page, 'Done');

  await page.getByRole('radio', { name: 'Satellite' }).click();
  await expect(page.getByRole('radio', { name: 'Satellite' })).toBeChecked();
  await openTab(page, 'Drives');
  await expect(rows(page)).toHaveCount(1);
  await press(page, 'Stats');
  await expect(page.getByRole('group', { name: 'Average score' }).getByRole('img', { name: /: 100$/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(page.getByText('Last 6 months')).toBeVisible();

  await openApp(page, `/share?tripId=${tripId}`);
  await page.getByRole('radio', { name: 'Forest' }).click();
  const download = page.waitForEvent('download');
  await press(page, 'Share image');
  const picture = sharp(await readFile(await (await download).path()));
  const { width, height } = await picture.metadata();
  expect([width, height]).toEqual([1080, 1920]);
  expect([...(await picture.raw().toBuffer()).subarray(0, 3)]).toEqual([0x06, 0x4e, 0x3b]);

  await openApp(page, '/settings');
  await press(page, 'End Premium');
  await page.getByRole('dialog').getByRole('button', { name: 'End Premium' }).click();
  await expect(page.getByRole('radio', { name: 'Standard' })).toBeChecked();
  await openTab(page, 'Drives');
  await expect(prompt(page)).toBeVisible();
  await expect(rows(page)).toHaveCount(0);

  await press(page, 'See Premium');
  await press(page, /Buy a year/);
  await press(page, 'Done');
  await expect(rows(page)).toHaveCount(1);
});

test('a tap opens a drive, and a swipe asks before deleting it', async ({ page }) => {
  await onboard(page);
  await drive(page, 0);
  await openTab(page, 'Drives');
  await rows(page).click();
  await expect(page).toHaveURL(/drive\//);
  await press(page, 'Back');

  await rows(page).hover({ position: { x: 250, y: 40 } });
  const { x, y } = (await rows(page).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 40, { steps: 12 });
  await page.mouse.up();

  await page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'No drives yet' })).toBeVisible();
  await expect(page).toHaveURL(/drives$/);
});
