import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openFreshApp } from './account/testing/socialApp';
import { TRIP_QUERIES } from './queryClient';

test("a change during a screen's first read is not missed", async () => {
  const { services, addTrip } = await openFreshApp();
  const { trips, queryClient } = services;
  const { id } = await addTrip();
  const meanwhile = vi.fn().mockImplementationOnce(() => trips.setPassenger(id, true));
  async function queryFn() {
    const trip = await trips.get(id);
    await meanwhile();
    return trip;
  }
  const screen = new QueryObserver(queryClient, { queryKey: [TRIP_QUERIES], queryFn });
  onTestFinished(screen.subscribe(() => undefined));
  await vi.waitFor(() => expect(screen.getCurrentResult().data?.isPassenger).toBe(true));
});
