import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60000;

/** Returns the current time in milliseconds, updated at the start of each minute. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(
      () => setNow(Date.now()),
      MINUTE_MS - (now % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [now]);
  // Timers do not advance while the device sleeps.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setNow(Date.now()),
    );
    return () => subscription.remove();
  }, []);
  return now;
}
