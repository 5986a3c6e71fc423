import { act, screen, waitFor } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';
import { afterEach, expect, test, vi } from 'vitest';
import { readInviteCode } from '@/hooks/friends/readInviteCode';
import { aDriver, openFreshApp, openSignedUpApp } from '@/services/account/testing/socialApp';
import { renderApp, router } from '@/testing/renderApp';
import FriendsScreen from '../../../app/(main)/(tabs)/friends';
import InviteScreen from '../../../app/invite/[code]';
import { SocialWatcher } from './SocialWatcher';

vi.mock('expo-clipboard', () => ({ setStringAsync: vi.fn(async () => true) }));

const press = async (name: string | RegExp) => userEvent.click(await screen.findByRole('button', { name }));
const rows = () => screen.getAllByTestId(/^(driver|my)-row$/).map((row) => row.textContent);

afterEach(() => vi.useRealTimers());

test.each([
  'abcd 2345',
  ' ABCD-2345\n',
  'ＡＢＣＤ２３４５',
  'Join me: https://example.test/i/ABCD2345 (code ABCD2345)',
])('%j is read as the clean code', (typed) => expect(readInviteCode(typed)).toBe('ABCD2345'));

test('each tab ranks by its own measure, with ties shared and no score last', async () => {
  const { server, services } = await openSignedUpApp();
  server.memory.friends.push(aDriver('Noor', { status: 'driving' }), aDriver('Ali', { distanceM: 900, score: 99 }));
  renderApp(<FriendsScreen />, services);
  await screen.findByText('Noor');
  expect(rows()).toEqual(['1NoorDriving5.0 km', '2Ali0.9 km', '3MikaYou0.0 km']);
  await userEvent.click(screen.getByRole('radio', { name: 'Drive Score' }));
  expect(rows()).toEqual(['1Ali99', '2NoorDriving90', '–MikaYou–']);
  await userEvent.click(screen.getByRole('radio', { name: 'Streak' }));
  expect(rows()).toEqual(['1Ali2 days', '1NoorDriving2 days', '3MikaYou0 days']);
});

test('the board is polled every 20 s, and only while it is in view', async () => {
  const { phone, server, services } = await openSignedUpApp();
  const calls = vi.spyOn(server, 'friends');
  vi.useFakeTimers();
  const wait = (ms: number) => act(() => vi.advanceTimersByTimeAsync(ms));
  renderApp(<FriendsScreen />, services);
  await wait(41_000);
  expect(calls).toHaveBeenCalledTimes(3);
  act(() => phone.isForeground.set(false));
  await wait(120_000);
  expect(calls).toHaveBeenCalledTimes(3);
});

test('a code makes a first friend, which asks about sharing', async () => {
  const { server, services } = await openSignedUpApp();
  server.memory.invites.set('ABCD2345', aDriver('Noor'));
  renderApp(<FriendsScreen />, services);
  await screen.findByText('No friends yet');
  await press('Enter code');
  await userEvent.type(await screen.findByRole('textbox'), 'abcd{Enter}');
  await screen.findByText('An invite code has 8 letters and digits.');
  await userEvent.type(screen.getByRole('textbox'), ' 2345{Enter}');
  await screen.findByText(/estimate your average pace/);
  expect(server.memory.profile.statusSharing).toBe(false);
  await userEvent.click(screen.getByText('Share status'));
  await waitFor(() => expect(server.memory.profile.statusSharing).toBe(true));
});

test('an invite shows its code and link', async () => {
  renderApp(<FriendsScreen />, (await openSignedUpApp()).services);
  await press('Invite');
  expect(await screen.findByText('http://127.0.0.1/i/STANDIN2')).toBeVisible();
});

test.each([
  ['is missing', new Error('Share is not supported'), [['http://127.0.0.1/i/STANDIN2']]],
  ['is dismissed', new DOMException('Share canceled', 'AbortError'), []],
])('the link is copied only if there is no share sheet: one that %s', async (_case, error, copies) => {
  vi.spyOn(Share, 'share').mockRejectedValue(error);
  const copy = vi.mocked(Clipboard.setStringAsync).mockClear();
  renderApp(<FriendsScreen />, (await openSignedUpApp()).services);
  await press('Invite');
  await press('Share link');
  expect(copy.mock.calls).toEqual(copies);
  expect(screen.queryByText(/did not work/)).toBeNull();
});

test('removing a friend asks first', async () => {
  const { server, services } = await openSignedUpApp();
  server.memory.friends.push(aDriver('Noor'));
  renderApp(<FriendsScreen />, services);
  await press(/Noor/);
  await press('Remove friend');
  expect(server.memory.friends).toHaveLength(1);
  await press('Remove friend');
  expect(await screen.findByText('No friends yet')).toBeVisible();
});

test('a link opened before onboarding is opened again after it, even across a kill', async () => {
  const app = await openFreshApp();
  const link = renderApp(<InviteScreen />, app.services, { code: 'abcd2345' });
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/onboarding'));
  link.unmount();
  await app.restart();
  await app.services.account.signUp('Mika');
  renderApp(<SocialWatcher />, app.services);
  await waitFor(() => expect(router.navigate).toHaveBeenCalledWith('/invite/ABCD2345'));
  expect(app.services.pendingInvite.get()).toBeNull();
});
