import sumBy from 'lodash/sumBy';
import moment from 'moment-timezone';
import { z } from 'zod';
import { WEEKDAYS_FROM_MONDAY } from '@/utils/dates';
import { nameSchema, requiredTextSchema } from '@/utils/formSchemas';

const DEFAULT_HOURS = { open: '09:00', close: '19:00' };
const DEFAULT_CURRENCY = 'EUR';
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const SATURDAY = 6;

export const storeFormSchema = z.object({
  name: nameSchema,
  timeZone: requiredTextSchema,
  currency: requiredTextSchema,
  days: z.array(
    z.object({
      weekday: z.number(),
      isOpen: z.boolean(),
      open: z.string(),
      close: z.string(),
    }),
  ),
});

/** Converts a store to form values, in which a closed weekday keeps its hours for reopening. */
export function convertToFormValues({
  name,
  timeZone,
  currency,
  openingHours,
}) {
  const days = WEEKDAYS_FROM_MONDAY.map(weekday => {
    const hours = openingHours.find(entry => entry.weekday === weekday);
    return { ...DEFAULT_HOURS, ...hours, weekday, isOpen: Boolean(hours) };
  });
  return { name, timeZone, currency, days };
}

export function convertToStoreInput({ days, ...fields }) {
  return {
    ...fields,
    openingHours: days
      .filter(day => day.isOpen)
      .map(({ weekday, open, close }) => ({ weekday, open, close })),
  };
}

/** A new store starts from `templateStore`'s zone and currency, else from the device's zone. */
export function createStoreDraft(templateStore, deviceTimeZone) {
  return {
    name: '',
    timeZone:
      templateStore?.timeZone ?? moment.tz.zone(deviceTimeZone)?.name ?? 'UTC',
    currency: templateStore?.currency ?? DEFAULT_CURRENCY,
    openingHours: [...MONDAY_TO_FRIDAY, SATURDAY].map(weekday => ({
      weekday,
      ...DEFAULT_HOURS,
    })),
  };
}

export function copyMondayToWeekdays(days) {
  const [monday] = days;
  return days.map(day =>
    MONDAY_TO_FRIDAY.includes(day.weekday)
      ? { ...monday, weekday: day.weekday }
      : day,
  );
}

export function closesNextDay({ open, close }) {
  return close <= open;
}

export function sumWeeklyHours(days) {
  const getHours = clockTime => moment.duration(clockTime).asHours();
  return sumBy(
    days.filter(day => day.isOpen),
    day =>
      getHours(day.close) - getHours(day.open) + (closesNextDay(day) ? 24 : 0),
  );
}
