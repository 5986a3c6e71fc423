import { describe, expect, test } from 'vitest';
import type { PermissionKind, PermissionSnapshot, PermissionStatus, PhonePlatform } from '@/types/permissions';
import type { RecordingMode } from '@/types/sensing';
import { assessReadiness } from './assessReadiness';
import { PROMPT_ORDER, type SpentPrompts } from './prompts';
import { combinations } from './testing/combinations';
import type { Readiness } from './types';

const granted: PermissionStatus = { status: 'granted', canAskAgain: true };
const unasked: PermissionStatus = { status: 'undetermined', canAskAgain: true };
const denied: PermissionStatus = { status: 'denied', canAskAgain: false };
const deniedForNow: PermissionStatus = { status: 'denied', canAskAgain: true };

const phoneWith = (platform: PhonePlatform, changes: Partial<PermissionSnapshot>): PermissionSnapshot => ({
  platform,
  motion: granted,
  whileUsing: granted,
  always: granted,
  notifications: granted,
  hasMotionSensor: true,
  isPrecise: true,
  locationServicesOn: true,
  isBatteryLimited: false,
  ...changes,
});

/** What starts a trip, then the next step, then its alternative. */
function summarise({ canRecord, canStartByItself, fault, alternative }: Readiness): string {
  const works = canStartByItself ? 'itself' : canRecord ? 'button' : 'nothing';
  if (!fault) return works;
  const { requirement, remedy, stake } = fault;
  const step = `${requirement} by ${remedy.type === 'settings' ? `${remedy.page} settings` : remedy.type}`;
  return `${works}: ${stake === 'comfort' ? 'advise ' : ''}${step}${alternative ? ` or ${alternative.type}` : ''}`;
}

type Outcomes = [auto: string, manual: string, carconnect: string];
type State = [name: string, phone: Partial<PermissionSnapshot>, spent: PermissionKind[], outcomes: Outcomes];

const inEveryMode = (outcome: string): Outcomes => [outcome, outcome, outcome];
const inAuto = (outcome: string): Outcomes => [outcome, 'button', 'button'];
const motionBy = (step: string): Outcomes => [
  `button: motion by ${step} or switchToManual`,
  `button: advise motion by ${step}`,
  `button: advise motion by ${step}`,
];
const noticesBy = (step: string): Outcomes => [
  `itself: advise notifications by ${step}`,
  `button: advise notifications by ${step}`,
  `button: advise notifications by ${step}`,
];

const ASK_ALWAYS = inAuto('button: always by prompt or switchToManual');
const SET_ALWAYS = inAuto('button: always by app settings or switchToManual');
const ASK_LOCATION = inEveryMode('nothing: whileUsing by prompt');
const SET_LOCATION = inEveryMode('nothing: whileUsing by app settings');
const SET_PRECISE = inEveryMode('nothing: precise by app settings');
const SET_SERVICES = inEveryMode('nothing: locationServices by locationServices settings');
const NEVER_ASKED = { motion: unasked, whileUsing: unasked, always: unasked, notifications: unasked };

const ON_BOTH: State[] = [
  ['never asked', NEVER_ASKED, [], ASK_LOCATION],
  ['Always', {}, [], inAuto('itself')],
  ['While Using or a one-time grant, with Always still to ask', { always: unasked }, [], ASK_ALWAYS],
  ['Always refused', { always: denied }, ['always'], SET_ALWAYS],
  ['location denied', { whileUsing: denied, always: denied }, [], SET_LOCATION],
  ['approximate under Always', { isPrecise: false }, [], SET_PRECISE],
  ['approximate under While Using', { isPrecise: false, always: unasked }, [], SET_PRECISE],
  ['motion never asked', { motion: unasked }, [], motionBy('prompt')],
  ['motion denied', { motion: denied }, [], motionBy('app settings')],
  ['motion and Always denied', { motion: denied, always: denied }, ['always'], motionBy('app settings')],
  ['motion and location denied', { motion: denied, whileUsing: denied, always: denied }, [], SET_LOCATION],
  [
    'no motion sensor',
    { hasMotionSensor: false, motion: unasked },
    [],
    inAuto('button: motionSensor by switchToManual'),
  ],
  ['notifications never asked', { notifications: unasked }, [], noticesBy('prompt')],
  ['notifications denied', { notifications: denied }, [], noticesBy('app settings')],
  [
    'While Using without notifications',
    { always: denied, notifications: denied },
    ['always'],
    [
      SET_ALWAYS[0],
      'button: advise notifications by app settings',
      'button: notifications by app settings or switchToManual',
    ],
  ],
];

