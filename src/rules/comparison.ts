import { dayOf, daysTogether } from './dates';
import type { CalendarDate, Person } from './types';

export const RATE_DAYS = 30;
export const EARLY_ESTIMATE_DAYS = 14;

/** What the comparison needs from one person's history. */
export interface FightRecord {
  fights: number;
  /** From the first fight's day to the last one's. */
  spanDays: number;
  firstEventDay: CalendarDate | null;
}

export interface FightPace {
  fightsPer30Days: number;
  /** Null with fewer than two fights. */
  daysBetweenFights: number | null;
  early: boolean;
}

const NO_HISTORY: FightRecord = { fights: 0, spanDays: 0, firstEventDay: null };

/** Not the start date: the years before anything was logged were not quiet. */
export const trackedSince = (
  { createdAt }: Pick<Person, 'createdAt'>,
  firstEventDay: CalendarDate | null
): CalendarDate =>
  firstEventDay !== null && firstEventDay < dayOf(createdAt)
    ? firstEventDay
    : dayOf(createdAt);

/** `until` is today, or the end date of someone in the archive. */
export const paceOf = (
  person: Pick<Person, 'createdAt'>,
  until: CalendarDate,
  { fights, spanDays, firstEventDay }: FightRecord = NO_HISTORY
): FightPace => {
  const trackedDays = daysTogether(trackedSince(person, firstEventDay), until);
  return {
    fightsPer30Days: (fights * RATE_DAYS) / trackedDays,
    daysBetweenFights: fights < 2 ? null : spanDays / (fights - 1),
    early: trackedDays < EARLY_ESTIMATE_DAYS,
  };
};

const mean = (values: readonly number[]): number | null =>
  values.length === 0
    ? null
    : values.reduce((sum, value) => sum + value) / values.length;

/** Each figure is the mean of those who have one. Null for no one. */
export const meanPace = (paces: readonly FightPace[]): FightPace | null => {
  const fightsPer30Days = mean(paces.map((pace) => pace.fightsPer30Days));
  if (fightsPer30Days === null) return null;
  return {
    fightsPer30Days,
    daysBetweenFights: mean(
      paces.flatMap((pace) => pace.daysBetweenFights ?? [])
    ),
    early: paces.some((pace) => pace.early),
  };
};
