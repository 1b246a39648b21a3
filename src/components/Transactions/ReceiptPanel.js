import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  DetailPanel,
  Divider,
  EmptyState,
  Row,
  Text,
} from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { MISSING_VALUE } from '@/localization/numberFormats';
import { describeRegister } from './describeRegister';
import LineItems from './LineItems';
import styles from './styles';
import WatchVideoLink from './WatchVideoLink';

function Attribute({ label, value }) {
  return (
    <Row gap="lg" align="flex-start">
      <Text variant="small" color="textMuted">
        {label}
      </Text>
      <Text variant="small" weight="medium" align="right" style={styles.fill}>
        {value}
      </Text>
    </Row>
  );
}

export default function ReceiptPanel({ store, receipt, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <DetailPanel
      title={t('transactions.receiptTitle', { number: receipt.receiptNo })}
      subtitle={format.dateTime(receipt.time, store.timeZone)}
      onClose={onClose}
    >
      <Card isInset gap="sm" style={styles.totalCard}>
        <Column>
          <Text variant="caption" color="textMuted">
            {t('transactions.total')}
          </Text>
          <Text variant="display">
            {format.money(receipt.total, store.currency)}
          </Text>
        </Column>
        <Divider />
        <Attribute
          label={t('transactions.register')}
          value={describeRegister(receipt.register, t)}
        />
        <Attribute
          label={t('transactions.area')}
          value={receipt.areaName ?? MISSING_VALUE}
        />
      </Card>
      {receipt.clips.map(clip => (
        <WatchVideoLink
          key={clip.id}
          store={store}
          clip={clip}
          instant={receipt.time}
        />
      ))}
      <LineItems receipt={receipt} currency={store.currency} />
    </DetailPanel>
  );
}

export function EmptyReceiptPanel() {
  const { t } = useTranslation();
  return (
    <DetailPanel title={t('transactions.receipt')}>
      <EmptyState
        isBare
        icon="receipt-text-outline"
        title={t('transactions.noSelectionTitle')}
        message={t('transactions.noSelectionMessage')}
      />
    </DetailPanel>
  );
}
