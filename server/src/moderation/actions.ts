import type { Verdict } from '@driving-tracker/contract/moderation';
import type { Queryable } from '../database/database';
import { Refusal } from '../http/refusal';

interface LogEntry {
  action: 'suspend' | 'reinstate' | Verdict['state'];
  targetId: string;
  reportId?: string;
  reason?: string | null;
}

async function log(tx: Queryable, { action, targetId, reportId, reason }: LogEntry, now: number): Promise<void> {
  await tx.query(
    'INSERT INTO moderation_log (action, target_id, report_id, reason, created_at) VALUES ($1, $2, $3, $4, $5)',
    [action, targetId, reportId ?? null, reason ?? null, new Date(now)],
  );
}

/** A null reason reinstates. */
export async function setSuspension(
  tx: Queryable,
  targetId: string,
  reason: string | null,
  now: number,
): Promise<void> {
  const changed = await tx.query('UPDATE users SET suspended_reason = $2 WHERE id = $1 RETURNING id', [
    targetId,
    reason,
  ]);
  if (changed.length === 0) throw new Refusal('not_found', 'This driver no longer exists');
  await log(tx, { action: reason === null ? 'reinstate' : 'suspend', targetId, reason }, now);
}

export async function decide(
  tx: Queryable,
  reportId: string,
  { state, suspension }: Verdict,
  now: number,
): Promise<void> {
  // The driver is locked before the report, in the order that deleting an account takes them.
  await tx.query('SELECT FROM users WHERE id = (SELECT target_id FROM reports WHERE id = $1) FOR NO KEY UPDATE', [
    reportId,
  ]);
  const [report] = await tx.query<{ targetId: string }>(
    `UPDATE reports SET state = $2, closed_at = $3 WHERE id = $1 AND state = 'open' RETURNING target_id AS "targetId"`,
    [reportId, state, new Date(now)],
  );
  if (!report) throw new Refusal('not_found', 'This report is no longer open');
  await log(tx, { action: state, targetId: report.targetId, reportId }, now);
  if (suspension) await setSuspension(tx, report.targetId, suspension.reason, now);
}
