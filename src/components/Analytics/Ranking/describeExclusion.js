/** Says why like-for-like leaves a store out of `ranking`. */
export function describeExclusion(
  { period, dataDayCount, openDayCount, firstDataDate },
  { ranking, t, format },
) {
  if (!firstDataDate) {
    return t('stores.noDataYet');
  }
  const periodEnd =
    period === 'current' ? ranking.params.to : ranking.comparisonTo;
  return firstDataDate > periodEnd
    ? t('ranking.dataStarts', { date: format.date(firstDataDate) })
    : t(`ranking.coverage.${period}`, { dataDayCount, count: openDayCount });
}
