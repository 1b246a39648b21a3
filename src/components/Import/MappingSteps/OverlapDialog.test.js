import { screen } from '@testing-library/react-native';
import { openImport } from '../../../../dev/testing/importScreen';
import { fillField, pressControl } from '../../../../dev/testing/renderApp';

const FILE = ['time,in', '2027-01-08 09:00,14'];

async function submitFile(lines) {
  const app = await openImport({ trafficDates: ['2027-01-08'] });
  await app.chooseFile(lines);
  await pressControl(/^Import \d rows?$/);
  return app;
}

test('a file that covers a stored day waits for an answer', async () => {
  const { getRequests } = await submitFile(FILE);

  await pressControl('Start import');

  expect(screen.getByText('Choose one of the two')).toBeOnTheScreen();
  expect(getRequests()).toEqual([]);
});

test('a file that only surrounds a stored day is imported at once', async () => {
  const { getRequests } = await submitFile([
    'time,in',
    '2027-01-07,1',
    '2027-01-09,1',
  ]);

  expect(getRequests()).toHaveLength(1);
});

test('a UTC time counts for its day in the store’s time zone', async () => {
  await submitFile(['time,in', '2027-01-07T23:30Z,14']);

  expect(
    screen.getByText(/^Harbor Mall already has traffic on 1 day/),
  ).toBeOnTheScreen();
});

test('Replace sets replaceExisting', async () => {
  const { getRequests } = await submitFile(FILE);

  await pressControl('Replace', 'radio');
  await pressControl('Start import');

  expect(getRequests()).toMatchObject([{ replaceExisting: true }]);
});

test('another door needs a name', async () => {
  await submitFile(FILE);

  await pressControl('Add as another door', 'radio');
  await pressControl('Start import');

  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
});

test('the door name becomes the sensor of the rows', async () => {
  const { getRequests } = await submitFile(FILE);

  await pressControl('Add as another door', 'radio');
  await fillField('Door name', ' Side door ');
  await pressControl('Start import');

  expect(getRequests()).toMatchObject([
    { replaceExisting: false, rows: [{ sensor: 'Side door' }] },
  ]);
});

test('a file with a sensor column needs no door name', async () => {
  const { getRequests } = await submitFile([
    'time,in,door',
    '2027-01-08 09:00,14,North',
  ]);

  await pressControl('Add as another door', 'radio');
  await pressControl('Start import');

  expect(getRequests()).toMatchObject([{ rows: [{ sensor: 'North' }] }]);
});
