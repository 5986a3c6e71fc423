import { credentialsSchema, profilePatchSchema, profileSchema, signUpSchema } from '@driving-tracker/contract';
import type { Feature } from '../context';
import { perMinute } from '../http/limits';
import { OPEN_TO_ALL } from '../http/openApi';
import { replies, repliesEmpty } from '../http/replies';
import { releaseSeat } from '../leagues/seating';
import { settleIfDue } from '../leagues/settlement';
import { CHECKS_OWN_TOKEN } from './authentication';
import { lockCaller } from './driver';
import { readProfile, updateProfile } from './profile';
import { signUp } from './signUp';

export const signUpRoutes: Feature = async (app, { db, now }) => {
  app.post(
    '/accounts',
    {
      config: perMinute(600),
      schema: {
        summary: 'Create an account',
        ...OPEN_TO_ALL,
        body: signUpSchema,
        response: replies(credentialsSchema),
      },
    },
    ({ body }) => signUp(db, body, now()),
  );
};

export const accountRoutes: Feature = async (app, { db, now }) => {
  app.get(
    '/me',
    { config: CHECKS_OWN_TOKEN, schema: { summary: 'Your profile and streak', response: replies(profileSchema) } },
    ({ caller }) => readProfile(db, caller, now()),
  );

  app.patch(
    '/me',
    { schema: { summary: 'Change your profile', body: profilePatchSchema, response: replies(profileSchema) } },
    ({ caller, driver, body }) =>
      db.transaction(async (tx) => {
        await updateProfile(tx, driver.id, body, now());
        return readProfile(tx, caller, now());
      }),
  );

  app.delete(
    '/account',
    { config: { allowSuspended: true }, schema: { summary: 'Delete your account', response: repliesEmpty } },
    async ({ driver }, reply) => {
      await db.transaction(async (tx) => {
        await lockCaller(tx, driver.id);
        await settleIfDue(tx, driver.id, now());
        await releaseSeat(tx, driver.id);
        await tx.query('DELETE FROM users WHERE id = $1', [driver.id]);
      });
      return reply.status(204).send();
    },
  );
};
