import max from 'lodash/max';
import uniq from 'lodash/uniq';
import { getLocalDate } from '@/utils/dates';
import { useNow } from './useNow';

/** Returns the current date of `stores`: the latest one where their time zones differ. */
export function useToday(stores) {
  const now = useNow();
  const timeZones = uniq(stores.map(store => store.timeZone));
  return (
    max(timeZones.map(timeZone => getLocalDate(now, timeZone))) ??
    getLocalDate(now, 'UTC')
  );
}
