function describeLowConversion({ areaName, params }, t, format) {
  const isTrafficUp = params.trafficChangePercent > 0;
  return {
    sentence: {
      i18nKey: isTrafficUp
        ? 'tips.sentences.risingTraffic'
        : 'tips.sentences.highTraffic',
      count: params.gapPoints,
      values: {
        area: areaName,
        change: format.number(params.trafficChangePercent, 1),
      },
    },
    formatBarValue: format.percent,
    bars: [
      { label: t('tips.areaConversion'), value: params.conversion },
      { label: t('tips.storeAverage'), value: params.storeConversion },
    ],
    statistics: [
      {
        label: t('tips.storeMedian'),
        text: format.number(params.medianTraffic),
      },
      {
        label: t('metrics.transactions'),
        text: format.number(params.transactions),
      },
    ],
  };
}

function describeDwellDrop({ areaName, storeName, params }, t, format) {
  return {
    sentence: {
      i18nKey: areaName
        ? 'tips.sentences.areaDwellDrop'
        : 'tips.sentences.storeDwellDrop',
      values: {
        area: areaName,
        store: storeName,
        drop: format.number(params.dropPercent, 1),
      },
    },
    formatBarValue: format.duration,
    bars: [
      { label: t('metrics.avgDwellSec'), value: params.avgDwellSec },
      { label: t('tips.previousPeriod'), value: params.priorAvgDwellSec },
    ],
    statistics: [
      { label: t('tips.dwellChange'), change: -params.dropPercent },
      {
        label: t('metrics.conversion'),
        text: format.percent(params.conversion),
      },
    ],
  };
}

function describeEventLift({ eventName, metric, currency, params }, t, format) {
  const formatMoney = value => format.money(value, currency);
  return {
    sentence: {
      i18nKey: `tips.sentences.eventLift.${metric}`,
      values: {
        event: eventName,
        lift: format.number(params.liftPercent, 1),
        amount: formatMoney(params.extraSales),
      },
    },
    formatBarValue: metric === 'sales' ? formatMoney : format.number,
    bars: [
      { label: t(`tips.duringEvent.${metric}`), value: params.actual },
      {
        label: t('tips.baseline', { count: params.baselineWeekCount }),
        value: params.baseline,
      },
    ],
    statistics: [
      { label: t('effect.lift.sales'), change: params.salesLiftPercent },
      { label: t('tips.extraSales'), text: formatMoney(params.extraSales) },
    ],
  };
}

const DESCRIBERS_BY_KIND = {
  highTrafficLowConversion: describeLowConversion,
  dwellDrop: describeDwellDrop,
  eventLift: describeEventLift,
};

/**
 * Returns the localised parts of a tip's card: `sentence` (`RichText`'s props), two `bars`
 * (`{label, value}`) with `formatBarValue`, and `statistics` (`{label, text, change}`).
 */
export function describeTip(tip, t, format) {
  const { traffic, trafficChangePercent } = tip.params;
  const description = DESCRIBERS_BY_KIND[tip.kind](tip, t, format);
  const visitors = {
    label: t('tips.visitors'),
    text: format.number(traffic),
    change: trafficChangePercent,
  };
  return { ...description, statistics: [visitors, ...description.statistics] };
}
