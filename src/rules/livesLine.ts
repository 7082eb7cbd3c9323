import {
  addDays,
  dayOf,
  daysBetween,
  instantOf,
  toCalendarDate,
  toLocalDate,
} from './dates';
import type { CalendarDate, Timestamp } from './types';

/** Up to this many events, each has its own step. */
export const MOST_EXACT_STEPS = 80;
/** Beyond that, the line is cut into this many equal stretches of time. */
export const STRETCHES = 60;

/** The least share of the width between steps, so that none hides another. */
const LEAST_GAP = 0.01;

const RANGE_DAYS = { month: 30, year: 365, all: Infinity } as const;

export type LineRange = keyof typeof RANGE_DAYS;

export interface Period {
  firstDay: CalendarDate;
  lastDay: CalendarDate;
  /** Instants, both included. */
  from: number;
  to: number;
}

export interface History {
  firstAt: Timestamp;
  lastAt: Timestamp;
}

export type LineStep = [instant: number, lives: number];

export interface LivesLine extends Period {
  livesBefore: number;
  livesAtEnd: number;
  steps: LineStep[];
  /** Each step is then the lowest point of its stretch. */
  thinned: boolean;
}

/** From the first moment to now, or to the day that the relationship ended. */
export const wholePeriod = (
  { firstAt, lastAt }: History,
  endDate: CalendarDate | undefined,
  now: Date
): Period => {
  const endDay = endDate ?? toCalendarDate(now);
  const end = Math.min(now.getTime(), toLocalDate(endDay, '23:59').getTime());
  return {
    firstDay: dayOf(firstAt),
    lastDay: dayOf(lastAt) > endDay ? dayOf(lastAt) : endDay,
    from: instantOf(firstAt),
    to: Math.max(end, instantOf(lastAt)),
  };
};

export const daysIn = ({ firstDay, lastDay }: Period): number =>
  Math.max(0, daysBetween(firstDay, lastDay));

/** The ranges that show less than the whole, and the whole. */
export const rangesWithin = (whole: Period): LineRange[] =>
  (Object.keys(RANGE_DAYS) as LineRange[]).filter(
    (range) => range === 'all' || RANGE_DAYS[range] < daysIn(whole)
  );

export const narrowTo = (whole: Period, range: LineRange): Period => {
  if (RANGE_DAYS[range] >= daysIn(whole)) return whole;
  const firstDay = addDays(whole.lastDay, -RANGE_DAYS[range]);
  return { ...whole, firstDay, from: toLocalDate(firstDay, '00:00').getTime() };
};

export const lowestOf = ({ livesBefore, steps }: LivesLine): number =>
  Math.min(livesBefore, ...steps.map(([, lives]) => lives));

/** Where the line turns, with x from 0 to 1. */
export const cornersOf = (line: LivesLine): { x: number; lives: number }[] => {
  const { from, to, steps } = line;
  let before = 0;
  const corners = steps.map(([instant, lives], index) => {
    const byTime = (instant - from) / Math.max(1, to - from);
    const latest = 1 - (steps.length - index) * LEAST_GAP;
    before = Math.min(latest, Math.max(byTime, before + LEAST_GAP));
    return { x: before, lives };
  });
  return [
    { x: 0, lives: line.livesBefore },
    ...corners,
    { x: 1, lives: line.livesAtEnd },
  ];
};
