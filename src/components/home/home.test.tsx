import { act, screen, waitFor } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { useRecorderMessages } from '@/hooks/recording/useRecorderMessages';
import { launchApp } from '@/services/permissions/testing/launchApp';
import { createNodePhone } from '@/simulator/createNodePhone';
import { buildDrive, cruise } from '@/simulator/drives';
import type { SystemSettings } from '@/simulator/phone/systemSettings';
import { renderApp } from '@/testing/renderApp';
import type { RecordingMode } from '@/types/sensing';
import HomeScreen from '../../../app/(main)/(tabs)/index';

const press = async (name: string) => userEvent.click(await screen.findByText(name));

function HomeWithMessages() {
  useRecorderMessages();
  return <HomeScreen />;
}

async function openHome(mode: RecordingMode, system: Partial<SystemSettings> = {}) {
  const phone = createNodePhone({ system, answerPrompts: () => 'allow' });
  const connection = await phone.device.openDatabase();
  const services = await launchApp(phone, mode);
  renderApp(<HomeWithMessages />, services);
  await screen.findByTestId('week-distance');
  const drive = (kmh: number, seconds: number) =>
    act(() => phone.play(buildDrive({ startAt: phone.clock.now(), legs: [cruise(kmh, seconds)], jitter: 0 }).events));
  return { phone, services, connection, drive };
}

test('a trip shows its distance live, with no speed, and then counts for the week', async () => {
  const { drive } = await openHome('manual');
  expect(screen.getByText('No drives yet')).toBeVisible();
  await press('Start trip');
  expect(await screen.findByText('Waiting for GPS')).toBeVisible();
  await drive(60, 187);
  expect(screen.getByTestId('live-distance')).toHaveTextContent('3.0 km');
  await waitFor(() => expect(screen.getByTestId('live-time')).toHaveTextContent('3:07'), { timeout: 10_000 });
  expect(document.body).not.toHaveTextContent(/km\/h|mph|speed/i);

  await press('Stop trip');
  await waitFor(() => expect(screen.getByTestId('week-distance')).toHaveTextContent('3.0 km'));
  expect(screen.getByTestId('week-score')).toHaveTextContent('100');
});

test('a short trip stopped from the lock screen is explained when the app is next on screen', async () => {
  const { phone, drive } = await openHome('manual');
  await press('Start trip');
  await screen.findByText('Stop trip');
  act(() => phone.isForeground.set(false));
  await drive(20, 55);
  await act(() => phone.command('stop', 'control'));
  expect(screen.queryByText('Trip too short')).toBeNull();
  act(() => phone.isForeground.set(true));
  expect(await screen.findByText('Trip too short')).toBeInTheDocument();
});

test('a short automatic trip is dropped in silence', async () => {
  const { phone, services, drive } = await openHome('auto');
  await drive(15, 100);
  await act(() => phone.advance(400_000));
  expect((await services.recorder.health()).attempts).toMatchObject([{ outcome: 'tooShort' }]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('with location denied no trip starts, a control is told why, and the banner opens Settings', async () => {
  const { phone } = await openHome('manual', { location: 'never' });
  expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  await act(() => phone.command('start', 'control'));
  expect(await screen.findByRole('alert')).toHaveTextContent('Trip not started: Location is not allowed');
  await press('Open Settings');
  expect(phone.settingsPage.get()).toBe('app');
});

test('the banner explains Always before the phone asks for it', async () => {
  const { phone } = await openHome('auto', { platform: 'android', location: 'whileUsing' });
  await press('Set up now');
  expect(await screen.findByTestId('why-always')).toHaveTextContent('even when the app is closed or not in use');
  expect(phone.promptsShown).toEqual([]);
  await press('Continue');
  await waitFor(() => expect(screen.queryByTestId('readiness-banner')).toBeNull());
});

test('failing storage is shown until a save goes through', async () => {
  const { connection, drive } = await openHome('manual');
  await press('Start trip');
  await screen.findByText('Stop trip');
  const write = vi.spyOn(connection, 'run').mockRejectedValue(new Error('database or disk is full'));
  await drive(50, 5);
  expect(screen.getByText('Your drive cannot be saved')).toBeVisible();
  write.mockRestore();
  await drive(50, 40);
  expect(screen.queryByText('Your drive cannot be saved')).toBeNull();
});
