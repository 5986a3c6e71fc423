import sharp from 'sharp';
import { expect, onboard, openApp, setOnline, test } from './support';
import { carPhoto, lettering } from './support/carPhotos';

const READABLE = 150;
const UNREADABLE = 25;
const PLATES = [
  [0.39, 0.68, 0.22, 0.08],
  [0.1, 0.56, 0.14, 0.05],
  [0.55, 0.6, 0.33, 0.12],
];

async function choose(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await (await chooser).setFiles(file);
}

async function upload(page, button = 'Use this photo') {
  const reply = page.waitForResponse('**/me/photo');
  await page.getByRole('button', { name: button }).click();
  const { carPhotoUrl } = await (await reply).json();
  return (await page.request.get(carPhotoUrl)).body();
}

test('acceptance 7: the plate is unreadable in the preview and in the stored photo', async ({ page }) => {
  await onboard(page, { mode: 'Manual' });
  for (const [index, plate] of PLATES.entries()) {
    expect(await lettering((await carPhoto(plate)).buffer, plate)).toBeGreaterThan(READABLE);
    await openApp(page, '/car-photo');
    await choose(page, await carPhoto(plate, { isSideways: index === 1 }));
    await page.getByRole('switch', { name: 'No plate can be read' }).click();

    const shown = await page
      .getByRole('button', { name: /Tap the photo/ })
      .locator('img')
      .getAttribute('src');
    expect(await lettering(Buffer.from(shown.split(',')[1], 'base64'), plate)).toBeLessThan(UNREADABLE);

    const stored = await upload(page);
    const { width, height, format, exif } = await sharp(stored).metadata();
    expect({ width, height, format, exif }).toEqual({ width: 1024, height: 768, format: 'jpeg', exif: undefined });
    expect(await lettering(stored, plate)).toBeLessThan(UNREADABLE);
  }
});

test('bad files are named, a tap blurs, a failed upload can be tried again, and the photo removed', async ({
  page,
}) => {
  await onboard(page, { mode: 'Manual' });
  await openApp(page, '/car-photo');
  await choose(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') });
  await expect(page.getByText(/not an image/)).toBeVisible();
  const plain = await carPhoto();
  await choose(page, { ...plain, buffer: Buffer.concat([plain.buffer, Buffer.alloc(11 * 2 ** 20)]) });
  await expect(page.getByText(/over 10 MB/)).toBeVisible();

  await choose(page, plain);
  await expect(page.getByRole('switch', { name: 'No plate visible' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use this photo' })).toBeDisabled();
  const windowEdge = [0.46, 0.455, 0.08, 0.05];
  expect(await lettering(plain.buffer, windowEdge)).toBeGreaterThan(UNREADABLE);
  await page.getByRole('button', { name: /Tap the photo/ }).click();
  await page.getByRole('switch', { name: 'No plate can be read' }).click();

  await setOnline(page, false);
  await page.getByRole('button', { name: 'Use this photo' }).click();
  await expect(page.getByText('The photo was not uploaded')).toBeVisible();
  await setOnline(page, true);
  expect(await lettering(await upload(page, 'Try again'), windowEdge)).toBeLessThan(UNREADABLE / 2);

  await openApp(page, '/car');
  await page.getByRole('button', { name: 'Remove the photo' }).click();
  await expect(page.getByText('Your car photo is removed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a photo' })).toBeVisible();
});
