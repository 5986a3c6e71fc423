import { expect, type Locator, type Page } from '@playwright/test';
import type { SampleName } from '../../src/simulator/drives';
import { en } from '../../src/simulator/panel/words/en';

type Tab = keyof typeof en.tabs;
type LogFile = Parameters<Locator['setInputFiles']>[0];

/** Opens the simulated phone's panel on a tab, acts, and goes back to the app. */
export async function withPanel(page: Page, tab: Tab, act: (panel: Locator) => Promise<void>) {
  const panel = page.getByRole('complementary', { name: en.title });
  const strip = page.getByTestId('simulator-strip');
  await strip.waitFor({ state: 'attached' });
  const isFolded = await strip.isVisible();
  if (isFolded) await strip.click();
  await panel.getByRole('radio', { name: en.tabs[tab], exact: true }).click();
  await act(panel);
  if (isFolded && (await panel.isVisible())) await strip.click();
}

async function play(page: Page, daysAgo: number, begin: (panel: Locator) => Promise<void>) {
  const playback = page.getByTestId('simulator-playback');
  await withPanel(page, 'drives', async (panel) => {
    await panel.getByRole('radio', { name: en.pace.instant }).click();
    await panel.getByRole('textbox', { name: en.daysAgo.label }).fill(String(daysAgo));
    const played = Number(await playback.getAttribute('data-played'));
    await begin(panel);
    await expect(playback).toHaveAttribute('data-played', String(played + 1), { timeout: 120_000 });
  });
}

/** In automatic mode the trip has ended when this returns. After "Start trip" it is still recording. */
export function playDrive(page: Page, sample: SampleName = 'commute', { daysAgo = 0 } = {}) {
  return play(page, daysAgo, (panel) => panel.getByRole('button', { name: en.samples[sample].title }).click());
}

function playFile(page: Page, file: LogFile, { daysAgo = 0 } = {}) {
  return play(page, daysAgo, (panel) => panel.locator('input[type=file]').setInputFiles(file));
}

/** Takes events from `buildDrive`, at any time: they are shifted to end now. */
export function playEvents(page: Page, events: object[], options?: { daysAgo?: number }) {
  const buffer = Buffer.from(events.map((event) => JSON.stringify(event)).join('\n'));
  return playFile(page, { name: 'drive.jsonl', mimeType: 'text/plain', buffer }, options);
}

function setSwitch(page: Page, name: string, isOn: boolean) {
  return withPanel(page, 'controls', async (panel) => {
    const toggle = panel.getByRole('switch', { name });
    if ((await toggle.isChecked()) !== isOn) await toggle.click();
  });
}

export const setOnline = (page: Page, isOnline: boolean) => setSwitch(page, en.online.title, isOnline);

export const setOnScreen = (page: Page, isOnScreen: boolean) => setSwitch(page, en.onScreen.title, isOnScreen);

/** As in the system's Settings: `chooseSetting(page, 'Location', 'Never')`. */
export function chooseSetting(page: Page, setting: string, choice: string) {
  return withPanel(page, 'settings', (panel) =>
    panel.getByRole('radiogroup', { name: setting, exact: true }).getByRole('radio', { name: choice }).click(),
  );
}

export function answerPrompt(page: Page, answer: 'allow' | 'once' | 'approximate' | 'deny') {
  return page.getByTestId(`prompt-${answer}`).click();
}
