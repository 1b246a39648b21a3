const { addDays, listDates } = require('./dates');
const { listDemoEvents } = require('./demoEvents');

test.each([
  ['2025-11-28', '2025-11-30'],
  ['2026-11-27', '2026-11-29'],
  ['2029-11-23', '2029-11-25'],
])('Black Friday weekend runs from %s to %s', (firstDate, lastDate) => {
  expect(listDemoEvents(firstDate, firstDate)).toMatchObject([
    {
      name: 'Black Friday weekend',
      start: `${firstDate}T06:00:00.000Z`,
      end: `${lastDate}T21:00:00.000Z`,
    },
  ]);
});

test('an event starts within 30 days of any date', () => {
  const datesWithoutEvent = listDates('2027-01-01', '2028-12-31').filter(
    date => listDemoEvents(date, addDays(date, 30)).length === 0,
  );

  expect(datesWithoutEvent).toEqual([]);
});
