import { AppState } from 'react-native';

const PAINTED_MS = 100;

/** Keeps work out of the frame that answers a gesture. Calls in a burst run once. */
export const afterPaint = (work: () => void): (() => void) => {
  let waiting = false;
  return () => {
    if (waiting) return;
    waiting = true;
    const run = (): void => {
      clearTimeout(timer);
      leaving.remove();
      waiting = false;
      work();
    };
    const timer = setTimeout(run, PAINTED_MS);
    // Timers stop in the background.
    const leaving = AppState.addEventListener('change', run);
  };
};
