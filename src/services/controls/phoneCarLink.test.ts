import { expect, it, vi } from 'vitest';
import { fakeNativeSide } from '../sensing/testing/fakeNativeSide';
import { resetOs } from '../sensing/testing/fakeOs';
import { createPhoneCarLink } from './phoneCarLink';

vi.mock('react-native', () => import('../sensing/testing/fakeReactNative'));

const CAR = { address: '00:11:22:33:44:55', name: 'My car' };

it.each([
  ['android', { agrees: true }, [CAR]],
  ['android', { agrees: false }, null],
  ['android', { apiLevel: 30 }, [CAR]],
  ['ios', {}, []],
] as const)('on %s with %o, the paired devices are %o', async (platform, phone, devices) => {
  resetOs(platform, phone);
  expect(await createPhoneCarLink(fakeNativeSide()).pairedDevices()).toEqual(devices);
});

it('remembers the chosen car until it is unlinked', async () => {
  resetOs('android');
  const carLink = createPhoneCarLink(fakeNativeSide());
  await carLink.chooseCar(CAR);
  expect(await carLink.chosenCar()).toEqual(CAR);
  await carLink.chooseCar(null);
  expect(await carLink.chosenCar()).toBeNull();
});
