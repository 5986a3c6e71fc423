import { friendSchema, friendsBoardSchema, presenceUpdateSchema } from '@driving-tracker/contract';
import { CHECKS_OWN_TOKEN } from '../accounts/authentication';
import type { Feature } from '../context';
import { replies, repliesEmpty } from '../http/replies';
import { readFriendsBoard } from './board';
import { endFriendship } from './friendships';

export const friendRoutes: Feature = async (app, { db, now }) => {
  app.get(
    '/friends',
    {
      config: CHECKS_OWN_TOKEN,
      schema: { summary: "Your own and your friends' totals", response: replies(friendsBoardSchema) },
    },
    ({ caller }) => readFriendsBoard(db, caller, now()),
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
