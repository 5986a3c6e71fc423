import { randomUUID } from 'node:crypto';
import { carArtIdSchema, weekOfDate } from '@driving-tracker/contract';
import { expect, type APIRequestContext } from '@playwright/test';

export type Caller = { authorization: string };

export async function signUp(request: APIRequestContext, handle: string) {
  const reply = await request.post('/accounts', { data: { handle } });
  await expect(reply).toBeOK();
  const { userId, token } = await reply.json();
  return { userId, headers: { authorization: `Bearer ${token}` } };
}

/** Tells the server of a drive that ended on the morning of `date`. */
export async function addDrive(request: APIRequestContext, headers: Caller, date: string, distanceM: number) {
  const durationS = Math.ceil(Math.max(1800, distanceM / 30));
  const summary = { tripId: randomUUID(), weekId: weekOfDate(date), distanceM, durationS, score: 95 };
  const data = { ...summary, endedAt: `${date}T09:00:00+00:00` };
  await expect(await request.post('/trips/summary', { data, headers })).toBeOK();
}

/** Seats the drivers in the league of that date, the first far ahead of the last. */
export async function addRivals(request: APIRequestContext, handles: string[], date: string) {
  const rivals: Caller[] = [];
  for (const [index, handle] of handles.entries()) {
    const { headers } = await signUp(request, handle);
    const carArtId = carArtIdSchema.options[index % carArtIdSchema.options.length];
    await expect(await request.patch('/me', { headers, data: { carArtId, statusSharing: true } })).toBeOK();
    await addDrive(request, headers, date, Math.round(1_888_800 / (index + 1) ** 2));
    rivals.push(headers);
  }
  return rivals;
}

export async function inviteCodeFrom(request: APIRequestContext, headers: Caller): Promise<string> {
  const { code } = await (await request.post('/invites', { headers })).json();
  return code;
}

export async function addFriend(request: APIRequestContext, mine: Caller, theirs: Caller, status: string) {
  const code = await inviteCodeFrom(request, theirs);
  await expect(await request.post(`/invites/${code}/redeem`, { headers: mine })).toBeOK();
  await expect(await request.post('/presence', { headers: theirs, data: { status } })).toBeOK();
}
