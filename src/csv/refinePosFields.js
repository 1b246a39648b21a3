import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { assignField } from './fields';
import { createWordMatcher, matchHeader } from './headerNames';
import { parseNumber } from './numbers';
import { hasExtraCells } from './readTable';
import { getFraction } from './statistics';
import { isExcludedStatus, isRefundType } from './statuses';
import { toKeyword } from './text';

const SAMPLE_COUNT = 1000;
// A column of receipt totals differs within no receipt, apart from faulty rows.
const MIN_DIFFERING_RECEIPT_FRACTION = 0.1;
const MAX_TYPE_COUNT = 50;
const PRICE_TOLERANCE = 0.01;

const TYPE_NAMES = ['type', 'typ', 'tipo'];

const hasAreaWord = createWordMatcher('area zone bereich zona');
const hasGrossWord = createWordMatcher('gross brutto brut bruto ttc');
const hasUnitWord = createWordMatcher(
  'unit each einzelpreis stuckpreis unitaire unitario pu',
);

/** Approximates a cell before the column's number format is known. NaN for other text. */
function estimateNumber(cell = '') {
  return Number(
    parseNumber(cell, 'decimalPoint') ??
      parseNumber(cell, 'decimalComma') ??
      NaN,
  );
}

/** Returns the first rows as objects keyed by field. */
function sampleRows(fields, table) {
  return table.records
    .slice(0, SAMPLE_COUNT)
    .filter(({ cells }) => !hasExtraCells(table, cells))
    .map(({ cells }) => {
      const row = {};
      fields.forEach((field, index) => {
        if (field) {
          row[field] = cells[index];
        }
      });
      return row;
    });
}

function renameFields(fields, replacements) {
  return fields.map(field =>
    field in replacements ? replacements[field] : field,
  );
}

/** Shopify calls the order number "Name", and fills its other ids on an order's first line only. */
function refineShopifyOrder(fields, { columns }) {
  const keywords = columns.map(column => toKeyword(column.header));
  return keywords.includes('lineitemname') && keywords.includes('name')
    ? assignField(fields, keywords.indexOf('name'), 'receiptNo')
    : fields;
}

/** Of two unnamed columns, the only one with fractions is the total. */
function refineUnnamedColumns(fields, { columns }) {
  const unnamed = columns.filter(
    ({ index, header }) => !header && !fields[index],
  );
  const decimals = unnamed.filter(
    ({ hasNumbers, values }) =>
      hasNumbers && values.some(value => /[.,]/.test(value)),
  );
  if (
    unnamed.length !== 2 ||
    decimals.length !== 1 ||
    fields.includes('receiptNo')
  ) {
    return fields;
  }
  return unnamed.reduce(
    (result, column) =>
      assignField(
        result,
        column.index,
        column === decimals[0] ? 'total' : 'receiptNo',
      ),
    fields,
  );
}

/** Unknown areas are rejected, so a category column needs a value that names an area. */
function refineArea(fields, { columns, isAreaName }) {
  const column = columns[fields.indexOf('area')];
  return !column || hasAreaWord(column.header) || column.values.some(isAreaName)
    ? fields
    : renameFields(fields, { area: null });
}

/** A "Type" column matters only if it tells sales from refunds or payouts. */
function refineTypeColumns(fields, { table }) {
  return fields.map((field, index) => {
    const header = table.headers[index];
    if (
      field !== 'filter' ||
      !TYPE_NAMES.includes(matchHeader(header, field))
    ) {
      return field;
    }
    const values = uniq(
      table.records.map(({ cells }) => cells[index] ?? ''),
    ).slice(0, MAX_TYPE_COUNT);
    return values.some(
      value => isRefundType(value) || isExcludedStatus(header, value),
    )
      ? field
      : null;
  });
}

function isLineTotal({ total, qty = '1', unitPrice }) {
  const difference =
    estimateNumber(total) - estimateNumber(qty) * estimateNumber(unitPrice);
  return Math.abs(difference) < PRICE_TOLERANCE;
}

