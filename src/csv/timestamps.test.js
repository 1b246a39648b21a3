import fc from 'fast-check';
import moment from 'moment';
import { createTimestampReader } from './createTimestampReader';

/** Reads a table of a date column and, where rows have two cells, a time column. */
function readTimestamps(rows, format = 'yearFirst', headers = []) {
  const table = { headers, records: rows.map(cells => ({ cells })) };
  const fields = ['periodStart', 'timeOfDay'].slice(0, rows[0].length);
  return rows.map(
    createTimestampReader(table, {
      kind: 'traffic',
      fields,
      formats: { 0: format },
    }),
  );
}

const minutes = fc
  .integer({ min: Date.UTC(2001, 9) / 60000, max: Date.UTC(2068, 0) / 60000 })
  .map(minute => moment.utc(minute * 60000));

test.each([
  ['en', 'YYYY-MM-DD HH:mm:ss.SSS', 'yearFirst'],
  ['en', 'YYYY/M/D H:mm', 'yearFirst'],
  ['en', 'YYYYMMDDHHmm', 'yearFirst'],
  ['en', 'M/D/YY h:mm A', 'monthFirst'],
  ['en', 'DD-MMM-YY HH:mm', 'monthName'],
  ['en', 'dddd, MMMM Do YYYY [at] h:mma', 'monthName'],
  ['de', 'dd DD.MM.YYYY, HH:mm [Uhr]', 'dayFirst'],
  ['de', 'llll', 'monthName'],
  ['de', 'LLLL', 'monthName'],
  ['fr', 'DD/MM/YYYY [à] H[h]mm', 'dayFirst'],
  ['fr', 'llll', 'monthName'],
  ['fr', 'LLLL', 'monthName'],
  ['es', 'llll', 'monthName'],
  ['es', 'LLLL', 'monthName'],
])('reads any %s time in the pattern %s', (locale, pattern, format) => {
  fc.assert(
    fc.property(minutes, time => {
      const text = time.clone().locale(locale).format(pattern);

      expect(readTimestamps([[text]], format)).toEqual([
        time.format('YYYY-MM-DDTHH:mm:ss'),
      ]);
    }),
    { seed: 1 },
  );
});

test.each([
  ['2022-07-01 00:00:00 +0200', 'yearFirst', '2022-07-01T00:00:00+02:00'],
  ['2025-03-17T04:00-05:00', 'yearFirst', '2025-03-17T04:00:00-05:00'],
  ['2025-03-17 09:00 UTC', 'yearFirst', '2025-03-17T09:00:00Z'],
  ['2025-03-17 09:00 GMT+1', 'yearFirst', '2025-03-17T09:00:00+01:00'],
  ['1742202000000', 'yearFirst', '2025-03-17T09:00:00Z'],
  ['45733,385416667', 'serial', '2025-03-17T09:15:00'],
  ['17/03/2025 1:05 p. m.', 'dayFirst', '2025-03-17T13:05:00'],
])('reads %s', (text, format, expected) => {
  expect(readTimestamps([[text]], format)).toEqual([expected]);
});

test.each([
  '2025-02-29',
  '2025-13-01',
  '2025-03-17 25:00',
  '2025-03-17 13:00 PM',
  '2025-03-17 09:00 IST',
  '17/03/2025',
])('refuses %s in a year-first column', text => {
  expect(readTimestamps([[text]])).toEqual([null]);
});

test.each([
  '9',
  '9.0',
  '0900',
  '9 AM',
  '9h',
  '09:00-10:00',
  '09:00 - 09:59',
  '9-10 Uhr',
])('reads %s in a time column as 09:00', text => {
  expect(readTimestamps([['2025-03-17 00:00', text]])).toEqual([
    '2025-03-17T09:00:00',
  ]);
});

test('refuses an empty cell of a time column', () => {
  expect(readTimestamps([['2025-03-17', '']])).toEqual([null]);
});

test('keeps a negative offset that looks like the end of a period in one row', () => {
  expect(
    readTimestamps([['2025-01-17 04:00-05:00'], ['2025-01-17 09:00-05:00']]),
  ).toEqual(['2025-01-17T04:00:00-05:00', '2025-01-17T09:00:00-05:00']);
});

test('applies the zone that the header states', () => {
  expect(
    readTimestamps([['2025-03-17 09:00']], 'yearFirst', ['timestamp_utc']),
  ).toEqual(['2025-03-17T09:00:00Z']);
});
