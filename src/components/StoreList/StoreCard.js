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

function NoDataBox({ storeId }) {
  const { t } = useTranslation();
  return (
    <Card isInset style={styles.noDataBox}>
      <Column fill>
        <Text variant="small" weight="medium">
          {t('stores.noDataYet')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('stores.noDataHint')}
        </Text>
      </Column>
      <ImportButton
        variant="link"
        label={t('stores.import')}
        storeId={storeId}
      />
    </Card>
  );
}

function StoreCard({ store, groupNames, isToday, isRecent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { isPhone } = useBreakpoint();
  const hasData = store.latestDataDate !== null;

  return (
    <Card testID="store-card" style={styles.card}>
      <Touchable
        style={isPhone ? styles.phoneCardContent : styles.cardContent}
        onPress={() =>
          navigation.navigate(ROUTES.storeDashboard, { storeId: store.id })
        }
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
            {!isPhone && groupNames !== '' && (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {groupNames}
              </Text>
            )}
          </Column>
          {!isToday && (
            <Badge
              icon="history"
              label={format.date(store.today, 'weekdayDayMonth')}
            />
          )}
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
        {hasData && <HourlySparkline store={store} />}
      </Touchable>
      {!hasData && <NoDataBox storeId={store.id} />}
    </Card>
  );
}

export default memo(StoreCard);
