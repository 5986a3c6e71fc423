import AxeBuilder from '@axe-core/playwright';
import { expect, onboard, openApp, playDrive, test } from './support';

const ROUTES = [
  ...['/', '/drives', '/league', '/friends', '/settings', '/health', '/car-connect', '/score-guide', '/weekly-recap'],
  ...['/stats', '/paywall', '/car', '/car-photo', '/blocked', '/delete-account', '/privacy', '/licences', '/nowhere'],
];

test('no screen has a serious accessibility fault or a script error, in either theme', async ({ page }, testInfo) => {
  test.slow();
  const faults = [];
  page.on('pageerror', (error) => faults.push(`${page.url()}: ${error.message}`));

  async function inspect(name) {
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({ path: testInfo.outputPath(`${name}-${colorScheme}.png`) });
      const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      faults.push(...serious.map(({ id, nodes }) => `${name}, ${colorScheme}: ${id} at ${nodes[0].html}`));
    }
  }

  await openApp(page);
  await inspect('onboarding');
  await onboard(page);
  await playDrive(page, 'eventful');
  await expect(page.getByTestId('drive-distance')).toBeVisible();
  const tripId = new URL(page.url()).pathname.split('/').at(-1);

  for (const route of [`/recap/${tripId}`, `/drive/${tripId}`, `/share?tripId=${tripId}`, ...ROUTES]) {
    await openApp(page, route);
    await inspect(/[a-z-]+/.exec(route)?.[0] ?? 'home');
  }
  expect(faults).toEqual([]);
});
