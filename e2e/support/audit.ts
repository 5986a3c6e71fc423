import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { layoutFaults } from './layoutFaults';

const SHEET = '[role=dialog]';

/** Waits until nothing but a spinner has moved for a few frames. */
function settle(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    const places = () =>
      [...document.querySelectorAll('div:not([role=progressbar] *)')]
        .map((each) => each.getBoundingClientRect().y)
        .join();
    for (let still = 0, before = ''; still < 4;) {
      await new Promise(requestAnimationFrame);
      const now = places();
      still = now === before ? still + 1 : 0;
      before = now;
    }
  });
}

/** The app takes the browser's font size as the phone's text size. */
export async function setTextScale(page: Page, scale: number) {
  await page.evaluate((percent) => {
    document.documentElement.style.fontSize = `${percent}%`;
    visualViewport?.dispatchEvent(new Event('resize'));
  }, scale * 100);
  await settle(page);
}

/** axe's serious findings, which include unnamed controls, and the layout's faults at the usual text size and at double. */
export async function audit(page: Page, within = 'body'): Promise<string[]> {
  await settle(page);
  const scope = (await page.locator(SHEET).isVisible()) ? SHEET : within;
  const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();
  const { violations } = await (scope === 'body' ? axe : axe.include(scope)).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');

  const usual = await page.locator(scope).evaluate(layoutFaults);
  await setTextScale(page, 2);
  const large = await page.locator(scope).evaluate(layoutFaults);
  await setTextScale(page, 1);
  return [
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
    ...usual,
    ...large.filter((fault) => !usual.includes(fault)).map((fault) => `with large text, ${fault}`),
  ];
}

export async function expectAccessible(page: Page, within?: string) {
  expect(await audit(page, within)).toEqual([]);
}

/** Without one, Japanese is drawn as narrow boxes, which fit anywhere. */
export async function expectJapaneseFont(page: Page) {
  const width = await page.evaluate(() => {
    const pen = new OffscreenCanvas(1, 1).getContext('2d')!;
    pen.font = '100px sans-serif';
    return pen.measureText('運').width;
  });
  expect(width, 'The browser needs a Japanese font, such as Noto Sans CJK').toBeCloseTo(100, 0);
}
