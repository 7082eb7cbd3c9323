import { clockTimeOf, daysBetween, weekdayOf } from './dates';
import type { CalendarDate, Status, Timestamp } from './types';

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

export const STATUS_LABELS: Record<Status, string> = {
  active: 'Active',
  lastChance: 'Last chance',
  gameOver: 'Game over',
  archived: 'Archived',
};

/** Formats a wall-clock time as written, in the device's locale. */
const wallClockFormat = (
  options: Intl.DateTimeFormatOptions
): ((day: CalendarDate, time?: string) => string) => {
  let format: Intl.DateTimeFormat | undefined;
  return (day, time = '00:00') => {
    format ??= new Intl.DateTimeFormat(undefined, {
      ...options,
      timeZone: 'UTC',
    });
    return format.format(new Date(`${day}T${time}:00Z`));
  };
};

export const formatDate = wallClockFormat({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
export const formatDayAndMonth = wallClockFormat({
  day: 'numeric',
  month: 'short',
});
const formatTime = wallClockFormat({ hour: 'numeric', minute: '2-digit' });

export const formatClockTime = (time: string): string =>
  formatTime('2000-01-01', time);

export const formatTimeOf = (at: Timestamp): string =>
  formatClockTime(clockTimeOf(at));

export const weekdayName = (day: CalendarDate): string =>
  WEEKDAYS[weekdayOf(day)] ?? '';

export const nearDayName = (
  day: CalendarDate,
  today: CalendarDate
): string | undefined => ['Today', 'Yesterday'][daysBetween(day, today)];

export const count = (amount: number, one: string, many = `${one}s`): string =>
  `${amount} ${amount === 1 ? one : many}`;

/** `−½`, `−1`, `+1` */
export const formatDelta = (delta: number): string =>
  `${delta < 0 ? '−' : '+'}${Math.abs(delta) === 0.5 ? '½' : Math.abs(delta)}`;

export const describeLives = (lives: number, maxLives: number): string =>
  `${lives} of ${maxLives} lives`;

export const describeLastFight = (
  day: CalendarDate | null,
  today: CalendarDate
): string => {
  if (day === null) return 'No fights yet';
  const age = daysBetween(day, today);
  if (age < 2) return `Last fight ${age === 1 ? 'yesterday' : 'today'}`;
  return `Last fight ${age < 7 ? weekdayName(day) : `${age} days ago`}`;
};
