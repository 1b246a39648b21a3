import {
  createClipSchema,
  findTimeInFileName,
  getClipFormValues,
} from './clipFormValues';

const TIME_ZONE = 'Europe/Berlin';

function parseValues(values, initialInstant = '2024-01-15T12:00:00Z') {
  const initialValues = getClipFormValues(
    { camera: 'Entrance', recordedAt: initialInstant },
    TIME_ZONE,
  );
  return createClipSchema(TIME_ZONE, initialInstant).safeParse({
    ...initialValues,
    ...values,
  });
}

test.each([
  ['ch1_20240701153307.mp4', '2024-07-01T13:33:07.000Z'],
  ['Entrance 2024-01-09 at 15.33.07.mov', '2024-01-09T14:33:07.000Z'],
  ['20241399_999999.mp4', null],
  ['checkouts-1450.mp4', null],
])('the time in %s is %s', (fileName, expected) => {
  expect(findTimeInFileName(fileName, TIME_ZONE)).toBe(expected);
});

test("the time takes the store's offset on the chosen date", () => {
  expect(
    parseValues({ date: '2024-07-01', time: '00:30', seconds: '7' }).data
      .recordedAt,
  ).toBe('2024-06-30T22:30:07.000Z');
});

test.each(['2024-10-27T00:30:00.000Z', '2024-10-27T01:30:00.000Z'])(
  '%s, in the hour that DST repeats, survives an edit',
  recordedAt => {
    expect(parseValues({}, recordedAt).data.recordedAt).toBe(recordedAt);
  },
);

test.each([
  [{ seconds: '60' }, 'video.form.invalidSeconds'],
  [{ date: '2099-01-01' }, 'video.form.futureTime'],
  [{ date: '2024-03-31', time: '02:30' }, 'video.form.skippedTime'],
  [{ camera: ' ' }, 'errors.required'],
])('%j is refused with %s', (values, expectedMessage) => {
  expect(parseValues(values).error.issues).toMatchObject([
    { message: expectedMessage },
  ]);
});
