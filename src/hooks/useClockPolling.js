import { useIsFocused } from '@react-navigation/native';

const POLLING_INTERVAL_MS = 5 * 60 * 1000;

/**
 * Returns the options of a query whose response also changes with the clock alone (the date,
 * open or closed, a silent feed), which no live update announces.
 */
export function useClockPolling() {
  return { pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0 };
}

/** Whether the clock-dependent parts of a response still describe the present. */
export function isRecentResponse({ fetchedAt }, now) {
  return now - fetchedAt < 2 * POLLING_INTERVAL_MS;
}
