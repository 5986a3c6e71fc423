import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test } from 'vitest';
import { openConsole } from '../testing/openConsole';

test('a driver is found by handle, suspended and reinstated', async () => {
  const driver = { userId: crypto.randomUUID(), handle: 'rude_name', suspendedReason: null };
  await openConsole(
    ({ method, url, body }) => {
      if (method !== 'GET') driver.suspendedReason = body?.reason ?? null;
      return { reports: [], drivers: url.includes('handle=rude_name') ? [driver] : [] };
    },
    { path: '/drivers' },
  );
  expect(await screen.findByText('Nobody is suspended.')).toBeVisible();
  await userEvent.type(screen.getByLabelText('Handle'), ' @rude_name{Enter}');
  await userEvent.type(await screen.findByLabelText(/Reason/), 'Offensive handle{Enter}');
  expect(await screen.findByText('Suspended: Offensive handle')).toBeVisible();
  await userEvent.click(screen.getByRole('button', { name: 'Reinstate' }));
  expect(await screen.findByRole('button', { name: 'Suspend' })).toBeVisible();
});
