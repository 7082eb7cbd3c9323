import {
  freshStanding,
  livesAfter,
  standingAfter,
  type Step,
} from '../rules/lives';
import {
  EVENT_KINDS,
  type EventKind,
  type LifeEvent,
  type Person,
  type Standing,
} from '../rules/types';
import type { Sql } from './connection';

export const FROM_THE_START = Number.MIN_SAFE_INTEGER;

interface CachedStep extends Step {
  sequence: number;
  cachedLives: number;
}

export const readSteps = async (
  sql: Sql,
  personId: string,
  fromInstant = FROM_THE_START
): Promise<CachedStep[]> => {
  const rows = await sql.json<[number, EventKind, number, number][]>(
    `SELECT json_group_array(json_array(sequence, kind, delta, livesAfter) ORDER BY instant, sequence)
     FROM events WHERE personId = ? AND instant >= ?`,
    personId,
    fromInstant
  );
  return rows.map(([sequence, kind, delta, cachedLives]) => ({
    sequence,
    kind,
    delta,
    cachedLives,
  }));
};

/** The lives just before an instant; null if no event is that old. */
export const readLivesBefore = (
  sql: Sql,
  personId: string,
  instant: number
): Promise<number | null> =>
  sql.json(
    `SELECT livesAfter FROM events WHERE personId = ? AND instant < ?
     ORDER BY instant DESC, sequence DESC LIMIT 1`,
    personId,
    instant
  );

const readNewestOfEachKind = (
  sql: Sql,
  personId: string
): Promise<Pick<LifeEvent, 'kind' | 'delta' | 'at'>[]> =>
  sql.all(
    `SELECT kind, delta, at FROM events WHERE sequence IN (
       SELECT (SELECT sequence FROM events WHERE personId = ? AND kind = kinds.value
               ORDER BY instant DESC, sequence DESC LIMIT 1)
       FROM json_each(?) AS kinds)
     ORDER BY instant, sequence`,
    personId,
    JSON.stringify(EVENT_KINDS)
  );

/**
 * Mends the cached lives of every event from an instant on. Earlier events
 * are not read, so undoing the newest costs the same in any history.
 */
export const replayFrom = async (
  sql: Sql,
  { id, maxLives }: Person,
  instant: number
): Promise<Standing> => {
  let lives = (await readLivesBefore(sql, id, instant)) ?? maxLives;
  const stale: [sequence: number, lives: number][] = [];
  for (const step of await readSteps(sql, id, instant)) {
    lives = livesAfter(lives, step, maxLives);
    if (lives !== step.cachedLives) stale.push([step.sequence, lives]);
  }
  if (stale.length > 0) {
    await sql.run(
      'UPDATE events SET livesAfter = value ->> 1 FROM json_each(?) WHERE sequence = value ->> 0',
      JSON.stringify(stale)
    );
  }

  // Lives aside, only the newest event of each kind bears on the standing.
  const newest = await readNewestOfEachKind(sql, id);
  const standing = newest.reduce(
    (result, event) => standingAfter(result, event, maxLives),
    freshStanding(maxLives)
  );
  return { ...standing, lives };
};
