import { screen } from '@testing-library/react-native';
import { createResponseError } from '@/api/ApiError';
import { WEEKDAYS_FROM_MONDAY } from '@/utils/dates';
import { openAnalytics } from '../../../../dev/testing/openAnalytics';
import { pressControl } from '../../../../dev/testing/renderApp';

const SUNDAY = 0;
const SATURDAY = 6;
const hours = [9, 10, 11];
/** Closed on Sunday, and without data on Saturday. */
const cells = WEEKDAYS_FROM_MONDAY.flatMap(weekday =>
  hours.map(hour => ({
    weekday,
    hour,
    isOpen: weekday !== SUNDAY,
    traffic: weekday === SUNDAY || weekday === SATURDAY ? null : 74.4,
    sales: null,
    conversion: null,
  })),
);
const peakHours = { hours, cells };
const excludedStores = [
  { storeId: 'store-2', name: 'Altstadt', historyDayCount: 12 },
];

test('adjacent closed hours form one block', async () => {
  await openAnalytics('Peak hours', { peakHours });

  expect(screen.getAllByText('Closed')).toHaveLength(1);
});

test('an open hour without data shows a dash', async () => {
  await openAnalytics('Peak hours', { peakHours });

  expect(screen.getByLabelText('Sat 09:00 – 10:00: —')).toBeVisible();
});

test('a metric without data has no grid', async () => {
  await openAnalytics('Peak hours', { peakHours });

  await pressControl('Sales', 'radio');

  expect(
    screen.getByText('There are no receipts on these dates.'),
  ).toBeVisible();
});

test('a note counts the stores whose daily totals are left out', async () => {
  await openAnalytics('Peak hours', {
    peakHours: { ...peakHours, dailyTotalStoreIds: ['store-2'] },
  });

  expect(screen.getByText(/daily totals of 1 store/)).toBeVisible();
});

test('a forecast without enough history says how much it needs', async () => {
  await openAnalytics('Peak hours', { forecast: { excludedStores } });

  expect(
    screen.getByText(/needs 28 days .* There are 12 so far/),
  ).toBeVisible();
});

test('a forecast names the store that it leaves out', async () => {
  const points = [
    { date: '2027-01-10', value: 100, lowerBound: 80, upperBound: 120 },
  ];

  await openAnalytics('Peak hours', {
    forecast: { status: 'ready', points, excludedStores },
  });

  expect(screen.getByText(/^Altstadt has fewer than 28 days/)).toBeVisible();
});

test('a failed forecast leaves the grid on screen', async () => {
  const getForecast = () => Promise.reject(createResponseError(500, {}));

  await openAnalytics('Peak hours', { peakHours, responses: { getForecast } });

  expect(screen.getByText('Couldn’t load this')).toBeVisible();
  expect(screen.getByLabelText('Mon 09:00 – 10:00: 74')).toBeVisible();
});
