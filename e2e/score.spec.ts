import type { Page } from '@playwright/test';
import { expect, expectAccessible, onboard, playDrive, test } from './support';

const lines = (page: Page) => page.getByTestId(/^points-/).filter({ visible: true });

/** The markup, so that accessibility labels are searched too. */
async function expectNoSpeed(page: Page) {
  expect(await page.locator('body').innerHTML()).not.toMatch(/km\/h|\bmph\b|\bkph\b|m\/s(?!²)/i);
}

test('a clean drive scores 100, and the guide explains the rules', async ({ page }) => {
  await onboard(page);
  await playDrive(page, 'commute');
  await expect(page.getByRole('img', { name: 'Drive Score 100 out of 100' })).toBeVisible();
  await expect(page.getByText('A clean drive.')).toBeVisible();
  await expect(lines(page)).toHaveText(['0', '0', '0', '0', '100']);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'How the score works' }).click();
  await expect(page.getByText('The limit is an estimate')).toBeVisible();
  await expectNoSpeed(page);
});

test('a drive with each kind of event adds up, shows them on the map, and can be deleted', async ({ page }) => {
  await onboard(page);
  await playDrive(page, 'eventful');
  await expect(page.getByText('Harsh braking cost you the most.')).toBeVisible();
  await expect(lines(page)).toHaveText(['−4', '−3', '−2', '0', '91']);

  await page.getByRole('button', { name: 'Events and details' }).click();
  const events = page.getByRole('button', { name: /^(Harsh|Over the)/ });
  await expect(events).toHaveText([/Harsh acceleration.*−3/, /Harsh brake.*−4/, /Over the estimated limit.*−2/]);
  await events.nth(1).click();
  await expect(page.getByRole('img', { name: /showing: Harsh brake/ })).toBeVisible();
  await expect(page.getByTestId('focused-pin')).toBeInViewport();
  await expectNoSpeed(page);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Delete drive' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Drive deleted')).toBeVisible();
  await expect(page).toHaveURL(/drives$/);
});

test('a drive with too little signal keeps its distance and has no score', async ({ page }) => {
  await onboard(page);
  await playDrive(page, 'poorSignal');
  await expect(page.getByText(/too little signal to score/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'No score' })).toBeVisible();
  await expect(page.getByTestId('drive-distance')).toHaveText(/^[678]\.\d km$/);
  await expect(lines(page)).toHaveCount(0);
  await expectNoSpeed(page);
});
