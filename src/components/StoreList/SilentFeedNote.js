import { useTranslation } from 'react-i18next';
import { Column, Note } from '@/common';
import { useFormat } from '@/hooks/useFormat';

/** Says which of a store's feeds have gone silent during opening hours. */
export default function SilentFeedNote({ feeds, timeZone }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!feeds.isTrafficSilent && !feeds.isPosSilent) {
    return null;
  }
  const renderNote = (textKey, lastRecordAt) => (
    <Note tone="warning" icon="pulse">
      {t(textKey, {
        time: format.dateTime(lastRecordAt, timeZone, 'dayMonth'),
      })}
    </Note>
  );
  return (
    <Column gap="xs">
      {feeds.isTrafficSilent &&
        renderNote('stores.trafficSilent', feeds.lastTrafficAt)}
      {feeds.isPosSilent &&
        renderNote('stores.receiptsSilent', feeds.lastReceiptAt)}
    </Column>
  );
}
