import { friendSchema, friendsBoardSchema, presenceUpdateSchema } from '@driving-tracker/contract';
import type { Feature } from '../context';
import { replies, repliesEmpty } from '../http/replies';
import { readFriendsBoard } from './board';
import { endFriendship } from './friendships';

export const friendRoutes: Feature = async (app, { db, now }) => {
  app.get(
    '/friends',
    { schema: { summary: "Your own and your friends' totals", response: replies(friendsBoardSchema) } },
    ({ driver }) => readFriendsBoard(db, driver, now()),
  );

  app.delete(
    '/friends/:userId',
    { schema: { summary: 'End a friendship', params: friendSchema.pick({ userId: true }), response: repliesEmpty } },
    async ({ driver, params }, reply) => {
      await endFriendship(db, [driver.id, params.userId]);
      return reply.status(204).send();
    },
  );

  app.post(
    '/presence',
    { schema: { summary: 'Set your status, if you share it', body: presenceUpdateSchema, response: repliesEmpty } },
    async ({ driver, body }, reply) => {
      await db.query('UPDATE users SET status = $2, status_at = $3 WHERE id = $1 AND status_sharing', [
        driver.id,
        body.status,
        new Date(now()),
      ]);
      return reply.status(204).send();
    },
  );
};
