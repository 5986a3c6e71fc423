import { z } from 'zod';
import { assessReadiness } from '@/recording/readiness/assessReadiness';
import { PROMPT_ORDER, reviseSpentPrompts, type SpentPrompts } from '@/recording/readiness/prompts';
import type { Readiness } from '@/recording/readiness/types';
import type { PermissionKind, PermissionSnapshot } from '@/types/permissions';
import { createObservable, type Observable } from '@/utils/observable';
import { createSerial } from '@/utils/serial';
import type { Device } from '../device.types';
import type { AllowanceSource, RecorderAllowance } from '../recorder/types';
import type { SettingsStore } from '../settings/settings';
import { openStoredValue } from '../storage/storedValue';

export interface ReadinessState extends Readiness, Pick<PermissionSnapshot, 'platform'> {}

export interface ReadinessService extends Observable<ReadinessState> {
  allowance: AllowanceSource;
  /** Shows the system's prompt, and resolves when its answer has been read. */
  ask: (kind: PermissionKind) => Promise<void>;
  /** A refresh waits for `follower`, so that it can finish within a background wake. */
  follow: (follower: () => Promise<void>) => void;
}

interface Dependencies {
  device: Pick<Device, 'permissions' | 'keyValue' | 'isForeground'>;
  settings: SettingsStore;
}

const spentSchema = z.array(z.enum(PROMPT_ORDER));

export async function openReadiness({ device, settings }: Dependencies): Promise<ReadinessService> {
  const saved = await openStoredValue<SpentPrompts>(device.keyValue, 'spentPrompts', spentSchema, []);
  let phone = await device.permissions.read();
  let spent = saved.get();

  const assess = (): ReadinessState => ({
    ...assessReadiness(settings.get().mode, phone, spent),
    platform: phone.platform,
  });
  function allow({ canRecord, canStartByItself }: Readiness): RecorderAllowance {
    const { mode, isOnboarded } = settings.get();
    return { mode, canRecord: isOnboarded && canRecord, canStartByItself: isOnboarded && canStartByItself };
  }

  const state = createObservable(assess());
  const allowance = createObservable(allow(state.get()));
  const followers: (() => Promise<void>)[] = [];
  const inTurn = createSerial();

  async function publish() {
    spent = reviseSpentPrompts(spent, phone);
    setIfChanged(state, assess());
    setIfChanged(allowance, allow(state.get()));
    // A full disk or a failed notice must not hold up recording. Both are tried again at the next refresh.
    await Promise.allSettled([saved.update(() => spent), ...followers.map((follower) => follower())]);
  }

  const refresh = (asked?: PermissionKind) =>
    inTurn(async () => {
      // A failed read says nothing about the permissions, so it must not end a trip.
      phone = await device.permissions.read().catch(() => phone);
      if (asked && !spent.includes(asked)) spent = [...spent, asked];
      await publish();
    });

  await publish();
  settings.subscribe(() => void publish());
  device.isForeground.subscribe(() => {
    if (device.isForeground.get()) void refresh();
  });

  return {
    get: state.get,
    subscribe: state.subscribe,
    allowance: { get: allowance.get, subscribe: allowance.subscribe, refresh: () => refresh() },
    async ask(kind) {
      await device.permissions.request(kind);
      await refresh(kind);
    },
    follow: (follower) => void followers.push(follower),
  };
}

function setIfChanged<T>(observable: { get: () => T; set: (next: T) => void }, next: T) {
  if (JSON.stringify(next) !== JSON.stringify(observable.get())) observable.set(next);
}
