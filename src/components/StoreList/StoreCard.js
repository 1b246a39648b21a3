import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Column,
  Icon,
  ImportButton,
  Kpi,
  Row,
  Text,
  TextLink,
  Touchable,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { ROUTES } from '@/navigation/routes';
import { getMetricChange } from '@/utils/metrics';
import { describeOpening } from './describeOpening';
import HourlySparkline from './HourlySparkline';
import SilentFeedNote from './SilentFeedNote';
import styles from './styles';

export const CARD_METRICS = ['traffic', 'sales', 'conversion'];

function NoDataBox({ title, message, children }) {
  return (
    <Card isInset style={styles.noDataBox}>
      <Column fill>
        <Text variant="small" weight="medium">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

function StoreCard({ store, groupNames, isToday, hasSharedDate, isRecent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { isPhone } = useBreakpoint();
  const hasData = store.latestDataDate !== null;
  const hasOnlyEarlierData = hasData && store.latestDataDate < store.today;
  const dateLabel = format.date(store.today, 'weekdayDayMonth');
  const caption = [
    isToday && !hasSharedDate && dateLabel,
    !isPhone && groupNames,
  ]
    .filter(Boolean)
    .join(' · ');
  const openDashboard = date =>
    navigation.navigate(ROUTES.storeDashboard, { storeId: store.id, date });

  return (
    <Card testID="store-card" style={styles.card}>
      <Touchable
        style={isPhone ? styles.phoneCardContent : styles.cardContent}
        onPress={() => openDashboard()}
      >
        <Row align="flex-start">
          <Column fill>
            <Row gap="xs">
              <Text
                variant="subheading"
                numberOfLines={2}
                style={styles.storeName}
              >
                {store.name}
              </Text>
              <Icon name="chevron-right" color="textMuted" />
            </Row>
            {caption !== '' && (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {caption}
              </Text>
            )}
          </Column>
          {!isToday && <Badge icon="history" label={dateLabel} />}
          {isToday && isRecent && (
            <Badge
              hasDot
              tone={store.opening.status === 'open' ? 'positive' : 'neutral'}
              label={describeOpening(store, t, format)}
              style={styles.openingBadge}
            />
          )}
        </Row>
        <Row align="flex-start">
          {CARD_METRICS.map(metric => (
            <Kpi
              key={metric}
              metric={metric}
              variant="heading"
              value={store.todayTotals[metric]}
              currency={store.currency}
              change={getMetricChange(metric, store)}
              style={metric === 'sales' ? styles.salesKpi : styles.kpi}
            />
          ))}
        </Row>
        {isRecent && <SilentFeedNote feeds={store} timeZone={store.timeZone} />}
        {hasData && !hasOnlyEarlierData && <HourlySparkline store={store} />}
      </Touchable>
      {!hasData && (
        <NoDataBox
          title={t('stores.noDataYet')}
          message={t('stores.noDataHint')}
        >
          <ImportButton
            variant="link"
            label={t('stores.import')}
            storeId={store.id}
          />
        </NoDataBox>
      )}
      {hasOnlyEarlierData && (
        <NoDataBox
          title={t(isToday ? 'stores.noDataToday' : 'feedback.noData')}
          message={t('stores.latestData', {
            date: format.date(store.latestDataDate),
          })}
        >
          <TextLink
            label={t('stores.viewLatest')}
            onPress={() => openDashboard(store.latestDataDate)}
          />
        </NoDataBox>
      )}
    </Card>
  );
}

export default memo(StoreCard);
