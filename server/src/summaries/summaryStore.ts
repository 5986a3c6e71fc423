import type { LocalDate, RankChange, TripSummary, WeekId } from '@driving-tracker/contract';
import type { Caller } from '../accounts/callerQuery';
import { lockCaller } from '../accounts/driver';
import { recordUtcOffset } from '../accounts/utcOffset';
import type { Database, Queryable } from '../database/database';
import { seatIfReady } from '../leagues/seating';
import { settleIfDue } from '../leagues/settlement';
import { refreshStreak } from '../streaks/streakStore';
import { rankChangeOf, readLedger } from './ledger';
import { toTrip } from './trip';
import { inWeekOf, SUM_TRIPS, TOTAL_COLUMNS } from './weekTotals';
import { writeTrip } from './writeTrip';

export async function addSummary(db: Database, caller: Caller, summary: TripSummary, now: number): Promise<RankChange> {
  const trip = toTrip(summary, now);
  const ledger = await readLedger(db, caller, trip, now);
  if (ledger.isCounted) return rankChangeOf(ledger);

  // Most trips change no league, so they need no lock unless another change to the driver gets in first.
  const leavesLeagueAlone = ledger.contenders !== null && trip.utcOffsetMin === ledger.utcOffsetMin;
  const totals = leavesLeagueAlone && (await writeTrip(db, ledger, trip));
  if (totals) return rankChangeOf(ledger, totals);

  return db.transaction(async (tx) => {
    const driver = await lockCaller(tx, ledger.id);
    await settleIfDue(tx, driver.id, now);
    const locked = await readLedger(tx, caller, trip, now);
    if (locked.isCounted) return rankChangeOf(locked);
    const utcOffsetMin = await recordUtcOffset(tx, driver, trip.utcOffsetMin, trip.offsetSeenAt);
    await writeTrip(tx, { ...locked, utcOffsetMin }, trip);
    await seatIfReady(tx, driver.id, now);
    return rankChangeOf(await readLedger(tx, caller, trip, now));
  });
}

export async function removeSummary(tx: Queryable, userId: string, tripId: string, now: number): Promise<void> {
  await lockCaller(tx, userId);
  await settleIfDue(tx, userId, now);
  const [removed] = await tx.query<{ weekId: WeekId; startDate: LocalDate; endDate: LocalDate }>(
    `DELETE FROM trip_summaries WHERE user_id = $1 AND trip_id = $2
     RETURNING week_id AS "weekId", start_date::text AS "startDate", end_date::text AS "endDate"`,
    [userId, tripId],
  );
  if (!removed) return;
  await tx.query(
    `UPDATE driver_weeks SET (${TOTAL_COLUMNS}) =
       (SELECT ${SUM_TRIPS} FROM trip_summaries WHERE user_id = $1 AND ${inWeekOf('$3::date')})
     WHERE user_id = $1 AND week_id = $2`,
    [userId, removed.weekId, removed.endDate],
  );
  await refreshStreak(tx, userId, removed.startDate);
}
