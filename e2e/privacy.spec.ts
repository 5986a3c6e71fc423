import { SAMPLE_ORIGIN } from '../src/simulator/drives';
import { expect, onboard, openTab, playDrive } from './support';
import { test } from './support/datedServer';
import { readPhoneDatabase } from './support/phoneDatabase';
import { befriend, driveAndLeaveRecap, fieldsOf, press, recordTraffic, shown } from './support/social';

const SUMMARY_FIELDS = ['distanceM', 'durationS', 'endedAt', 'score', 'tripId', 'weekId'];
const OTHER_SENT_FIELDS = 'handle signUpKey carArtId mode units mapStyle statusSharing isPremium utcOffsetMin status';

test('acceptance 4: speed reaches neither the server nor a friend', async ({ page, newPhone }) => {
  const friend = await newPhone();
  const [driverTraffic, friendTraffic] = [recordTraffic(page), recordTraffic(friend)];
  const [handle] = await Promise.all([onboard(page), onboard(friend)]);
  await playDrive(page, 'eventful');
  const distance = await page.getByTestId('drive-distance').innerText();
  await press(page, 'Events and details');
  await expect(page.getByText('Over the estimated limit', { exact: true })).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Back');
  await befriend(page, friend);
  await expect(shown(friend, 'driver-row')).toHaveText(`1${handle}${distance}`);

  const [ofDriver, ofFriend] = [await driverTraffic(), await friendTraffic()];
  const summary = ofDriver.find(({ call }) => call === 'POST /trips/summary')?.request;
  expect(fieldsOf(summary).sort()).toEqual(SUMMARY_FIELDS);
  for (const { call, request, reply } of [...ofDriver, ...ofFriend]) {
    expect(fieldsOf([request, reply]).join(), call).not.toMatch(/speed|mps|kmh|mph|pace|magnitude/i);
  }
  // A duration beside a distance would give the speed away.
  const seenByFriend = fieldsOf(ofFriend.map(({ reply }) => reply));
  expect(seenByFriend).toContain('distanceM');
  expect(seenByFriend.join()).not.toMatch(/duration|tripId|endedAt/i);
});

test('acceptance 5: no coordinate leaves the phone', async ({ page, baseURL }) => {
  const traffic = recordTraffic(page);
  await onboard(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /Share driving status/ }).click();
  await driveAndLeaveRecap(page);
  await openTab(page, 'League');
  await expect(shown(page, 'my-row')).toBeVisible();

  const exchanges = await traffic();
  expect(exchanges.map(({ call }) => call)).toEqual(expect.arrayContaining(['POST /trips/summary', 'POST /presence']));
  const coordinate = new RegExp(`(${Math.trunc(SAMPLE_ORIGIN.lat)}|${Math.trunc(SAMPLE_ORIGIN.lon)})\\.\\d{4}`);
  for (const { call, sent, request, reply } of exchanges) {
    expect(sent.startsWith(`["${baseURL}/`), call).toBe(true);
    expect([...SUMMARY_FIELDS, ...OTHER_SENT_FIELDS.split(' ')], call).toEqual(
      expect.arrayContaining(fieldsOf(request)),
    );
    expect(sent + JSON.stringify(reply), call).not.toMatch(coordinate);
    expect(fieldsOf(reply).join(), call).not.toMatch(/\b(lat|lon|lng)|coord|route|point/i);
  }
  // The same search does find the route where it is kept.
  expect(JSON.stringify((await readPhoneDatabase(page)).track_points)).toMatch(coordinate);
});
