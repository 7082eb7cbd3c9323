import { instantOf } from './dates';
import type { StoredEvent } from './types';

/** The loaded part of a person's history, newest first. */
export interface Timeline {
  events: StoredEvent[];
  hasOlder: boolean;
}

export const newestFirst = (a: StoredEvent, b: StoredEvent): number =>
  instantOf(b.at) - instantOf(a.at) || b.sequence - a.sequence;

export const withoutEvent = (timeline: Timeline, id: string): Timeline => ({
  ...timeline,
  events: timeline.events.filter((event) => event.id !== id),
});

/** An event older than what is loaded waits for its own page. */
export const withEvent = (timeline: Timeline, event: StoredEvent): Timeline => {
  const rest = withoutEvent(timeline, event.id);
  const place = rest.events.findIndex((other) => newestFirst(event, other) < 0);
  const oldest = timeline.events.at(-1);
  if (timeline.hasOlder && (!oldest || newestFirst(event, oldest) > 0))
    return rest;
  rest.events.splice(place < 0 ? rest.events.length : place, 0, event);
  return rest;
};
