import { errorBodySchema } from '@driving-tracker/contract';
import {
  driverListSchema,
  reportQueueSchema,
  type ReportState,
  type Verdict,
} from '@driving-tracker/contract/moderation';

export class CredentialRefused extends Error {}

export function createModerationApi(credential: string) {
  async function call(method: string, path: string, body?: object): Promise<Response> {
    const headers = { authorization: `Bearer ${credential}`, ...(body && { 'content-type': 'application/json' }) };
    const response = await fetch(`/moderation${path}`, { method, headers, body: JSON.stringify(body) }).catch(() => {
      throw new Error('The server could not be reached. Check the connection and try again.');
    });
    if (response.ok) return response;
    if (response.status === 401) throw new CredentialRefused('That credential was not accepted.');
    const refusal = errorBodySchema.safeParse(await response.json().catch(() => null));
    throw new Error(refusal.data?.message ?? `The server answered ${response.status}.`);
  }

  const read = async (path: string, query: Record<string, string>): Promise<unknown> =>
    (await call('GET', `${path}?${new URLSearchParams(query)}`)).json();

  return {
    reports: async (state: ReportState, offset: number) =>
      reportQueueSchema.parse(await read('/reports', { state, offset: String(offset) })).reports,
    drivers: async (handle: string, offset: number) =>
      driverListSchema.parse(await read('/drivers', { handle, offset: String(offset) })).drivers,
    photo: async (reportId: string) => (await call('GET', `/reports/${reportId}/photo`)).blob(),
    decide: (reportId: string, verdict: Verdict) => call('POST', `/reports/${reportId}/verdict`, verdict),
    suspend: (userId: string, reason: string) => call('POST', `/drivers/${userId}/suspension`, { reason }),
    reinstate: (userId: string) => call('DELETE', `/drivers/${userId}/suspension`),
  };
}

export type ModerationApi = ReturnType<typeof createModerationApi>;
