import type { Refusal } from '../rules/refusals';
import { withSafetyMode } from '../rules/safety';

import { inTransaction, type Sql } from '../storage/connection';
import { withDatabase } from '../storage/database';
import { writeSettings, type Records } from '../storage/records';
import { useStore, type Timelines } from './state';

export const SAVE_FAILED = "Couldn't save, try again";

export type Result<Value = void> =
  { ok: true; value: Value } | { ok: false; message: string };

/** The state as a transaction has changed it so far. Shown only once committed. */
export interface Draft extends Records {
  sql: Sql;
  timelines: Timelines;
  historyChanged: boolean;
}

export type Work<Value> = (draft: Draft) => Value | Promise<Value>;

export class Refused extends Error {}

export const refuseIf = (refusal: Refusal): void => {
  if (refusal !== null) throw new Refused(refusal);
};

/** One transaction, for a job that already has its turn in the queue. */
export const transact = async <Value>(
  sql: Sql,
  work: Work<Value>
): Promise<Value> => {
  const {
    people,
    tombstones,
    causeTags,
    settings,
    timelines,
    unsavedSafetySince,
  } = useStore.getState();
  const draft: Draft = {
    sql,
    people,
    tombstones,
    causeTags,
    timelines,
    settings:
      unsavedSafetySince === null
        ? settings
        : withSafetyMode(settings, unsavedSafetySince),
    historyChanged: false,
  };

  const value = await inTransaction(sql, async () => {
    const result = await work(draft);
    if (draft.settings !== settings) await writeSettings(sql, draft.settings);
    return result;
  });

  useStore.setState((state) => ({
    people: draft.people,
    tombstones: draft.tombstones,
    causeTags: draft.causeTags,
    settings: draft.settings,
    timelines: draft.timelines,
    historyRevision: state.historyRevision + (draft.historyChanged ? 1 : 0),
    // An unsafe moment that came in during this transaction is still unsaved.
    unsavedSafetySince:
      unsavedSafetySince === null ? state.unsavedSafetySince : null,
  }));
  return value;
};

type Preparation = (sql: Sql) => Promise<void>;

let prepare: Preparation | undefined;

/** Lets waiting widget taps land first, so that history stays in order. */
export const beforeEachCommit = (preparation: Preparation): void => {
  prepare = preparation;
};

/** The one way to change data: a rule accepts or refuses, then one transaction. */
export const commit = async <Value>(
  work: Work<Value>
): Promise<Result<Value>> => {
  // Writing over data that was never read would lose it.
  if (useStore.getState().phase !== 'ready')
    return { ok: false, message: SAVE_FAILED };
  try {
    const value = await withDatabase(async (sql) => {
      await prepare?.(sql);
      return transact(sql, work);
    });
    return { ok: true, value };
  } catch (error) {
    return {
      ok: false,
      message: error instanceof Refused ? error.message : SAVE_FAILED,
    };
  }
};
