import fc from 'fast-check';
import iconv from 'iconv-lite';
import times from 'lodash/times';
import Papa from 'papaparse';
import { encodeLines } from '../../dev/testing/csv';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from './limits';
import { hasExtraCells, readTable } from './readTable';

const HEADER = 'time,visitors';
const ROW = '2025-03-17T09:00,4';

const readLines = lines => readTable(encodeLines(lines));
const createRows = rowCount => times(rowCount, () => ROW);

describe('refusals', () => {
  test.each([
    ['no bytes', 'emptyFile', () => new Uint8Array()],
    ['only separators', 'emptyFile', () => encodeLines([',,', ' ', ',,'])],
    [
      'binary content',
      'binaryFile',
      () => Uint8Array.from(times(999, index => index * 7)),
    ],
    [
      'too many bytes',
      'fileTooLarge',
      () => new Uint8Array(MAX_FILE_BYTES + 1),
    ],
    [
      '50,001 rows',
      'tooManyRows',
      () => encodeLines([HEADER, ...createRows(MAX_ROW_COUNT + 1)]),
    ],
    ['201 columns', 'tooManyColumns', () => encodeLines([times(201).join()])],
    ['one column', 'noTable', () => encodeLines(['Dear team', 'Thanks'])],
    ['only a header', 'noDataRows', () => encodeLines([HEADER])],
    ['a 1 MB row', 'rowTooLong', () => encodeLines([HEADER, 'x'.repeat(1e6)])],
  ])('refuses a file with %s', async (_, code, createBytes) => {
    await expect(readTable(createBytes())).rejects.toMatchObject({ code });
  });

  test('names the row of a quote that would hide the following rows', async () => {
    await expect(
      readLines([HEADER, ROW, `"${ROW}`, ROW]),
    ).rejects.toMatchObject({
      code: 'unclosedQuote',
      params: { rowNumber: 3 },
    });
  });
});

test('reads 50,000 rows', async () => {
  const { records } = await readLines([HEADER, ...createRows(MAX_ROW_COUNT)]);

  expect(records.at(-1)).toEqual({
    rowNumber: MAX_ROW_COUNT + 1,
    cells: ROW.split(','),
  });
});

test.each(['utf8', 'windows-1252', 'utf-16', 'utf-16be'])(
  'decodes %s text whose first accent is far from the start',
  async encoding => {
    const lines = [HEADER, ...createRows(500), `${ROW},Gemüse und Käse`];

    const { records } = await readTable(
      Uint8Array.from(iconv.encode(lines.join('\n'), encoding)),
    );

    expect(records.at(-1).cells[2]).toBe('Gemüse und Käse');
  },
);

test.each([
  ['a title', ['Footfall report', '']],
  ['a separator hint', ['sep=,']],
  [
    'export details',
    ['Store,Harbor Mall', 'Exported,2025-03-18', 'Store ID,12'],
  ],
  ['group names', ['When,Counts']],
])('finds the header below %s', async (_, preamble) => {
  const table = await readLines([...preamble, HEADER, ROW]);

  expect(table).toMatchObject({
    headers: ['time', 'visitors'],
    records: [{ rowNumber: preamble.length + 2 }],
  });
});

test('finds a header with unknown names', async () => {
  const { headers } = await readLines(['quando,ingressi', ROW]);

  expect(headers).toEqual(['quando', 'ingressi']);
});

test('keeps an invalid first row of a file without a header', async () => {
  const table = await readLines(['2025-03-17T08:45,n/a', ROW]);

  expect(table).toMatchObject({
    headers: ['', ''],
    records: [{ rowNumber: 1 }, { rowNumber: 2 }],
  });
});

test.each([
  ['a trailing separator in every row', [HEADER, `${ROW},`, `${ROW},`], false],
  ['a missing last cell', [`${HEADER},area`, `${ROW},A`, ROW], false],
  ['an extra value', [HEADER, ROW, `${ROW},5`], true],
  [
    'a shift that ends in an empty cell',
    [`${HEADER},area`, `${ROW},`, `${ROW},200,`],
    true,
  ],
  [
    'an extra value below a padded header',
    [`${HEADER},`, `${ROW},`, `${ROW},200`],
    true,
  ],
])('hasExtraCells for %s', async (_, lines, expected) => {
  const table = await readLines(lines);

  expect(hasExtraCells(table, table.records[1].cells)).toBe(expected);
});

test('reads the same cells with any separator, line end, quoting and byte-order mark', async () => {
  const names = fc.string({
    unit: fc.constantFrom(...'aé€;,|"x'),
    maxLength: 3,
  });
  const options = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(names, { minLength: 1 }),
      options,
      async (sensors, config) => {
        const rows = sensors.map(sensor => [
          '2025-03-17',
          '09:00',
          '4',
          '95,5',
          sensor,
        ]);
        const text = Papa.unparse(
          [['date', 'time', 'in', 'dwell', 'sensor'], ...rows],
          config,
        );

        const { records } = await readTable(
          Uint8Array.from(Buffer.from(`\ufeff${text}`)),
        );

        expect(records.map(record => record.cells)).toEqual(rows);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
