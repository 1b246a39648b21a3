import { useTranslation } from 'react-i18next';
import { CurrencyChip, EmptyState, Note, Row, Text } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import ControlComparison from './ControlComparison';
import EffectChart from './EffectChart';
import { EFFECT_METRICS, findMissingReason } from './effects';
import LiftTile from './LiftTile';
import StoreEffectTable from './StoreEffectTable';
import styles from './styles';

function StoreNames({ stores }) {
  return (
    <Text
      variant="small"
      weight="medium"
      align="center"
      numberOfLines={4}
      style={styles.storeNames}
    >
      {stores.map(store => store.name).join(' · ')}
    </Text>
  );
}

export default function EffectReport({ report, isStale, onCurrencyChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { event, currency, currencies, baselineEvents } = report;
  const measuredMetrics = EFFECT_METRICS.filter(
    metric => report[metric].actual !== null,
  );

  if (event.status === 'upcoming') {
    return (
      <EmptyState
        isBare
        icon="calendar-clock-outline"
        title={t('effect.upcomingTitle')}
        message={t('effect.upcomingMessage')}
      >
        <StoreNames stores={report.stores} />
      </EmptyState>
    );
  }
  const currencyChip = (
    <CurrencyChip
      currencies={currencies}
      value={currency}
      onChange={onCurrencyChange}
    />
  );
  if (measuredMetrics.length === 0) {
    const reason = findMissingReason([report.traffic, report.sales]);
    return (
      <EmptyState
        isBare
        illustration="period"
        title={t(`effect.missing.${reason}.title`)}
        message={t(`effect.missing.${reason}.message`)}
      >
        <StoreNames stores={report.stores} />
        {currencyChip}
      </EmptyState>
    );
  }

  return (
    <>
      {isStale && (
        <Note isBoxed tone="warning" icon="history">
          {t('offline.staleTitle', { age: format.age(report.fetchedAt, now) })}
        </Note>
      )}
      {event.status === 'running' && (
        <Note isBoxed tone="positive" icon="progress-clock">
          {t('effect.running')}
        </Note>
      )}
      {currencyChip}
      <Row wrap gap="md" align="stretch">
        {EFFECT_METRICS.map(metric => (
          <LiftTile
            key={metric}
            metric={metric}
            effect={report[metric]}
            currency={currency}
          />
        ))}
      </Row>
      {baselineEvents.length > 0 && (
        <Note isBoxed tone="warning">
          {t('effect.baselineEvents', {
            count: baselineEvents.length,
            events: baselineEvents
              .map(other => `${other.name} (${format.dateRange(other)})`)
              .join(', '),
          })}
        </Note>
      )}
      <EffectChart report={report} metrics={measuredMetrics} />
      <StoreEffectTable stores={report.stores} />
      <ControlComparison report={report} />
      <Note>{t('effect.method')}</Note>
    </>
  );
}