/** Decides whether a row is a receipt or a line, since "Total" and "Amount" name either. */
function refineRowLevel(fields, { table }) {
  const hasField = field => fields.includes(field);
  const multiRowReceipts = Object.values(
    groupBy(sampleRows(fields, table), row =>
      [row.store, row.register, row.receiptNo, row.time, row.timeOfDay].join(),
    ),
  ).filter(rows => rows.length > 1);
  const variesWithinReceipts = getValue =>
    getFraction(
      multiRowReceipts,
      rows => uniq(rows.map(getValue).filter(Boolean)).length > 1,
    ) > MIN_DIFFERING_RECEIPT_FRACTION;
  const hasItemColumns = ['sku', 'name', 'qty', 'unitPrice'].some(hasField);

  if (hasField('amount')) {
    const hasLines = hasItemColumns || variesWithinReceipts(row => row.amount);
    return hasLines
      ? renameFields(fields, { unitPrice: null })
      : renameFields(fields, { amount: hasField('total') ? null : 'total' });
  }
  const hasLineTotals =
    getFraction(multiRowReceipts, rows => rows.every(isLineTotal)) === 1 ||
    // A refund can share the number of its sale without being a line of it.
    variesWithinReceipts(row => Math.max(estimateNumber(row.total), 0));
  if (hasItemColumns && hasLineTotals) {
    return renameFields(fields, { total: 'amount', unitPrice: null });
  }
  if (
    !hasField('total') ||
    hasField('unitPrice') ||
    variesWithinReceipts(row => row.sku || row.name)
  ) {
    return fields;
  }
  return renameFields(fields, {
    sku: null,
    name: null,
    qty: hasField('itemCount') ? null : 'itemCount',
  });
}

/** Returns 1 if an item's price grows with its quantity, -1 if it stays, and 0 if unknown. */
function voteForLineAmount(itemRows) {
  const lines = itemRows
    .map(row => ({
      qty: estimateNumber(row.qty),
      price: estimateNumber(row.unitPrice),
    }))
    .filter(({ qty, price }) => qty > 0 && price > 0);
  const [first, second] = uniqBy(lines, 'qty');
  if (!second) {
    return 0;
  }
  if (first.price === second.price) {
    return -1;
  }
  const difference = first.price / first.qty - second.price / second.qty;
  return Math.abs(difference) < PRICE_TOLERANCE ? 1 : 0;
}

/** "Price" is usually per unit, but SumUp's "Price (gross)" is per line. */
function refinePrice(fields, { table }) {
  const header = table.headers[fields.indexOf('unitPrice')];
  if (!header || hasUnitWord(header)) {
    return fields;
  }
  const rows = sampleRows(fields, table);
  const items = groupBy(
    rows.filter(row => row.sku || row.name),
    row => row.sku || row.name,
  );
  const vote = sumBy(Object.values(items), voteForLineAmount);
  if (vote > 0) {
    return renameFields(fields, { unitPrice: 'amount' });
  }
  const isAmbiguous =
    vote === 0 &&
    hasGrossWord(header) &&
    rows.some(row => estimateNumber(row.qty) > 1);
  return isAmbiguous ? renameFields(fields, { unitPrice: null }) : fields;
}

/** Beside a line's price, "Units" or "Items" is the line's quantity. */
function refineQuantity(fields) {
  const hasLinePrice =
    fields.includes('unitPrice') || fields.includes('amount');
  return hasLinePrice && !fields.includes('qty') && !fields.includes('total')
    ? renameFields(fields, { itemCount: 'qty' })
    : fields;
}

/** Without a quantity a price is the line's amount, unless an unmapped column may be the quantity. */
function refinePriceWithoutQuantity(fields, { columns }) {
  const mayHaveQuantity =
    !fields.includes('total') &&
    columns.some(({ index, hasNumbers }) => hasNumbers && !fields[index]);
  return fields.includes('qty') || mayHaveQuantity
    ? fields
    : renameFields(fields, { unitPrice: 'amount' });
}

/** Corrects a POS mapping where a header's meaning depends on the content or on other columns. */
export function refinePosFields(proposedFields, context) {
  return [
    refineShopifyOrder,
    refineUnnamedColumns,
    refineArea,
    refineTypeColumns,
    refineRowLevel,
    refineQuantity,
    refinePrice,
    refinePriceWithoutQuantity,
  ].reduce(
    (fields, refineFields) => refineFields(fields, context),
    proposedFields,
  );
}
