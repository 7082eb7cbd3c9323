import { toCalendarDate } from '../rules/dates';
import { onForeground } from '../services/appState';
import { useStore } from './state';

const MINUTE_MS = 60_000;

/** Wakes the store each minute, for midnight and for a subscription's end. */
export const followClock = (): void => {
  const tick = (): void =>
    useStore.setState({ today: toCalendarDate(new Date()) });
  const tickOnTheMinute = (): void => {
    tick();
    setTimeout(tickOnTheMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tickOnTheMinute();
  onForeground(tick);
};
