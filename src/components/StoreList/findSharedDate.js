import uniq from 'lodash/uniq';
import { getLocalDate } from '@/utils/dates';

/** Returns the local date that all `stores` have at `instant`, or null if there is none. */
export function findSharedDate(stores, instant) {
  const timeZones = uniq(stores.map(store => store.timeZone));
  const dates = uniq(
    timeZones.map(timeZone => getLocalDate(instant, timeZone)),
  );
  return dates.length === 1 ? dates[0] : null;
}
