import { act, renderHook, screen, waitFor, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';
import { AppProviders } from '@/contexts/AppProviders';
import { useDriveList } from '@/hooks/history/useDriveList';
import { renderApp, router } from '@/testing/renderApp';
import DrivesScreen from '../../../app/(main)/(tabs)/drives';
import StatsScreen from '../../../app/(main)/stats';
import WeeklyRecapScreen from '../../../app/(main)/weekly-recap';
import { openDriverApp } from './testing/openDriverApp';

// The swipe rows capture the pointer, which jsdom cannot.
Object.assign(Element.prototype, {
  setPointerCapture() {},
  releasePointerCapture() {},
  hasPointerCapture: () => false,
});

const press = async (name: string | RegExp) => userEvent.click(await screen.findByRole('button', { name }));

it('hides older drives on the free tier, shows them with Premium, and hides them at the lapse', async () => {
  const { services, drove } = await openDriverApp();
  await drove(6, { distanceM: 6000, isNew: true });
  await drove(7, { distanceM: 7000 });
  renderApp(<DrivesScreen />, services);
  expect(await screen.findByTestId('drive-row')).toHaveTextContent(/6\.0 kmNew2026 · /);
  expect(screen.getByText('Older drives need Premium')).toBeVisible();

  await act(() => services.billing.purchase('monthly'));
  expect(await screen.findByText('7.0 km')).toBeVisible();
  expect(screen.queryByText('Older drives need Premium')).toBeNull();

  await act(() => services.billing.cancel());
  expect(await screen.findByText('Older drives need Premium')).toBeVisible();
  expect(screen.queryByText('7.0 km')).toBeNull();
});

it('reads a page at a time, and misses no drive', async () => {
  const { services, drove } = await openDriverApp();
  for (let index = 0; index < 70; index++) await drove(1 + (index % 3));
  const { result } = renderHook(useDriveList, {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitFor(() => expect(result.current.drives).toHaveLength(50));
  act(() => result.current.readMore());
  await waitFor(() => expect(result.current.drives).toHaveLength(70));
  expect(new Set(result.current.drives?.map(({ id }) => id)).size).toBe(70);
});

it('marks a passenger in one tap, and deletes without a swipe', async () => {
  const { services, drove } = await openDriverApp();
  const { id } = await drove(1);
  renderApp(<DrivesScreen />, services);
  await userEvent.click(await screen.findByRole('switch', { name: /I was a passenger/ }));
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
  expect(screen.getByRole('button', { name: /8\.0 km.*Passenger/ })).toBeVisible();

  await press('Edit list');
  await press(/Delete drive/);
  await press('Delete');
  expect(await screen.findByText('No drives yet')).toBeVisible();
  expect(await services.trips.get(id)).toBeNull();
});

it('recaps last week with the streak as that week ended, and its position', async () => {
  const { services, api, drove } = await openDriverApp();
  const { id } = await drove(4, { distanceM: 42_000, score: 88 });
  await drove(0, { distanceM: 5000 });
  api.memory.profile.lastWeekStreak = 3;
  const lastWeek = { weekId: '2026-W53', tier: 1, rank: 7, distanceM: 42_000, outcome: null };
  vi.spyOn(api, 'league').mockResolvedValue({ ...(await api.league()), lastWeek });
  renderApp(<WeeklyRecapScreen />, services);
  await waitFor(() => expect(document.body).toHaveTextContent(/Dec 28 – Jan 3.*42\.0 km.*88.*3 days.*#7/));
  await press(/Share/);
  expect(router.push).toHaveBeenCalledWith('/share?weekId=2026-W53');

  await act(() => services.trips.remove(id));
  expect(await screen.findByText('No drives last week')).toBeVisible();
});

it('keeps stats for Premium, and draws them in the chosen unit', async () => {
  const { services, drove } = await openDriverApp();
  await services.settings.change({ units: 'mi' });
  await drove(1, { distanceM: 80_467.2, harshBrakes: 2, speedingS: 90 });
  renderApp(<StatsScreen />, services);
  expect(screen.getByText('Stats need Premium')).toBeVisible();

  await act(() => services.billing.purchase('yearly'));
  const lastBar = async (name: string) =>
    within(await screen.findByRole('group', { name }))
      .getAllByRole('img')
      .at(-1);
  expect(await lastBar('Distance (mi)')).toHaveAccessibleName('1/4: 50');
  expect(await lastBar('Harsh brakes per 100 mi')).toHaveAccessibleName('1/4: 4');
  await userEvent.click(screen.getByRole('radio', { name: 'Monthly' }));
  expect(await lastBar('Minutes of speeding per 100 mi')).toHaveAccessibleName('Jan: 3');
});
