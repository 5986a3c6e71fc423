import { MAX_PHOTO_BYTES, photoReplySchema } from '@driving-tracker/contract';
import { z } from 'zod';
import type { Feature } from '../context';
import { perMinute } from '../http/limits';
import { OPEN_TO_ALL } from '../http/openApi';
import { Refusal } from '../http/refusal';
import { replies, repliesEmpty } from '../http/replies';
import { photoPath } from './photoUrl';
import { reencode } from './reencode';

export const photoUploadRoutes: Feature = async (app, { db }) => {
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post(
    '/me/photo',
    {
      bodyLimit: MAX_PHOTO_BYTES,
      config: perMinute(10),
      schema: { summary: 'Set your car photo: the body is the JPEG', response: replies(photoReplySchema) },
    },
    async ({ driver, body }) => {
      const photoId = crypto.randomUUID();
      await db.query(
        `WITH owner AS (UPDATE users SET photo_id = $2 WHERE id = $1 RETURNING id)
         INSERT INTO photos (user_id, jpeg) SELECT id, $3 FROM owner
         ON CONFLICT (user_id) DO UPDATE SET jpeg = excluded.jpeg`,
        [driver.id, photoId, await reencode(body)],
      );
      return { carPhotoUrl: photoPath(photoId) };
    },
  );

  app.delete(
    '/me/photo',
    { schema: { summary: 'Remove your car photo', response: repliesEmpty } },
    async ({ driver }, reply) => {
      await db.transaction(async (tx) => {
        await tx.query('UPDATE users SET photo_id = NULL WHERE id = $1', [driver.id]);
        await tx.query('DELETE FROM photos WHERE user_id = $1', [driver.id]);
      });
      return reply.status(204).send();
    },
  );
};

export const photoDownloadRoutes: Feature = async (app, { db }) => {
  app.get(
    photoPath(':photoId'),
    { schema: { summary: 'A car photo', ...OPEN_TO_ALL, params: z.object({ photoId: z.uuid() }) } },
    async ({ params }, reply) => {
      const [photo] = await db.query<{ jpeg: Buffer }>(
        'SELECT jpeg FROM users JOIN photos ON user_id = id WHERE photo_id = $1 AND suspended_reason IS NULL',
        [params.photoId],
      );
      if (!photo) throw new Refusal('not_found', 'This photo no longer exists');
      return reply
        .type('image/jpeg')
        .headers({ 'cache-control': 'private, max-age=86400', 'cross-origin-resource-policy': 'cross-origin' })
        .send(photo.jpeg);
    },
  );
};
