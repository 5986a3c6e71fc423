import { dictionaries } from '../../src/i18n';
import { onboard, openApp, openTab, uniqueHandle } from './driver';
import { chooseSetting, playDrive } from './phone';
import { inviteCodeFrom, signUp } from './rivals';
import { createTourGuide, type TourPlan } from './tourGuide';

const LANGUAGE_NAMES = { en: 'English', ja: '日本語' };
/** From the Wednesday: last week, and still in the free history. */
const DAYS_TO_LAST_WEEK = 4;

/** What the main tour does not reach: Android's screens, refusals, old drives and links from outside. */
export async function tourSidePaths(plan: TourPlan) {
  const { page, language, skipDays } = plan;
  const { common, recording, drive, history, friends, premium, account } = dictionaries[language];
  const { press, back, tab, see, visit } = createTourGuide(plan);

  async function seeOldDrive() {
    const refusal = { code: 'impossible_summary', message: 'Too far' };
    await page.route('**/trips/summary', (route) => route.fulfill({ status: 422, json: refusal }));
    await tab('home');
    await playDrive(page, 'poorSignal', { daysAgo: DAYS_TO_LAST_WEEK });
    await see('recap-no-score', drive.verdict.noSignal);
    await page.getByRole('switch', { name: drive.passenger.label }).click();
    await see('passenger-for-good', drive.passenger.warnHelp);
    await press(common.cancel);
    await back();
    await tab('settings');
    await see('set-aside', account.failures.impossible_summary);
    await tab('drives');
    await press(history.edit);
    await see('drives-editing', history.recap.title);
    await skipDays(DAYS_TO_LAST_WEEK);
    await openApp(page, '/drives');
    await see('drives-locked', premium.olderDrives.help);
  }

  async function seeAndroid() {
    await chooseSetting(page, 'System', 'Android');
    await tab('settings');
    await visit('blocked-empty', account.blocked.title, account.blocked.emptyHelp);
    await press(recording.carConnect.link);
    await press(recording.carConnect.chooseCar);
    await see('bluetooth-devices', recording.carConnect.pairedLabel);
    await visit('bluetooth-car', 'Simulated car', recording.carConnect.chosenHelp);
    await tab('home');
    await chooseSetting(page, 'Location', 'Never');
    await see('location-refused', recording.requirements.whileUsing.fault);
    await visit('why-again', recording.remedies.prompt, recording.why.whileUsing.android, common.close);
  }

  async function seeLinks() {
    const { headers } = await signUp(page.request, uniqueHandle());
    const code = await inviteCodeFrom(page.request, headers);
    await page.route('**/i/*', async (route) =>
      route.fulfill({ response: await route.fetch({ headers: { 'accept-language': language } }) }),
    );
    await page.goto(`/i/${code}`);
    await see('invite-page', code);
    await page.getByRole('link').last().click();
    await see('invite-link', friends.redeem.help);
    await page.getByRole('textbox').fill('ZZZZZZZZ');
    await press(friends.redeem.accept);
    await see('invite-expired', account.failures.invite_expired);
    await openApp(page, '/drive/gone');
    await see('drive-missing', drive.missing.help);
    await openApp(page, '/share?tripId=gone');
    await see('share-missing', history.share.missing.help);
  }

  await onboard(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: LANGUAGE_NAMES[language] }).click();
  await seeOldDrive();
  await seeAndroid();
  await seeLinks();

  // This screen cannot read the settings, so it speaks the phone's language.
  await page.context().route('**/*.wasm', (route) => route.abort());
  await openApp(page);
  await see('start-failed', dictionaries.en.common.startFailed.help);
}
