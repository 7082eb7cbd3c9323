import { useSafetyMode } from '../../store/selectors';

/** A switch's caption, unless safety mode has paused what it controls. */
export const usePausableCaption = (caption: string): string =>
  useSafetyMode() ? 'Paused by safety mode' : caption;
