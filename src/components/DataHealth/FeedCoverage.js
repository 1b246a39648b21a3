import { useTranslation } from 'react-i18next';
import { Column, Text } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import CoverageStrip from './CoverageStrip';

/** The age of a feed's last record, above its coverage strip. */
export default function FeedCoverage({ store, kind, now, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastRecordAt, isSilent, days } = store[kind];
  const ageKey = isSilent ? 'silent' : 'lastRecord';

  return (
    <Column gap={6} style={style}>
      <Text
        variant="caption"
        weight={isSilent ? 'medium' : 'regular'}
        color={isSilent ? 'negative' : 'textMuted'}
      >
        {lastRecordAt
          ? t(`dataHealth.${kind}.${ageKey}`, {
              age: format.age(lastRecordAt, now),
            })
          : t(`dataHealth.${kind}.noRecords`)}
      </Text>
      <CoverageStrip days={days} />
    </Column>
  );
}
