import { screen, waitFor, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { launchApp } from '@/services/permissions/testing/launchApp';
import { createNodePhone } from '@/simulator/createNodePhone';
import { buildDrive, cruise } from '@/simulator/drives';
import { renderApp } from '@/testing/renderApp';
import CarConnectScreen from '../../../app/(main)/car-connect';
import HealthScreen from '../../../app/(main)/health';
import { RecordingSettings } from './RecordingSettings';

const press = async (name: string) => userEvent.click(await screen.findByText(name));

test('health gives each requirement its state and its own fix', async () => {
  const phone = createNodePhone({ system: { platform: 'android', isPrecise: false, isBatteryLimited: true } });
  renderApp(<HealthScreen />, await launchApp(phone, 'auto'));
  expect(screen.getByText('No trip can start')).toBeVisible();
  expect(screen.getByTestId('check-always')).toHaveTextContent('OK');
  expect(screen.getByTestId('check-precise')).toHaveTextContent(/Needed.*Use precise location/);
  expect(screen.getByTestId('check-battery')).toHaveTextContent('Optional');
  await userEvent.click(within(screen.getByTestId('check-battery')).getByText('Open Settings'));
  expect(phone.settingsPage.get()).toBe('battery');
  expect(await screen.findByText('None yet')).toBeVisible();
});

test('health says when the sensors reported and why a drive was not kept', async () => {
  const phone = createNodePhone();
  const services = await launchApp(phone, 'auto');
  await phone.play(buildDrive({ startAt: phone.clock.now(), legs: [cruise(15, 100)] }).events);
  await phone.advance(600_000);
  renderApp(<HealthScreen />, services);
  expect(await screen.findByText('Not kept: under 500 m or 2 minutes')).toBeVisible();
  expect(screen.getAllByText('10 minutes ago')).toHaveLength(2);
});

test('choosing Automatic under While Using names the next step, and raises no prompt by itself', async () => {
  const phone = createNodePhone({ system: { location: 'whileUsing' } });
  renderApp(<RecordingSettings />, await launchApp(phone, 'manual'));
  expect(screen.getByText('Ready to record')).toBeVisible();
  await press('Automatic');
  expect(await screen.findByTestId('readiness-banner')).toHaveTextContent('not set to “Always”');
  expect(phone.promptsShown).toEqual([]);
});

test.each([
  ['auto', 'set Location to Always'],
  ['manual', 'set Location to While Using the App'],
  ['carconnect', 'set Location to While Using the App'],
] as const)('with location refused, one visit to Settings is enough for %s mode', async (mode, step) => {
  renderApp(<RecordingSettings />, await launchApp(createNodePhone({ system: { location: 'never' } }), mode));
  expect(screen.getByTestId('readiness-banner')).toHaveTextContent(step);
});

test('Automatic cannot be chosen without motion access', async () => {
  renderApp(<RecordingSettings />, await launchApp(createNodePhone({ system: { motion: 'denied' } }), 'manual'));
  expect(screen.getByRole('radio', { name: 'Automatic' })).toHaveAttribute('aria-disabled', 'true');
  expect(screen.getByText(/Automatic is unavailable/)).toBeVisible();
});

test('on Android the car is chosen from the paired devices, after a refusal too, and can be forgotten', async () => {
  const phone = createNodePhone({ system: { platform: 'android' } });
  const { carLink } = phone.device;
  vi.spyOn(carLink, 'pairedDevices').mockResolvedValueOnce(null).mockResolvedValueOnce([]);
  renderApp(<CarConnectScreen />, await launchApp(phone, 'carconnect'));
  await press('Choose your car');
  expect(await screen.findByText('Bluetooth is not allowed')).toBeVisible();
  await press('Choose your car');
  expect(await screen.findByText('No paired devices')).toBeVisible();
  await press('Choose your car');
  await press('Simulated car');
  await screen.findByText('Forget this car');
  expect(await carLink.chosenCar()).toMatchObject({ name: 'Simulated car' });
  await press('Forget this car');
  expect(await screen.findByText('No car chosen')).toBeVisible();
});

test('on iOS the screen teaches Shortcuts, warns of the tap and offers the mode', async () => {
  const services = await launchApp(createNodePhone(), 'manual');
  renderApp(<CarConnectScreen />, services);
  expect(screen.getByText('Open Shortcuts')).toBeVisible();
  expect(screen.getByText(/Stopping always works/)).toBeVisible();
  await press('Use Car-connect');
  await waitFor(() => expect(services.settings.get().mode).toBe('carconnect'));
});
