import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test } from 'vitest';
import { openSignedUpApp } from '@/services/account/testing/socialApp';
import { renderApp } from '@/testing/renderApp';
import OnboardingScreen from '../../../app/onboarding';

test('onboarding keeps the handle that the keychain holds, and says how to start afresh', async () => {
  const { services } = await openSignedUpApp();
  await services.settings.reset();
  renderApp(<OnboardingScreen />, services);
  const field = await screen.findByDisplayValue('Mika');
  await userEvent.type(field, 'Noor');
  expect(field).toHaveValue('Mika');
  expect(screen.getByText(/delete it later in Settings/)).toBeVisible();
});
