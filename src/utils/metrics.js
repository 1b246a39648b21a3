export const METRIC_ICONS = {
  traffic: 'walk',
  sales: 'cash-multiple',
  transactions: 'receipt-text-outline',
  conversion: 'filter-outline',
  avgDwellSec: 'timer-outline',
  avgBasket: 'basket-outline',
};

/** The keys of the API's `Totals`, in display order. Each has the label `metrics.<key>`. */
export const METRICS = Object.keys(METRIC_ICONS);

/** Returns a metric's change as `DeltaLabel` takes it: points for conversion, else percent. */
export function getMetricChange(
  metric,
  { changePercent, conversionChangePoints },
) {
  return metric === 'conversion'
    ? { value: conversionChangePoints, unit: 'points' }
    : { value: changePercent?.[metric], unit: 'percent' };
}

export function hasAnyTotal(totals) {
  return METRICS.some(metric => totals[metric] !== null);
}

export function isMoneyMetric(metric) {
  return metric === 'sales' || metric === 'avgBasket';
}
