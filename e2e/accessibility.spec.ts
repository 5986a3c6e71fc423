import { localDateAt, type League } from '@driving-tracker/contract';
import { audit, expect, expectAccessible, expectJapaneseFont, onboard, openApp, openTab } from './support';
import { test } from './support/datedServer';
import { addDrive } from './support/rivals';
import { tourSidePaths } from './support/sidePaths';
import { authorizationOf, press, shown } from './support/social';
import { tourApp } from './support/tour';

// The smallest phone, under the simulator's strip.
test.use({ viewport: { width: 320, height: 568 + 44 } });

for (const [language, colorScheme] of [
  ['en', 'dark'],
  ['ja', 'light'],
] as const) {
  for (const [subject, tour] of Object.entries({ 'every screen': tourApp, 'every side path': tourSidePaths })) {
    test(`${subject} can be read and used: ${language}, ${colorScheme}`, async ({ page, skipDays }) => {
      test.slow();
      if (language === 'ja') await expectJapaneseFont(page);
      const faults: string[] = [];
      page.on('pageerror', (error) => faults.push(`${page.url()}: ${error.message}`));
      await page.emulateMedia({ colorScheme });
      const inspect = async (name: string) =>
        void faults.push(...(await audit(page)).map((each) => `${name}: ${each}`));
      await tour({ page, language, skipDays, inspect });
      expect(faults).toEqual([]);
    });
  }
}

test('demotion, suspension and failing storage can be read in both themes', async ({ page, wednesday }) => {
  async function inspect(text: string) {
    await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
    }
  }

  await onboard(page, { mode: 'Manual' });
  await addDrive(page.request, await authorizationOf(page), localDateAt(wednesday, 0), 5000);
  await page.route(
    ({ pathname }) => pathname === '/league',
    async (route) => {
      const league: League = await (await route.fetch()).json();
      const standings = league.standings.map((standing) => ({ ...standing, zone: 'demote' }));
      await route.fulfill({ json: { ...league, tier: 2, standings } });
    },
  );
  await openApp(page, '/league');
  await inspect('Demotion zone');

  const json = { code: 'suspended', message: 'The photo is not of a car' };
  await page.route(
    ({ pathname }) => pathname === '/league',
    (route) => route.fulfill({ status: 403, json }),
  );
  await page.reload();
  await inspect('Account suspended');

  await openTab(page, 'Home');
  await expect(shown(page, 'league-position')).toBeHidden();
  // The database runs in a worker.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('database or disk is full');
    };
  });
  await press(page, 'Start trip');
  await inspect('Your drive cannot be saved');
});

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
