import findLast from 'lodash/findLast';
import { useTranslation } from 'react-i18next';
import { ChartTooltip, TrendChart } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { getWeekday } from '@/utils/dates';

export default function ForecastChart({ forecast: { points, actuals } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const spokenPoints = points.map(
    ({ date, value }) =>
      `${format.date(date, 'weekdayDayMonth')}: ${format.number(value)}`,
  );

  function renderTooltip(index) {
    const { date, value, lowerBound, upperBound } = points[index];
    const lastActual = findLast(
      actuals,
      actual =>
        getWeekday(actual.date) === getWeekday(date) &&
        actual.value !== null &&
        actual.missingStoreCount === 0,
    );
    return (
      <ChartTooltip
        title={format.date(date, 'long')}
        note={
          lastActual &&
          t('forecast.lastActual', {
            date: format.date(lastActual.date, 'weekdayDayMonth'),
            count: lastActual.value,
          })
        }
        rows={[
          {
            mark: 'line',
            label: t('forecast.line'),
            value: format.number(value),
          },
          {
            mark: 'band',
            label: t('forecast.band'),
            value: `${format.number(lowerBound)} – ${format.number(upperBound)}`,
          },
        ]}
      />
    );
  }

  function getLabel(index) {
    const { date } = points[index];
    return `${format.date(date, 'day')}\n${format.date(date, 'shortWeekday')}`;
  }

  return (
    <TrendChart
      summary={[t('forecast.title'), ...spokenPoints].join('. ')}
      minHeight={156}
      axisHeight={40}
      minLabelSpacing={0}
      values={points.map(point => point.value)}
      bounds={points}
      hasRing={() => true}
      formatTick={value => format.compact(value)}
      getLabel={getLabel}
      renderTooltip={renderTooltip}
    />
  );
}
