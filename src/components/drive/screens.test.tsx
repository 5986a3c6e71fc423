import { act, screen, waitFor } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { beforeEach, expect, test } from 'vitest';
import { useRecapOpener } from '@/hooks/drive/useRecapOpener';
import { launchApp } from '@/services/permissions/testing/launchApp';
import { addTrip } from '@/services/trips/testing/addTrip';
import { createNodePhone } from '@/simulator/createNodePhone';
import { buildDrive, SAMPLE_LEGS } from '@/simulator/drives';
import { renderApp, router } from '@/testing/renderApp';
import DetailScreen from '../../../app/(main)/drive/[tripId]';
import RecapScreen from '../../../app/(main)/recap/[tripId]';
import GuideScreen from '../../../app/(main)/score-guide';

const DAY_MS = 86_400_000;
const SPEED_FIGURE = /km\/h|mph|kph|m\/s(?!²)/i;

let phone, services;
beforeEach(async () => {
  phone = createNodePhone();
  services = await launchApp(phone, 'manual');
});

async function drive(legs) {
  await services.recorder.command('start', 'manual');
  const { fixes } = buildDrive({ startAt: phone.clock.now(), legs });
  await phone.play(fixes.map((fix) => ({ type: 'fix', ...fix })));
  await services.recorder.command('stop', 'manual');
  return (await services.trips.list({ limit: 1 }))[0];
}

const seed = ({ daysAgo = 0, ...given } = {}) =>
  addTrip(services.database, { endedAt: phone.clock.now() - daysAgo * DAY_MS, ...given });
const show = (Screen, trip) => renderApp(<Screen />, services, { tripId: trip.id });
const lines = () => screen.getAllByTestId(/^points-/).map((line) => line.textContent);
const passengerSwitch = () => screen.findByRole('switch', { name: /I was a passenger/ });
const isPassenger = async (trip) => (await services.trips.get(trip.id)).isPassenger;

test('the recap explains the score, and leads to sharing', async () => {
  const trip = await seed({ distanceM: 20_000, harshBrakes: 2, harshAccels: 1, speedingS: 90, score: 93, isNew: true });
  show(RecapScreen, trip);
  expect(await screen.findByRole('img', { name: 'Drive Score 93 out of 100' })).toBeVisible();
  expect(screen.getByText('Harsh braking cost you the most.')).toBeVisible();
  expect(lines()).toEqual(['−8', '−3', '−3', '+7', '93']);
  await userEvent.click(screen.getByRole('button', { name: 'Share' }));
  expect(router.push).toHaveBeenCalledWith(`/share?tripId=${trip.id}`);
  expect((await services.trips.get(trip.id)).isNew).toBe(false);
});

test('the lines still add up when the score stops at 0', async () => {
  show(RecapScreen, await seed({ harshBrakes: 30, score: 0 }));
  await screen.findByText('A score stops at 0');
  expect(lines()).toEqual(['−120', '0', '0', '0', '+20', '0']);
});

test.each([
  [{}, /A clean drive/],
  [{ distanceM: 200_000, harshBrakes: 1 }, /Nearly clean/],
  [{ speedingS: 12 }, /Nearly clean/],
  [{ score: null }, /too little signal.*still counts/],
])('%o is summed up as %s', async (given, sentence) => {
  show(RecapScreen, await seed(given));
  expect(await screen.findByText(sentence)).toBeVisible();
});

test('the detail lists events in order, shows a tapped one on the map, and gives no speed', async () => {
  const { container } = show(DetailScreen, await drive(SAMPLE_LEGS.eventful));
  const rows = await screen.findAllByRole('button', { name: /^(Harsh|Over the)/ });
  expect(rows.map((row) => /[A-Z][a-z ]+/.exec(row.textContent)[0])).toEqual([
    'Harsh acceleration',
    'Harsh brake',
    'Over the estimated limit',
  ]);
  await userEvent.click(rows[1]);
  expect(screen.getByRole('img', { name: /showing: Harsh brake/ })).toBeVisible();
  expect(container.innerHTML).not.toMatch(SPEED_FIGURE);
  await userEvent.click(screen.getByRole('button', { name: 'Whole route' }));
  expect(screen.queryByTestId('focused-pin')).toBeNull();
});

test('the dashed stretch is labelled with its own length', async () => {
  const points = [false, true, false].map((isEstimated, i) => ({ t: i, lat: i / 100, lon: 0, isEstimated }));
  show(DetailScreen, await seed({ points }));
  expect(await screen.findByText('1.1 km estimated, not scored')).toBeVisible();
});

test('one tap marks a passenger, and another undoes it', async () => {
  const trip = await seed();
  show(RecapScreen, trip);
  await userEvent.click(await passengerSwitch());
  await screen.findByRole('switch', { checked: true });
  await userEvent.click(await passengerSwitch());
  await screen.findByRole('switch', { checked: false });
  expect(await isPassenger(trip)).toBe(false);
});

test('after the week has closed, marking warns first and cannot be undone', async () => {
  const trip = await seed({ daysAgo: 4 });
  show(DetailScreen, trip);
  await userEvent.click(await passengerSwitch());
  expect(await isPassenger(trip)).toBe(false);
  await userEvent.click(await screen.findByText('Mark as passenger'));
  await userEvent.click(await screen.findByText(/The week has closed/));
  expect(await screen.findByText(/The week has closed/, { selector: '[role=alert] *' })).toBeInTheDocument();
  expect(await isPassenger(trip)).toBe(true);
});

test('Delete asks first', async () => {
  const trip = await seed();
  show(DetailScreen, trip);
  await userEvent.click(await screen.findByRole('button', { name: 'Delete drive' }));
  expect(await services.trips.get(trip.id)).not.toBeNull();
  await userEvent.click(await screen.findByText('Delete'));
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/drives'));
  expect(await services.trips.get(trip.id)).toBeNull();
});

test.each([RecapScreen, DetailScreen])('a link to an old drive needs premium (%#)', async (Screen) => {
  show(Screen, await seed({ daysAgo: 10 }));
  await screen.findByRole('button', { name: /premium/i });
  expect(screen.queryByTestId('drive-distance')).toBeNull();
  await act(() => services.billing.purchase('monthly'));
  expect(await screen.findByTestId('drive-distance')).toHaveTextContent('8.0 km');
});

test('a link to an unknown drive says so', async () => {
  show(DetailScreen, { id: 'gone' });
  expect(await screen.findByText('This drive is not here')).toBeVisible();
});

test('the guide gives the thresholds and no speed', () => {
  const { container } = renderApp(<GuideScreen />, services);
  expect(container).toHaveTextContent(/3\.5 m\/s².*3 m\/s².*30 s.*15%.*10 min/);
  expect(container.innerHTML).not.toMatch(SPEED_FIGURE);
});

test('of two unseen drives the newest opens, once, and not while recording', async () => {
  const older = await drive(SAMPLE_LEGS.commute);
  const newest = await drive(SAMPLE_LEGS.commute);
  await services.recorder.command('start', 'manual');
  const Opener = () => useRecapOpener() ?? null;
  renderApp(<Opener />, services);
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  expect(router.push).not.toHaveBeenCalled();

  await act(() => services.recorder.command('stop', 'manual'));
  await waitFor(() => expect(router.push).toHaveBeenCalled());
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  expect(router.push.mock.calls).toEqual([[`/recap/${newest.id}`]]);
  expect((await services.trips.get(older.id)).isNew).toBe(true);
});
