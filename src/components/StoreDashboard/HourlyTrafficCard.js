import { useTranslation } from 'react-i18next';
import {
  Card,
  CardHeader,
  ChartLegend,
  ChartTooltip,
  EmptyState,
  GroupedBarChart,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';

function findMissingChartReason({
  hasOnlyAreaTraffic,
  hasDailyTotalsOnly,
  totals,
}) {
  if (hasOnlyAreaTraffic) {
    return 'areaTrafficOnly';
  }
  if (totals.traffic === null) {
    return 'noTraffic';
  }
  return hasDailyTotalsOnly ? 'dailyTotalsOnly' : null;
}

export default function HourlyTrafficCard({ dashboard, isToday }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone, isWide } = useBreakpoint();
  const { hourlyPoints: points, totals } = dashboard;
  const title = t('dashboard.hourlyTraffic');

  const missingChartReason = findMissingChartReason(dashboard);
  if (missingChartReason) {
    return (
      <Card fill={isWide}>
        <CardHeader title={title} />
        <EmptyState
          isBare
          icon="chart-bar"
          title={t('stores.noHourlyTraffic')}
          message={t(`dashboard.missingChart.${missingChartReason}`)}
        />
      </Card>
    );
  }

  const subtitle = t(
    isToday ? 'dashboard.visitorsSoFar' : 'dashboard.visitors',
    { count: totals.traffic },
  );
  const currentLabel = isToday
    ? t('dateRange.presets.today')
    : format.date(dashboard.date, 'weekdayDayMonth');
  const comparisonLabel = format.date(
    dashboard.comparisonDate,
    'weekdayDayMonth',
  );
  const partialIndex = points.findIndex(point => point.isPartial);
  const legendItems = [
    { mark: 'bar', label: currentLabel },
    partialIndex >= 0 &&
      !isPhone && { mark: 'partialBar', label: t('dashboard.partialHour') },
    { mark: 'comparisonBar', label: comparisonLabel },
  ];
  const spokenPoints = points
    .filter(point => point.value !== null)
    .map(({ hour, value }) => `${format.hour(hour)}: ${format.number(value)}`);

  function renderTooltip(index) {
    const { hour, value, comparisonValue, changePercent, isPartial } =
      points[index];
    return (
      <ChartTooltip
        title={`${format.hour(hour)} – ${format.hour(hour + 1)}`}
        change={!isPartial && { value: changePercent }}
        note={isPartial && t('dashboard.partialHour')}
        rows={[
          { mark: 'bar', label: currentLabel, value: format.number(value) },
          {
            mark: 'comparisonBar',
            label: comparisonLabel,
            value: format.number(comparisonValue),
          },
        ]}
      />
    );
  }

  return (
    <Card fill={isWide}>
      <CardHeader title={title} subtitle={subtitle}>
        <ChartLegend items={legendItems.filter(Boolean)} />
      </CardHeader>
      <GroupedBarChart
        summary={[title, subtitle, ...spokenPoints].join('. ')}
        minHeight={isPhone ? 170 : 300}
        values={points.map(point => point.value)}
        comparisonValues={points.map(point => point.comparisonValue)}
        emphasizedIndex={partialIndex}
        isPartial={index => index === partialIndex}
        formatTick={value => format.compact(value)}
        getLabel={index => format.hour(points[index].hour)}
        renderTooltip={renderTooltip}
      />
    </Card>
  );
}
