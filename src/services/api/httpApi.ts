import * as contract from '@driving-tracker/contract';
import { z, type ZodType } from 'zod';
import { checked } from './ApiError';
import { readReply, send, type Call, type Network } from './transport';
import type { Api } from './types';

const id = (value: string) => checked(z.uuid(), value);

/** Every body and path passes the contract's strict schemas first, so nothing else can leave the phone. */
export function createHttpApi(network: Network, readToken: () => Promise<string>): Api {
  type Body = Pick<Call, 'json' | 'jpeg'>;
  const call = async (method: Call['method'], path: string, body?: Body) =>
    send(network, { method, path, token: await readToken(), ...body });
  const tell = async (method: Call['method'], path: string, body?: Body) => void (await call(method, path, body));
  const ask = async <T>(reply: ZodType<T>, method: Call['method'], path: string, body?: Body) =>
    readReply(await call(method, path, body), reply);
  const json = <T extends object>(schema: ZodType<T>, value: unknown) => ({ json: checked(schema, value) });

  return {
    async signUp(request) {
      const text = await send(network, { method: 'POST', path: '/accounts', ...json(contract.signUpSchema, request) });
      return readReply(text, contract.credentialsSchema);
    },
    deleteAccount: () => tell('DELETE', '/account'),
    profile: () => ask(contract.profileSchema, 'GET', '/me'),
    updateProfile: async (patch) =>
      ask(contract.profileSchema, 'PATCH', '/me', json(contract.profilePatchSchema, patch)),
    uploadPhoto: (jpeg) => ask(contract.photoReplySchema, 'POST', '/me/photo', { jpeg }),
    removePhoto: () => tell('DELETE', '/me/photo'),
    sendSummary: async (summary) =>
      ask(contract.rankChangeSchema, 'POST', '/trips/summary', json(contract.tripSummarySchema, summary)),
    withdrawSummary: async (tripId) => tell('DELETE', `/trips/summary/${id(tripId)}`),
    league: () => ask(contract.leagueSchema, 'GET', '/league'),
    friends: () => ask(contract.friendsBoardSchema, 'GET', '/friends'),
    removeFriend: async (userId) => tell('DELETE', `/friends/${id(userId)}`),
    sendPresence: async (status) => tell('POST', '/presence', json(contract.presenceUpdateSchema, { status })),
    createInvite: () => ask(contract.inviteSchema, 'POST', '/invites'),
    redeemInvite: async (code) =>
      ask(contract.redemptionSchema, 'POST', `/invites/${checked(contract.inviteCodeSchema, code)}/redeem`),
    blocks: () => ask(contract.blockListSchema, 'GET', '/blocks'),
    block: async (blockedId) => tell('POST', '/blocks', json(contract.blockRequestSchema, { blockedId })),
    unblock: async (blockedId) => tell('DELETE', `/blocks/${id(blockedId)}`),
    report: async (report) => tell('POST', '/reports', json(contract.reportRequestSchema, report)),
  };
}
