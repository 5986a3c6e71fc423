import { act, screen } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { openSignedUpApp } from '@/services/account/testing/socialApp';
import { buildDrive, cruise } from '@/simulator/drives';
import { renderApp } from '@/testing/renderApp';
import { useDrive } from './drive/useDrive';
import { useRecapOpener } from './drive/useRecapOpener';
import { useTripControl } from './home/useTripControl';

test('a route is read once, however often its trip changes', async () => {
  const { services, addTrip } = await openSignedUpApp();
  const { id } = await addTrip({ isNew: true });
  const readRoute = vi.spyOn(services.trips, 'route');
  function Probe() {
    const trip = useDrive().data?.trip;
    return trip?.isNew === false && <p>{trip.isPassenger ? 'Rode' : 'Drove'}</p>;
  }
  renderApp(<Probe />, services, { tripId: id });
  await screen.findByText('Drove');
  await act(() => services.trips.setPassenger(id, true));
  await screen.findByText('Rode');
  expect(readRoute).toHaveBeenCalledOnce();
});

test('fixes re-render neither the navigator nor Home', async () => {
  const { phone, services } = await openSignedUpApp();
  await services.recorder.command('start', 'manual');
  const rendered = vi.fn();
  function Probe() {
    useRecapOpener();
    useTripControl();
    rendered();
    return null;
  }
  renderApp(<Probe />, services);
  for (const event of buildDrive({ startAt: phone.clock.now(), legs: [cruise(50, 60)] }).events) {
    await act(() => phone.play([event]));
  }
  expect(services.recorder.status.get().live?.distanceM).toBeGreaterThan(500);
  // The first render, and the one that follows the search for an unseen recap.
  expect(rendered.mock.calls.length).toBeLessThanOrEqual(2);
});
