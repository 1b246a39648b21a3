import times from 'lodash/times';
import { NO_AREA, proposeAssignments } from './assignments';
import { createBatches, serializeImport } from './batches';

const CONTEXT = {
  stores: [
    { id: 'harbor', name: 'Harbor Mall' },
    { id: 'canal', name: 'Canal Straße' },
  ],
  selectedStoreId: 'harbor',
  areaNames: ['Toys'],
};

async function assignValues(field, values, { target, ...options } = {}) {
  const rows = values.map(value => ({ [field]: value }));
  const proposals = await proposeAssignments(
    { headers: [field] },
    [field],
    rows,
    CONTEXT,
  );
  const assignments = proposals.map(proposal => ({
    ...proposal,
    target: target ?? proposal.target,
  }));
  return createBatches(rows, assignments, {
    ...CONTEXT,
    kind: 'pos',
    fields: [field],
    ...options,
  });
}

const getStoreIds = batches => batches.map(batch => batch.storeId);

test('splits rows by store name, in any case', async () => {
  const batches = await assignValues('store', [
    'harbor mall',
    'CANAL STRASSE',
    'Harbor Mall',
  ]);

  expect(batches.map(batch => [batch.storeId, batch.rows.length])).toEqual([
    ['harbor', 2],
    ['canal', 1],
  ]);
});

test('sends a file with one unknown store name to the selected store', async () => {
  expect(
    getStoreIds(await assignValues('store', ['No. 12', 'No. 12'])),
  ).toEqual(['harbor']);
});

test('leaves out an unknown store of a file with several', async () => {
  expect(
    getStoreIds(await assignValues('store', ['No. 12', 'Canal Straße'])),
  ).toEqual(['canal']);
});

test.each([
  ['unassigned', {}, { area: 'Games' }],
  ['assigned to an area', { target: 'Toys' }, { area: 'Toys' }],
  ['assigned to no area', { target: NO_AREA }, {}],
  [
    'counted for the whole store',
    { target: NO_AREA, kind: 'traffic' },
    { sensor: 'Games' },
  ],
])('converts an unknown area that is %s', async (_, options, expectedRow) => {
  const [batch] = await assignValues('area', ['Games'], options);

  expect(batch.rows).toEqual([expectedRow]);
});

test('prefixes a receipt number with its date and register', async () => {
  const rows = [
    { receiptNo: '007', time: '2025-03-17T09:21:00', register: '2' },
  ];

  const [batch] = await createBatches(rows, [], {
    ...CONTEXT,
    fields: [],
    hasReceiptPrefix: true,
  });

  expect(batch.rows[0].receiptNo).toBe('2025-03-17/2/007');
});

test('serialises rows of several chunks without the app’s own properties', async () => {
  const rows = times(600, row => ({ row }));

  const body = await serializeImport({
    storeId: 'harbor',
    rows: rows.map(row => ({
      ...row,
      store: 'A',
      filterValues: [],
      countColumnIndex: 1,
    })),
  });

  expect(JSON.parse(body)).toEqual({ storeId: 'harbor', rows });
});

test('gives the typed sensor name to rows without a sensor', async () => {
  const body = await serializeImport({
    storeId: 'harbor',
    sensorName: 'Side',
    rows: [{}, { sensor: 'Main' }],
  });

  expect(JSON.parse(body).rows).toEqual([
    { sensor: 'Side' },
    { sensor: 'Main' },
  ]);
});
