import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { selectIsOffline } from '@/store/network/networkSlice';
import Icon from '../Icon/Icon';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './styles';

/** Shows while offline, or when a refresh failed, with the age of the data fetched at `fetchedAt`. */
export default function OfflineBanner({ fetchedAt, hasRefreshFailed }) {
  const { t } = useTranslation();
  const { pagePadding } = useBreakpoint();
  const format = useFormat();
  const now = useNow();
  const isOffline = useSelector(selectIsOffline);

  if (!isOffline && !(hasRefreshFailed && fetchedAt)) {
    return null;
  }
  const age = fetchedAt && format.age(fetchedAt, now);
  const offlineTitle = age
    ? t('offline.titleWithAge', { age })
    : t('offline.title');

  return (
    <Row
      role="status"
      aria-live="polite"
      gap="md"
      style={[styles.banner, { paddingHorizontal: pagePadding }]}
    >
      <Icon
        name={isOffline ? 'cloud-off-outline' : 'history'}
        color="warning"
      />
      <Column fill>
        <Text weight="semiBold" color="warning">
          {isOffline ? offlineTitle : t('offline.staleTitle', { age })}
        </Text>
        <Text variant="caption" color="warning">
          {t(isOffline ? 'offline.message' : 'offline.staleMessage')}
        </Text>
      </Column>
    </Row>
  );
}
