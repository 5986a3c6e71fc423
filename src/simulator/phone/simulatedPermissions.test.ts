import { describe, expect, it, vi } from 'vitest';
import type { PermissionKind, PhonePlatform } from '@/types/permissions';
import { createNodePhone } from '../createNodePhone';
import type { PromptAnswer } from './prompts';
import { freshInstall } from './systemSettings';

function install(platform: PhonePlatform, answers: Partial<Record<PermissionKind, PromptAnswer>> = {}) {
  const phone = createNodePhone({ system: freshInstall(platform), answerPrompts: (kind) => answers[kind] ?? 'allow' });
  const { read, request } = phone.device.permissions;
  async function locationAfter(...kinds: PermissionKind[]) {
    for (const kind of kinds) await request(kind);
    const { whileUsing, always } = await read();
    return [whileUsing.status, always.status];
  }
  return { phone, read, locationAfter };
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  it('goes from never asked to While Using to Always', async () => {
    const { locationAfter } = install(platform);
    expect(await locationAfter()).toEqual(['undetermined', 'undetermined']);
    expect(await locationAfter('whileUsing')).toEqual(['granted', 'undetermined']);
    expect(await locationAfter('always')).toEqual(['granted', 'granted']);
  });

  it('reports approximate location as granted', async () => {
    const { locationAfter, read } = install(platform, { whileUsing: 'approximate' });
    await locationAfter('whileUsing');
    expect(await read()).toMatchObject({ whileUsing: { status: 'granted' }, isPrecise: false });
  });

  it('leaves motion undetermined without the sensor', async () => {
    const { phone, locationAfter, read } = install(platform);
    phone.changeSettings({ hasMotionSensor: false });
    await locationAfter('motion');
    expect((await read()).motion.status).toBe('undetermined');
  });
});

describe('on iOS', () => {
  it('offers Always once, and forgets the refusal at the next launch', async () => {
    const { phone, locationAfter } = install('ios', { always: 'deny' });
    expect(await locationAfter('whileUsing', 'always')).toEqual(['granted', 'denied']);
    phone.kill();
    expect(await locationAfter()).toEqual(['granted', 'undetermined']);
    await locationAfter('always');
    expect(phone.promptsShown).toEqual(['whileUsing', 'always']);
  });

  it('does not offer Always again after a downgrade', async () => {
    const { phone, locationAfter } = install('ios');
    await locationAfter('whileUsing', 'always');
    phone.changeSettings({ location: 'whileUsing' });
    expect(await locationAfter('always')).toEqual(['granted', 'denied']);
  });

  it('shows no upgrade after Allow Once, which then lapses', async () => {
    const { phone, locationAfter } = install('ios', { whileUsing: 'once' });
    expect(await locationAfter('whileUsing', 'always')).toEqual(['granted', 'denied']);
    expect(phone.promptsShown).toEqual(['whileUsing']);
    phone.kill();
    expect(await locationAfter()).toEqual(['undetermined', 'undetermined']);
  });

  it('reads as denied while location services are off', async () => {
    const { phone, locationAfter } = install('ios');
    phone.changeSettings({ location: 'always', locationServicesOn: false });
    expect(await locationAfter()).toEqual(['denied', 'denied']);
  });
});

describe('on Android', () => {
  it('stops asking after a second refusal', async () => {
    const { phone, locationAfter, read } = install('android', { whileUsing: 'deny' });
    await locationAfter('whileUsing');
    expect((await read()).whileUsing).toEqual({ status: 'denied', canAskAgain: true });
    await locationAfter('whileUsing', 'whileUsing');
    expect((await read()).whileUsing).toEqual({ status: 'denied', canAskAgain: false });
    expect(phone.promptsShown).toHaveLength(2);
  });

  it('keeps its grants while location services are off', async () => {
    const { phone, locationAfter } = install('android');
    phone.changeSettings({ location: 'always', locationServicesOn: false });
    expect(await locationAfter()).toEqual(['granted', 'granted']);
  });
});

it('holds a request open until a person answers', async () => {
  const phone = createNodePhone({ system: freshInstall('ios') });
  const asking = phone.device.permissions.request('motion');
  await vi.waitUntil(phone.prompt.get);
  phone.prompt.get()?.answer('deny');
  await asking;
  expect(phone.prompt.get()).toBeNull();
  expect(phone.system.get().motion).toBe('denied');
});
