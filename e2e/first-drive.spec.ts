import { expect, onboard, openTab, playDrive, setOnScreen } from './support';
import { test } from './support/datedServer';
import { readPhoneDatabase } from './support/phoneDatabase';

test('acceptance 1: a drive records by itself, and its recap opens with the app', async ({ page }) => {
  const handle = await onboard(page);
  await setOnScreen(page, false);
  await playDrive(page, 'commute');
  await expect(page).not.toHaveURL(/recap/);

  await setOnScreen(page, true);
  await expect(page).toHaveURL(/recap/);
  await expect(page.getByTestId('drive-distance')).toContainText(/(7\.9|8\.0|8\.1)\s?km/);
  await expect(page.getByTestId('drive-duration')).toContainText('10 min');
  await expect(page.getByTestId('route-line').first()).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openTab(page, 'League');
  await expect(page.getByTestId('my-row')).toContainText(handle);
});

test('acceptance 2: 300 m is too short to keep', async ({ page }) => {
  await onboard(page, { mode: 'Manual' });
  await page.getByRole('button', { name: 'Start trip' }).click();
  await expect(page.getByRole('button', { name: 'Stop trip' })).toBeVisible();
  await playDrive(page, 'short');
  await expect(page.getByTestId('live-distance')).toContainText('0.3');
  await page.getByRole('button', { name: 'Stop trip' }).click();

  await expect(page.getByText('Trip too short')).toBeVisible();
  await expect(page.getByTestId('week-distance')).toContainText(/(^|[^\d.])0(\.0)?\s?km/);
  expect(Object.keys(await readPhoneDatabase(page))).toEqual(['recorder_state', 'attempts']);
});
