import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test } from 'vitest';
import { openConsole } from '../testing/openConsole';

test('a wrong credential is refused and not kept', async () => {
  await openConsole(() => ({ reports: [] }), { credential: 'wrong' });
  expect(await screen.findByRole('alert')).toHaveTextContent('not accepted');
  expect(sessionStorage.length).toBe(0);
});

test('a credential pasted with spaces signs in, and signing out forgets it', async () => {
  await openConsole(() => ({ reports: [] }), { credential: ' right ' });
  expect(await screen.findByText('No open reports.')).toBeVisible();
  await userEvent.click(screen.getByRole('button', { name: 'Sign out' }));
  expect(screen.getByLabelText('Moderator credential')).toBeVisible();
  expect(sessionStorage.length).toBe(0);
});
