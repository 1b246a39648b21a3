import times from 'lodash/times';
import { readLines } from '../../dev/testing/csv';

const readRows = async (lines, areaNames) =>
  (await readLines('traffic', lines, areaNames)).rows;

test.each([
  'timestamp,zone,count_in,dwell_seconds,sensor_id',
  'PERIODSTART,AREA,VISITORSIN,AVGDWELLSEC,SENSOR',
  'Start time,Zone name,People In,Avg. dwell time (s),Door',
  'Zeitpunkt,Bereich,Anzahl Besucher,Verweildauer,Tür',
  'Date et heure,Rayon,Nombre d’entrées,Temps de présence moyen,Capteur',
  'Fecha y hora,Sección,Número de visitantes,Permanencia media,Puerta',
])('maps the header %s', async header => {
  expect(
    await readRows([header, '2025-03-17 09:00,Toys,14,1:35,North']),
  ).toEqual([
    {
      row: 2,
      periodStart: '2025-03-17T09:00:00',
      area: 'Toys',
      visitorsIn: '14',
      avgDwellSec: '95',
      sensor: 'North',
    },
  ]);
});

test.each([
  [
    'an unknown time header',
    ['Datum,Viertelstunde,Besucher', '2025-03-17,09:00,14'],
  ],
  ['a sensor number', ['time,sensor,fwd', '2025-03-17 09:00,1,14']],
  ['no header', ['2025-03-17,09:00,14']],
  ['a row index', [',quando,ingressi', '0,2025-03-17 09:00,14']],
  ['an end time first', ['To,From,In', '2025-03-17 10:00,2025-03-17 09:00,14']],
  [
    'a date beside a timestamp',
    ['Date,Hour,Time,In', '2025-03-17,9,2025-03-17 09:00,14'],
  ],
  ['exits first', ['Time,Out,In', '2025-03-17 09:00,9,14']],
  [
    'a total beside its doors',
    ['Time,North,South,Total', '2025-03-17 09:00,9,5,14'],
  ],
  [
    'other measures',
    ['Time,Year,Temperature,Lobby', '2025-03-17 09:00,2025,8,14'],
  ],
])('finds the time and the count in a file with %s', async (_, lines) => {
  expect(await readRows(lines)).toMatchObject([
    { periodStart: '2025-03-17T09:00:00', visitorsIn: '14' },
  ]);
});

test('asks which of several unnamed columns holds the visitors', async () => {
  const { question } = await readLines('traffic', ['2025-03-17 09:00,14,9']);

  expect(question).toEqual({ code: 'missingField', field: 'visitorsIn' });
});

test('converts a dwell in minutes', async () => {
  const [row] = await readRows(['time,in,Dwell (min)', '2025-03-17,14,2.5']);

  expect(row.avgDwellSec).toBe('150');
});

test('keeps a count whose dwell is marked as missing', async () => {
  const [row] = await readRows(['time,in,dwell', '2025-03-17,0,NaN']);

  expect(row.parseError).toBeUndefined();
});

test('leaves out the exits of a file with a direction column', async () => {
  const rows = await readRows([
    'time,direction,count',
    '2025-03-17,IN,14',
    '2025-03-17,OUT,9',
  ]);

  expect(rows).toMatchObject([{ visitorsIn: '14' }]);
});

describe('a column per sensor or area', () => {
  test('takes the entries of every door', async () => {
    const rows = await readRows([
      'Time,Door 1 In,Door 1 Out,Door 2 In,Door 2 Out',
      '2025-03-17,1,2,3,4',
    ]);

    expect(rows).toMatchObject([
      { row: 2, sensor: 'Door 1 In', visitorsIn: '1' },
      { row: 2, sensor: 'Door 2 In', visitorsIn: '3' },
    ]);
  });

  test('reads numbers below "Entrance" as counts', async () => {
    const rows = await readRows(['Time,Entrance,Car park', '2025-03-17,1,2']);

    expect(rows.map(row => row.sensor)).toEqual(['Entrance', 'Car park']);
  });

  test('reads columns as areas when one names an area', async () => {
    const rows = await readRows(
      ['Time,TOYS,Garden', '2025-03-17,1,2'],
      ['Toys'],
    );

    expect(rows.map(row => row.area)).toEqual(['Toys', 'Garden']);
  });

  test('keeps a whole-store count beside area columns', async () => {
    const rows = await readRows(
      ['Time,Visitors,Toys', '2025-03-17,9,2'],
      ['Toys'],
    );

    expect(rows.map(row => [row.area, row.visitorsIn])).toEqual([
      [undefined, '9'],
      ['Toys', '2'],
    ]);
  });

  test('skips an empty cell', async () => {
    expect(
      await readRows(['Time,North,South', '2025-03-17,,2', '2025-03-18,1,2']),
    ).toHaveLength(3);
  });

  test('refuses more than 50,000 counts', async () => {
    const lines = ['Time,North,South', ...times(25001, () => '2025-03-17,1,2')];

    await expect(readRows(lines)).rejects.toMatchObject({
      code: 'tooManyCounts',
    });
  });
});

test.each(['Date,In (North),In (South)', 'Date,In,In'])(
  'asks which column of %s holds the visitors',
  async header => {
    const { question } = await readLines('traffic', [header, '2025-03-17,4,3']);

    expect(question).toEqual({ code: 'missingField', field: 'visitorsIn' });
  },
);
