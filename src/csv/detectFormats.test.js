import times from 'lodash/times';
import { readLines } from '../../dev/testing/csv';

const readDates = dates =>
  readLines('traffic', ['date,visitors', ...dates.map(date => `${date},1`)]);
const readTotals = totals =>
  readLines('pos', [
    'receipt;date;total',
    ...totals.map((total, index) => `${index};2025-03-17;${total}`),
  ]);

test('takes the date order from the last row of a long file', async () => {
  const { rows } = await readDates([
    ...times(3000, () => '03/04/2025'),
    '03/13/2025',
  ]);

  expect(rows[0].periodStart).toBe('2025-03-04');
});

test('does not ask when both date orders give the same dates', async () => {
  const { rows } = await readDates(['04/04/2025']);

  expect(rows[0].periodStart).toBe('2025-04-04');
});

test('rejects a date in another format than its column', async () => {
  const { rows } = await readDates(['2025-03-17', '2025-03-17', '08/01/27']);

  expect(rows[2].parseError).toBe('invalidDate');
});

test.each([
  [
    'conflicting orders',
    ['13/04/2025', '14/04/2025', '04/15/2025', '04/05/2025'],
  ],
  ['two-digit years', ['25-03-17']],
])('asks about dates with %s', async (_, dates) => {
  const { question } = await readDates(dates);

  expect(question.code).toBe('ambiguousDate');
});

test.each([
  ['only three-digit groups', ['1.200', '15']],
  ['both decimal separators', ['12.50', '13,50', '1.200']],
])('asks about totals with %s', async (_, totals) => {
  const { question } = await readTotals(totals);

  expect(question).toMatchObject({
    code: 'ambiguousNumber',
    example: { text: '1.200' },
  });
});

test('takes the decimal separator of a quantity from the price column', async () => {
  const { rows } = await readLines('pos', [
    'bon;datum;menge;einzelpreis',
    '1;2025-03-17;2,000;1,50',
  ]);

  expect(rows[0]).toMatchObject({ qty: '2', amount: '3' });
});

test('reads a separator in a count as grouping', async () => {
  const { rows } = await readLines('traffic', [
    'date,visitors',
    '2025-03-17,"1,234"',
  ]);

  expect(rows[0].visitorsIn).toBe('1234');
});

test.each([
  ['date;visitors', '2025-03-17;3.000'],
  ['date,visitors', '2025-03-17,2.345'],
])('asks about a count that may have a fraction: %s %s', async (...lines) => {
  const { question } = await readLines('traffic', lines);

  expect(question.code).toBe('ambiguousNumber');
});
