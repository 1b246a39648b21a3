import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import moment from 'moment-timezone';
import { z } from 'zod';
import { getLocalDate } from '@/utils/dates';
import { nameSchema, storeIdsSchema } from '@/utils/formSchemas';

const wallClockSchema = z.object({ date: z.string(), time: z.string() });

const joinWallClock = ({ date, time }) => `${date}T${time}`;

export const eventSchema = z
  .object({
    name: nameSchema,
    type: z.string(),
    start: wallClockSchema,
    end: wallClockSchema,
    timeZone: z.string(),
    storeIds: storeIdsSchema,
  })
  .refine(({ start, end }) => joinWallClock(end) > joinWallClock(start), {
    path: ['end'],
    message: 'errors.endNotAfterStart',
  });

/**
 * Returns the `timeZones` of the selected stores, and the `timeZone` in which the times are
 * entered: the chosen one while a selected store has it.
 */
export function resolveTimeZone({ storeIds, timeZone }, stores) {
  const selectedIds = new Set(storeIds);
  const timeZones = uniq(
    stores
      .filter(store => selectedIds.has(store.id))
      .map(store => store.timeZone),
  );
  const keepsChoice = timeZones.length === 0 || timeZones.includes(timeZone);
  return { timeZones, timeZone: keepsChoice ? timeZone : timeZones[0] };
}

function getWallClock(instant, timeZone) {
  return {
    date: getLocalDate(instant, timeZone),
    time: moment.tz(instant, timeZone).format('HH:mm'),
  };
}

/** Returns the values of a new event, which covers the first store's today. */
export function createDefaultValues(stores, now) {
  const timeZone = stores[0]?.timeZone ?? 'UTC';
  const date = getLocalDate(now, timeZone);
  return {
    name: '',
    type: 'promotion',
    start: { date, time: '00:00' },
    end: { date, time: '23:59' },
    timeZone,
    storeIds: stores.length === 1 ? [stores[0].id] : [],
  };
}

export function convertToFormValues(event, stores) {
  const { name, type, storeIds } = event;
  const { timeZone } = resolveTimeZone(event, stores);
  return {
    name,
    type,
    start: getWallClock(event.start, timeZone),
    end: getWallClock(event.end, timeZone),
    timeZone,
    storeIds,
  };
}

/** Returns the API's `EventInput`. `savedEvent` is undefined for a new event. */
export function convertToEventInput(values, stores, savedEvent) {
  const { timeZone } = resolveTimeZone(values, stores);
  // An unchanged time keeps its instant, which is ambiguous in the hour that DST repeats.
  const getInstant = name =>
    savedEvent &&
    isEqual(values[name], getWallClock(savedEvent[name], timeZone))
      ? savedEvent[name]
      : moment.tz(joinWallClock(values[name]), timeZone).toISOString();
  return {
    ...values,
    timeZone,
    start: getInstant('start'),
    end: getInstant('end'),
  };
}
