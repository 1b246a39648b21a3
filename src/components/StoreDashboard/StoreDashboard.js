import { useTranslation } from 'react-i18next';
import { StoreLoader } from '@/common';
import DashboardPage from './DashboardPage';

/** Shows the store `params.storeId` on `params.date`, by default the store's today. */
export default function StoreDashboard({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <StoreLoader storeId={params.storeId} title={t('dashboard.title')}>
      {store => <DashboardPage store={store} selectedDate={params.date} />}
    </StoreLoader>
  );
}
