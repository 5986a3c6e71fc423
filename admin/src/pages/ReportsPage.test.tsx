import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test } from 'vitest';
import { openConsole } from '../testing/openConsole';

const report = {
  id: crypto.randomUUID(),
  reason: 'cheating',
  note: '<b>2,000 km</b> a day',
  state: 'open',
  createdAt: '2027-01-04T10:00:00.000Z',
  reportedHandle: 'too_far',
  hasPhoto: false,
  target: { userId: crypto.randomUUID(), handle: 'too_far', suspendedReason: null },
};

test('a note shows as text, and a dismissed report leaves the queue', async () => {
  let reports = [report];
  await openConsole(({ body }) => {
    if (body?.state === 'dismissed') reports = [];
    return { reports };
  });
  expect(await screen.findByText(report.note)).toBeVisible();
  await userEvent.click(screen.getByRole('button', { name: 'Dismiss' }));
  expect(await screen.findByText('No open reports.')).toBeVisible();
});

test('a failed suspension says why and keeps the typed reason', async () => {
  const refusal = () => Response.json({ code: 'unavailable', message: 'The database is down' }, { status: 503 });
  await openConsole(({ method }) => (method === 'GET' ? { reports: [report] } : refusal()));
  await userEvent.type(await screen.findByLabelText(/Reason/), 'Forged trips{Enter}');
  expect(await screen.findByRole('alert')).toHaveTextContent('The database is down');
  expect(screen.getByLabelText(/Reason/)).toHaveValue('Forged trips');
});
