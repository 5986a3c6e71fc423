import type { ReportRequest } from '@driving-tracker/contract';
import type { Queryable } from '../database/database';
import { lockTarget } from './target';

/** Keeps the handle and photo as they are now. A repeat of a report that is still open adds nothing. */
export async function fileReport(tx: Queryable, reporterId: string, report: ReportRequest, now: number): Promise<void> {
  await lockTarget(tx, reporterId, report.targetId);
  await tx.query(
    `INSERT INTO reports (reporter_id, target_id, reason, note, target_handle, target_photo, created_at)
     SELECT $1, u.id, $3, $4, u.handle, p.jpeg, $5 FROM users u LEFT JOIN photos p ON p.user_id = u.id
     WHERE u.id = $2 AND NOT EXISTS (
       SELECT FROM reports WHERE reporter_id = $1 AND target_id = $2 AND reason = $3 AND note = $4 AND state = 'open'
         AND target_photo IS NOT DISTINCT FROM p.jpeg)`,
    [reporterId, report.targetId, report.reason, report.note, new Date(now)],
  );
}
