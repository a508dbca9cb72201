import type { IsoDate, Language } from '../types';

export const LOCALES: Record<Language, string> = {
  en: 'en-US',
  es: 'es-US',
  fr: 'fr-CA',
};

/** Every style spells the month, so day and month can't be confused. */
const DATE_STYLES = {
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  mediumWithWeekday: {
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  },
  longMonth: { year: 'numeric', month: 'long' },
  mediumMonth: { year: 'numeric', month: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayWithWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  formatDate(date: IsoDate, style: DateStyle): string;
  formatPeriod(firstDay: IsoDate, lastDay: IsoDate): string;
  /** Formats the wall-clock time of `createdAt`, ignoring its UTC offset. */
  formatTime(createdAt: string): string;
  /** `hour` is 0 to 23. */
  formatHour(hour: number): string;
  formatNumber(value: number): string;
}

export function createFormatters(
  language: Language,
  uses24HourClock: boolean,
): Formatters {
  const locale = LOCALES[language];
  const numberFormat = new Intl.NumberFormat(locale);
  const hourStyle: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };
  const styles = {
    ...DATE_STYLES,
    hour: hourStyle,
    time: { ...hourStyle, minute: '2-digit' },
  } satisfies Record<string, Intl.DateTimeFormatOptions>;

  // Constructing a format is slow, so each is built once, on first use.
  const formats = new Map<string, Intl.DateTimeFormat>();
  function formatUtc(timestamp: number, style: keyof typeof styles): string {
    const format =
      formats.get(style) ??
      new Intl.DateTimeFormat(locale, { ...styles[style], timeZone: 'UTC' });
    formats.set(style, format);
    return format.format(timestamp);
  }

  function formatDate(date: IsoDate, style: DateStyle): string {
    return formatUtc(Date.parse(date), style);
  }

  function formatPeriod(firstDay: IsoDate, lastDay: IsoDate): string {
    const end = formatDate(lastDay, 'medium');
    const isSameYear = firstDay.slice(0, 4) === lastDay.slice(0, 4);
    const start = formatDate(firstDay, isSameYear ? 'monthDay' : 'medium');
    return firstDay === lastDay ? end : `${start} – ${end}`;
  }

  return {
    formatDate,
    formatPeriod,
    formatTime: createdAt =>
      formatUtc(Date.parse(`${createdAt.slice(0, 19)}Z`), 'time'),
    formatHour: hour =>
      formatUtc(Date.UTC(2000, 0, 1, hour), uses24HourClock ? 'time' : 'hour'),
    formatNumber: value => numberFormat.format(value),
  };
}
