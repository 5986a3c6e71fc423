import { screen, waitFor } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test } from 'vitest';
import { aDriver, openSignedUpApp } from '@/services/account/testing/socialApp';
import { ApiError } from '@/services/api/ApiError';
import { renderApp } from '@/testing/renderApp';
import BlockedScreen from '../../../app/(main)/blocked';
import DeleteAccountScreen from '../../../app/(main)/delete-account';
import { AccountSettings } from './AccountSettings';

test('Settings lists a refused drive with its reason, and says that there is no recovery', async () => {
  const { server, services, addTrip } = await openSignedUpApp();
  server.sendSummary = () => Promise.reject(new ApiError('impossible_summary'));
  await addTrip();
  await services.sync.flush();
  renderApp(<AccountSettings />, services);
  expect(await screen.findByText(/outside what a league accepts/)).toBeVisible();
  expect(screen.getByText(/cannot be recovered/)).toBeVisible();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a blocked driver can be unblocked', async () => {
  const { server, services } = await openSignedUpApp();
  await server.block(aDriver('Noor').userId);
  renderApp(<BlockedScreen />, services);
  await userEvent.click(await screen.findByRole('button', { name: 'Unblock' }));
  expect(await screen.findByText('You have not blocked anyone')).toBeVisible();
});

test('deleting the account needs the handle, in any case', async () => {
  const { services } = await openSignedUpApp();
  renderApp(<DeleteAccountScreen />, services);
  const confirm = screen.getByRole('button', { name: 'Delete my account' });
  await userEvent.type(screen.getByRole('textbox'), 'mik');
  expect(confirm).toHaveAttribute('aria-disabled', 'true');
  await userEvent.type(screen.getByRole('textbox'), 'a ');
  await userEvent.click(confirm);
  await waitFor(() => expect(services.settings.get().isOnboarded).toBe(false));
});
