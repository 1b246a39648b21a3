import { addToDate } from '@/utils/dates';
import { buildTotals } from './stores';

const ONE_CURRENCY = {
  currency: 'EUR',
  currencies: [{ code: 'EUR', storeCount: 1 }],
};

export function buildPoint(date, fields) {
  return {
    date,
    endDate: date,
    value: null,
    isPartial: false,
    changePercent: null,
    changePoints: null,
    ...fields,
  };
}

/** Totals that are left out are null. */
function buildComparedTotals({
  totals,
  comparisonTotals,
  changePercent,
  ...fields
} = {}) {
  return {
    totals: buildTotals(totals),
    comparisonTotals: buildTotals(comparisonTotals),
    changePercent: buildTotals(changePercent),
    conversionChangePoints: null,
    incompleteDayCount: 0,
    ...fields,
  };
}

export function buildRankingItem(name, fields) {
  return buildComparedTotals({
    storeId: name,
    name,
    currency: 'EUR',
    ...fields,
  });
}

function buildPeriod({ from, to, metric }, { totals, ...fields } = {}) {
  return {
    from,
    to,
    totals: buildTotals(totals),
    incompleteDayCount: 0,
    points: [
      buildPoint(from, { endDate: to, value: totals?.[metric] ?? null }),
    ],
    ...fields,
  };
}

/** By default, the comparison period is a year earlier and each period is one point. */
export function buildTrend(
  params,
  { current, comparison, changePercent, ...fields } = {},
) {
  const [from, to] = [params.from, params.to].map(date =>
    addToDate(date, -1, 'year'),
  );
  return {
    ...ONE_CURRENCY,
    current: buildPeriod(params, current),
    comparison: buildPeriod({ ...params, from, to }, comparison),
    changePercent: buildTotals(changePercent),
    conversionChangePoints: null,
    salesDrivers: null,
    ...fields,
  };
}

/** A test gives a report's fields in `state.trend`, `state.ranking`, `state.peakHours` or `state.forecast`. */
export function createAnalyticsOperations(state) {
  return {
    getMetrics: params => buildTrend(params, state.trend),
    getRanking: () => ({
      ...ONE_CURRENCY,
      items: [],
      excludedItems: [],
      summary: buildComparedTotals(),
      highlights: [],
      ...state.ranking,
    }),
    getPeakHours: () => ({
      ...ONE_CURRENCY,
      hours: [],
      cells: [],
      lostSales: {
        conversion: null,
        avgBasket: null,
        totalAmount: null,
        hours: [],
      },
      incompleteDayCount: 0,
      dailyTotalStoreIds: [],
      ...state.peakHours,
    }),
    getForecast: () => ({
      status: 'insufficientHistory',
      requiredHistoryDayCount: 28,
      storeCount: 0,
      excludedStores: [],
      points: [],
      totalVisitors: 0,
      actuals: [],
      recentErrorPercent: null,
      ...state.forecast,
    }),
  };
}
