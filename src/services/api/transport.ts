import { errorBodySchema } from '@driving-tracker/contract';
import type { ZodType } from 'zod';
import type { Device } from '../device.types';
import { ApiError } from './ApiError';

// Short, because iOS gives a background wake about half a minute.
const TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 60_000;
export const MAX_RETRY_AFTER_MS = 3_600_000;

export type Network = Pick<Device, 'apiUrl' | 'fetch' | 'clock'>;

export interface Call {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  token?: string;
  json?: object;
  jpeg?: Uint8Array<ArrayBuffer>;
}

function readRetryAfter(header: string | null, now: number): number | null {
  if (header === null) return null;
  const waitMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return waitMs > 0 ? Math.min(waitMs, MAX_RETRY_AFTER_MS) : null;
}

function decode<T>(text: string, schema: ZodType<T>): T | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

async function exchange({ apiUrl, fetch }: Network, { method, path, token, json, jpeg }: Call) {
  const headers: Record<string, string> = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (json) headers['content-type'] = 'application/json';
  if (jpeg) headers['content-type'] = 'image/jpeg';
  const body = json ? JSON.stringify(json) : jpeg;

  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), jpeg ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
  try {
    const response = await fetch(apiUrl + path, { method, headers, body, signal: abort.signal });
    return { response, text: await response.text() };
  } catch {
    throw new ApiError(abort.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Only the API's own error body is believed. A proxy's 401 or 400, or a Wi-Fi sign-in page's 200,
 * must not sign the driver out, refuse a summary or pass for success.
 */
export async function send(network: Network, call: Call): Promise<string> {
  const { response, text } = await exchange(network, call);
  if (response.ok && !response.headers.get('content-type')?.includes('html')) return text;
  const retryAfterMs = readRetryAfter(response.headers.get('retry-after'), network.clock.now());
  const body = decode(text, errorBodySchema);
  if (body) throw new ApiError(body.code, body.message, retryAfterMs);
  throw new ApiError(response.status === 429 ? 'rate_limited' : 'unavailable', `HTTP ${response.status}`, retryAfterMs);
}

export function readReply<T>(text: string, schema: ZodType<T>): T {
  const reply = decode(text, schema);
  if (reply === null) throw new ApiError('unavailable', 'The reply did not fit the contract');
  return reply;
}
