import { instantOf } from '../rules/dates';
import { isTurningPoint, standingAfter } from '../rules/lives';
import { withEvent, withoutEvent, type Timeline } from '../rules/timeline';
import type { LifeEvent, Person, StoredEvent } from '../rules/types';
import {
  deleteEventRow,
  insertEvents,
  readEvent,
  readTurningPoints,
} from '../storage/events';
import { replayFrom } from '../storage/replay';
import { Refused, type Draft } from './commit';
import { putPerson } from './draftPeople';

const changeTimeline = (
  draft: Draft,
  personId: string,
  change: (timeline: Timeline) => Timeline
): void => {
  draft.historyChanged = true;
  const timeline = draft.timelines[personId];
  if (timeline)
    draft.timelines = { ...draft.timelines, [personId]: change(timeline) };
};

export const eventIn = async (
  draft: Draft,
  eventId: string
): Promise<StoredEvent> => {
  const event = await readEvent(draft.sql, eventId);
  if (!event) throw new Refused('This moment has been deleted');
  return event;
};

/** Writes the row alone. Unless its lives are given, a replay must follow. */
export const insertEvent = async (
  draft: Draft,
  event: LifeEvent & { sequence?: number },
  livesAfter = 0
): Promise<StoredEvent> => {
  const sequence = await insertEvents(draft.sql, [{ ...event, livesAfter }]);
  const stored = { ...event, sequence };
  changeTimeline(draft, event.personId, (timeline) =>
    withEvent(timeline, stored)
  );
  return stored;
};

/** Removes the row alone; a replay must follow. */
export const removeEvent = async (
  draft: Draft,
  event: StoredEvent
): Promise<void> => {
  await deleteEventRow(draft.sql, event.id);
  changeTimeline(draft, event.personId, (timeline) =>
    withoutEvent(timeline, event.id)
  );
};

export const replayPerson = async (
  draft: Draft,
  person: Person,
  fromInstant: number
): Promise<Person> => {
  draft.historyChanged = true;
  return putPerson(draft, {
    ...person,
    ...(await replayFrom(draft.sql, person, fromInstant)),
  });
};

export interface Logged {
  person: Person;
  event: StoredEvent;
}

/** Adds a new event. In the usual case, the newest, no history is read. */
export const appendEvent = async (
  draft: Draft,
  person: Person,
  event: LifeEvent
): Promise<Logged> => {
  const newestAt = person.lastEventAt;
  if (newestAt === null || instantOf(event.at) >= instantOf(newestAt)) {
    const standing = standingAfter(person, event, person.maxLives);
    return {
      event: await insertEvent(draft, event, standing.lives),
      person: await putPerson(draft, { ...person, ...standing }),
    };
  }

  // The clock was set back. Before a turning point the event would count for
  // nothing, and a turning point must follow all that led to it.
  const floor = isTurningPoint(event.kind)
    ? newestAt
    : (await readTurningPoints(draft.sql, person.id))[0]?.at;
  const at =
    floor !== undefined && instantOf(floor) > instantOf(event.at)
      ? floor
      : event.at;
  return {
    event: await insertEvent(draft, { ...event, at }),
    person: await replayPerson(draft, person, instantOf(at)),
  };
};
