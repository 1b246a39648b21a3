import moment from 'moment-timezone';
import { z } from 'zod';
import { DATE_FORMAT } from '@/utils/dates';
import { nameSchema } from '@/utils/formSchemas';

/** Allows for a camera's or a device's clock that is slightly wrong. */
const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;
const FILE_NAME_TIME_PATTERN =
  /(20\d\d)\D?(\d\d)\D?(\d\d)\D{0,4}(\d\d)\D?(\d\d)\D?(\d\d)/;

/** Returns the instant in a recorder's file name such as `ch1_20270109153300.mp4`, or null. */
export function findTimeInFileName(fileName, timeZone) {
  const digits = FILE_NAME_TIME_PATTERN.exec(fileName)?.slice(1).join('') ?? '';
  const start = moment.tz(digits, 'YYYYMMDDHHmmss', true, timeZone);
  return start.isValid() ? start.toISOString() : null;
}

export function getClipFormValues({ camera, recordedAt }, timeZone) {
  const start = moment.tz(recordedAt, timeZone);
  return {
    camera,
    date: start.format(DATE_FORMAT),
    time: start.format('HH:mm'),
    seconds: start.format('ss'),
  };
}

/**
 * Returns the schema that converts form values to `{camera, recordedAt}`. In the hour that DST
 * repeats, the offset of `initialInstant` decides.
 */
export function createClipSchema(timeZone, initialInstant) {
  const initialOffset = moment.tz(initialInstant, timeZone).format('Z');

  return z
    .object({
      camera: nameSchema,
      date: z.string(),
      time: z.string(),
      seconds: z.string().regex(/^[0-5]?\d$/, 'video.form.invalidSeconds'),
    })
    .transform(({ camera, date, time, seconds }, context) => {
      const start = [initialOffset, '']
        .map(offset =>
          moment.tz(
            `${date}T${time}:${seconds.padStart(2, '0')}${offset}`,
            timeZone,
          ),
        )
        .find(candidate => candidate.format('HH:mm') === time);
      if (!start || start.isAfter(Date.now() + CLOCK_TOLERANCE_MS)) {
        context.addIssue({
          code: 'custom',
          path: ['time'],
          message: start ? 'video.form.futureTime' : 'video.form.skippedTime',
        });
        return z.NEVER;
      }
      return { camera, recordedAt: start.toISOString() };
    });
}
