import { expect } from '@playwright/test';
import { dictionaries } from '../../src/i18n';
import { carPhoto } from './carPhotos';
import { openApp } from './driver';
import { answerPrompt, chooseSetting, playDrive, setOnline } from './phone';
import { addFriend, addRivals } from './rivals';
import { authorizationOf, shown } from './social';
import { createTourGuide, type TourPlan } from './tourGuide';

const DAYS_TO_NEXT_WEEK = 6;
// Both tours use one server, so each adds its language to a handle.
const RIVALS = ['WWWWWWWWWWWWWWWWWW', 'night_owl', 'Mika', 'slow_lane', 'K', 'ana', 'ben', 'cy', 'dee', 'eli', 'flo'];

/** Uses the whole app as a new driver, and calls `inspect` at each screen, sheet and state. */
export async function tourApp(plan: TourPlan) {
  const { page, language, skipDays, inspect } = plan;
  const { common, onboarding, recording, home, drive, history, league, friends, premium, settings, account, photo } =
    dictionaries[language];
  const { press, back, tab, see, visit } = createTourGuide(plan);

  async function signUp() {
    await page.addInitScript((text) => (localStorage.settings ??= text), JSON.stringify({ language }));
    await openApp(page);
    await see('welcome', onboarding.pitch);
    await press(common.continue);
    await see('welcome-error', onboarding.handle.tooShort);
    await page.getByRole('textbox').fill(`MMMMMMMMMMMMMMMMM_${language}`);
    await press(common.continue);
    await page.getByRole('radio').first().click();
    await see('pick-car', onboarding.car.title);
    await press(common.continue);
    await see('pick-mode', onboarding.mode.title);
    await press(common.continue);
    for (const kind of ['motion', 'whileUsing', 'always', 'notifications'] as const) {
      await see(`why-${kind}`, recording.why[kind].help);
      await press(common.continue);
      await answerPrompt(page, kind === 'always' ? 'deny' : 'allow');
    }
    await see('last-step', onboarding.account.title);
    await press(onboarding.account.create);
  }

  async function seeEmptyApp() {
    await see('home-banner', home.drives(0));
    await visit('health-fault', home.mode(recording.modes.auto.name), recording.health.sensors);
    await chooseSetting(page, 'Location', 'Always');
    await tab('drives');
    await see('drives-empty', history.empty.help);
    await visit('week-empty', history.recap.title, history.recap.empty.help);
    await visit('stats-locked', history.stats.title, premium.lockedStats.help);
    await tab('league');
    await see('league-empty', league.unseated.title);
    await tab('friends');
    await see('friends-empty', friends.empty.help);
    await visit('invite', friends.invite.action, friends.invite.copy, common.close);
    await visit('enter-code', friends.redeem.action, friends.redeem.help, common.close);
  }

  async function seeDrive() {
    await playDrive(page, 'eventful');
    await see('recap', league.change.joined);
    await press(drive.seeDetail);
    await press(new RegExp(`^${drive.events.harshBrake}`));
    await see('detail', drive.map.wholeRoute);
    await visit('delete-drive', drive.remove.label, drive.remove.help, common.cancel);
    await visit('guide', drive.guide.title, drive.guide.costs);
    await visit('share', common.share, history.share.note);
    await back();
    await back();
  }

  async function seeBoards() {
    const handles = RIVALS.map((name) => name + language);
    const today = await page.evaluate(() => new Date().toISOString().slice(0, 10));
    const rivals = await addRivals(page.request, handles, today);
    for (const [index, status] of ['driving', 'parked', 'idle'].entries()) {
      await addFriend(page.request, await authorizationOf(page), rivals[index], status);
    }
    await openApp(page, '/friends');
    await see('friends', friends.statuses.driving);
    await press(handles[0]);
    await see('driver', friends.remove.action);
    await visit('report', friends.report.action, friends.report.send, common.close);
    await tab('league');
    await press(handles[3]);
    await press(friends.block.action);
    await see('block', friends.block.help);
    await press(friends.block.action);
    await expect(page.getByRole('dialog')).toBeHidden();
    await see('league', league.hiddenDriver);
  }

  async function seePremium() {
    await tab('settings');
    await press(premium.see);
    await see('paywall', premium.buy.monthly('$2.99'));
    await press(premium.buy.monthly('$2.99'));
    await see('paywall-bought', premium.bought);
    await press(common.done);
    await visit('end-premium', premium.cancel, premium.cancelHelp, common.cancel);
    await visit('stats', history.stats.title, history.stats.note);
  }

  async function seeSettings() {
    await see('settings', settings.about);
    await visit('health', recording.health.title, recording.health.outcomes.kept);
    await press(recording.carConnect.link);
    await press(recording.carConnect.openShortcuts);
    await see('car-connect', recording.carConnect.shortcutsNeedsPhone);
    await back();
    await visit('blocked', account.blocked.title, account.blocked.help);
    await visit('delete-account', account.deletion.title, account.deletion.warning);
    await visit('privacy', settings.privacy.title, settings.privacy.headline);
    await press(settings.licences.title);
    await see('licences', settings.licences.intro);
    await page.getByRole('button', { name: /^@/ }).first().click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await inspect('licence');
    await press(common.close);
    await back();
    await press(settings.car.title);
    await see('car', photo.whoSees);
    await press(photo.add);
    await see('car-photo', photo.intro.help);
    const chooser = page.waitForEvent('filechooser');
    await press(photo.library);
    await (await chooser).setFiles(await carPhoto([0.39, 0.68, 0.22, 0.08]));
    await see('car-photo-blurred', photo.someFound);
    await back();
    await back();
  }

  async function seeOfflineTrip() {
    await tab('drives');
    await page.getByRole('switch').first().click();
    await see('drives', history.passenger);
    await press(history.recap.title);
    await see('week', history.recap.rank);
    await visit('share-week', common.share, history.share.note);
    await back();
    await setOnline(page, false);
    await tab('home');
    await press(home.start);
    await expect(shown(page, 'live-time')).toBeVisible();
    await see('home-recording', home.live.help);
    await openApp(page, '/league');
    await see('league-offline', account.failures.offline);
    await openApp(page, '/nowhere');
    await see('not-found', common.notFound.help);
  }

  await signUp();
  await seeEmptyApp();
  await seeDrive();
  await seeBoards();
  await skipDays(DAYS_TO_NEXT_WEEK);
  await openApp(page);
  await see('home', home.standingBy.auto);
  await playDrive(page);
  await expect(shown(page, 'drive-distance')).toBeVisible();
  await back();
  await seePremium();
  await seeSettings();
  await seeOfflineTrip();
}
