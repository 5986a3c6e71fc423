import type { LocationObject } from 'expo-location';
import { createSerial } from '@/utils/serial';
import type { NativeSide } from '../../../modules/drive-sensing/types';
import { createEventFeed } from './eventFeed';
import { isLocationOn, isTakingFixes, mayTakeFixes, startFixes, stopFixes } from './fixTask';
import { readFix } from './readings';
import type { Sensing, SensingRequest, SensingResult } from './types';

export interface PhoneSensing extends Sensing {
  /** Hands the journal and these fixes to the recorder. Resolves when it has dealt with them. */
  wake: (locations?: LocationObject[]) => Promise<void>;
}

export function createPhoneSensing(native: NativeSide): PhoneSensing {
  const { module } = native;
  const feed = createEventFeed(module);
  const inTurn = createSerial();

  const setLevel = ({ level, parkedAt, tripStartedAt }: SensingRequest) =>
    module.setLevel(level, parkedAt && [parkedAt.lat, parkedAt.lon], tripStartedAt);

  async function beginRecording(request: SensingRequest): Promise<SensingResult> {
    if (!(await mayTakeFixes())) return 'notPermitted';
    // A task that outlived its process is registered but may be sending nothing, so it is started afresh.
    const isRenewal = (await module.currentLevel()) === 'recording' && (await isTakingFixes());
    if (!(await setLevel(request))) return 'needsForeground';
    return isRenewal ? 'applied' : startFixes(native);
  }

  async function leaveRecording(request: SensingRequest): Promise<SensingResult> {
    // First, because ending the task on iOS also ends the significant-change wakes that idle needs.
    await stopFixes();
    // Location is switched off and on again without opening the app, and only a wake can find it back on.
    if (request.level === 'off' && !(await isLocationOn())) {
      await module.endLevel();
      return 'applied';
    }
    return (await setLevel(request)) ? 'applied' : 'needsForeground';
  }

  async function apply(request: SensingRequest): Promise<SensingResult> {
    if (request.level !== 'recording') return leaveRecording(request);
    const result = await beginRecording(request);
    if (result === 'applied') return result;
    await stopFixes();
    await module.endLevel();
    return result;
  }

  async function stopFixesWithoutTrip() {
    if ((await module.currentLevel()) !== 'recording') await stopFixes();
  }

  return {
    request: (request) => inTurn(() => apply(request)),
    sampleCoarsePosition: () => module.sampleCoarsePosition(),
    listen: feed.listen,
    async wake(locations = []) {
      await feed.deliver(locations.map((location) => readFix(location, native.platform)));
      await inTurn(stopFixesWithoutTrip);
    },
    erase: () =>
      inTurn(async () => {
        await stopFixes();
        feed.forgetFixes();
        await module.erase();
      }),
  };
}
