import type { Snapshot } from '../../rules/sharedCopy';

/** Applies the waiting taps, then tells how things stand. No screen may be up. */
export type CurrentSnapshot = () => Promise<Snapshot | null>;

/** Null draws the face for nobody pinned. */
export type Redraw = (snapshot: Snapshot | null) => Promise<void>;

/** Call it before React starts, since a tap starts the app without a screen. */
export type RegisterWidget = (currentSnapshot: CurrentSnapshot) => void;
