import { randomUUID } from 'node:crypto';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { answerPrompt } from './phone';

type Mode = 'Automatic' | 'Manual' | 'Car-connect';

export const uniqueHandle = () => `driver_${randomUUID().slice(0, 6)}`;

/** Opens a route of the app, as a cold start. */
export const openApp = (page: Page, route = '/') => page.goto(`/app${route}`);

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** From a fresh install to Home, allowing every prompt. Returns the handle. */
export async function onboard(
  page: Page,
  { mode = 'Automatic' as Mode, handle = uniqueHandle(), landsOn = 'Start trip' } = {},
) {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await openApp(page);
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await press('Continue');
  await press('Skip');
  await page.getByRole('radio', { name: mode, exact: true }).click();
  await press('Continue');

  for (const kind of ['motion', 'whileUsing', ...(mode === 'Automatic' ? ['always'] : []), 'notifications']) {
    await expect(page.getByTestId(`why-${kind}`)).toBeVisible();
    await press('Continue');
    await answerPrompt(page, 'allow');
  }
  await press('Create account');
  await expect(page.getByRole('button', { name: landsOn })).toBeVisible();
  return handle;
}

/** `newPhone` gives a page with storage of its own, for a second driver. */
export const test = base.extend<{ newPhone: () => Promise<Page> }>({
  newPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
