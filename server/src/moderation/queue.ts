import {
  MODERATION_PAGE_SIZE,
  type ModeratedDriver,
  type QueuedReport,
  type ReportState,
} from '@driving-tracker/contract/moderation';
import type { Queryable } from '../database/database';
import { Refusal } from '../http/refusal';

const DRIVER = `json_build_object('userId', u.id, 'handle', u.handle, 'suspendedReason', u.suspended_reason)`;

/** Open reports come oldest first, and closed ones newest first. */
export async function listReports(db: Queryable, state: ReportState, offset: number): Promise<QueuedReport[]> {
  const rows = await db.query<Omit<QueuedReport, 'createdAt'> & { createdAt: Date }>(
    `SELECT r.id, r.reason, r.note, r.state, r.created_at AS "createdAt", r.target_handle AS "reportedHandle",
            r.target_photo IS NOT NULL AS "hasPhoto", ${DRIVER} AS target
     FROM reports r JOIN users u ON u.id = r.target_id WHERE r.state = $1
     ORDER BY r.created_at ${state === 'open' ? 'ASC' : 'DESC'}, r.id LIMIT $2 OFFSET $3`,
    [state, MODERATION_PAGE_SIZE, offset],
  );
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function reportedPhoto(db: Queryable, reportId: string): Promise<Buffer> {
  const [report] = await db.query<{ jpeg: Buffer | null }>('SELECT target_photo AS jpeg FROM reports WHERE id = $1', [
    reportId,
  ]);
  if (!report?.jpeg) throw new Refusal('not_found', 'This report has no photo');
  return report.jpeg;
}

/** The driver with this handle or, without one, those who are suspended. */
export async function listDrivers(db: Queryable, handle: string, offset: number): Promise<ModeratedDriver[]> {
  const rows = await db.query<{ driver: ModeratedDriver }>(
    `SELECT ${DRIVER} AS driver FROM users u
     WHERE ${handle ? 'lower(u.handle) = lower($3)' : 'u.suspended_reason IS NOT NULL'}
     ORDER BY lower(u.handle) LIMIT $1 OFFSET $2`,
    [MODERATION_PAGE_SIZE, offset, ...(handle ? [handle] : [])],
  );
  return rows.map(({ driver }) => driver);
}
