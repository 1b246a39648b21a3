import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/fakeOperations/events';
import { openAnalytics } from '../../../dev/testing/openAnalytics';
import { pickDateTime, pressControl } from '../../../dev/testing/renderApp';

/** The dialog opens on 12 December 2026 to 8 January 2027. */
async function openDialog(options) {
  await openAnalytics('Trend', options);
  await pressControl(/^Date range:/);
}

function expectRange(expectedText) {
  expect(screen.getByLabelText(`Date range: ${expectedText}`)).toBeVisible();
}

test.each([
  [/ 3 December/, / 5 January/],
  [/ 5 January/, / 3 December/],
])('the days %s and %s span a range', async (firstDay, secondDay) => {
  await openDialog();

  await pressControl(firstDay);
  await pressControl(secondDay);
  await pressControl('Apply');

  expectRange('3 Dec 2026 – 5 Jan 2027');
});

test('Cancel keeps the range', async () => {
  await openDialog();

  await pressControl('Last year', 'radio');
  await pressControl('Cancel');

  expectRange('12 Dec 2026 – 8 Jan 2027');
});

test('the year stepper moves both ends', async () => {
  await openDialog();

  await pressControl('Previous year');
  await pressControl('Apply');

  expectRange('12 Dec 2025 – 8 Jan 2026');
});

test('a start after the end takes the end along', async () => {
  await openDialog();

  await pressControl(/^From/);
  await pickDateTime('2027-02-01');

  expect(screen.getByText('1 day selected')).toBeVisible();
});

test('a range over 10 years cannot be applied', async () => {
  await openDialog();

  await pressControl(/^From/);
  await pickDateTime('2016-01-01');

  expect(screen.getByText('Choose a range of 10 years or less')).toBeVisible();
  expect(screen.getByLabelText('Apply')).toBeDisabled();
});

test('a day names its events', async () => {
  const event = buildEvent({
    name: 'Winter Sale',
    start: '2027-01-07T09:00:00Z',
    end: '2027-01-07T18:00:00Z',
  });

  await openDialog({ events: [event] });

  expect(screen.getByLabelText(/ 7 January 2027, Winter Sale$/)).toBeVisible();
});

test('the calendar of a running year shows the current month', async () => {
  await openDialog();

  await pressControl('This year', 'radio');

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});
