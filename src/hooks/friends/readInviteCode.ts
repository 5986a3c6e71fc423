import { inviteCodeSchema } from '@driving-tracker/contract';

/** The code in what was typed or pasted: the code alone, its link or the whole shared message. */
export function readInviteCode(text: string): string | null {
  const linked = /\/(?:i|invite)\/(\w+)/.exec(text)?.[1];
  return inviteCodeSchema.safeParse(linked ?? text).data ?? null;
}
