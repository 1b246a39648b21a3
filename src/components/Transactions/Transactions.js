import { useTranslation } from 'react-i18next';
import { StoreLoader } from '@/common';
import TransactionsPage from './TransactionsPage';

/** Lists the receipts of `params.storeId` on `params.date` (default today) or during `params.clip`. */
export default function Transactions({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <StoreLoader storeId={params.storeId} title={t('transactions.title')}>
      {store => <TransactionsPage store={store} initialFilter={params} />}
    </StoreLoader>
  );
}
