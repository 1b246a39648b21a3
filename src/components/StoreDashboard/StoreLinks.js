import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Row } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useToday } from '@/hooks/useToday';
import { ROUTES } from '@/navigation/routes';
import { selectCanViewVideo } from '@/store/session/sessionSlice';
import styles from './styles';

function StoreLink({ routeName, params, ...buttonProps }) {
  const navigation = useNavigation();
  const { isPhone } = useBreakpoint();
  return (
    <Button
      {...buttonProps}
      variant="secondary"
      style={[styles.storeLink, isPhone && styles.phoneStoreLink]}
      onPress={() => navigation.navigate(routeName, params)}
    />
  );
}

/** The buttons that lead from a store's dashboard to its other screens. */
export default function StoreLinks({ store, date }) {
  const storeId = store.id;
  const { t } = useTranslation();
  const canViewVideo = useSelector(selectCanViewVideo);
  const isToday = date === useToday([store]);
  return (
    <Row wrap>
      <StoreLink
        icon="floor-plan"
        label={t('heatMap.title')}
        routeName={ROUTES.heatMap}
        params={isToday ? { storeId } : { storeId, from: date, to: date }}
      />
      <StoreLink
        icon="receipt-text-outline"
        label={t('transactions.title')}
        routeName={ROUTES.transactions}
        params={{ storeId, date }}
      />
      {canViewVideo && (
        <StoreLink
          icon="video-outline"
          label={t('video.title')}
          routeName={ROUTES.video}
          params={{ storeId }}
        />
      )}
    </Row>
  );
}
