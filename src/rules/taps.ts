import { instantOf } from './dates';
import { standingAfter, statusOf } from './lives';
import { momentRefusal } from './refusals';
import type { Tap } from './sharedCopy';
import type { Person, Timestamp } from './types';

/** Oldest first and each id once, in whatever order the files were listed. */
export const inTimeOrder = (taps: readonly Tap[]): Tap[] =>
  [...new Map(taps.map((tap) => [tap.id, tap])).values()]
    .map((tap) => ({ tap, instant: instantOf(tap.at) }))
    .sort((a, b) => a.instant - b.instant || (a.tap.id < b.tap.id ? -1 : 1))
    .map(({ tap }) => tap);

export interface JudgedTaps {
  accepted: Tap[];
  /** One reason for each tap that makes no event. */
  refusals: string[];
}

/** Runs the ordinary rule over one person's taps, each on top of the last. */
export const judgeTaps = (
  before: Person,
  taps: readonly Tap[],
  wasLockedAt: (at: Timestamp) => boolean
): JudgedTaps => {
  const judged: JudgedTaps = { accepted: [], refusals: [] };
  let person = before;
  for (const tap of taps) {
    const refusal = momentRefusal(person, tap.kind, wasLockedAt(tap.at));
    if (refusal !== null) {
      judged.refusals.push(refusal);
      continue;
    }
    judged.accepted.push(tap);
    const standing = standingAfter(person, tap, person.maxLives);
    person = { ...person, ...standing, status: statusOf(standing, false) };
  }
  return judged;
};
