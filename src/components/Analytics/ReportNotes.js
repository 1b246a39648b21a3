import { useTranslation } from 'react-i18next';
import { IncompleteDaysNote, Note, Row } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

const END_OF_DAY = '24:00';

function CutoffNote({ cutoffs, from }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [trafficDates, salesDates] = [cutoffs.traffic, cutoffs.receipts].map(
    ({ date, time }) => {
      const dates = format.dateRange({ from, to: date });
      return date === from && time !== END_OF_DAY
        ? t('analytics.dateUpTo', { date: dates, time: format.clockTime(time) })
        : dates;
    },
  );
  return (
    <Note icon="progress-clock" style={styles.note}>
      {trafficDates === salesDates
        ? t('analytics.comparedWithPart', { dates: trafficDates })
        : t('analytics.comparedWithParts', { trafficDates, salesDates })}
    </Note>
  );
}

/** Says what a report leaves out: the rest of a running period, other currencies, incomplete days. */
export default function ReportNotes({
  report: { cutoffs, currency, currencies, params },
  comparisonFrom,
  incompleteDayCount,
}) {
  const { t } = useTranslation();
  const hasOtherCurrencies = currencies.length > 1;
  if (!cutoffs && !hasOtherCurrencies && !incompleteDayCount) {
    return null;
  }
  return (
    <Row wrap gap={null} style={styles.notes}>
      {cutoffs && <CutoffNote cutoffs={cutoffs} from={comparisonFrom} />}
      {hasOtherCurrencies && (
        <Note style={styles.note}>
          {t('analytics.currencyNote', {
            currency,
            count: currencies.find(({ code }) => code === currency).storeCount,
          })}
        </Note>
      )}
      <IncompleteDaysNote
        count={incompleteDayCount}
        storeIds={params.storeIds}
        from={params.from}
        to={params.to}
      />
    </Row>
  );
}
