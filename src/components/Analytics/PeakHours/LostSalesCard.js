import { useTranslation } from 'react-i18next';
import {
  Card,
  CardHeader,
  CardSection,
  Column,
  DeltaLabel,
  EmptyState,
  Note,
  Text,
} from '@/common';
import { useFormat } from '@/hooks/useFormat';
import RankBadge from '../RankBadge';
import { formatWeekHour } from './formatWeekHour';
import styles from './styles';

function LostHourRow({ lostHour, rank, currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <CardSection accessible align="center" style={styles.lostHour}>
      <RankBadge isEmphasized rank={rank} size={24} />
      <Column fill gap="xxs">
        <Text weight="semiBold">{formatWeekHour(lostHour, format)}</Text>
        <Text variant="caption" color="textMuted">
          {t('lostSales.hourDetail', {
            count: lostHour.visitors,
            conversion: format.percent(lostHour.conversion),
          })}
        </Text>
      </Column>
      <Column align="flex-end" gap="xxs">
        <Text weight="semiBold">
          {format.wholeMoney(lostHour.amount, currency)}
        </Text>
        <DeltaLabel unit="points" value={lostHour.conversionGapPoints} />
      </Column>
    </CardSection>
  );
}

export default function LostSalesCard({
  lostSales: { conversion, avgBasket, totalAmount, hours },
  currency,
}) {
  const { t } = useTranslation();
  const format = useFormat();

  if (hours.length === 0) {
    const reason = conversion === null ? 'unknown' : 'none';
    return (
      <Card>
        <CardHeader title={t('lostSales.title')} />
        <EmptyState
          isBare
          icon="filter-outline"
          title={t(`lostSales.${reason}.title`)}
          message={t(`lostSales.${reason}.message`)}
        />
      </Card>
    );
  }

  return (
    <Card isFlush testID="lost-sales">
      <CardSection>
        <CardHeader
          title={t('lostSales.title')}
          subtitle={t('lostSales.subtitle', {
            conversion: format.percent(conversion),
          })}
        />
        <Card accessible isInset gap={0}>
          <Text variant="caption" color="textMuted">
            {t('lostSales.total', { count: hours.length })}
          </Text>
          <Text variant="display">
            {format.wholeMoney(totalAmount, currency)}
          </Text>
        </Card>
      </CardSection>
      {hours.map((lostHour, index) => (
        <LostHourRow
          key={index}
          lostHour={lostHour}
          rank={index + 1}
          currency={currency}
        />
      ))}
      <CardSection style={styles.formula}>
        <Note>
          {t('lostSales.formula', {
            basket: format.money(avgBasket, currency),
          })}
        </Note>
      </CardSection>
    </Card>
  );
}
