import { expect, expectAccessible, onboard, openApp, playDrive, test, withPanel } from './support';

test('the panel names what is wrong with a file, and is accessible', async ({ page }) => {
  await openApp(page);
  await withPanel(page, 'drives', async (panel) => {
    const notes = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('milk, eggs') };
    await panel.locator('input[type=file]').setInputFiles(notes);
    await expect(panel).toContainText('This is not a drive log');
  });
  for (const tab of ['drives', 'controls', 'settings'] as const) {
    await withPanel(page, tab, () => expectAccessible(page, 'aside'));
  }
});

test('a drive played while the app is starting is recorded', async ({ page }) => {
  await onboard(page);
  // The database waits for its WebAssembly, so the panel is up well before the app.
  await page.context().route('**/*.wasm', async (route) => {
    await expect(page.getByText('Driving…')).toBeAttached();
    await route.continue();
  });
  await openApp(page);
  await playDrive(page);
  await expect(page.getByTestId('drive-distance')).toContainText(/(7\.9|8\.[01]) km/);
});

test('a toast leaves Back and the content clear, and a tap beside a sheet closes it', async ({ page }) => {
  await onboard(page, { mode: 'Manual' });
  await openApp(page, '/paywall');
  await page.getByRole('button', { name: /Buy a month/ }).click();
  await page.getByRole('alert').getByText('Welcome to Premium').hover();
  await page.getByRole('heading', { name: 'More from every drive' }).click({ trial: true, timeout: 2000 });
  await page.getByRole('button', { name: 'Back' }).click({ trial: true, timeout: 2000 });

  await openApp(page, '/friends');
  await page.getByRole('button', { name: 'Enter code' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).click();
  await page.mouse.click(200, 200);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet stays inside the phone, a drive outlives a reload, and a second tab is told', async ({
  page,
  context,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await onboard(page);
  await playDrive(page);
  await page.getByRole('button', { name: 'Events and details' }).click();
  await expect(page).toHaveURL(/\/drive\//);
  await page.reload();

  await page.getByRole('button', { name: 'Delete drive' }).click();
  const screen = await page.locator('.phone-screen').boundingBox();
  await expect.poll(() => page.getByRole('dialog').boundingBox()).toEqual(screen);

  const secondTab = await context.newPage();
  await openApp(secondTab);
  await expect(secondTab.getByText(/another tab/).first()).toBeVisible();
});
