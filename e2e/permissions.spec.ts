import type { Page } from '@playwright/test';
import {
  answerPrompt,
  chooseSetting,
  expect,
  expectAccessible,
  onboard,
  openApp,
  openTab,
  playDrive,
  test,
  uniqueHandle,
  withPanel,
} from './support';

type Answers = Record<string, Parameters<typeof answerPrompt>[1]>;

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const banner = (page: Page) => page.getByTestId('readiness-banner');

/** Onboards in automatic mode, expecting exactly these prompts in this order. */
async function onboardAnswering(page: Page, answers: Answers) {
  await openApp(page);
  await page.getByRole('textbox', { name: 'Handle' }).fill(uniqueHandle());
  await button(page, 'Continue').click();
  await button(page, 'Skip').click();
  await button(page, 'Continue').click();
  for (const [kind, answer] of Object.entries(answers)) {
    await expect(page.getByTestId(`why-${kind}`)).toBeVisible();
    await button(page, 'Continue').click();
    await answerPrompt(page, answer);
  }
  await button(page, 'Create account').click();
  await expect(page.getByTestId('week-distance')).toBeVisible();
}

test('Always denied offers manual mode, which then records', async ({ page }) => {
  await onboardAnswering(page, { motion: 'allow', whileUsing: 'allow', always: 'deny', notifications: 'allow' });
  await expect(banner(page)).toContainText('Location is not set to “Always”');
  await expect(page.getByText('Automatic mode', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Switch to Manual').click();
  await expect(banner(page)).toBeHidden();
  await button(page, 'Start trip').click();
  await expect(page.getByTestId('live-time')).toBeVisible();
});

test('motion denied makes automatic mode unavailable', async ({ page }) => {
  await onboardAnswering(page, { motion: 'deny', whileUsing: 'allow', notifications: 'allow' });
  await expect(banner(page)).toContainText('Automatic mode is unavailable');
  await button(page, 'Switch to Manual').click();
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Automatic' })).toBeDisabled();
});

test('location denied starts nothing and links to Settings', async ({ page }) => {
  await onboardAnswering(page, { motion: 'allow', whileUsing: 'deny', notifications: 'allow' });
  await expect(banner(page)).toContainText('Location is not allowed');
  await expect(button(page, 'Start trip')).toBeDisabled();
  await playDrive(page);
  await expect(page.getByTestId('week-distance')).toHaveText('0.0 km');

  await button(page, 'Open Settings').click();
  await page.getByRole('radio', { name: 'Always', exact: true }).click();
  await expect(banner(page)).toBeHidden();
});

test('a later downgrade is named, survives a restart and never changes the mode', async ({ page }) => {
  await onboard(page);
  await expect(banner(page)).toBeHidden();
  await chooseSetting(page, 'Location', 'While Using');
  await expect(banner(page)).toContainText('The Start button still works');

  await page.reload();
  await expect(banner(page)).toContainText('set Location to Always');
  await page.getByText('Automatic mode', { exact: true }).click();
  await expect(page.getByTestId('check-always')).toContainText('Needed');
  await expect(page.getByTestId('check-whileUsing')).toContainText('OK');
  await expectAccessible(page);
});

test('approximate location cannot record until Precise is turned on', async ({ page }) => {
  await onboardAnswering(page, { motion: 'allow', whileUsing: 'approximate', always: 'allow', notifications: 'allow' });
  await expect(banner(page)).toContainText('Location is only approximate');
  await expect(button(page, 'Start trip')).toBeDisabled();

  await withPanel(page, 'settings', (panel) => panel.getByRole('switch', { name: 'Precise location' }).click());
  await expect(banner(page)).toBeHidden();
  await expect(button(page, 'Start trip')).toBeEnabled();
});
