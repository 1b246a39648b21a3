const { groupBy, range, round, sumBy, uniq } = require('lodash');
const SAMPLE_AREAS = require('../samples/floor-plan-areas.json');
const { addDays, listDates } = require('./dates');
const { DEMO_STORES } = require('./demoStores');
const { generateDayRows, generateRows } = require('./generateRows');

const DATE = '2026-10-14';
const findProfile = name => DEMO_STORES.find(store => store.name === name);
const harborMall = findProfile('Harbor Mall');
const alwaysOpenStore = {
  ...harborMall,
  openingHours: range(7).map(weekday => ({
    weekday,
    open: '00:00',
    close: '00:00',
  })),
};

const generateTotalRows = (profile, date) =>
  generateDayRows(profile, date, { hasDetails: false });
const countVisitors = (profile, date) =>
  sumBy(generateTotalRows(profile, date).traffic, 'visitorsIn');
const sumAmounts = (rows, field) =>
  round(
    sumBy(rows, row => Number(row[field])),
    2,
  );

/** Returns the conversion and dwell of an area, or of the store, in the 7 days from `firstDate`. */
function computeWeek(profile, firstDate, area) {
  const days = listDates(firstDate, addDays(firstDate, 6)).map(date =>
    generateDayRows(profile, date),
  );
  const traffic = days
    .flatMap(day => day.traffic)
    .filter(row => row.area === area);
  const lines = days
    .flatMap(day => day.pos)
    .filter(row => !area || row.area === area);
  const visitorCount = sumBy(traffic, 'visitorsIn');
  return {
    conversion:
      (100 * uniq(lines.map(row => row.receiptNo)).length) / visitorCount,
    dwell:
      sumBy(traffic, row => row.visitorsIn * (row.avgDwellSec ?? 0)) /
      visitorCount,
  };
}

test('the same store and date give the same rows', () => {
  expect(generateDayRows(harborMall, DATE)).toEqual(
    generateDayRows(harborMall, DATE),
  );
});

test('consecutive time spans give each row of a day once', () => {
  const [start, middle, end] = [
    '2026-10-13T22:00Z',
    '2026-10-14T11:07Z',
    '2026-10-14T22:00Z',
  ].map(text => new Date(text));

  const first = generateRows(alwaysOpenStore, start, middle);
  const second = generateRows(alwaysOpenStore, middle, end);

  expect({
    traffic: [...first.traffic, ...second.traffic],
    pos: [...first.pos, ...second.pos],
  }).toEqual(generateDayRows(alwaysOpenStore, DATE));
});

test('a bucket that has not ended has no rows', () => {
  const { traffic } = generateDayRows(harborMall, DATE, {
    to: new Date('2026-10-14T11:14Z'),
  });

  expect(traffic.at(-1).periodStart).toBe('2026-10-14T10:45:00.000Z');
});

test('a closed day has no rows', () => {
  expect(generateDayRows(findProfile('Altstadt'), '2026-10-18')).toEqual({
    traffic: [],
    pos: [],
  });
});

test.each([
  ['2026-03-29', 23],
  ['2026-10-25', 25],
])('a store that is always open covers %s with %i hours', (date, hourCount) => {
  expect(generateTotalRows(alwaysOpenStore, date).traffic).toHaveLength(
    hourCount * 4,
  );
});

test('line items add up to the receipt totals', () => {
  const linesByReceipt = groupBy(
    generateDayRows(harborMall, DATE).pos,
    'receiptNo',
  );

  expect(
    Object.values(linesByReceipt).map(lines => sumAmounts(lines, 'amount')),
  ).toEqual(
    generateTotalRows(harborMall, DATE).pos.map(row => Number(row.total)),
  );
});

test('area rows cover the areas of the sample floor plan', () => {
  const areaNames = generateDayRows(harborMall, DATE).traffic.flatMap(
    row => row.area ?? [],
  );

  expect(new Set(areaNames)).toEqual(
    new Set(SAMPLE_AREAS.map(area => area.name)),
  );
});

test('Black Friday has more visitors than the Friday before', () => {
  expect(countVisitors(harborMall, '2026-11-27')).toBeGreaterThan(
    1.1 * countVisitors(harborMall, '2026-11-20'),
  );
});

test('Aisle 4 converts more than 5 points below Harbor Mall', () => {
  expect(computeWeek(harborMall, DATE, 'Aisle 4').conversion).toBeLessThan(
    computeWeek(harborMall, DATE).conversion - 5,
  );
});

test.each([0, 5, 10, 15, 20, 25])(
  'the dwell of an area drops by more than 15%% in a week, at day offset %i',
  dayOffset => {
    const dwellRatios = [
      [harborMall, 'Lighting'],
      [findProfile('Canal Street'), 'Candle table'],
    ].map(
      ([profile, area]) =>
        computeWeek(profile, addDays(DATE, dayOffset), area).dwell /
        computeWeek(profile, addDays(DATE, dayOffset - 7), area).dwell,
    );

    expect(Math.min(...dwellRatios)).toBeLessThan(0.85);
  },
);