const STATES: Record<PhonePlatform, State[]> = {
  ios: [
    ...ON_BOTH,
    ['Always refused or downgraded, after a relaunch', { always: unasked }, ['always'], SET_ALWAYS],
    ['Allow Once lapsed', { whileUsing: unasked, always: unasked }, [], ASK_LOCATION],
    ['While Using after Allow Once swallowed the upgrade, in the same process', { always: denied }, [], SET_ALWAYS],
    ['services off', { locationServicesOn: false, whileUsing: denied, always: denied }, [], SET_SERVICES],
  ],
  android: [
    ...ON_BOTH,
    ['Always refused once', { always: deniedForNow }, ['always'], SET_ALWAYS],
    ['downgraded from all the time', { always: deniedForNow }, [], ASK_ALWAYS],
    ['location refused once', { whileUsing: deniedForNow, always: unasked }, ['whileUsing'], SET_LOCATION],
    [
      'revoked, lapsed or reset',
      { whileUsing: deniedForNow, always: deniedForNow },
      [],
      inEveryMode('nothing: whileUsing by prompt or settings'),
    ],
    ['motion refused once', { motion: deniedForNow }, ['motion'], motionBy('app settings')],
    ['motion reset', { motion: deniedForNow }, [], motionBy('prompt')],
    ['services off', { locationServicesOn: false }, [], SET_SERVICES],
    ['battery optimised', { isBatteryLimited: true }, [], inAuto('itself: advise battery by battery settings')],
  ],
};

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test.each(STATES[platform])('%s', (_name, changes, spent, outcomes) => {
    const modes = ['auto', 'manual', 'carconnect'] as const;
    const phone = phoneWith(platform, changes);
    expect(modes.map((mode) => summarise(assessReadiness(mode, phone, spent)))).toEqual(outcomes);
  });

  test('onboarding asks for motion, then While Using, and only then Always', () => {
    const prompts = (changes: Partial<PermissionSnapshot>) =>
      assessReadiness('auto', phoneWith(platform, { ...NEVER_ASKED, ...changes }), []).prompts;
    expect(prompts({})).toEqual(['motion', 'whileUsing', 'notifications']);
    expect(prompts({ motion: granted, whileUsing: granted })).toEqual(['always', 'notifications']);
    expect(prompts({ motion: denied, whileUsing: granted })).toEqual(['notifications']);
    expect(prompts({ hasMotionSensor: false, whileUsing: granted })).toEqual(['notifications']);
  });
});

const ANY_STATUS = [granted, unasked, denied, deniedForNow];

const EVERY_REPORT = combinations({
  platform: ['ios', 'android'] as const,
  motion: ANY_STATUS,
  whileUsing: ANY_STATUS,
  always: ANY_STATUS,
  notifications: ANY_STATUS,
  hasMotionSensor: [true, false],
  isPrecise: [true, false],
  locationServicesOn: [true, false],
  isBatteryLimited: [true, false],
});

function brokenRules(mode: RecordingMode, phone: PermissionSnapshot, spent: SpentPrompts): string[] {
  const { canRecord, canStartByItself, fault, alternative, checks, prompts } = assessReadiness(mode, phone, spent);
  const hasLocation = phone.locationServicesOn && phone.isPrecise && phone.whileUsing === granted;
  const isEquipped = phone.hasMotionSensor && phone.motion === granted && phone.always === granted;
  const isHalted = mode === 'auto' && hasLocation && !isEquipped;
  const offersManual = [fault?.remedy.type, alternative?.type].includes('switchToManual');
  const offersSettings = [fault?.remedy.type, alternative?.type].includes('settings');
  const rules = {
    'recording needs precise location, and nothing else': canRecord === hasLocation,
    'starting by itself also needs motion and Always':
      canStartByItself === (mode === 'auto' && hasLocation && isEquipped),
    'what stops every trip is named first': (fault?.stake === 'recording') === !hasLocation,
    'denied location links to Settings': phone.whileUsing.status !== 'denied' || offersSettings,
    'halted automatic mode says so, and offers Manual': !isHalted || (fault?.stake === 'mode' && offersManual),
    'working automatic mode raises no banner': !canStartByItself || !fault || fault.stake === 'comfort',
    'only automatic mode wants Always': mode === 'auto' || checks.every(({ requirement }) => requirement !== 'always'),
    'Always is never asked first': !prompts.includes('always') || (mode === 'auto' && phone.whileUsing === granted),
    'nothing granted is asked for': prompts.every((kind) => phone[kind] !== granted),
  };
  return Object.entries(rules).flatMap(([rule, holds]) => (holds ? [] : [`${rule}: ${JSON.stringify(phone)}`]));
}

test.each(['auto', 'manual', 'carconnect'] as const)('%s mode keeps the rules, whatever the phone reports', (mode) => {
  for (const spent of [[], PROMPT_ORDER]) {
    expect(EVERY_REPORT.flatMap((phone) => brokenRules(mode, phone, spent)).slice(0, 3)).toEqual([]);
  }
});
