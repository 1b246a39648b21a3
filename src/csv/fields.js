/**
 * The fields that a column can be mapped to. `type` selects the cell parser, and only a
 * repeatable field may have several columns.
 */
export const FIELDS = {
  periodStart: { type: 'date' },
  time: { type: 'date' },
  timeOfDay: { type: 'time' },
  visitorsIn: { type: 'count' },
  sensorVisitors: { type: 'count', isRepeatable: true },
  areaVisitors: { type: 'count', isRepeatable: true },
  avgDwellSec: { type: 'duration' },
  avgDwellMin: { type: 'duration' },
  sensor: { type: 'text' },
  receiptNo: { type: 'text' },
  total: { type: 'decimal' },
  itemCount: { type: 'count' },
  register: { type: 'text' },
  sku: { type: 'text' },
  name: { type: 'text' },
  qty: { type: 'decimal' },
  amount: { type: 'decimal' },
  unitPrice: { type: 'decimal' },
  area: { type: 'text' },
  store: { type: 'text' },
  filter: { type: 'text', isRepeatable: true },
};

export const FIELDS_BY_KIND = {
  traffic: [
    'periodStart',
    'timeOfDay',
    'visitorsIn',
    'avgDwellSec',
    'avgDwellMin',
    'area',
    'sensor',
    'store',
    'sensorVisitors',
    'areaVisitors',
    'filter',
  ],
  pos: [
    'receiptNo',
    'time',
    'timeOfDay',
    'total',
    'itemCount',
    'register',
    'area',
    'store',
    'sku',
    'name',
    'qty',
    'amount',
    'unitPrice',
    'filter',
  ],
};

export const IMPORT_KINDS = Object.keys(FIELDS_BY_KIND);

export const DATE_FIELD_BY_KIND = { traffic: 'periodStart', pos: 'time' };

/** A mapping needs one field of each group. */
const REQUIRED_FIELD_GROUPS = {
  traffic: [['periodStart'], ['visitorsIn', 'sensorVisitors', 'areaVisitors']],
  pos: [['receiptNo'], ['time'], ['total', 'amount', 'unitPrice']],
};

/** Both fields of a pair fill the same API field. */
const EXCLUSIVE_FIELD_PAIRS = [
  ['avgDwellSec', 'avgDwellMin'],
  ['amount', 'unitPrice'],
];

const LINE_FIELDS = ['sku', 'name', 'qty', 'amount', 'unitPrice'];

export function isRequiredField(kind, field) {
  return REQUIRED_FIELD_GROUPS[kind].some(group => group[0] === field);
}

/** @param {(string | null)[]} fields The field of each column. */
export function findMissingField(kind, fields) {
  const groups = [
    ...REQUIRED_FIELD_GROUPS[kind],
    ...(fields.includes('unitPrice') ? [['qty']] : []),
  ];
  return groups.find(
    group => !group.some(field => fields.includes(field)),
  )?.[0];
}

/** Returns the indexes of the columns that are mapped to `field`. */
export function findColumns(fields, field) {
  return fields.flatMap((other, index) => (other === field ? [index] : []));
}

/** Maps the column `columnIndex` to `field`, and unmaps any column that conflicts with it. */
export function assignField(fields, columnIndex, field) {
  const conflictingFields = FIELDS[field]?.isRepeatable
    ? []
    : (EXCLUSIVE_FIELD_PAIRS.find(pair => pair.includes(field)) ?? [field]);
  return fields.map((other, index) => {
    if (index === columnIndex) {
      return field;
    }
    return conflictingFields.includes(other) ? null : other;
  });
}

/** Tells whether a row is a line of a receipt rather than a whole receipt. */
export function hasLineFields(fields) {
  return LINE_FIELDS.some(field => fields.includes(field));
}
