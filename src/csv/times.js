import { normalizeWidth } from './text';

const TIME =
  /^(\d{1,2})(?:(?::| ?h ?)(\d{2})(?::(\d{2})(?:[.,]\d+)?)?|[.,]0+)? ?(?:([ap])\.? ?m\.?|uhr|h)? ?(z|utc|gmt)?(?:([+-])(\d{1,2}):?(\d{2})?)?$/i;
const COMPACT_TIME = /^(\d{2})(\d{2})(\d{2})?(?=$|[Z+-])/;
const PERIOD_END =
  /(?: ?[-–] ?| (?:to|bis|à|a) )\d{1,2}(?:[:h]\d{2}){0,2} ?(?:[ap]m|uhr|h)?$/i;
const MERIDIEM = /[ap]\.? ?m/i;
const MINUTES_PER_DAY = 24 * 60;

export function padTwoDigits(number) {
  return String(number).padStart(2, '0');
}

/**
 * Converts "9", "9h30", "0930", "1:05 PM" or "09:30:00 +0200" to ISO 8601 parts.
 * @returns {{time: string, offset: string} | null} `offset` is empty for a local time.
 */
export function parseTime(text) {
  const match = TIME.exec(
    normalizeWidth(text).replace(
      COMPACT_TIME,
      (_, hour, minute, second = '00') => `${hour}:${minute}:${second}`,
    ),
  );
  if (!match) {
    return null;
  }
  const [, hourText, minute = '00', second = '00', meridiem, utcName] = match;
  const [sign, offsetHour, offsetMinute = '00'] = match.slice(6);
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23) || minute > 59 || second > 59) {
    return null;
  }
  if (meridiem) {
    hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  }
  const time = `${padTwoDigits(hour)}:${minute}:${second}`;
  if (!sign) {
    return { time, offset: utcName ? 'Z' : '' };
  }
  return offsetHour > 14
    ? null
    : { time, offset: `${sign}${padTwoDigits(offsetHour)}:${offsetMinute}` };
}

/** Like `parseTime`, for the start of a period such as "09:00-10:00". */
export function parsePeriodStart(text) {
  const start = text.replace(PERIOD_END, '');
  // "1-2 PM" does not start at 01:00.
  return MERIDIEM.test(text) && !MERIDIEM.test(start) ? null : parseTime(start);
}

/**
 * Tells whether `text` may be a period. "04:00-05:00" is also a time with a UTC offset, so
 * only a column in which every time passes this test holds periods.
 */
export function isPossiblePeriod(text) {
  if (!PERIOD_END.test(text)) {
    return false;
  }
  const parsed = parseTime(text);
  if (!parsed) {
    return true;
  }
  const toMinutes = time => time.slice(0, 2) * 60 + Number(time.slice(3, 5));
  const minutes = toMinutes(parsed.offset.slice(1)) - toMinutes(parsed.time);
  return (minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY <= 60;
}
