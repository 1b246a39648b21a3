import { useTranslation } from 'react-i18next';
import { Card, CardHeader, Column, Divider, Note, RichText } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { describeSalesSteps, listSalesSteps } from './salesDrivers';
import styles from './styles';
import WaterfallChart from './WaterfallChart';

export default function SalesDriversCard({ trend }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useBreakpoint();
  const { salesDrivers, currency } = trend;

  if (!salesDrivers) {
    return (
      <Card>
        <CardHeader
          title={t('drivers.title')}
          subtitle={t('drivers.unavailable')}
        />
      </Card>
    );
  }

  const steps = listSalesSteps(trend);
  const note = (
    <Note>
      {t(
        salesDrivers.otherAmount === null
          ? 'drivers.formula'
          : 'drivers.formulaWithOther',
      )}
    </Note>
  );
  return (
    <Card testID="sales-drivers" style={isWide && styles.wideDriversCard}>
      <Column gap="sm" style={isWide && styles.explanation}>
        <CardHeader title={t('drivers.title')} />
        <Column style={styles.sentences}>
          {describeSalesSteps(steps).map(({ i18nKey, amount }) => (
            <RichText
              key={i18nKey}
              i18nKey={i18nKey}
              values={{
                amount: format.metric(Math.abs(amount), 'sales', currency),
              }}
            />
          ))}
        </Column>
        {isWide && note}
      </Column>
      <Divider isVertical={isWide} />
      <WaterfallChart steps={steps} currency={currency} />
      {!isWide && note}
    </Card>
  );
}
