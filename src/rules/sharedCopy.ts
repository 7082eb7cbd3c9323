import { isTimestamp } from './dates';
import { FIGHT_COSTS } from './types';
import type { FightCost, MaxLives, Timestamp } from './types';

/** Raise it in Swift and Kotlin too: each side ignores another version. */
export const SHARED_COPY_VERSION = 1;

export interface SharedPerson {
  id: string;
  /** Null unless "Voice and shortcuts" is on. Widgets never draw it. */
  name: string | null;
  lives: number;
  maxLives: MaxLives;
  /** Over the free limit after a lapse, so nothing can be logged. */
  locked: boolean;
}

/** All that widgets and shortcuts may know. Only the app writes it. */
export interface Snapshot {
  version: typeof SHARED_COPY_VERSION;
  /** Changes on erase and import, which voids every older tap. */
  epoch: string;
  pinnedPersonId: string | null;
  defaultFightCost: FightCost;
  /** Taps already counted in `lives` whose files may still be in the inbox. */
  appliedTapIds: string[];
  /** The pinned person, and everyone offered to voice and shortcuts. */
  people: SharedPerson[];
}

/** A moment logged outside the app, waiting to become an event. */
export interface Tap {
  version: typeof SHARED_COPY_VERSION;
  id: string;
  epoch: string;
  personId: string;
  kind: 'fight' | 'goodDay';
  delta: number;
  source: 'widget' | 'shortcut';
  /** With milliseconds, so that quick taps keep their order. */
  at: Timestamp;
}

const isFilled = (value: unknown): value is string =>
  typeof value === 'string' && value !== '';

const isDeltaOf = (kind: Tap['kind'], delta: unknown): delta is number =>
  kind === 'fight' ? FIGHT_COSTS.some((cost) => delta === -cost) : delta === 1;

/** Checked by hand: a schema library would load on every start. */
export const toTap = (value: unknown): Tap | null => {
  if (typeof value !== 'object' || value === null) return null;
  const fields: Partial<Record<keyof Tap, unknown>> = value;
  const { version, id, epoch, personId, kind, delta, source, at } = fields;
  return version === SHARED_COPY_VERSION &&
    isFilled(id) &&
    isFilled(epoch) &&
    isFilled(personId) &&
    (kind === 'fight' || kind === 'goodDay') &&
    isDeltaOf(kind, delta) &&
    (source === 'widget' || source === 'shortcut') &&
    isFilled(at) &&
    isTimestamp(at)
    ? { version, id, epoch, personId, kind, delta, source, at }
    : null;
};

/** Null for a malformed file, so that it never blocks the others. */
export const parseTap = (text: string): Tap | null => {
  try {
    return toTap(JSON.parse(text));
  } catch {
    return null;
  }
};
