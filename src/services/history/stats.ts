import {
  meanScore,
  mondayOf,
  shiftDate,
  weekOfDate,
  type LocalDate,
  type ScoreTotals,
} from '@driving-tracker/contract';
import type { Queries } from '../database/types';

export type StatsPeriod = 'week' | 'month';

export const PERIODS_SHOWN = 6;
export const HOURS_PER_BAND = 4;

interface Totals extends ScoreTotals {
  start: LocalDate;
  drives: number;
  distanceM: number;
  harshBrakes: number;
  harshAccels: number;
  speedingS: number;
}

/** The score and the rates are null when no drive of the period has a score. */
export interface PeriodStats {
  start: LocalDate;
  drives: number;
  distanceM: number;
  score: number | null;
  brakesPerM: number | null;
  accelsPerM: number | null;
  speedingSPerM: number | null;
}

export interface Stats {
  /** Oldest first, ending with the current one. */
  periods: PeriodStats[];
  /** How many drives began in each band of hours, from midnight. */
  drivesByBand: number[];
}

const PERIODS: Record<StatsPeriod, { startOf: (date: LocalDate) => LocalDate; startInSql: string }> = {
  week: { startOf: (date) => mondayOf(weekOfDate(date)), startInSql: "'-6 days', 'weekday 1'" },
  month: { startOf: (date) => `${date.slice(0, 7)}-01`, startInSql: "'start of month'" },
};

const onOwnClock = (column: string) => `${column} / 1000 + utc_offset_min * 60, 'unixepoch'`;

// The first bound, a day early to suit any offset, keeps the read on the index. The second is exact.
const COUNTED = `FROM trips WHERE state = 'done' AND is_passenger = 0
  AND ended_at >= unixepoch(?1, '-1 day') * 1000 AND date(${onOwnClock('ended_at')}) BETWEEN ?1 AND ?2`;

function describe(start: LocalDate, totals: Totals | undefined): PeriodStats {
  const perMetre = (field: 'harshBrakes' | 'harshAccels' | 'speedingS') =>
    totals?.scoredDistanceM ? totals[field] / totals.scoredDistanceM : null;
  return {
    start,
    drives: totals?.drives ?? 0,
    distanceM: totals?.distanceM ?? 0,
    score: totals ? meanScore(totals) : null,
    brakesPerM: perMetre('harshBrakes'),
    accelsPerM: perMetre('harshAccels'),
    speedingSPerM: perMetre('speedingS'),
  };
}

/** Each drive is placed by the clock that the phone showed at the time. Passenger trips are left out. */
export async function readStats(database: Queries, period: StatsPeriod, today: LocalDate): Promise<Stats> {
  const { startOf, startInSql } = PERIODS[period];
  let first = startOf(today);
  const starts = [first];
  while (starts.length < PERIODS_SHOWN) {
    first = startOf(shiftDate(first, -1));
    starts.unshift(first);
  }

  const totals = await database.all<Totals>(
    `SELECT date(${onOwnClock('ended_at')}, ${startInSql}) AS start, count(*) AS drives,
       total(distance_m) AS distanceM, total(score * distance_m) AS scoreMetres,
       total(distance_m) FILTER (WHERE score IS NOT NULL) AS scoredDistanceM,
       total(harsh_brakes) FILTER (WHERE score IS NOT NULL) AS harshBrakes,
       total(harsh_accels) FILTER (WHERE score IS NOT NULL) AS harshAccels,
       total(speeding_s) FILTER (WHERE score IS NOT NULL) AS speedingS
     ${COUNTED} GROUP BY start`,
    [first, today],
  );
  const bands = await database.all<{ band: number; drives: number }>(
    `SELECT strftime('%H', ${onOwnClock('started_at')}) / ${HOURS_PER_BAND} AS band, count(*) AS drives
     ${COUNTED} GROUP BY band`,
    [first, today],
  );

  return {
    periods: starts.map((start) =>
      describe(
        start,
        totals.find((row) => row.start === start),
      ),
    ),
    drivesByBand: Array.from(
      { length: 24 / HOURS_PER_BAND },
      (_, band) => bands.find((row) => row.band === band)?.drives ?? 0,
    ),
  };
}
