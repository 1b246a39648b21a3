import { Fragment } from 'react';
import { CardSection, Divider, Kpi, Row } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

const METRICS = ['transactions', 'sales', 'avgBasket'];

export default function ReceiptTotals({ summary, currency }) {
  const { isPhone } = useBreakpoint();
  // Other screens round sales. This total is reconciled with the register's.
  const exactSales = useFormat().money(summary?.sales, currency);
  return (
    <CardSection style={styles.totals}>
      <Row gap={isPhone ? 'sm' : 'xl'} align="flex-end">
        {METRICS.map((metric, index) => (
          <Fragment key={metric}>
            {index > 0 && <Divider isVertical />}
            <Kpi
              metric={metric}
              value={summary?.[metric]}
              valueText={metric === 'sales' ? exactSales : undefined}
              currency={currency}
              variant="heading"
              style={styles.fill}
            />
          </Fragment>
        ))}
      </Row>
    </CardSection>
  );
}
