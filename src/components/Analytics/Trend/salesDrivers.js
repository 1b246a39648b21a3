import maxBy from 'lodash/maxBy';
import { getMetricChange } from '@/utils/metrics';

const FACTORS = ['traffic', 'conversion', 'avgBasket'];

/**
 * Returns the parts of a trend's change in sales, and last their total, as waterfall steps.
 * `start` is the sum of the amounts before a step.
 */
export function listSalesSteps(trend) {
  const { salesDrivers: drivers, current, comparison } = trend;
  const parts = FACTORS.map(key => ({
    ...drivers[key],
    key,
    change:
      key === 'conversion'
        ? getMetricChange(key, drivers)
        : { value: drivers[key].changePercent },
  }));
  if (drivers.otherAmount !== null) {
    parts.push({ key: 'other', amount: drivers.otherAmount });
  }

  const steps = [];
  let start = 0;
  for (const part of parts) {
    steps.push({ ...part, start });
    start += part.amount;
  }
  steps.push({
    key: 'sales',
    value: current.totals.sales,
    comparisonValue: comparison.totals.sales,
    change: getMetricChange('sales', trend),
    amount: drivers.totalAmount,
    start: 0,
  });
  return steps;
}

/** Returns the `{i18nKey, amount}` of the sentences that name the main cause and the main opposing part. */
export function describeSalesSteps(steps) {
  const parts = steps.slice(0, -1);
  const { amount } = steps.at(-1);
  if (amount === 0) {
    return [{ i18nKey: 'drivers.unchanged', amount }];
  }
  const mainPart = maxBy(parts, part => part.amount * amount);
  const opposingPart = maxBy(parts, part => -part.amount * amount);
  const sentences = [
    {
      i18nKey: `drivers.${amount > 0 ? 'rose' : 'fell'}.${mainPart.key}`,
      amount,
    },
  ];
  if (opposingPart.amount * amount < 0) {
    sentences.push({
      i18nKey: `drivers.${amount > 0 ? 'cost' : 'added'}.${opposingPart.key}`,
      amount: opposingPart.amount,
    });
  }
  return sentences;
}
