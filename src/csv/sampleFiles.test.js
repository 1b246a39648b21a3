import fs from 'node:fs';
import path from 'node:path';
import { readLines } from '../../dev/testing/csv';
import { readCsvRows } from '../../scripts/readCsvRows';
import { TEMPLATES } from './templates';

function readFixture(name) {
  const bytes = fs.readFileSync(
    path.join(__dirname, '__fixtures__', `${name}.csv`),
  );
  return readCsvRows(Uint8Array.from(bytes), name.split('-')[0]);
}

const EXPECTED_ROWS = {
  'traffic-semicolon-title': [
    {
      row: 5,
      periodStart: '2025-04-15T10:00:00',
      visitorsIn: '1200',
      avgDwellSec: '95.5',
    },
    {
      row: 7,
      periodStart: '2025-04-15T11:00:00',
      visitorsIn: '800',
      avgDwellSec: '60',
    },
  ],
  'traffic-windows-1252': [
    { area: 'Käse', visitorsIn: '12' },
    { area: 'Gemüse', visitorsIn: '8' },
    { area: 'Süßwaren', visitorsIn: '5' },
  ],
  'traffic-utf16-tabs': [
    { periodStart: '2025-06-02T10:00:00', visitorsIn: '12' },
    { periodStart: '2025-06-02T10:15:00', visitorsIn: '8' },
  ],
  'traffic-day-first': [
    { periodStart: '2025-04-03' },
    { periodStart: '2025-04-15' },
  ],
  'traffic-dst-day': [
    { periodStart: '2024-10-27T02:30:00' },
    { periodStart: '2024-10-27T02:30:00' },
    { periodStart: '2024-10-27T22:30:00Z' },
    { periodStart: '2024-10-27T23:00:00Z' },
    { periodStart: '2024-03-31T02:30:00' },
  ],
  'traffic-month-names': [
    { periodStart: '2025-02-03T00:00:00', visitorsIn: '1' },
    { periodStart: '2025-02-03T12:00:00', visitorsIn: '40' },
    { periodStart: '2025-02-03T13:00:00', visitorsIn: '55' },
    { periodStart: 'Total', parseError: 'invalidDate' },
  ],
  'pos-decimal-comma': [
    { receiptNo: '1', time: '2025-05-20T09:10:00', total: '1234.5' },
    { total: '3000' },
    { total: '110.7' },
    { row: 5, total: '-100' },
  ],
  'pos-register-export': [
    { row: 2, receiptNo: 'T1', total: '1200', register: 'Register 1' },
    { row: 3, receiptNo: 'T2', total: '18.5' },
    { row: 4, receiptNo: 'T3', total: '-18.5' },
  ],
  'pos-line-items': [
    { receiptNo: '7001', name: 'Roll', qty: '4', amount: '1.8' },
    { receiptNo: '7001', amount: '2.2' },
    { receiptNo: '7001', amount: '2.2' },
    { receiptNo: '7002', amount: '12' },
    { receiptNo: '7002', amount: '-2' },
    { row: 7, receiptNo: '7003', parseError: 'tooManyCells' },
    { row: 8, receiptNo: '7003' },
  ],
};

test.each(Object.entries(EXPECTED_ROWS))(
  'converts %s.csv',
  async (name, expectedRows) => {
    const { rows } = await readFixture(name);

    expect(rows).toMatchObject(expectedRows);
  },
);

test('asks for the date order of traffic-ambiguous-dates.csv', async () => {
  const { question } = await readFixture('traffic-ambiguous-dates');

  expect(question).toEqual({
    code: 'ambiguousDate',
    columnIndex: 0,
    candidates: ['dayFirst', 'monthFirst'],
    example: { rowNumber: 2, text: '03/04/2025' },
  });
});

test.each([
  [
    'traffic',
    {
      row: 2,
      periodStart: '2025-03-17T09:00:00',
      visitorsIn: '14',
      avgDwellSec: '95.5',
      sensor: 'Main door',
    },
  ],
  [
    'pos',
    {
      row: 2,
      receiptNo: 'A-1001',
      time: '2025-03-17T09:21:07',
      total: '23.9',
      itemCount: '2',
      register: '1',
    },
  ],
])('converts the %s template', async (kind, expectedRow) => {
  const { rows } = await readLines(kind, TEMPLATES[kind].map(String));

  expect(rows[0]).toEqual(expectedRow);
});
