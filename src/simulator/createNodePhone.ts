import { openMemoryDatabase } from '@/services/database/memoryDatabase';
import type { SqlConnection } from '@/services/database/types';
import { createSimulatedPhone, type PhoneOptions } from './createSimulatedPhone';

/** A Wednesday at noon, UTC. */
const DEFAULT_NOW = Date.UTC(2027, 0, 6, 12);

interface NodePhoneOptions extends Partial<PhoneOptions> {
  now?: number;
  utcOffsetMin?: number;
}

/** A simulated phone held in memory. Its clock moves only when told to, and its database outlives a killed app. */
export function createNodePhone({ now = DEFAULT_NOW, utcOffsetMin = 0, ...options }: NodePhoneOptions = {}) {
  let database: Promise<SqlConnection> | undefined;
  return createSimulatedPhone({
    clock: { now: () => now, utcOffsetMin: () => utcOffsetMin },
    openDatabase: () => (database ??= openMemoryDatabase()),
    ...options,
  });
}
