import { randomUUID } from 'node:crypto';
import { weekOfDate } from '@driving-tracker/contract';
import type { Page } from '@playwright/test';
import { buildDrive, cruise, stop } from '../src/simulator/drives';
import { expect, onboard, openApp, openTab, playEvents } from './support';
import { test } from './support/datedServer';
import { authorizationOf, driveAndLeaveRecap, press, shown } from './support/social';

async function addEarlierDrive(page: Page, date: string, distanceM: number) {
  const summary = { tripId: randomUUID(), weekId: weekOfDate(date), distanceM, durationS: 1800, score: 95 };
  const data = { ...summary, endedAt: `${date}T09:00:00+00:00` };
  await expect(await page.request.post('/trips/summary', { data, headers: await authorizationOf(page) })).toBeOK();
}

test('acceptance 3: a passenger trip leaves the league and the streak', async ({ page, travelTo }) => {
  await travelTo('2027-03-03T12:00:00Z');
  await onboard(page, { mode: 'Manual' });
  await addEarlierDrive(page, '2027-03-02', 28_000);
  // Started by hand, so that all 12 km are measured and none estimated.
  const startAt = Date.UTC(2027, 2, 3);
  const { events, endedAt } = buildDrive({ startAt, legs: [cruise(72, 600), stop(25)] });
  await playEvents(page, [
    { type: 'command', t: startAt, command: 'start', source: 'manual' },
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

test('acceptance 9: a premium freeze carries a 6-day streak over a missed day', async ({ page, travelTo }) => {
  await travelTo('2027-03-16T12:00:00Z');
  await onboard(page);
  for (const day of [11, 12, 13, 14, 15]) await addEarlierDrive(page, `2027-03-${day}`, 5000);
  await driveAndLeaveRecap(page);
  await openApp(page, '/paywall');
  await page.getByRole('button', { name: /Buy a month/ }).click();
  await press(page, 'Done');
  await openTab(page, 'Home');
  await expect(shown(page, 'streak')).toHaveText('6 days');
  await expect(page.getByText('Freeze ready')).toBeVisible();

  await travelTo('2027-03-18T12:00:00Z');
  await openApp(page);
  await expect(page.getByText('Freeze used this week')).toBeVisible();
  await expect(shown(page, 'streak')).toHaveText('6 days');
});
