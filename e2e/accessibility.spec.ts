import { audit, expect } from './support';
import { test } from './support/datedServer';
import { tourApp } from './support/tour';

// The smallest phone, under the simulator's strip.
test.use({ viewport: { width: 320, height: 568 + 44 } });

for (const [language, colorScheme] of [
  ['en', 'dark'],
  ['ja', 'light'],
] as const) {
  test(`every screen can be read and used: ${language}, ${colorScheme}`, async ({ page, skipDays }) => {
    test.slow();
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(`${page.url()}: ${error.message}`));
    await page.emulateMedia({ colorScheme });
    const inspect = async (name: string) => void faults.push(...(await audit(page)).map((each) => `${name}: ${each}`));
    await tourApp({ page, language, skipDays, inspect });
    expect(faults).toEqual([]);
  });
}

const FAULTY_PAGES = [
  [/^color-contrast/, '<p style="color: #ccc">Faint</p>'],
  [/^button-name/, '<button style="width: 44px; height: 44px"></button>'],
  [/^small target/, '<button style="width: 44px; height: 43px">Go</button>'],
  [/^cut/, '<p style="width: 60px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">A long title</p>'],
  [/^with large text, cut/, '<p style="height: 20px">Fixed height</p>'],
  [/^off the side/, '<p style="position: absolute; left: 300px">Pushed</p>'],
  [/^overlapped/, '<p>Under</p><p style="margin-top: -30px">Over</p>'],
  [/^squeezed/, '<p style="width: 40px">位置情報サービス</p>'],
  [/^"passenger" broken/, '<p style="width: 50px; overflow-wrap: anywhere">passenger</p>'],
  [/^no room to scroll/, '<div tabindex="0" style="height: 40px; overflow: auto"><p>One</p><p>Two</p></div>'],
] as const;

test('the audit finds each kind of fault', async ({ page }) => {
  for (const [fault, markup] of FAULTY_PAGES) {
    await page.setContent(`<html lang="en"><title>Sample</title>${markup}</html>`);
    expect(await audit(page)).toContainEqual(expect.stringMatching(fault));
  }
});
