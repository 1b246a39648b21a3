import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChartLegend,
  Column,
  Divider,
  IncompleteDaysNote,
  Kpi,
  Row,
  Text,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { getMetricChange } from '@/utils/metrics';
import { CARD_METRICS } from './StoreCard';
import styles from './styles';

const TABLET_METRICS = [
  'traffic',
  'sales',
  'transactions',
  'conversion',
  'avgBasket',
];

export default function ChainSummary({
  overview: { items: stores, summary },
  group,
  isToday,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone, isWide, cardGap } = useBreakpoint();
  const { today: date, comparisonDate } = maxBy(stores, 'today');
  const firstDate = minBy(stores, 'today').today;
  const hasSharedDate = firstDate === date;
  const name = group?.name ?? t('storePicker.allStores');
  const dateLabel = hasSharedDate
    ? format.date(date, 'weekdayDayMonth')
    : format.dateRange({ from: firstDate, to: date });
  const comparisonLabel = format.date(comparisonDate, 'weekdayDayMonth');

  const legendItems = [
    { mark: 'line', label: isToday ? t('stores.todaySoFar') : dateLabel },
    {
      mark: 'comparisonLine',
      label: hasSharedDate
        ? t('stores.sameTimeOn', { date: comparisonLabel })
        : t('stores.sameTimeLastWeek'),
    },
  ];

  return (
    <Column gap="sm" testID="chain-summary" style={{ paddingBottom: cardGap }}>
      <Card
        gap={isPhone ? 'xs' : 'md'}
        style={[isPhone && styles.navySummary, isWide && styles.wideSummary]}
      >
        <Row
          wrap
          justify="space-between"
          gap="xs"
          style={isWide && styles.wideSummaryTitle}
        >
          <Text
            role="heading"
            variant={isPhone ? 'body' : 'subheading'}
            weight="semiBold"
            color={isPhone ? 'onNavy' : 'text'}
            numberOfLines={2}
          >
            {isToday
              ? t('stores.summaryToday', { name })
              : `${name} · ${dateLabel}`}
          </Text>
          {isPhone ? (
            <Text variant="caption" color="onNavyMuted">
              {hasSharedDate
                ? t('comparison.versus', { value: comparisonLabel })
                : t('stores.versusLastWeek')}
            </Text>
          ) : (
            <ChartLegend items={legendItems} />
          )}
        </Row>
        <Row fill={isWide} gap={isWide ? 'xl' : 'md'} align="flex-start">
          {(isPhone ? CARD_METRICS : TABLET_METRICS).map((metric, index) => (
            <Fragment key={metric}>
              {!isPhone && (isWide || index > 0) && <Divider isVertical />}
              <Kpi
                metric={metric}
                value={summary.totals[metric]}
                priorValue={isWide ? summary.comparisonTotals[metric] : null}
                currency={summary.currency}
                change={getMetricChange(metric, summary)}
                variant={isPhone ? 'heading' : 'value'}
                isOnNavy={isPhone}
                style={styles.kpi}
              />
            </Fragment>
          ))}
        </Row>
      </Card>
      <IncompleteDaysNote
        count={summary.incompleteDayCount}
        storeIds={group && [group.id]}
        from={firstDate}
        to={date}
      />
    </Column>
  );
}
