import { dayOf, instantOf, isCalendarDate } from './dates';
import { isTurningPoint, type Moment } from './lives';
import type { CalendarDate, LifeEvent, Person, Timestamp } from './types';

/** Why something may not be done, in the user's words, or null if it may. */
export type Refusal = string | null;

const ARCHIVED = 'This relationship is in the archive';

export const momentRefusal = (
  person: Person,
  kind: Moment['kind'],
  locked: boolean
): Refusal => {
  // Help is never gated.
  if (kind === 'unsafe') return null;
  if (person.status === 'archived') return ARCHIVED;
  if (person.status === 'gameOver') return 'No lives left';
  if (locked) return 'Locked on the free tier';
  return kind === 'goodDay' && person.lives === person.maxLives
    ? 'Already full'
    : null;
};

export const lastChanceRefusal = (person: Person, locked: boolean): Refusal => {
  if (person.status !== 'gameOver')
    return 'A last chance is only for when no lives are left';
  if (person.lastChanceUsed) return 'The last chance is already used';
  return locked ? 'Locked on the free tier' : null;
};

const readOnlyRefusal = (person: Person, event: LifeEvent): Refusal =>
  person.status === 'archived' && event.kind !== 'unsafe' ? ARCHIVED : null;

export const deleteRefusal = (person: Person, event: LifeEvent): Refusal =>
  event.kind === 'restore'
    ? 'A restore cannot be deleted'
    : readOnlyRefusal(person, event);

export const editRefusal = (person: Person, event: LifeEvent): Refusal =>
  isTurningPoint(event.kind)
    ? 'This row cannot be edited'
    : readOnlyRefusal(person, event);

export const timeLockRefusal = (person: Person): Refusal =>
  person.status === 'gameOver'
    ? 'Times are locked while no lives are left'
    : null;

export const moveRefusal = (
  person: Person,
  to: Timestamp,
  now: Date,
  crossesTurningPoint: boolean
): Refusal => {
  if (dayOf(to) < person.startDate) return 'That is before the start date';
  if (instantOf(to) > now.getTime()) return 'That time is in the future';
  return crossesTurningPoint
    ? 'A moment cannot move across a last chance or a restore'
    : timeLockRefusal(person);
};

export const maxLivesRefusal = (
  person: Person,
  replayedLives: number
): Refusal => {
  if (person.status === 'gameOver')
    return 'The number of lives is locked while none are left';
  return replayedLives === 0 ? 'Too few would leave no lives' : null;
};

export const startDateRefusal = (
  startDate: CalendarDate,
  today: CalendarDate
): Refusal => {
  if (!isCalendarDate(startDate) || startDate < '1900')
    return 'Pick a start date';
  return startDate > today ? 'The start date cannot be in the future' : null;
};
