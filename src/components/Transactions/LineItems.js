import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { Column, Note, Row, Text } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

function LineItem({ line: { sku, name, qty, amount, unitPrice }, currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const quantity =
    unitPrice === null
      ? t('transactions.itemCount', { count: qty })
      : `${format.number(qty)} × ${format.money(unitPrice, currency)}`;
  return (
    <Row accessible gap="lg" style={styles.lineItem}>
      <Column fill>
        <Text weight="medium">
          {name || sku || t('transactions.unnamedItem')}
        </Text>
        <Text variant="caption" color="textMuted">
          {compact([name && sku, quantity]).join(' · ')}
        </Text>
      </Column>
      <Text weight="medium">{format.money(amount, currency)}</Text>
    </Row>
  );
}

export default function LineItems({
  receipt: { lines, itemCount, total },
  currency,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column>
      <Text role="heading" variant="subheading">
        {t('transactions.lineItems')}
      </Text>
      {lines.map((line, index) => (
        <LineItem key={index} line={line} currency={currency} />
      ))}
      {lines.length === 0 && (
        <Note style={styles.lineItem}>{t('transactions.noLineItems')}</Note>
      )}
      <Row gap="lg" style={styles.lineTotal}>
        <Text weight="semiBold" style={styles.fill}>
          {itemCount === null
            ? t('transactions.total')
            : t('transactions.totalOfItems', { count: itemCount })}
        </Text>
        <Text weight="semiBold">{format.money(total, currency)}</Text>
      </Row>
    </Column>
  );
}
