import type { Queries } from '../database/types';
import type { RecorderHealth } from './types';

const KEPT_ATTEMPTS = 10;

type Attempt = RecorderHealth['attempts'][number];

export async function insertAttempt({ run }: Queries, { at, source, outcome }: Attempt) {
  await run('INSERT INTO attempts (at, source, outcome) VALUES (?, ?, ?)', [at, source, outcome]);
  await run('DELETE FROM attempts WHERE id <= last_insert_rowid() - ?', [KEPT_ATTEMPTS]);
}

export function selectAttempts({ all }: Queries): Promise<Attempt[]> {
  return all<Attempt>('SELECT at, source, outcome FROM attempts ORDER BY id DESC', []);
}
