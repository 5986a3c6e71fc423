import { mondayOf, shiftDate } from '@driving-tracker/contract';
import type { Dictionary } from '@/i18n';
import { NO_VALUE, type Formats } from '@/i18n/formats';
import type { WeeklyRecap } from '@/services/history/weeklyRecaps';

/** The wording that the Weekly Recap and its share card have in common. */
export function describeWeek(recap: WeeklyRecap, { common, history }: Dictionary, formats: Formats) {
  const monday = mondayOf(recap.weekId);
  return {
    dates: `${formats.date(monday)} – ${formats.date(shiftDate(monday, 6))}`,
    distanceM: recap.distanceM,
    figures: [
      { label: common.driveScore, value: formats.score(recap.avgScore) },
      { label: common.streak, value: recap.streak === null ? NO_VALUE : common.days(recap.streak) },
      { label: history.recap.rank, value: recap.rank === null ? NO_VALUE : history.recap.place(recap.rank) },
    ],
  };
}
