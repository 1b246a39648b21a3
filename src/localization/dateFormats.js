import memoize from 'lodash/memoize';
import moment from 'moment-timezone';
import { addToDate, getLocalDate, getYear } from '@/utils/dates';

const A_SUNDAY = '2024-01-07';

const OPTIONS_BY_STYLE = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  year: { year: 'numeric' },
  day: { day: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  hour12: { hour: 'numeric' },
  time12: { hour: 'numeric', minute: '2-digit' },
  time24: { hour: '2-digit', minute: '2-digit' },
  seconds12: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  seconds24: { hour: '2-digit', minute: '2-digit', second: '2-digit' },
};

/**
 * Returns the date formatters of `locale`. moment-timezone converts instants, and Intl only
 * spells wall-clock values in UTC, so the device's zone never changes the text.
 */
export function createDateFormats(locale, t) {
  // A 24-hour clock pads the hour (09:00); a 12-hour clock does not (9:00 AM).
  const has24HourClock = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    timeZone: 'UTC',
  })
    .format(new Date(`${A_SUNDAY}T13:00:00Z`))
    .includes('13');
  const getDateFormat = memoize(
    style =>
      new Intl.DateTimeFormat(locale, {
        ...OPTIONS_BY_STYLE[style],
        timeZone: 'UTC',
      }),
  );

  const formats = {
    /** `style` is a key of `OPTIONS_BY_STYLE`. */
    date: (date, style = 'medium') =>
      getDateFormat(style).format(new Date(`${date}T00:00:00Z`)),
    dateRange({ from, to }) {
      const fromStyle = getYear(from) === getYear(to) ? 'dayMonth' : 'medium';
      return from === to
        ? formats.date(from, 'long')
        : `${formats.date(from, fromStyle)} – ${formats.date(to)}`;
    },
    /** `weekday` is 0 (Sunday) to 6. */
    weekday: (weekday, style = 'weekday') =>
      formats.date(addToDate(A_SUNDAY, weekday), style),
    /** `clockTime` is `HH:mm`. */
    clockTime: clockTime =>
      getDateFormat(has24HourClock ? 'time24' : 'time12').format(
        moment.utc(`${A_SUNDAY}T${clockTime}`).toDate(),
      ),
    /** `hour` is an hour of the day; 24 and above wrap. */
    hour: hour => formats.clockTime(`${String(hour % 24).padStart(2, '0')}:00`),
    /** Like `hour`, but a 12-hour clock leaves out the minutes: "9 AM". */
    shortHour: hour =>
      has24HourClock
        ? formats.hour(hour)
        : getDateFormat('hour12').format(
            moment.utc(A_SUNDAY).hour(hour).toDate(),
          ),
    time: (instant, timeZone) =>
      formats.clockTime(moment.tz(instant, timeZone).format('HH:mm')),
    timeWithSeconds: (instant, timeZone) =>
      getDateFormat(has24HourClock ? 'seconds24' : 'seconds12').format(
        moment.tz(instant, timeZone).utc(true).toDate(),
      ),
    dateTime: (instant, timeZone, style = 'long') =>
      `${formats.date(getLocalDate(instant, timeZone), style)}, ${formats.time(instant, timeZone)}`,
    /** "25 minutes ago". */
    age(instant, now) {
      const unit = ['days', 'hours', 'minutes'].find(
        candidate => moment(now).diff(instant, candidate) >= 1,
      );
      return unit
        ? t(`age.${unit}`, { count: moment(now).diff(instant, unit) })
        : t('age.now');
    },
  };
  return formats;
}
