import { useTranslation } from 'react-i18next';
import { StoreLoader } from '@/common';
import StoreForm from './StoreForm';

/** Edits the store `params.storeId`, or creates one when there is none. */
export default function StoreSetup({ route }) {
  const { t } = useTranslation();
  const storeId = route.params?.storeId;
  if (!storeId) {
    return <StoreForm />;
  }
  return (
    <StoreLoader storeId={storeId} title={t('storeSetup.title')}>
      {store => <StoreForm store={store} />}
    </StoreLoader>
  );
}
