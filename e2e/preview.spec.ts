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
