import { MAX_PHOTO_BYTES, type PhotoReply } from '@driving-tracker/contract';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { blankImage, useWorld } from '../testing/world';

const world = useWorld();

it('serves an upright JPEG of 1024 px without its EXIF, and without a token', async () => {
  const driver = await world.signUp();
  const upload = blankImage(2048, 1024)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 40/1 0/1' } })
    .withMetadata({ orientation: 6 });
  const { carPhotoUrl } = await driver.succeed<PhotoReply>('POST', '/me/photo', await upload.jpeg().toBuffer());
  const { format, width, height, exif } = await sharp((await world.app.inject(carPhotoUrl)).rawPayload).metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 512, 1024, undefined]);
});

it('stops serving a photo that was replaced or removed', async () => {
  const driver = await world.signUp();
  const jpeg = await blankImage().jpeg().toBuffer();
  const upload = async () => (await driver.succeed<PhotoReply>('POST', '/me/photo', jpeg)).carPhotoUrl;
  const statuses = (paths: string[]) =>
    Promise.all(paths.map(async (path) => (await world.app.inject(path)).statusCode));
  const paths = [await upload(), await upload()];
  expect(await statuses(paths)).toEqual([404, 200]);
  await driver.succeed('DELETE', '/me/photo');
  expect(await statuses(paths)).toEqual([404, 404]);
  expect(await world.db.query('SELECT 1 FROM photos')).toEqual([]);
});

it('refuses what is not a whole JPEG, or is over 10 MB, and keeps the earlier photo', async () => {
  const driver = await world.signUp();
  const jpeg = await blankImage(800, 600).jpeg().toBuffer();
  const { carPhotoUrl } = await driver.succeed<PhotoReply>('POST', '/me/photo', jpeg);
  const uploads = [await blankImage().png().toBuffer(), jpeg.subarray(0, 900), Buffer.alloc(MAX_PHOTO_BYTES + 1)];
  const replies = await Promise.all(uploads.map((upload) => driver.call('POST', '/me/photo', upload)));
  expect(replies.map((reply) => reply.json().code)).toEqual(['not_an_image', 'not_an_image', 'too_large']);
  expect((await driver.profile()).carPhotoUrl).toBe(carPhotoUrl);
});
