import { mondayOf, shiftDate, weekOfDate, type LocalDate, type Streak } from '@driving-tracker/contract';

export interface StreakHistory {
  /** Ascending, without repeats. */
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
  const frozenDates: LocalDate[] = [];
  let count = 0;
  let best = 0;
  let standsThrough: LocalDate | null = null;

  const canFreeze = (date: LocalDate) => {
    const lastFrozen = frozenDates.at(-1);
    return hadPremium(date, history) && (!lastFrozen || weekOfDate(lastFrozen) !== weekOfDate(date));
  };

  for (const [index, date] of history.driveDates.entries()) {
    count = date === standsThrough ? count + 1 : 1;
    best = Math.max(best, count);
    standsThrough = shiftDate(date, 1);
    while (standsThrough !== history.driveDates[index + 1] && canFreeze(standsThrough)) {
      frozenDates.push(standsThrough);
      standsThrough = shiftDate(standsThrough, 1);
    }
  }
  return { count, best, standsThrough, frozenDates };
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
