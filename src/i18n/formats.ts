import type { Units } from '@driving-tracker/contract';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { dictionaries, type Language } from '.';

export const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };
export const NO_VALUE = '–';

const dateLocales = { en: enUS, ja };

export function createFormats(language: Language, units: Units) {
  const { common } = dictionaries[language];
  const oneDecimal = new Intl.NumberFormat(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const dayFormat = new Intl.DateTimeFormat(language, { weekday: 'short', month: 'short', day: 'numeric' });
  const timeFormat = new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit' });
  const dateFormat = new Intl.DateTimeFormat(language, { month: 'short', day: 'numeric', timeZone: 'UTC' });
  const distanceValue = (metres: number) => oneDecimal.format(metres / METRES_PER_UNIT[units]);

  return {
    units,
    distanceValue,
    distance: (metres: number) => `${distanceValue(metres)} ${units}`,
    score: (score: number | null) => (score === null ? NO_VALUE : String(score)),
    duration(seconds: number) {
      if (Math.round(seconds) < 60) return common.seconds(Math.round(seconds));
      const minutes = Math.round(seconds / 60);
      if (minutes < 60) return common.minutes(minutes);
      return `${common.hours(Math.floor(minutes / 60))} ${common.minutes(minutes % 60)}`;
    },
    /** "Wed, Jan 6", of an instant. */
    day: (at: number) => dayFormat.format(at),
    time: (at: number) => timeFormat.format(at),
    /** "Jan 6", of a calendar date such as 2027-01-06. */
    date: (localDate: string) => dateFormat.format(Date.parse(localDate)),
    ago: (at: number, now: number) =>
      formatDistanceStrict(Math.min(at, now - 1000), now, { addSuffix: true, locale: dateLocales[language] }),
  };
}

export type Formats = ReturnType<typeof createFormats>;
