import { type CalendarDate, londonDate } from '@portal/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const HOUR_MS = 3_600_000;
/** Timers stand still while a device sleeps, so one set for midnight could be hours late. */
const LOOK_EVERY_MS = 60_000;

function watchClock(look: () => void): () => void {
  const timer = setInterval(look, LOOK_EVERY_MS);
  const waking = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** London's date changes only on the hour. */
function hourStartMs(): number {
  return Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
}

/** The date in London by the device's clock, for a `memo` that nothing else would draw again at midnight. */
export function useDeviceDate(): CalendarDate {
  return londonDate(new Date(useSyncExternalStore(watchClock, hourStartMs)));
}
