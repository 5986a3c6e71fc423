import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';
import { renderApp, router } from '@/testing/renderApp';
import ShareScreen from '../../../app/(main)/share';
import { openDriverApp } from '../history/testing/openDriverApp';

// jsdom cannot draw. The browser tests look at the real picture.
vi.mock('html2canvas', () => ({ default: () => Promise.reject(new Error('No canvas')) }));

it('puts only the date, distance and score on a drive’s card, and locks its themes', async () => {
  const { services, drove } = await openDriverApp();
  const { id } = await drove(1, { distanceM: 12_300, score: 91 });
  renderApp(<ShareScreen />, services, { tripId: id });
  expect(await screen.findByTestId('share-card')).toHaveTextContent(
    /^My drive\w+, Jan \d12\.3 kmDrive Score91Driving Tracker$/,
  );

  await userEvent.click(screen.getByRole('radio', { name: 'Sunset, Premium' }));
  expect(router.push).toHaveBeenCalledWith('/paywall');
  expect(screen.getByRole('radio', { name: 'Indigo' })).toBeChecked();
});

it('leaves unknown figures off a week’s card, and says when sharing fails', async () => {
  const { services, drove } = await openDriverApp();
  await drove(4);
  renderApp(<ShareScreen />, services, { weekId: '2026-W53' });
  expect(await screen.findByTestId('share-card')).toHaveTextContent(/8\.0 kmDrive Score100Driving Tracker$/);
  await userEvent.click(screen.getByRole('button', { name: /Share image/ }));
  expect(await screen.findByText(/could not be shared/)).toBeInTheDocument();
});

it.each([{ tripId: 'gone' }, { weekId: 'soon' }, {}])('has nothing to share for %o', async (params) => {
  const { services, drove } = await openDriverApp();
  await drove(4);
  renderApp(<ShareScreen />, services, params);
  expect(await screen.findByText('Nothing to share')).toBeVisible();
});
