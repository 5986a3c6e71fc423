import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test } from 'vitest';
import { openSignedUpApp } from '@/services/account/testing/socialApp';
import { renderApp } from '@/testing/renderApp';
import OnboardingScreen from '../../../app/onboarding';

test('onboarding offers the handle that the keychain holds, and says what another would cost', async () => {
  const { services } = await openSignedUpApp();
  await services.settings.reset();
  renderApp(<OnboardingScreen />, services);
  const field = await screen.findByDisplayValue('Mika');
  await userEvent.clear(field);
  await userEvent.type(field, 'Noor');
  expect(field).toHaveValue('Noor');
  expect(screen.getByText(/Keep Mika .* Another handle deletes it/)).toBeVisible();
});
