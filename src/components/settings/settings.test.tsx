import { screen, waitFor, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it } from 'vitest';
import { renderApp } from '@/testing/renderApp';
import SettingsScreen from '../../../app/(main)/(tabs)/settings';
import PaywallScreen from '../../../app/(main)/paywall';
import LicencesScreen from '../../../app/licences';
import licences from '../../../assets/licences.generated.json';
import { dependencies } from '../../../package.json';
import { openDriverApp } from '../history/testing/openDriverApp';

const choose = (name: string) => userEvent.click(screen.getByRole('radio', { name }));
const press = async (name: string | RegExp) => userEvent.click(await screen.findByRole('button', { name }));

it('saves units, theme and language', async () => {
  const { services } = await openDriverApp();
  renderApp(<SettingsScreen />, services);
  for (const name of ['Miles', 'Dark', '日本語']) await choose(name);
  expect(await screen.findByRole('radio', { name: 'マイル' })).toBeChecked();
  expect(services.settings.get()).toMatchObject({ units: 'mi', theme: 'dark', language: 'ja' });
});

it('goes back to the Standard map when Premium ends', async () => {
  const { services } = await openDriverApp();
  await services.billing.purchase('monthly');
  renderApp(<SettingsScreen />, services);
  await choose('Hybrid');
  expect(screen.getByRole('radio', { name: 'Hybrid' })).toBeChecked();
  await press(/End Premium/);
  await userEvent.click(within(await screen.findByRole('dialog')).getByRole('button', { name: 'End Premium' }));
  await waitFor(() => expect(screen.getByRole('radio', { name: 'Standard' })).toBeChecked());
});

it('stays free while the store is out of reach, and buys once it is back', async () => {
  const { services, phone } = await openDriverApp();
  renderApp(<PaywallScreen />, services);
  await press('Restore purchases');
  expect(await screen.findByText('There is no purchase to restore')).toBeInTheDocument();

  phone.isOnline.set(false);
  await press(/Buy a year/);
  expect(await screen.findByText(/store could not be reached/)).toBeInTheDocument();
  expect(services.billing.entitlement.get().isPremium).toBe(false);

  phone.isOnline.set(true);
  await press(/Buy a year/);
  expect(await screen.findByText('Premium is active')).toBeVisible();
});

it('shows a package’s licence', async () => {
  renderApp(<LicencesScreen />, (await openDriverApp()).services);
  await press(licences.packages[0]!.name);
  expect(await screen.findByRole('dialog')).toHaveTextContent(/licen[cs]e/i);
});

it('lists every dependency: if not, run npm run licences', () => {
  const listed = new Set(licences.packages.map(({ name }) => name));
  expect(Object.keys(dependencies).filter((name) => !listed.has(name))).toEqual(['@driving-tracker/contract']);
});
