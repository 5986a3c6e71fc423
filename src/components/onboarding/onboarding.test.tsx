import { screen, waitFor } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { ApiError } from '@/services/api/ApiError';
import { createStandInApi } from '@/services/api/standInApi';
import { launchApp } from '@/services/permissions/testing/launchApp';
import { createNodePhone } from '@/simulator/createNodePhone';
import { freshInstall } from '@/simulator/phone/systemSettings';
import { renderApp } from '@/testing/renderApp';
import OnboardingScreen from '../../../app/onboarding';

const press = async (name: string) => userEvent.click(await screen.findByText(name));
const handleField = () => screen.getByLabelText('Handle');

async function open(options: Parameters<typeof createNodePhone>[0] = {}) {
  const phone = createNodePhone(options);
  const api = createStandInApi(phone.clock);
  const services = await launchApp(phone, undefined, api);
  renderApp(<OnboardingScreen />, services);
  return { phone, api, settings: services.settings };
}

async function choose(handle: string, mode: string) {
  await userEvent.type(handleField(), `${handle}{Enter}`);
  await press('Skip');
  await press(mode);
  await press('Continue');
}

async function continuePast(...kinds: string[]) {
  for (const kind of kinds) {
    await screen.findByTestId(`why-${kind}`);
    expect(screen.getAllByRole('button')).toHaveLength(1);
    await press('Continue');
  }
  await screen.findByText('Create account');
}

test.each([
  ['Automatic', ['motion', 'whileUsing', 'always', 'notifications']],
  ['Manual', ['motion', 'whileUsing', 'notifications']],
  ['Car-connect', ['motion', 'whileUsing', 'notifications']],
])('%s explains and asks for %j', async (mode, prompts) => {
  const { phone, settings } = await open({ system: freshInstall('ios'), answerPrompts: () => 'allow' });
  await choose('mika', mode);
  await continuePast(...prompts);
  expect(phone.promptsShown).toEqual(prompts);
  expect(screen.queryByTestId('readiness-banner')).toBeNull();
  expect(settings.get().isOnboarded).toBe(false);
  await press('Create account');
  await waitFor(() => expect(settings.get().isOnboarded).toBe(true));
});

test('with motion refused, Always is not asked for and Automatic cannot be chosen again', async () => {
  await open({ system: freshInstall('android'), answerPrompts: (kind) => (kind === 'motion' ? 'deny' : 'allow') });
  await choose('mika', 'Automatic');
  await continuePast('motion', 'whileUsing', 'notifications');
  expect(screen.getByText('Switch to Manual')).toBeVisible();
  await userEvent.click(screen.getByLabelText('Back'));
  expect(screen.getByLabelText('Automatic')).toHaveAttribute('aria-disabled', 'true');
});

test.each([
  ['ab', 'at least 3'],
  ['a'.repeat(21), 'at most 20'],
  ['two words', 'only the letters'],
  ['みか', 'only the letters'],
])('the handle %s is refused on the spot', async (handle, reason) => {
  await open();
  await userEvent.type(handleField(), `${handle}{Enter}`);
  expect(screen.getByRole('alert')).toHaveTextContent(reason);
});

test('a full-width handle with spaces round it is the plain one, and the car is kept', async () => {
  const { api, settings } = await open();
  await userEvent.type(handleField(), ' Ｍｉｋａ_7 {Enter}');
  await press('Coupe');
  await press('Continue');
  await press('Continue');
  await press('Create account');
  await waitFor(() => expect(settings.get()).toMatchObject({ isOnboarded: true, carArtId: 'coupe' }));
  expect(api.memory.profile.handle).toBe('Mika_7');
});

test('a taken handle and a network failure each keep the driver on the step, with the reason', async () => {
  const { api, settings } = await open();
  await choose('taken', 'Manual');
  await press('Create account');
  expect(await screen.findByRole('alert')).toHaveTextContent('That handle is taken');

  vi.spyOn(api, 'signUp').mockRejectedValueOnce(new ApiError('offline'));
  await userEvent.type(handleField(), '_2{Enter}');
  expect(await screen.findByRole('alert')).toHaveTextContent('Your account was not created');
  expect(handleField()).toHaveValue('taken_2');
  expect(settings.get().isOnboarded).toBe(false);

  await press('Try again');
  await waitFor(() => expect(settings.get().isOnboarded).toBe(true));
});
