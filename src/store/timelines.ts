import { withDatabase } from '../storage/database';
import { readTimelinePage } from '../storage/events';
import { useStore } from './state';

// These change the state only in their turn in the queue, so they never race
// a transaction that is changing the same timeline.

/** Loads the first page, or the next older one. */
export const loadTimelinePage = (personId: string): Promise<void> =>
  withDatabase(async (sql) => {
    const { timelines } = useStore.getState();
    const loaded = timelines[personId];
    if (loaded?.hasOlder === false) return;
    const page = await readTimelinePage(sql, personId, loaded?.events.at(-1));
    const events = [...(loaded?.events ?? []), ...page.events];
    useStore.setState({
      timelines: { ...timelines, [personId]: { ...page, events } },
    });
  });

export const releaseTimeline = (personId: string): Promise<void> =>
  withDatabase(() => {
    const { [personId]: released, ...timelines } =
      useStore.getState().timelines;
    useStore.setState({ timelines });
    return Promise.resolve();
  });
