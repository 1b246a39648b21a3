const { sortBy, sumBy, times, uniq } = require('lodash');
const { createRandom } = require('./createRandom');

const LINE_COUNTS = [
  { count: 1, weight: 35 },
  { count: 2, weight: 30 },
  { count: 3, weight: 22 },
  { count: 4, weight: 13 },
];
const QUANTITIES = [
  { count: 1, weight: 74 },
  { count: 2, weight: 20 },
  { count: 4, weight: 6 },
];
const MAX_MULTI_BUY_PRICE = 25;

function listProducts(profile, { prices, skuPrefix }) {
  return Object.entries(prices).map(([name, price], index) => ({
    sku: `${skuPrefix}-${101 + index}`,
    name,
    price,
    weight: price ** -profile.priceSensitivity,
  }));
}

function generateLines(products, random) {
  const { count } = random.pickWeighted(LINE_COUNTS);
  return uniq(times(count, () => random.pickWeighted(products))).map(
    ({ sku, name, price }) => {
      const qty =
        price > MAX_MULTI_BUY_PRICE ? 1 : random.pickWeighted(QUANTITIES).count;
      return { sku, name, qty, amount: qty * price };
    },
  );
}

/** Returns the receipts of all `buckets` of one date, numbered in time order. */
function generateReceipts(profile, date, areas, buckets) {
  const random = createRandom(`receipts ${profile.code} ${date}`);
  const weightedAreas = areas.map(area => ({
    name: area.name,
    products: listProducts(profile, area),
    weight: area.trafficShare * area.conversionFactor,
  }));
  const timesMs = buckets.flatMap(({ startMs, endMs, receiptCount }) =>
    times(
      receiptCount,
      () => startMs + random.getFraction() * (endMs - startMs),
    ),
  );
  const numberPrefix = `${profile.code}-${date.slice(2).replaceAll('-', '')}`;

  return sortBy(timesMs).map((timeMs, index) => {
    const area = random.pickWeighted(weightedAreas);
    return {
      receiptNo: `${numberPrefix}-${String(index + 1).padStart(3, '0')}`,
      time: new Date(timeMs - (timeMs % 1000)).toISOString(),
      register: String(Math.ceil(random.getFraction() * profile.registerCount)),
      area: area.name,
      lines: generateLines(area.products, random),
    };
  });
}

function createLineRows({ lines, ...receipt }) {
  return lines.map(line => ({
    ...receipt,
    ...line,
    amount: line.amount.toFixed(2),
  }));
}

function createTotalRow({ receiptNo, time, register, lines }) {
  return {
    receiptNo,
    time,
    register,
    total: sumBy(lines, 'amount').toFixed(2),
    itemCount: sumBy(lines, 'qty'),
  };
}

module.exports = { createLineRows, createTotalRow, generateReceipts };
