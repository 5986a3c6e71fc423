import { expect, it, vi } from 'vitest';
import { createNodePhone } from '@/simulator/createNodePhone';
import { openLocalBilling } from './localBilling';
import { StoreUnreachableError } from './types';

async function open() {
  const phone = createNodePhone({ now: Date.parse('2027-01-06T12:00Z') });
  return { phone, billing: await openLocalBilling(phone.device) };
}

it('keeps a purchase across a restart, and restores it', async () => {
  const { phone, billing } = await open();
  expect(await billing.restore()).toEqual({ isPremium: false });
  await billing.purchase('monthly');
  const restarted = await openLocalBilling(phone.device);
  expect(restarted.entitlement.get()).toEqual({ isPremium: true });
  expect(await restarted.restore()).toEqual({ isPremium: true });
});

it.each([
  ['monthly', '2027-02-06T11:00Z', '2027-02-06T13:00Z'],
  ['yearly', '2028-01-06T11:00Z', '2028-01-06T13:00Z'],
] as const)('lets a %s purchase lapse, and says so once', async (offer, before, after) => {
  const { phone, billing } = await open();
  await billing.purchase(offer);
  const listener = vi.fn();
  billing.entitlement.subscribe(listener);
  function isPremiumOnReturn(at: string) {
    phone.isForeground.set(false);
    phone.clock.set(Date.parse(at));
    phone.isForeground.set(true);
    return billing.entitlement.get().isPremium;
  }
  expect([isPremiumOnReturn(before), isPremiumOnReturn(after)]).toEqual([true, false]);
  expect(listener).toHaveBeenCalledOnce();
});

it('leaves either tier as it was while offline', async () => {
  const { phone, billing } = await open();
  phone.isOnline.set(false);
  await expect(billing.purchase('yearly')).rejects.toThrow(StoreUnreachableError);
  expect(billing.entitlement.get().isPremium).toBe(false);

  phone.isOnline.set(true);
  await billing.purchase('yearly');
  phone.isOnline.set(false);
  await expect(billing.restore()).rejects.toThrow(StoreUnreachableError);
  await expect(billing.cancel()).rejects.toThrow(StoreUnreachableError);
  expect(billing.entitlement.get().isPremium).toBe(true);
});
