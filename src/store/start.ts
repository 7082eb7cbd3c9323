import { followReduceMotion } from './accessibility';
import { followClock } from './clock';
import { loadRecords } from './load';

/** Opens the database and starts whatever follows the store. */
export const startStore = (): Promise<void> => {
  const loaded = loadRecords();
  followClock();
  followReduceMotion();
  return loaded;
};
