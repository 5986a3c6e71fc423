import { localDateAt, shiftDate } from '@driving-tracker/contract';
import type { Page } from '@playwright/test';
import { buildDrive, cruise, stop } from '../src/simulator/drives';
import { expect, onboard, openApp, openTab, playEvents } from './support';
import { test } from './support/datedServer';
import { addDrive } from './support/rivals';
import { authorizationOf, driveAndLeaveRecap, press, shown } from './support/social';

async function addEarlierDrive(page: Page, wednesday: number, daysBefore: number, distanceM: number) {
  const date = shiftDate(localDateAt(wednesday, 0), -daysBefore);
  await addDrive(page.request, await authorizationOf(page), date, distanceM);
}

test('acceptance 3: a passenger trip leaves the league and the streak', async ({ page, wednesday }) => {
  await onboard(page, { mode: 'Manual' });
  await addEarlierDrive(page, wednesday, 1, 28_000);
  // Started by hand, so that all 12 km are measured and none estimated.
  const { events, endedAt } = buildDrive({ startAt: wednesday, legs: [cruise(72, 600), stop(25)] });
  await playEvents(page, [
    { type: 'command', t: wednesday, command: 'start', source: 'manual' },
    ...events.filter(({ type }) => type === 'fix'),
    { type: 'command', t: endedAt, command: 'stop', source: 'manual' },
  ]);
  await expect(page).toHaveURL(/recap/);
  const recap = new URL(page.url()).pathname;
  await expect(shown(page, 'streak')).toHaveText('2 days');
  await shown(page, 'league-position').click();
  await expect(shown(page, 'my-row')).toContainText(/(39\.9|40\.0|40\.1) km/);

  await page.goto(recap);
  await page.getByRole('switch', { name: /I was a passenger/ }).click();
  await expect(shown(page, 'streak')).toHaveText('1 day');
  await shown(page, 'league-position').click();
  await expect(shown(page, 'my-row')).toContainText('28.0 km');
});

test('acceptance 9: a premium freeze carries a 6-day streak over a missed day', async ({
  page,
  wednesday,
  skipDays,
}) => {
  await onboard(page);
  for (const daysBefore of [5, 4, 3, 2, 1]) await addEarlierDrive(page, wednesday, daysBefore, 5000);
  await driveAndLeaveRecap(page);
  await openApp(page, '/paywall');
  await page.getByRole('button', { name: /Buy a month/ }).click();
  await press(page, 'Done');
  await openTab(page, 'Home');
  await expect(shown(page, 'streak')).toHaveText('6 days');
  await expect(page.getByText('Freeze ready')).toBeVisible();

  await skipDays(2);
  await openApp(page);
  await expect(page.getByText('Freeze used this week')).toBeVisible();
  await expect(shown(page, 'streak')).toHaveText('6 days');
});
