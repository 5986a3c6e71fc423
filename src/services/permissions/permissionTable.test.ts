import { describe, expect, test } from 'vitest';
import { assessReadiness } from '@/recording/readiness/assessReadiness';
import { reviseSpentPrompts, type SpentPrompts } from '@/recording/readiness/prompts';
import { combinations } from '@/recording/readiness/testing/combinations';
import type { Requirement } from '@/recording/readiness/types';
import { createNodePhone } from '@/simulator/createNodePhone';
import { afterAnswer, willPrompt } from '@/simulator/phone/prompts';
import { freshInstall, snapshotOf, type SystemSettings } from '@/simulator/phone/systemSettings';
import type { RecordingMode } from '@/types/sensing';
import { launchApp } from './testing/launchApp';

const MODES: RecordingMode[] = ['auto', 'manual', 'carconnect'];

const PHONES = combinations({
  platform: ['ios', 'android'],
  location: ['notAsked', 'never', 'once', 'whileUsing', 'always'],
  isPrecise: [true, false],
  locationServicesOn: [true, false],
  motion: ['undetermined', 'denied', 'granted'],
  notifications: ['undetermined', 'denied', 'granted'],
} as const);

/** What a driver does on the Settings page that the banner names. */
const SWITCHES: Partial<Record<Requirement, Partial<SystemSettings>>> = {
  locationServices: { locationServicesOn: true },
  whileUsing: { location: 'whileUsing' },
  precise: { isPrecise: true },
  motion: { motion: 'granted' },
  always: { location: 'always' },
  notifications: { notifications: 'granted' },
};

/** Does as the banner says until it says no more, and returns what was mended, in order. */
function followSteps(mode: RecordingMode, system: SystemSettings, spent: SpentPrompts, mended: Requirement[] = []) {
  const phone = snapshotOf(system);
  const stillSpent = reviseSpentPrompts(spent, phone);
  const { fault } = assessReadiness(mode, phone, stillSpent);
  if (!fault) return mended;
  const { requirement, remedy } = fault;
  const next = [...mended, requirement];
  if (mended.filter((each) => each === requirement).length > 1) throw new Error(`No end to ${next.join(', ')}`);
  if (remedy.type !== 'prompt') return followSteps(mode, { ...system, ...SWITCHES[requirement] }, stillSpent, next);
  const answered = willPrompt(system, remedy.kind) ? afterAnswer(system, remedy.kind, 'allow') : system;
  return followSteps(mode, answered, [...stillSpent, remedy.kind], next);
}

describe.each(MODES)('in %s mode, on every phone', (mode) => {
  test.each([0, 1, 2])('each step mends what it names, after %i refusals of whatever is denied', (count) => {
    for (const settings of PHONES) {
      const refusals = {
        motion: settings.motion === 'denied' ? count : 0,
        whileUsing: settings.location === 'never' ? count : 0,
        always: settings.location === 'whileUsing' ? count : 0,
        notifications: settings.notifications === 'denied' ? count : 0,
      };
      const wasAlwaysRequested = refusals.always > 0;
      const system = { ...freshInstall(settings.platform), ...settings, refusals, wasAlwaysRequested };
      const mended = followSteps(mode, system, wasAlwaysRequested ? ['always'] : []);

      // iOS hides Allow Once, and swallows the upgrade. Only then does a prompt do nothing, and Settings comes next.
      const isSwallowed = mode === 'auto' && settings.platform === 'ios' && settings.location === 'once';
      const repeated = mended.filter((requirement, i) => mended.indexOf(requirement) !== i);
      expect(repeated, JSON.stringify(settings)).toEqual(isSwallowed ? ['always'] : []);
      if (mode !== 'auto') expect(mended).not.toContain('always');
    }
  });

  test('a trip starts from just what the permissions allow, and the mode stays', { timeout: 60_000 }, async () => {
    // Being unasked and being refused differ only in the next step, which the test above covers.
    const answered = PHONES.filter(({ motion, notifications }) => ![motion, notifications].includes('undetermined'));
    for (const system of answered) {
      const canRecord =
        system.locationServicesOn && system.isPrecise && !['notAsked', 'never'].includes(system.location);
      const isAlways = canRecord && system.location === 'always';
      const mayNotify = system.notifications === 'granted';
      const byMotion = mode === 'auto' && isAlways && system.motion === 'granted';
      expect(await tryEveryStart(mode, system), JSON.stringify(system)).toEqual({
        byMotion,
        byCar: isAlways,
        notices: isAlways || !mayNotify ? [] : [canRecord ? 'tapToStart' : 'permissionLost'],
        // A mode whose own way of starting fails in silence must say so beforehand.
        hasBanner: !canRecord || (mode === 'auto' && !byMotion) || (mode === 'carconnect' && !isAlways && !mayNotify),
        byButton: canRecord,
        mode,
      });
    }
  });
});

/** A drive and then the car's start with the app off screen, and last the button. */
async function tryEveryStart(mode: RecordingMode, system: Partial<SystemSettings>) {
  const phone = createNodePhone({ system });
  const { readiness, recorder, settings } = await launchApp(phone, mode);
  async function starts(attempt: () => Promise<void>) {
    await attempt();
    return phone.requested.get().level === 'recording';
  }
  async function stop() {
    await phone.advance(60_000);
    await recorder.command('stop', 'manual');
  }

  phone.isForeground.set(false);
  await phone.deliver({ type: 'activity', t: phone.clock.now(), activity: 'automotive', confidence: 'high' });
  const byMotion = await starts(() => phone.advance(75_000));
  await stop();
  await phone.advance(1000);
  const byCar = await starts(() => phone.command('start', 'carconnect'));
  const notices = phone.notices.get().map(({ kind }) => kind);
  await stop();
  phone.isForeground.set(true);
  const byButton = await starts(() => recorder.command('start', 'manual'));
  const hasBanner = (readiness.get().fault?.stake ?? 'comfort') !== 'comfort';
  return { byMotion, byCar, notices, hasBanner, byButton, mode: settings.get().mode };
}
