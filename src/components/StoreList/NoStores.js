import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, EmptyState } from '@/common';
import { ROUTES } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { selectIsAdmin } from '@/store/session/sessionSlice';

export default function NoStores() {
  const { t } = useTranslation();
  const { openStoreScreen } = useAppNavigation();
  const isAdmin = useSelector(selectIsAdmin);

  return isAdmin ? (
    <EmptyState
      illustration="stores"
      title={t('stores.firstStoreTitle')}
      message={t('stores.firstStoreMessage')}
    >
      <Button
        requiresNetwork
        icon="plus"
        label={t('stores.add')}
        onPress={() => openStoreScreen(ROUTES.storeSetup)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="storefront-outline"
      title={t('stores.unassignedTitle')}
      message={t('stores.unassignedMessage')}
    />
  );
}
