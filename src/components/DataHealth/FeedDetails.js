import { useTranslation } from 'react-i18next';
import { Column, Note, Row, Text } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import FeedCoverage from './FeedCoverage';
import { listGaps } from './feeds';

/** A feed's coverage strip with its dates, and each of its gaps in words. */
export default function FeedDetails({ store, kind }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  return (
    <Column gap="sm">
      <Column gap="xs">
        <Text role="heading" variant="subheading">
          {t(`dataHealth.${kind}.name`)}
        </Text>
        <FeedCoverage store={store} kind={kind} now={now} />
        <Row justify="space-between">
          {[store.from, store.to].map(date => (
            <Text key={date} variant="caption" color="textMuted">
              {format.date(date, 'dayMonth')}
            </Text>
          ))}
        </Row>
      </Column>
      {listGaps(store[kind], store.from).map(({ partialDay, ...range }) => (
        <Note
          key={range.from}
          tone="warning"
          icon={partialDay ? 'circle-half-full' : 'circle-outline'}
        >
          {t(partialDay ? 'dataHealth.partialGap' : 'dataHealth.missingGap', {
            ...partialDay,
            dates: format.dateRange(range),
          })}
        </Note>
      ))}
    </Column>
  );
}
