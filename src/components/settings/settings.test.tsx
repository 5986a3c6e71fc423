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

it.each([
  ['Noto Sans', /The Noto Project Authors.*SIL OPEN FONT LICENSE Version 1\.1/],
  ['PaddleOCR PP-OCRv4', /PaddlePaddle Authors.*Apache License Version 2\.0.*END OF TERMS/],
])('shows the credit and licence of %s', async (name, licence) => {
  renderApp(<LicencesScreen />, (await openDriverApp()).services);
  await press(name);
  expect(await screen.findByRole('dialog')).toHaveTextContent(licence);
});

it('lists every dependency that ships, and no build tool: if not, run npm run licences', () => {
  const listed = licences.packages.map(({ name }) => name);
  const unlisted = Object.keys(dependencies).filter((name) => !listed.includes(name));
  expect(unlisted).toEqual(['@driving-tracker/contract', 'expo-build-properties']);
  expect(listed).not.toContain('@babel/core');
});
