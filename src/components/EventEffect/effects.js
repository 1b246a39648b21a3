export const EFFECT_METRICS = ['traffic', 'sales'];

/** Returns the `{reason, count}` of the store-days that an API `Effect` leaves out. */
export function listOmissions(effect) {
  return [
    { reason: 'dailyTotals', count: effect.dailyTotalDayCount },
    { reason: 'noHistory', count: effect.noHistoryDayCount },
    { reason: 'noData', count: effect.noDataDayCount },
  ].filter(({ count }) => count > 0);
}

/** Returns the most specific reason why `effects` have no figures. */
export function findMissingReason(effects) {
  const reasons = effects.flatMap(listOmissions).map(({ reason }) => reason);
  return reasons.find(reason => reason !== 'noData') ?? 'noData';
}
