import type { SharedPerson, Snapshot, Tap } from '../src/rules/sharedCopy';

export const SAM: SharedPerson = {
  id: 'person-1',
  name: 'Sam',
  lives: 4,
  maxLives: 5,
  locked: false,
};

export const SNAPSHOT: Snapshot = {
  version: 1,
  epoch: 'first-epoch',
  pinnedPersonId: SAM.id,
  defaultFightCost: 0.5,
  appliedTapIds: [],
  people: [SAM],
};

export const TAP: Tap = {
  version: 1,
  id: 'tap-1',
  epoch: SNAPSHOT.epoch,
  personId: SAM.id,
  kind: 'fight',
  delta: -0.5,
  source: 'widget',
  at: '2026-03-06T23:58:00.120-08:00',
};
