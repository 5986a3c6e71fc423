import { mondayOf, shiftDate, weekOfDate, type LocalDate, type Streak } from '@driving-tracker/contract';

/** Before any date that is read: last week's streak needs this week's dates, on a clock that may be days behind. */
const CHECKPOINT_LAG_DAYS = 10;

/** The replay as it stood on reaching a drive date. */
interface Checkpoint {
  date: LocalDate;
  count: number;
  best: number;
  lastFrozen: LocalDate | null;
}

export interface StreakHistory {
  checkpoint: Checkpoint | null;
  /** From the checkpoint's date on. Ascending, without repeats. */
  driveDates: LocalDate[];
  /** `last` is null while the subscription runs. */
  premiumPeriods: { first: LocalDate; last: LocalDate | null }[];
}

function hadPremium(date: LocalDate, { premiumPeriods }: StreakHistory): boolean {
  return premiumPeriods.some(({ first, last }) => first <= date && (last === null || date <= last));
}

/**
 * Plays the history through, and on past the last drive as if no other followed.
 * `standsThrough` is the first missed day that no freeze covers: the count stands until that day is over.
 */
export function traceStreak(history: StreakHistory) {
  let { checkpoint } = history;
  let { count, best } = checkpoint ?? { count: 0, best: 0 };
  let standsThrough = checkpoint?.date ?? null;
  const frozenDates = checkpoint?.lastFrozen ? [checkpoint.lastFrozen] : [];
  const lastDrive = history.driveDates.at(-1);
  const latestCheckpointDate = lastDrive ? shiftDate(lastDrive, -CHECKPOINT_LAG_DAYS) : '';

  const canFreeze = (date: LocalDate) => {
    const lastFrozen = frozenDates.at(-1);
    return hadPremium(date, history) && (!lastFrozen || weekOfDate(lastFrozen) !== weekOfDate(date));
  };

  for (const [index, date] of history.driveDates.entries()) {
    if (date !== standsThrough) count = 0;
    if (date <= latestCheckpointDate) checkpoint = { date, count, best, lastFrozen: frozenDates.at(-1) ?? null };
    best = Math.max(best, ++count);
    standsThrough = shiftDate(date, 1);
    while (standsThrough !== history.driveDates[index + 1] && canFreeze(standsThrough)) {
      frozenDates.push(standsThrough);
      standsThrough = shiftDate(standsThrough, 1);
    }
  }
  return { count, best, standsThrough, frozenDates, checkpoint };
}

export function withDriveDates(history: StreakHistory, dates: LocalDate[]): StreakHistory {
  return { ...history, driveDates: [...new Set([...history.driveDates, ...dates])].sort() };
}

export function countOn(today: LocalDate, count: number, standsThrough: LocalDate | null): number {
  return standsThrough !== null && today <= standsThrough ? count : 0;
}

export function streakOn(today: LocalDate, history: StreakHistory): Streak {
  const { count, best, standsThrough, frozenDates } = traceStreak(history);
  const lastFrozen = frozenDates.findLast((date) => date < today);
  const freezeUsedWeek = lastFrozen ? weekOfDate(lastFrozen) : null;
  const isPremium = history.premiumPeriods.some(({ last }) => last === null);
  return {
    current: countOn(today, count, standsThrough),
    best,
    lastDriveDate: history.driveDates.at(-1) ?? null,
    freezeAvailable: isPremium && freezeUsedWeek !== weekOfDate(today),
    freezeUsedWeek,
  };
}

export function streakAtWeekStart(today: LocalDate, history: StreakHistory): number {
  const monday = mondayOf(weekOfDate(today));
  return streakOn(monday, { ...history, driveDates: history.driveDates.filter((date) => date < monday) }).current;
}
