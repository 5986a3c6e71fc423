import { expect, onboard, openApp, openTab, setOnline } from './support';
import { test } from './support/datedServer';
import { readPhoneDatabase } from './support/phoneDatabase';
import { authorizationOf, befriend, createInvite, driveAndLeaveRecap, press, shown } from './support/social';

test('acceptance 6: a friend sees Driving within 30 s, and no place', async ({ page, newPhone }) => {
  const friend = await newPhone();
  const [handle] = await Promise.all([onboard(page, { mode: 'Manual' }), onboard(friend)]);
  await befriend(friend, page);
  await Promise.all([page.waitForResponse('**/presence'), press(page, 'Share status')]);
  // Freshly fetched, so the whole wait for the next poll lies ahead.
  await openApp(friend, '/friends');
  await expect(shown(friend, 'driver-row')).toContainText('Parked');
  await openTab(page, 'Home');
  await press(page, 'Start trip');
  await expect(shown(friend, 'driver-row')).toHaveText(`1${handle}Driving0.0 km`, { timeout: 30_000 });
});

test('acceptance 8: a drive recorded offline reaches the league on reconnecting', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'League');
  await expect(page.getByRole('heading', { name: 'No league yet this week' })).toBeVisible();
  await setOnline(page, false);
  await driveAndLeaveRecap(page);
  await page.reload();
  await expect(page.getByRole('status').filter({ hasText: /Updated .* ago/ })).toBeVisible();
  await expect(shown(page, 'my-row')).toHaveCount(0);

  await setOnline(page, true);
  await expect(shown(page, 'my-row')).toContainText(/(7\.9|8\.0|8\.1) km/);
  await expect(page.getByText(/Updated .* ago/)).toHaveCount(0);
});

test('acceptance 10: a blocked friend leaves Friends and is hidden in the league', async ({ page, newPhone }) => {
  const friend = await newPhone();
  const [, handle] = await Promise.all([onboard(page), onboard(friend)]);
  await Promise.all([driveAndLeaveRecap(page), driveAndLeaveRecap(friend)]);
  await befriend(friend, page);
  await openTab(page, 'League');
  await expect(shown(page, 'driver-row').filter({ hasText: handle })).toBeVisible();

  await openTab(page, 'Friends');
  await shown(page, 'driver-row').click();
  await press(page, 'Block');
  await expect(page.getByText(/Any friendship ends/)).toBeVisible();
  await press(page, 'Block');
  await expect(page.getByText('No friends yet')).toBeVisible();
  await openTab(page, 'League');
  await expect(shown(page, 'driver-row').filter({ hasText: 'Hidden driver' })).toHaveCount(1);
  await expect(page.getByText(handle)).toHaveCount(0);
});

test('acceptance 11: deleting the account returns to onboarding with nothing left', async ({ page }) => {
  const handle = await onboard(page);
  await driveAndLeaveRecap(page);
  expect(Object.keys(await readPhoneDatabase(page))).toEqual(expect.arrayContaining(['trips', 'track_points']));
  await openApp(page);
  const headers = await authorizationOf(page);
  await expect(await page.request.get('/me', { headers })).toBeOK();
  await openTab(page, 'Settings');
  await press(page, 'Delete account');
  await page.getByRole('textbox', { name: 'Your handle' }).fill(handle);
  await press(page, 'Delete my account');

  await expect(page).toHaveURL(/onboarding/);
  await expect.poll(async () => (await page.request.get('/me', { headers })).status()).toBe(401);
  const stored = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => /^(account|boards|friends|settings|sync)/.test(key)));
  await expect.poll(stored).toEqual([]);
  await expect(page.getByRole('textbox', { name: 'Handle', exact: true })).toBeEmpty();
  expect(await readPhoneDatabase(page)).toEqual({});

  // The phone's permissions are already given, so onboarding asks for none.
  await openApp(page);
  await page.getByRole('textbox', { name: 'Handle', exact: true }).fill(handle);
  for (const name of ['Continue', 'Skip', 'Continue', 'Create account']) await press(page, name);
  await openTab(page, 'Drives');
  await expect(page.getByRole('heading', { name: 'No drives yet' })).toBeVisible();
});

test('an invite link opened before onboarding makes a friend after it', async ({ page, newPhone }) => {
  const handle = await onboard(page);
  const guest = await newPhone();
  await openApp(guest, `/invite/${await createInvite(page)}`);
  await expect(guest).toHaveURL(/onboarding/);
  await onboard(guest, { landsOn: 'Accept invite' });
  await press(guest, 'Accept invite');
  await expect(shown(guest, 'driver-row')).toContainText(handle);
});
