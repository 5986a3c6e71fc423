import { act, screen, waitFor, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { aDriver, openSignedUpApp } from '@/services/account/testing/socialApp';
import { ApiError } from '@/services/api/ApiError';
import { renderApp } from '@/testing/renderApp';
import LeagueScreen from '../../../app/(main)/(tabs)/league';
import { LeaguePositionCard } from './LeaguePositionCard';
import { StreakFigure } from './StreakFigure';

const press = async (name: string | RegExp) => userEvent.click(await screen.findByRole('button', { name }));

async function seated() {
  const app = await openSignedUpApp();
  app.server.memory.rivals.push(aDriver('Noor', { distanceM: 12_000 }));
  const trip = await app.addTrip();
  await app.services.sync.flush();
  return { ...app, trip };
}

test('before the first drive, the league says how to join', async () => {
  renderApp(<LeagueScreen />, (await openSignedUpApp()).services);
  expect(await screen.findByText('Your first drive of the week gives you a place.')).toBeVisible();
  expect(screen.getByText('Ends in 4 days 12 h')).toBeVisible();
});

test('a saved table is shown with its age when the server is out of reach', async () => {
  const app = await seated();
  await app.services.boards.league.fetch();
  app.phone.isOnline.set(false);
  app.phone.clock.set(app.phone.clock.now() + 2 * 3_600_000);
  renderApp(<LeagueScreen />, app.services);
  expect(await screen.findByText('Updated 2 hours ago')).toBeVisible();
  expect(within(screen.getByTestId('zone-promote')).getByTestId('my-row')).toHaveTextContent('8.0 km');
  act(() => app.phone.isOnline.set(true));
  await waitFor(() => expect(screen.queryByText(/Updated/)).toBeNull());
});

test('a summary that lands while the table is first loading is not missed', async () => {
  const { server, services, addTrip } = await openSignedUpApp();
  const league = vi.spyOn(server, 'league').mockReturnValueOnce(new Promise(() => {}));
  renderApp(<LeagueScreen />, services);
  await waitFor(() => expect(league).toHaveBeenCalled());
  await addTrip();
  await act(services.sync.flush);
  expect(await screen.findByTestId('my-row')).toHaveTextContent('8.0 km');
});

test('a suspension gives its reason', async () => {
  const { server, services } = await seated();
  server.league = () => Promise.reject(new ApiError('suspended', 'Rude handle'));
  renderApp(<LeagueScreen />, services);
  expect(await screen.findByText(/Reason: Rude handle/)).toBeVisible();
});

test('a suspension takes the place of the last known position', async () => {
  const { server, services } = await seated();
  renderApp(<LeaguePositionCard />, services);
  await screen.findByText(/^#\d/);
  server.league = () => Promise.reject(new ApiError('suspended', 'Rude handle'));
  void services.refreshBoards();
  expect(await screen.findByText(/Reason: Rude handle/)).toBeVisible();
  expect(screen.queryByTestId('league-position')).toBeNull();
});

test.each([
  [null, 'Finalising last week'],
  ['demote', 'You moved down a tier'],
] as const)('last week’s outcome %s reads "%s"', async (outcome, title) => {
  const { server, services } = await seated();
  const league = await server.league();
  const lastWeek = { weekId: '2026-W53', tier: 2, rank: 28, distanceM: 900, outcome };
  server.league = async () => ({ ...league, lastWeek });
  renderApp(<LeagueScreen />, services);
  expect(await screen.findByText(title)).toBeVisible();
});

test('a hidden driver can still be reported, and a failed report keeps its note', async () => {
  const { server, services } = await seated();
  await server.block(server.memory.rivals[0].userId);
  vi.spyOn(server, 'report').mockRejectedValueOnce(new ApiError('offline'));
  renderApp(<LeagueScreen />, services);
  await press(/Hidden driver/);
  await press('Report');
  await userEvent.click(screen.getByRole('radio', { name: 'Cheating' }));
  await userEvent.type(screen.getByRole('textbox'), 'A train');
  await press('Send report');
  await screen.findByText(/could not be reached/);
  await press('Send report');
  await screen.findByText(/Report sent/);
  expect(server.memory.reports).toEqual([
    { targetId: server.memory.rivals[0].userId, reason: 'cheating', note: 'A train' },
  ]);
});

test.each([
  [{ rankBefore: null, rankAfter: 2 }, 'Joined this week’s league'],
  [{ rankBefore: 5, rankAfter: 2 }, 'Up 3 places'],
  [{ rankBefore: 2, rankAfter: 2 }, 'No change'],
  [{ isPassenger: true }, 'This drive is not counted'],
])('a drive with %o reads "%s"', async (given, change) => {
  const { services, trip } = await seated();
  renderApp(<LeaguePositionCard trip={{ ...trip, ...given }} />, services);
  await waitFor(() => expect(screen.getByTestId('league-position')).toHaveTextContent('#2 of 2'));
  expect(screen.getByText(change)).toBeVisible();
});

test.each([
  ['2027-W01', true],
  ['2026-W53', false],
])('a freeze spent in %s shows as used this week: %s', async (freezeUsedWeek, isShown) => {
  const { server, services } = await openSignedUpApp();
  Object.assign(server.memory.profile.streak, { current: 6, best: 9, freezeUsedWeek });
  renderApp(<StreakFigure />, services);
  await screen.findByText('Best: 9 days');
  expect(screen.queryByText('Freeze used this week') !== null).toBe(isShown);
});
